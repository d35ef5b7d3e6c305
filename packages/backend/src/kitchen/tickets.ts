import type { Ticket } from '@garson/contract';
import { groupBy, lateByMinutes } from '@garson/domain';
import type { BranchWriting } from '../core/context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { VISIT_LABEL } from '../visits/visit';

export function selectCardLines(db: Db) {
  return db
    .selectFrom('tickets')
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .innerJoin('orderLines as line', (join) =>
      join.onRef('line.orderId', '=', 'tickets.orderId').onRef('line.ticketId', '=', 'tickets.id'),
    )
    .innerJoin('visits', 'visits.id', 'line.visitId')
    .leftJoin('tables', 'tables.id', 'visits.tableId')
    .leftJoin('tables as origin', 'origin.id', 'orders.tableId')
    .leftJoin('users', (join) =>
      join.on('users.id', '=', (eb) => eb.fn.coalesce('orders.createdBy', 'orders.decidedBy')),
    )
    .select(['tickets.id as ticketId', 'tickets.orderId', 'tickets.stationId', 'tickets.course', 'firedAt', 'doneAt'])
    .select(['takenAt', 'createdAt', 'users.name as takenBy', 'origin.label as originLabel', VISIT_LABEL.as('label')])
    .select(['line.id', 'line.name', 'qty', 'voidedQty', 'voidSeenQty', 'options', 'note', 'kitchenStatus'])
    .whereRef('qty', '>', 'voidSeenQty')
    .orderBy('line.id');
}

export const selectOpenCardLines = prepared((db, { branchId }: { branchId: string }) =>
  selectCardLines(db).where('tickets.branchId', '=', branchId).where('doneAt', 'is', null),
);

export const selectStationCardLines = prepared((db, { branchId, stationId }: { branchId: string; stationId: string }) =>
  selectCardLines(db)
    .where('tickets.branchId', '=', branchId)
    .where('doneAt', 'is', null)
    .where('tickets.stationId', '=', stationId),
);

/** Cards as a cook sees them, oldest first, with the held ones last. */
export function cardsOf(rows: Awaited<ReturnType<typeof selectOpenCardLines>>): Ticket[] {
  const tickets = [...groupBy(rows, (row) => row.ticketId)].map(([id, lines]): Ticket => {
    const { orderId, stationId, course, firedAt, doneAt, takenBy, originLabel, takenAt, createdAt } = lines[0];
    const tableLabel = (lines.find((line) => line.label === originLabel) ?? lines[0]).label;
    return {
      id,
      orderId,
      stationId,
      tableLabel,
      movedFrom: originLabel === tableLabel ? null : originLabel,
      course,
      takenBy,
      firedAt,
      doneAt,
      lateByMinutes: lateByMinutes(takenAt, createdAt),
      lines: lines.map((line) => ({
        id: line.id,
        name: line.name,
        qty: line.qty - line.voidedQty,
        voidedQty: line.voidedQty - line.voidSeenQty,
        options: line.options.map(({ name }) => name),
        note: line.note,
        kitchenStatus: line.kitchenStatus,
        movedTo: line.label === tableLabel ? null : line.label,
      })),
    };
  });
  const ageOf = ({ firedAt }: Ticket): number => firedAt ?? Number.MAX_SAFE_INTEGER;
  return tickets.sort((a, b) => ageOf(a) - ageOf(b) || (a.id < b.id ? -1 : 1));
}

/** A card is open while it has something to cook or a void that no cook has seen. Call this after changing either. */
export async function settleTickets(
  { db, now }: BranchWriting,
  lines: readonly { ticketId: string | null }[],
): Promise<void> {
  const ticketIds = [...new Set(lines.flatMap(({ ticketId }) => ticketId ?? []))];
  if (ticketIds.length === 0) return;
  await db
    .updateTable('tickets')
    .set((eb) => {
      const openLine = eb
        .selectFrom('orderLines')
        .select('id')
        .whereRef('orderId', '=', 'tickets.orderId')
        .whereRef('ticketId', '=', 'tickets.id')
        .where((line) =>
          line.or([
            line('voidedQty', '>', line.ref('voidSeenQty')),
            line('kitchenStatus', '!=', 'ready').and('qty', '>', line.ref('voidedQty')),
          ]),
        );
      return {
        doneAt: eb
          .case()
          .when(eb.exists(openLine))
          .then(null)
          .else(eb.fn.coalesce('doneAt', eb.val(now)))
          .end(),
      };
    })
    .where('id', 'in', ticketIds)
    .execute();
}
