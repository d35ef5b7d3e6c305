import { type ReactElement, type ReactNode, useState } from 'react';
import { reportsText as text } from '../../text/reports';
import { Row, Section, Text } from '../../ui';

const SHOWN_AT_FIRST = 8;

interface Props<Entry> {
  title: string;
  /** What the amounts are, where that is not obvious. */
  note?: string;
  entries: readonly Entry[];
  row: (entry: Entry) => ReactNode;
  /** Under the rows, however many are shown. */
  children?: ReactNode;
}

/** A section that starts with its first few rows, and is not there at all without any. */
export function ShortList<Entry>({ title, note, entries, row, children }: Props<Entry>): ReactElement | null {
  const [isWhole, setWhole] = useState(false);
  if (entries.length === 0) return null;
  const shown = isWhole || entries.length === SHOWN_AT_FIRST + 1 ? entries : entries.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={title}
      trailing={
        note && (
          <Text variant="caption" tone="pencil">
            {note}
          </Text>
        )
      }
    >
      {shown.map(row)}
      {shown.length < entries.length && (
        <Row
          tone="carbon"
          title={text.showAll(entries.length)}
          accessibilityLabel={`${title}: ${text.showAll(entries.length)}`}
          onPress={() => setWhole(true)}
        />
      )}
      {children}
    </Section>
  );
}
