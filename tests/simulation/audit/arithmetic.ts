// The rules of money, written a second time from the manual and in plain numbers.

const HOUR_MS = 3_600_000;

export function total<Value>(values: readonly Value[], amountOf: (value: Value) => number): number {
  return values.reduce((sum, value) => sum + amountOf(value), 0);
}

/** Halves go away from zero. */
export function divide(dividend: number, divisor: number): number {
  return 0 + Math.sign(dividend) * Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor));
}

/** By largest remainder; of equal remainders, the earlier. */
export function apportion(amount: number, weights: readonly number[]): number[] {
  const whole = total(weights, (weight) => weight);
  const floors = weights.map((weight) => Math.floor((amount * weight) / whole));
  const spare = amount - total(floors, (floor) => floor);
  const remainders = weights.map((weight) => (amount * weight) % whole);
  return remainders.map((own, index) => {
    const ahead = remainders.filter((other, place) => other > own || (other === own && place < index)).length;
    return (floors[index] ?? 0) + (ahead < spare ? 1 : 0);
  });
}

export interface RateShare {
  rate: number;
  amount: number;
  vat: number;
}

export function withVat(rate: number, amount: number): RateShare {
  return { rate, amount, vat: divide(amount * rate, 100 + rate) };
}

export interface Charge {
  qty: number;
  unitPrice: number;
  vatRate: number;
  complimentary: boolean;
  voidKind: string | null;
}

export function worth(lines: readonly Pick<Charge, 'qty' | 'unitPrice'>[]): number {
  return total(lines, ({ qty, unitPrice }) => qty * unitPrice);
}

export interface Account {
  lines: readonly Charge[];
  payments: readonly { kind: string; amount: number }[];
  discountType: string;
  discountValue: number;
  writtenOff: number;
}

export type Figures = Record<'complimentary' | 'subtotal' | 'discount' | 'total' | 'paid' | 'remaining', number> & {
  vat: RateShare[];
};

export function figuresOf({ lines, payments, discountType, discountValue, writtenOff }: Account): Figures {
  const sold = lines.filter(({ voidKind }) => voidKind === null);
  const charged = sold.filter(({ complimentary, unitPrice }) => !complimentary && unitPrice > 0);
  const subtotal = worth(charged);
  const asked = { pct: divide(subtotal * discountValue, 100), amount: discountValue }[discountType] ?? 0;
  const discount = Math.min(asked, subtotal);
  const paid = total(payments, ({ kind, amount }) => (kind === 'refund' ? 0 : amount));

  const rates = [...new Set(charged.map(({ vatRate }) => vatRate))].sort((a, b) => a - b);
  const byRate = rates.map((rate) => worth(charged.filter(({ vatRate }) => vatRate === rate)));
  const reductions = apportion(discount + writtenOff, byRate);
  return {
    complimentary: worth(sold) - subtotal,
    subtotal,
    discount,
    total: subtotal - discount,
    paid,
    remaining: subtotal - discount - paid - writtenOff,
    vat: rates.map((rate, index) => withVat(rate, (byRate[index] ?? 0) - (reductions[index] ?? 0))),
  };
}

/** Istanbul is three hours ahead of UTC, and the day turns at five. */
export function businessDay(at: number): string {
  return new Date(at + (3 - 5) * HOUR_MS).toISOString().slice(0, 10);
}
