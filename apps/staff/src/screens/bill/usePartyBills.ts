import type { Bill, Visit } from '@garson/contract';
import { useLive } from '../../data/useLive';
import { useStack } from '../../navigation/useStack';

export interface Party {
  /** The party's open bills, and the one on screen whatever its state. */
  bills: Visit['bills'];
  show(billId: string): void;
  /** To the party's next open bill, or back to the floor. */
  leave(): void;
}

export function usePartyBills({ id, visitId, status }: Bill): Party {
  const stack = useStack();
  const visit = useLive('visits.get', { visitId }).data;
  const bills = visit?.bills.filter((bill) => bill.status === 'open' || (bill.id === id && status === 'closed')) ?? [];
  const show = (billId: string): void => stack.setParams({ billId });
  return {
    bills,
    show,
    leave() {
      const next = bills.find((bill) => bill.id !== id);
      if (next) show(next.id);
      else stack.popTo('Tabs');
    },
  };
}
