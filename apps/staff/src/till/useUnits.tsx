import type { BillLine } from '@garson/contract';
import { detailOf, foldText, formatAmount, searchFor, worthOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { CountedRow } from '../cart/CountedRow';
import { billText } from '../text/bill';
import { Button, Row, SEARCH_FROM, SearchField, Stack } from '../ui';

const text = billText.units;

/** More lines than this would push a form beneath them out of sight. */
const FITS_ABOVE_A_FORM = 4;

interface Units {
  lines: { lineId: string; qty: number }[];
  /** What the chosen units cost, or nothing while none is chosen. */
  worth: string | undefined;
  picker: ReactElement;
  /** For a sheet with a form under the picker: while this is set, it hides the form, and its button does this. */
  proceed: { label: string; onPress: () => void } | undefined;
}

/** Chooses some units of some lines. One unit of a lone line, or of `firstLineId`, starts chosen. */
export function useUnits(offered: readonly BillLine[], firstLineId?: string): Units {
  const startsWith = firstLineId ?? (offered.length === 1 ? offered[0]?.id : undefined);
  const [counts, setCounts] = useState<Record<string, number>>(startsWith ? { [startsWith]: 1 } : {});
  const [search, setSearch] = useState('');
  const [keptIds, setKeptIds] = useState(firstLineId && offered.length > 1 ? [firstLineId] : undefined);
  // Someone else may shorten a line while this is open.
  const countOf = ({ id, qty }: BillLine): number => Math.min(counts[id] ?? 0, qty);
  const chosen = offered.map((line) => ({ ...line, qty: countOf(line) })).filter(({ qty }) => qty > 0);
  const matches = searchFor(search);
  const shown = offered.filter(({ id, name }) => (keptIds ? keptIds.includes(id) : matches(foldText(name))));

  const rowOf = (line: BillLine): ReactElement => {
    const count = (qty: number): void => setCounts({ ...counts, [line.id]: qty });
    return (
      <CountedRow
        key={line.id}
        title={`${line.qty}× ${line.name}`}
        detail={[formatAmount(line.unitPrice), detailOf(line)].filter(Boolean).join(' · ')}
        action={
          countOf(line) < line.qty
            ? { label: text.all(line.qty, line.name), onPress: () => count(line.qty) }
            : { label: text.none(line.qty, line.name), onPress: () => count(0) }
        }
        stepper={{ label: line.name, value: countOf(line), min: 0, max: line.qty, onChange: count }}
      />
    );
  };

  return {
    lines: chosen.map(({ id, qty }) => ({ lineId: id, qty })),
    worth: chosen.length > 0 ? formatAmount(worthOf(chosen)) : undefined,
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
        {shown.map(rowOf)}
        {shown.length === 0 && <Row tone="pencil" title={text.noMatch} />}
        {keptIds && <Button kind="quiet" label={text.more} onPress={() => setKeptIds(undefined)} />}
      </>
    ),
  };
}
