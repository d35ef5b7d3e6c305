import { formatAmount } from './amount-text';
import { type Kurus, least, minus, sum } from './money';
import { Refusal } from './refusal';

export const PAYMENT_METHODS = ['cash', 'card', 'mealCard', 'voucher'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Nakit',
  card: 'Kredi kartı',
  mealCard: 'Yemek kartı',
  voucher: 'Hediye çeki',
};

/** A reversal undoes a mistaken payment within its day; a refund (iade) returns money on a later one. */
export const PAYMENT_KINDS = ['payment', 'reversal', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

/** Divides what was handed over into what the bill takes and what goes back. Only cash may exceed the balance. */
export function applyPayment(
  method: PaymentMethod,
  tendered: Kurus,
  remaining: Kurus,
): { amount: Kurus; change: Kurus } {
  if (remaining === 0) throw new Refusal('overpayment', 'Bu adisyonda ödenecek tutar kalmadı.');
  if (tendered > remaining && method !== 'cash') {
    throw new Refusal(
      'overpayment',
      `${PAYMENT_METHOD_NAMES[method]} ile kalan tutardan (${formatAmount(remaining)}) fazlası alınamaz.`,
    );
  }
  const amount = least(tendered, remaining);
  return { amount, change: minus(tendered, amount) };
}

/** How much of a payment has not gone back yet. */
export function returnableOf(
  payment: { id: string; amount: Kurus },
  payments: readonly { returnsId: string | null; amount: Kurus }[],
): Kurus {
  return sum([
    payment.amount,
    ...payments.filter(({ returnsId }) => returnsId === payment.id).map(({ amount }) => amount),
  ]);
}
