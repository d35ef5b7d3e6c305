import type { BillLine } from '@garson/contract';
import { detailOf, foldText, formatAmount, searchFor, worthOf } from '@garson/domain';
import { type Dispatch, memo, type ReactElement, type SetStateAction, useState } from 'react';
import { CountedRow } from '../cart/CountedRow';
import { billText } from '../text/bill';
import { Button, Row, SEARCH_FROM, SearchField, Stack } from '../ui';

const text = billText.units;

/** More lines than this would push a form beneath them out of sight. */
const FITS_ABOVE_A_FORM = 4;

type Counts = Record<string, number>;

interface RowProps {
  line: BillLine;
  count: number;
  setCounts: Dispatch<SetStateAction<Counts>>;
}

const UnitRow = memo(function UnitRow({ line, count, setCounts }: RowProps): ReactElement {
  const { id, name, qty } = line;
  const choose = (chosen: number): void => setCounts((counts) => ({ ...counts, [id]: chosen }));
  return (
    <CountedRow
      title={`${qty}× ${name}`}
      detail={[formatAmount(line.unitPrice), detailOf(line)].filter(Boolean).join(' · ')}
      action={
        count < qty
          ? { label: text.all(qty, name), onPress: () => choose(qty) }
          : { label: text.none(qty, name), onPress: () => choose(0) }
      }
      stepper={{ label: name, value: count, min: 0, max: qty, onChange: choose }}
    />
  );
});

interface Units {
  lines: { lineId: string; qty: number }[];
  /** What the chosen units cost, or nothing while none is chosen. */
  worth: string | undefined;
  /** The chosen units in a line, their worth first. */
  summary: string;
  picker: ReactElement;
  /** For a sheet with a form under the picker: while this is set, it hides the form, and its button does this. */
  proceed: { label: string; onPress: () => void } | undefined;
}

/** Chooses some units of some lines. One unit of a lone line, or of `firstLineId`, starts chosen. */
export function useUnits(offered: readonly BillLine[], firstLineId?: string): Units {
  const startsWith = firstLineId ?? (offered.length === 1 ? offered[0]?.id : undefined);
  const [counts, setCounts] = useState<Counts>(startsWith ? { [startsWith]: 1 } : {});
  const [search, setSearch] = useState('');
  const [keptIds, setKeptIds] = useState(firstLineId && offered.length > 1 ? [firstLineId] : undefined);
  // Someone else may shorten a line while this is open.
  const countOf = ({ id, qty }: BillLine): number => Math.min(counts[id] ?? 0, qty);
  const chosen = offered.map((line) => ({ ...line, qty: countOf(line) })).filter(({ qty }) => qty > 0);
  const matches = searchFor(search);
  const shown = offered.filter(({ id, name }) => (keptIds ? keptIds.includes(id) : matches(foldText(name))));
  const worth = formatAmount(worthOf(chosen));

  return {
    lines: chosen.map(({ id, qty }) => ({ lineId: id, qty })),
    worth: chosen.length > 0 ? worth : undefined,
    summary: `${worth} · ${chosen.map(({ qty, name }) => `${qty}× ${name}`).join(', ')}`,
    proceed:
      offered.length > FITS_ABOVE_A_FORM && !keptIds
        ? { label: text.proceed, onPress: () => setKeptIds(chosen.map(({ id }) => id)) }
        : undefined,
    picker: (
      <>
        {!keptIds && (offered.length >= SEARCH_FROM || search !== '') && (
          <Stack padded>
            <SearchField label={text.search} value={search} onChange={setSearch} />
          </Stack>
        )}
        {shown.map((line) => (
          <UnitRow key={line.id} line={line} count={countOf(line)} setCounts={setCounts} />
        ))}
        {shown.length === 0 && <Row tone="pencil" title={text.noMatch} />}
        {keptIds && <Button kind="quiet" label={text.more} onPress={() => setKeptIds(undefined)} />}
      </>
    ),
  };
}
