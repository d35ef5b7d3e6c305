import type { ReportTotals } from '@garson/contract';
import {
  averageBill,
  type Kurus,
  minus,
  netOf,
  type OrderStatus,
  type PaymentMethod,
  sum,
  type Takings,
  type VoidKind,
} from '@garson/domain';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Sales } from './sales';
import type { Scope } from './scope';

type OrderCounts = Pick<ReportTotals, 'orderCount' | 'cancelledCount' | 'partlyVoidedCount' | 'rejectedCount'>;
export type SalesTotals = Omit<ReportTotals, keyof OrderCounts>;

export function totalsOf({ hours, payments, vat, voids }: Sales): SalesTotals {
  const total = (field: keyof Takings): Kurus => sum(hours.map((hour) => hour[field]));
  const paidBy = (method: PaymentMethod): Kurus =>
    sum(payments.filter((row) => row.method === method).map(({ amount }) => amount));
  const voidedAs = (kind: VoidKind): Kurus => sum(voids.filter((row) => row.kind === kind).map(({ amount }) => amount));
  const takings = {
    gross: total('gross'),
    complimentary: total('complimentary'),
    discounts: total('discounts'),
    writeOffs: total('writeOffs'),
    refunds: total('refunds'),
  };
  const net = netOf(takings);
  const billCount = hours.reduce((count, hour) => count + hour.billCount, 0);

  return {
    ...takings,
    net,
    payments: { cash: paidBy('cash'), card: paidBy('card'), mealCard: paidBy('mealCard'), voucher: paidBy('voucher') },
    billCount,
    averageBill: averageBill(net, billCount),
    voided: { cancelled: voidedAs('cancelled'), wasted: voidedAs('wasted') },
    byVatRate: vat
      .filter(({ amount }) => amount !== 0)
      .map((share) => ({ ...share, base: minus(share.amount, share.vat) }))
      .sort((a, b) => a.rate - b.rate),
    mealCards: payments
      .filter(({ method, amount }) => method === 'mealCard' && amount !== 0)
      .map(({ brand, amount }) => ({ brand, amount }))
      .sort((a, b) => b.amount - a.amount),
  };
}

/** An order counts on the business day that it was placed in. */
export async function countOrders(db: Db, { branches, from, to }: Scope): Promise<OrderCounts> {
  const branchIds = branches.map(({ id }) => id);
  const orders = db
    .selectFrom('orders')
    .where('orders.branchId', 'in', branchIds)
    .where('businessDate', '>=', from)
    .where('businessDate', '<=', to);
  const countOf = (status: OrderStatus) => sql<number>`count(*) filter (where status = ${status})`;
  const counts = await orders
    .select([
      countOf('sent').as('orderCount'),
      countOf('cancelled').as('cancelledCount'),
      countOf('rejected').as('rejectedCount'),
    ])
    .executeTakeFirstOrThrow();
  const withVoids = db
    .selectFrom('orderLines')
    .select('orderId')
    .where('branchId', 'in', branchIds)
    // A literal, so that SQLite can tell that its partial index applies.
    .where('voidedQty', '>', sql.lit(0));
  const partly = await orders
    .select(countOf('sent').as('partlyVoidedCount'))
    .where('id', 'in', withVoids)
    .executeTakeFirstOrThrow();
  return { ...counts, ...partly };
}
