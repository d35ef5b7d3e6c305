import type { Balance, Discount } from './bill';
import { type Kurus, minus, share, sum, ZERO } from './money';

/** An amount is held to the limit by the percentage that it comes to. */
export function exceedsLimit({ discountType, discountValue }: Discount, subtotal: Kurus, limitPct: number): boolean {
  if (discountType === 'none') return false;
  return discountType === 'pct'
    ? discountValue > limitPct
    : Math.min(discountValue, subtotal) * 100 > subtotal * limitPct;
}

export function amountOff(amount: Kurus): Discount {
  return { discountType: amount === 0 ? 'none' : 'amount', discountValue: amount };
}

/**
 * The two bills' discounts after lines worth `moved` go from one to the other. Both become amounts, and the
 * lines take their share along, so that the combined total stays as it was.
 */
export function discountsAfterMove(
  source: Balance,
  target: Balance,
  moved: Kurus,
): { source: Discount; target: Discount } {
  const [kept = ZERO, taken = ZERO] = share(source.discount, [minus(source.subtotal, moved), moved]);
  return { source: amountOff(kept), target: amountOff(sum([target.discount, taken])) };
}
