import { formatAmount } from './amount-text';
import { LIMITS } from './limits';
import { equalParts, fraction, type Kurus, kurus, least, minus, share, sum, times, ZERO } from './money';
import { Refusal } from './refusal';

export const BILL_STATUSES = ['open', 'closed', 'merged'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export const DISCOUNT_TYPES = ['none', 'pct', 'amount'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

/** `cancelled` (iptal) was never made; `wasted` (zayi) was made and thrown away. */
export const VOID_KINDS = ['cancelled', 'wasted'] as const;
export type VoidKind = (typeof VOID_KINDS)[number];

export interface Discount {
  discountType: DiscountType;
  /** A whole percentage, or kuruş. */
  discountValue: number;
}

export interface ChargedLine {
  qty: number;
  unitPrice: Kurus;
  vatRate: number;
  complimentary: boolean;
  voidKind: VoidKind | null;
}

export function lineTotal(line: ChargedLine): Kurus {
  return line.complimentary || line.voidKind ? ZERO : times(line.unitPrice, line.qty);
}

export function discountOn(subtotal: Kurus, { discountType, discountValue }: Discount): Kurus {
  if (discountType === 'none') return ZERO;
  return least(subtotal, discountType === 'pct' ? fraction(subtotal, discountValue, 100) : kurus(discountValue));
}

export interface Balance {
  subtotal: Kurus;
  discount: Kurus;
  total: Kurus;
  paid: Kurus;
  remaining: Kurus;
}

export function balanceOf(subtotal: Kurus, terms: Discount & { writtenOff: Kurus }, paid: Kurus): Balance {
  const discount = discountOn(subtotal, terms);
  const total = minus(subtotal, discount);
  return { subtotal, discount, total, paid, remaining: minus(total, sum([paid, terms.writtenOff])) };
}

/** What the ikram lines would have cost. */
export function complimentaryOf(lines: readonly ChargedLine[]): Kurus {
  return sum(
    lines.filter((line) => line.complimentary && !line.voidKind).map((line) => times(line.unitPrice, line.qty)),
  );
}

export function assertCoversPaid({ total, paid }: Balance): void {
  if (total >= paid) return;
  throw new Refusal(
    'belowPaid',
    `Toplam (${formatAmount(total)}) ödenen tutarın (${formatAmount(paid)}) altına düşemez. Önce ödemeyi geri alın.`,
  );
}

/** With every order this small, the sums of bills and reports stay whole numbers that a double holds exactly. */
export function assertOrderWithinLimit(lines: readonly Pick<ChargedLine, 'qty' | 'unitPrice'>[]): void {
  if (lines.reduce((total, { qty, unitPrice }) => total + qty * unitPrice, 0) <= LIMITS.amount) return;
  throw new Refusal('invalidInput', `Bir siparişin tutarı en çok ${formatAmount(kurus(LIMITS.amount))} olabilir.`);
}

export interface VatShare {
  rate: number;
  /** What is charged at this rate, KDV included. */
  amount: Kurus;
  vat: Kurus;
}

/** Prices include KDV: the reduction is shared over the rates, then KDV is extracted once per rate. */
export function vatBreakdown(lines: readonly ChargedLine[], reduction: Kurus): VatShare[] {
  const charged = lines.filter((line) => lineTotal(line) > 0);
  const rates = [...new Set(charged.map((line) => line.vatRate))].sort((a, b) => a - b);
  const amounts = rates.map((rate) => sum(charged.filter((line) => line.vatRate === rate).map(lineTotal)));
  const reductions = share(reduction, amounts);
  return rates.map((rate, index) => {
    const amount = minus(amounts[index] ?? ZERO, reductions[index] ?? ZERO);
    return { rate, amount, vat: fraction(amount, rate, 100 + rate) };
  });
}

/** How many leading parts of an equal split the payments cover in full. */
export function paidPartCount(parts: readonly Kurus[], paid: Kurus): number {
  return parts.filter((_, index) => sum(parts.slice(0, index + 1)) <= paid).length;
}

/** An equal split after its bill's total changed: paid parts stand, and the rest are worked out again. */
export function currentParts(planned: readonly Kurus[], { total, paid }: Balance): Kurus[] {
  if (planned.length === 0 || sum(planned) === total) return [...planned];
  const settled = planned.slice(0, Math.min(paidPartCount(planned, paid), planned.length - 1));
  return [...settled, ...equalParts(minus(total, sum(settled)), planned.length - settled.length)];
}
