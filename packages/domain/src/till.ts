import { parseAmount } from './amount-text';
import { type Balance, type ChargedLine, type Discount, paidPartCount } from './bill';
import { amountOff } from './discount';
import { type Kurus, kurus, least, minus, sum, times, ZERO } from './money';

/** What guests' banknotes add up to: whole fifties, hundreds and so on. */
const CASH_STEPS = [50_00, 100_00, 200_00, 500_00, 1000_00];
const ROUNDING_STEPS = [1_00, 5_00, 10_00, 50_00, 100_00];
const SUGGESTIONS = 4;

const firstFew = (amounts: number[]): Kurus[] => [...new Set(amounts)].slice(0, SUGGESTIONS).map(kurus);

/** The sums above `due` that a guest is likely to hand over, smallest first. */
export function banknotesFor(due: Kurus): Kurus[] {
  const sums = CASH_STEPS.map((step) => Math.ceil(due / step) * step);
  return firstFew(sums.filter((amount) => amount > due).sort((a, b) => a - b));
}

/** The round totals just under `total`, nearest first. */
export function roundedDown(total: Kurus): Kurus[] {
  const totals = ROUNDING_STEPS.map((step) => Math.floor(total / step) * step);
  return firstFew(totals.filter((amount) => amount > 0 && amount < total));
}

/** What settles the next `count` parts of an equal split, or the whole balance where there is none. */
export function dueFor(bill: Balance & { parts: readonly Kurus[] }, count: number): Kurus {
  if (bill.parts.length === 0) return bill.remaining;
  const covered = bill.parts.slice(0, paidPartCount(bill.parts, bill.paid) + count);
  return least(minus(sum(covered), bill.paid), bill.remaining);
}

/** What some cash leaves to give back, or still to pay. */
export function againstDue(tendered: Kurus, due: Kurus): { change: Kurus; short: Kurus } {
  return tendered > due ? { change: minus(tendered, due), short: ZERO } : { change: ZERO, short: minus(due, tendered) };
}

/** What some units cost at full price. */
export function worthOf(lines: readonly Pick<ChargedLine, 'qty' | 'unitPrice'>[]): Kurus {
  return sum(lines.map(({ unitPrice, qty }) => times(unitPrice, qty)));
}

/** A cashier types a percentage, an amount to take off, or the total to arrive at. */
export type DiscountEntry = 'pct' | 'amount' | 'total';

export type ParsedDiscount = { ok: true; discount: Discount } | { ok: false; message: string };

export function parseDiscount(entry: DiscountEntry, text: string, subtotal: Kurus): ParsedDiscount {
  if (entry === 'pct') {
    const percent = Number(/^%?\s*(\d{1,3})\s*%?$/.exec(text.trim())?.[1]);
    if (percent >= 1 && percent <= 100) return { ok: true, discount: { discountType: 'pct', discountValue: percent } };
    return { ok: false, message: '1 ile 100 arasında bir tam sayı yazın.' };
  }
  const typed = parseAmount(text);
  if (!typed.ok) return typed;
  if (typed.amount > subtotal) return { ok: false, message: 'Tutar ara toplamdan büyük olamaz.' };
  const off = entry === 'amount' ? typed.amount : minus(subtotal, typed.amount);
  return off === 0
    ? { ok: false, message: 'Bu tutarla indirim yapılmış olmaz.' }
    : { ok: true, discount: amountOff(off) };
}
