import { kurus, type PaymentMethod, ZERO } from '@garson/domain';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { addSales, type Sales } from './sales';

/** A meal card's reference is its brand. A voucher's is its own number, which is nothing to group by. */
export function brandOf({ method, reference }: { method: PaymentMethod; reference: string | null }): string | null {
  return method === 'mealCard' ? reference : null;
}

/** Adds up the bills that closed in one branch on one business day. */
export async function addUpDay(db: Db, branchId: string, date: string): Promise<Sales> {
  const closed = db.selectFrom('bills').where('bills.branchId', '=', branchId).where('bills.businessDate', '=', date);
  const bills = await closed
    .select(['closedHour', 'gross', 'complimentary', 'discount', 'writtenOff', 'vat'])
    .execute();
  const payments = await closed
    .innerJoin('payments', 'payments.billId', 'bills.id')
    .where('refundDate', 'is', null)
    .select(['method', 'reference', sql<number>`sum(amount)`.as('amount')])
    .groupBy(['method', 'reference'])
    .execute();
  const lines = await closed
    .innerJoin('billLines', 'billLines.billId', 'bills.id')
    .innerJoin('orderLines', 'orderLines.id', 'billLines.orderLineId')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select([
      'orderLines.name',
      'billLines.complimentary',
      'voidKind',
      sql<string>`coalesce("createdBy", "decidedBy")`.as('userId'),
      sql<number>`sum("billLines".qty)`.as('qty'),
      sql<number>`sum("billLines".qty * "unitPrice")`.as('gross'),
    ])
    .groupBy(['orderLines.name', 'billLines.complimentary', 'voidKind', 'userId'])
    .execute();
  const sold = lines.filter(({ voidKind }) => !voidKind);

  return addSales([
    {
      hours: bills.map(({ closedHour, gross, complimentary, discount, writtenOff, vat }) => ({
        hour: closedHour ?? 0,
        billCount: (vat ?? []).some(({ amount }) => amount > 0) ? 1 : 0,
        gross: gross ?? ZERO,
        complimentary: complimentary ?? ZERO,
        discounts: discount ?? ZERO,
        writeOffs: writtenOff,
        refunds: ZERO,
      })),
      vat: bills.flatMap(({ vat }) => vat ?? []),
      payments: payments.map((row) => ({ method: row.method, brand: brandOf(row), amount: kurus(row.amount) })),
      items: sold.map(({ name, qty, complimentary, gross }) => ({
        name,
        qty,
        complimentaryQty: complimentary ? qty : 0,
        gross: kurus(gross),
      })),
      waiters: sold.map(({ userId, qty, gross }) => ({ userId, qty, gross: kurus(gross) })),
      voids: lines.flatMap(({ voidKind, gross }) => (voidKind ? [{ kind: voidKind, amount: kurus(gross) }] : [])),
    },
  ]);
}
