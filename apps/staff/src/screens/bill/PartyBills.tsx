import { formatAmount } from '@garson/domain';
import type { ReactElement } from 'react';
import { billText } from '../../text/bill';
import { Chip, ChipBar } from '../../ui';
import type { Party } from './usePartyBills';

/** Switches between the bills of a party that has split its own. */
export function PartyBills({ party, currentId }: { party: Party; currentId: string }): ReactElement | null {
  if (party.bills.length < 2) return null;
  return (
    <ChipBar>
      {party.bills.map(({ id, number, remaining }) => (
        <Chip
          key={id}
          label={`${billText.numbered(number)} · ${formatAmount(remaining)}`}
          selected={id === currentId}
          onPress={() => party.show(id)}
        />
      ))}
    </ChipBar>
  );
}
