import { groupBy, type Kurus, type PaymentMethod, type VatShare, type VoidKind } from '@garson/domain';

/** What some closed bills came to, in a form that adds up over days and branches. */
export interface Sales {
  hours: {
    hour: number;
    billCount: number;
    gross: Kurus;
    complimentary: Kurus;
    discounts: Kurus;
    writeOffs: Kurus;
    refunds: Kurus;
  }[];
  payments: { method: PaymentMethod; brand: string | null; amount: Kurus }[];
  vat: VatShare[];
  items: { name: string; qty: number; complimentaryQty: number; gross: Kurus }[];
  waiters: { userId: string; qty: number; gross: Kurus }[];
  voids: { kind: VoidKind; amount: Kurus }[];
}

/** One row for each key, with the named fields added up. */
function tally<Field extends string, Row extends Record<Field, number>>(
  rows: readonly Row[],
  keyOf: (row: Row) => unknown,
  fields: readonly Field[],
): Row[] {
  return [...groupBy(rows, keyOf).values()].map((group) => ({
    ...group[0],
    ...Object.fromEntries(fields.map((field) => [field, group.reduce((total, row) => total + row[field], 0)])),
  }));
}

export function addSales(parts: readonly Partial<Sales>[]): Sales {
  return {
    hours: tally(
      parts.flatMap(({ hours = [] }) => hours),
      ({ hour }) => hour,
      ['billCount', 'gross', 'complimentary', 'discounts', 'writeOffs', 'refunds'],
    ),
    payments: tally(
      parts.flatMap(({ payments = [] }) => payments),
      ({ method, brand }) => `${method} ${brand ?? ''}`,
      ['amount'],
    ),
    vat: tally(
      parts.flatMap(({ vat = [] }) => vat),
      ({ rate }) => rate,
      ['amount', 'vat'],
    ),
    items: tally(
      parts.flatMap(({ items = [] }) => items),
      ({ name }) => name,
      ['qty', 'complimentaryQty', 'gross'],
    ),
    waiters: tally(
      parts.flatMap(({ waiters = [] }) => waiters),
      ({ userId }) => userId,
      ['qty', 'gross'],
    ),
    voids: tally(
      parts.flatMap(({ voids = [] }) => voids),
      ({ kind }) => kind,
      ['amount'],
    ),
  };
}
