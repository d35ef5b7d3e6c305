import type { Bill, Visit } from '@garson/contract';
import { groupBy, sum } from '@garson/domain';
import { loadBill } from '../bills/bill';
import type { BranchReading } from '../core/context';
import { followVisit } from '../visits/visit';

/** A party as the Table screen shows it: its bills' lines, under the orders that they came in. */
export async function loadVisitView(context: BranchReading, visitId: string): Promise<Visit> {
  const { db } = context;
  const visit = await followVisit(context, visitId);
  const waiter = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', visit.waiterId)
    .executeTakeFirst();

  const ofVisit = db.selectFrom('bills').where('bills.visitId', '=', visit.id).where('bills.status', '!=', 'merged');
  const bills: Bill[] = [];
  for (const { id } of await ofVisit.select('id').orderBy('number').execute()) bills.push(await loadBill(context, id));
  const progress = await ofVisit
    .innerJoin('billLines', 'billLines.billId', 'bills.id')
    .innerJoin('orderLines', 'orderLines.id', 'billLines.orderLineId')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .leftJoin('tickets', 'tickets.id', 'orderLines.ticketId')
    .leftJoin('stations', 'stations.id', 'orderLines.stationId')
    .leftJoin('users', (join) =>
      join.on('users.id', '=', (eb) => eb.fn.coalesce('orders.createdBy', 'orders.decidedBy')),
    )
    .select([
      'billLines.id as lineId',
      'hasScreen',
      'servedAt',
      'ticketId',
      'firedAt',
      'orders.id',
      'clientId',
      'source',
      'orders.status',
    ])
    .select((eb) => ['users.name as takenBy', eb.fn.coalesce('decidedAt', 'createdAt').as('sentAt')])
    .orderBy('sentAt')
    .orderBy('orderLineId')
    .orderBy('billLines.id')
    .execute();

  const lines = new Map(bills.flatMap((bill) => bill.lines.map((line) => [line.id, { ...line, billId: bill.id }])));
  const open = bills.filter(({ status }) => status === 'open');
  const { id, tableId, label, billRequested, openedAt, guestCount } = visit;
  return {
    id,
    tableId,
    label,
    open: visit.closedAt === null,
    billRequested,
    openedAt,
    waiter: waiter ?? null,
    guestCount,
    orders: [...groupBy(progress, (row) => row.id).values()].map((rows) => {
      const { id, clientId, source, status, takenBy, sentAt } = rows[0];
      const orderLines = rows.flatMap(({ lineId, servedAt, ticketId, firedAt, hasScreen }) => {
        const line = lines.get(lineId);
        return line
          ? [
              {
                ...line,
                held: ticketId !== null && firedAt === null,
                served: servedAt !== null,
                tracked: hasScreen === true,
              },
            ]
          : [];
      });
      return { id, clientId, source, status, takenBy, sentAt, lines: orderLines };
    }),
    bills: bills.map(({ id, number, status, total, paid, remaining }) => ({
      id,
      number,
      status,
      total,
      paid,
      remaining,
    })),
    total: sum(open.map(({ total }) => total)),
    remaining: sum(open.map(({ remaining }) => remaining)),
  };
}
