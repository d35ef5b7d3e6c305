import type { BillLine } from '@garson/contract';
import { detailOf, formatAmount, worthOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { Row, Stepper } from '../ui';

interface Units {
  lines: { lineId: string; qty: number }[];
  /** What the chosen units cost, or nothing while none is chosen. */
  worth: string | undefined;
  picker: ReactElement;
}

/** Chooses some units of some lines. A lone line starts with one unit chosen. */
export function useUnits(offered: readonly BillLine[]): Units {
  const [first, second] = offered;
  const [counts, setCounts] = useState<Record<string, number>>(first && !second ? { [first.id]: 1 } : {});
  // Someone else may shorten a line while this is open.
  const countOf = ({ id, qty }: BillLine): number => Math.min(counts[id] ?? 0, qty);
  const chosen = offered.map((line) => ({ ...line, qty: countOf(line) })).filter(({ qty }) => qty > 0);
  return {
    lines: chosen.map(({ id, qty }) => ({ lineId: id, qty })),
    worth: chosen.length > 0 ? formatAmount(worthOf(chosen)) : undefined,
    picker: (
      <>
        {offered.map((line) => (
          <Row
            key={line.id}
            title={`${line.qty}× ${line.name}`}
            subtitle={[formatAmount(line.unitPrice), detailOf(line)].filter(Boolean).join(' · ')}
            trailing={
              <Stepper
                label={line.name}
                value={countOf(line)}
                min={0}
                max={line.qty}
                onChange={(qty) => setCounts({ ...counts, [line.id]: qty })}
              />
            }
          />
        ))}
      </>
    ),
  };
}
