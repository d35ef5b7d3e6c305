import type { VatShare } from './bill';
import { fraction, type Kurus, minus, share, sum, ZERO } from './money';

export interface Takings {
  gross: Kurus;
  complimentary: Kurus;
  discounts: Kurus;
  writeOffs: Kurus;
  refunds: Kurus;
}

export function netOf({ gross, complimentary, discounts, writeOffs, refunds }: Takings): Kurus {
  return minus(gross, sum([complimentary, discounts, writeOffs, refunds]));
}

export function averageBill(net: Kurus, paidBillCount: number): Kurus {
  return paidBillCount === 0 ? ZERO : fraction(net, 1, paidBillCount);
}

/** A refund names no lines, so it comes off the bill's KDV rates in proportion. The shares are negative. */
export function refundedVat(charged: readonly VatShare[], refund: Kurus): VatShare[] {
  const shares = share(
    refund,
    charged.map(({ amount }) => amount),
  );
  return charged.map(({ rate }, index) => {
    const amount = minus(ZERO, shares[index] ?? ZERO);
    return { rate, amount, vat: fraction(amount, rate, 100 + rate) };
  });
}
