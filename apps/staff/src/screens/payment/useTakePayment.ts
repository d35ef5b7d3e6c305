import { isFinalRefusal } from '@garson/client';
import type { Bill, Input, Result } from '@garson/contract';
import type { Refusal } from '@garson/domain';
import { useRef, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useNewId } from '../../data/useNewId';
import { useSession } from '../../session/useSession';
import { type UnsettledPayment, useUnsettled } from './unsettled';

type Tender = Pick<Input<'bills.pay'>, 'method' | 'amount' | 'upTo' | 'reference'>;

interface TakePayment {
  take(tender: Tender): Promise<void>;
  pending: boolean;
  refused: { tender: Tender; refusal: Refusal } | undefined;
  dismissRefusal(): void;
  /** An earlier payment on this bill. Until it is settled, no other is taken. */
  unsettled: UnsettledPayment | undefined;
}

/** Takes a payment against `seen`, the bill as the cashier last saw it. */
export function useTakePayment(seen: Bill, onPaid: (result: Result<'bills.pay'>) => void): TakePayment {
  const { runOrThrow } = useCommand('bills.pay');
  const { payments, keep, drop } = useUnsettled();
  const newId = useNewId();
  const authorId = useSession().user.id;
  const [pending, setPending] = useState(false);
  const [refused, setRefused] = useState<TakePayment['refused']>();
  // State is a render behind, and a second tap can come sooner than that.
  const sending = useRef(false);
  const earlier = payments.find(({ input }) => input.billId === seen.id);

  async function take(tender: Tender): Promise<void> {
    if (sending.current || earlier) return;
    sending.current = true;
    setPending(true);
    setRefused(undefined);
    const input = { ...tender, clientId: newId(), billId: seen.id, shownRemaining: seen.remaining, authorId };
    const payment = { input, tableLabel: seen.tableLabel, lost: false };
    // A full disk must not stop the till. Were this payment then forgotten, `shownRemaining` would still stop a second.
    await keep(payment);
    try {
      const result = await runOrThrow(input);
      void drop(input.clientId);
      onPaid(result);
    } catch (failure) {
      if (isFinalRefusal(failure)) {
        void drop(input.clientId);
        setRefused({ tender, refusal: failure });
      } else {
        void keep({ ...payment, lost: true });
      }
    }
    sending.current = false;
    setPending(false);
  }

  return {
    take,
    pending,
    refused,
    dismissRefusal: () => setRefused(undefined),
    unsettled: pending ? undefined : earlier,
  };
}
