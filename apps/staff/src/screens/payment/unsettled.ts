import type { Input } from '@garson/contract';
import { formatAmount, kurus, PAYMENT_METHOD_NAMES } from '@garson/domain';
import { useCallback } from 'react';
import { useSession } from '../../session/useSession';
import { useStored } from '../../storage/useStored';

/** A payment that has been sent and has no outcome yet. It is on disk, so it outlives the app. */
export interface UnsettledPayment {
  input: Input<'bills.pay'>;
  tableLabel: string;
  /** Its first try has ended with no answer. */
  lost: boolean;
}

interface Unsettled {
  payments: readonly UnsettledPayment[];
  keep(payment: UnsettledPayment): Promise<boolean>;
  drop(clientId: string): Promise<boolean>;
}

const without = (payments: UnsettledPayment[] | undefined, clientId: string): UnsettledPayment[] =>
  payments?.filter(({ input }) => input.clientId !== clientId) ?? [];

export function useUnsettled(): Unsettled {
  const [payments = [], set] = useStored<UnsettledPayment[]>(`unsettledPayments:${useSession().branch.id}`);
  return {
    payments,
    keep: useCallback((payment) => set((kept) => [...without(kept, payment.input.clientId), payment]), [set]),
    drop: useCallback((clientId) => set((kept) => without(kept, clientId)), [set]),
  };
}

/** "T1 · Nakit ₺100,00" */
export function describePayment({ tableLabel, input }: UnsettledPayment): string {
  return `${tableLabel} · ${PAYMENT_METHOD_NAMES[input.method]} ${formatAmount(kurus(input.amount))}`;
}
