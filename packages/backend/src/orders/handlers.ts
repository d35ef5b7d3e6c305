import type { ParsedInput } from '@garson/contract';
import { addDays, Refusal, takeawayLabel } from '@garson/domain';
import type { BranchWriting, Handlers } from '../core/context';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import { authorOf } from '../session/author';
import {
  followOpenVisit,
  followVisit,
  loadTable,
  resumeParty,
  type Seat,
  seatAt,
  seatNewParty,
  type Visit,
} from '../visits/visit';
import { priceLines, sendLines } from './lines';

/** The party that a recent order went to, unless it has paid. */
async function openPartyOf(context: BranchWriting, clientId: string): Promise<Visit | undefined> {
  const line = await context.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select('orderLines.visitId')
    .where('orders.branchId', '=', context.branch.id)
    .where('orders.businessDate', 'in', [addDays(context.today, -1), context.today])
    .where('orders.clientId', '=', clientId)
    .executeTakeFirst();
  const visit = line?.visitId ? await followVisit(context, line.visitId) : undefined;
  return visit?.closedAt === null ? visit : undefined;
}

/** Finds the party that the waiter meant. An order that was long on its way must never reach the next one. */
async function seatFor(
  context: BranchWriting,
  { tableId, visitId, seenTurn, takeawayName, follows, guestCount }: ParsedInput<'orders.create'>,
  waiterId: string,
): Promise<Seat & { tableId: string | null }> {
  const visit = visitId ? await followOpenVisit(context, visitId) : follows && (await openPartyOf(context, follows));
  if (visit) return { ...(await resumeParty(context, visit.id, guestCount)), tableId: visit.tableId };
  if (tableId) {
    const table = await loadTable(context, tableId);
    if (seenTurn !== undefined && seenTurn < table.turn) {
      throw new Refusal(
        'visitClosed',
        `Bu sipariş alındıktan sonra ${table.label} boşaldı. Doğru masada olduğunu kontrol edin.`,
      );
    }
    return { ...(await seatAt(context, table, waiterId, guestCount)), tableId };
  }
  const name = takeawayLabel(found(takeawayName, 'Masa'));
  return { ...(await seatNewParty(context, { name, waiterId, guestCount })), tableId: null };
}

export const orderHandlers = {
  async 'orders.create'(context, input) {
    const { db, now, branch, today } = context;
    const createdBy = await authorOf(context, input.authorId);
    const { tableId, ...seat } = await seatFor(context, input, createdBy);
    const lines = await priceLines(context, input.lines);

    const orderId = context.newId();
    await insertRows(db, 'orders', [
      {
        id: orderId,
        branchId: branch.id,
        tableId,
        source: 'staff',
        status: 'sent',
        clientId: input.clientId,
        createdBy,
        takenAt: Math.min(input.takenAt ?? now, now),
        createdAt: now,
        businessDate: today,
        decidedAt: now,
      },
    ]);
    await sendLines(context, orderId, seat, lines, input.heldCourses);
    return { orderId, ...seat, status: 'sent' };
  },

  async 'orders.fire'(context, { visitId, course }) {
    const { db, now } = context;
    const visit = await followVisit(context, visitId);
    const fired = await db
      .updateTable('tickets')
      .set({ firedAt: now })
      .where(
        'id',
        'in',
        db.selectFrom('orderLines').select('ticketId').where('visitId', '=', visit.id).where('course', '=', course),
      )
      .where('firedAt', 'is', null)
      .returning('id')
      .execute();
    if (fired.length > 0) await context.announce({ type: 'courseFired', ticketIds: fired.map(({ id }) => id) });
    return {};
  },

  async 'orders.markServed'(context, { visitId, orderLineIds }) {
    const visit = await followVisit(context, visitId);
    const ready = context.db
      .updateTable('orderLines')
      .set({ servedAt: context.now })
      .where('visitId', '=', visit.id)
      .where('kitchenStatus', '=', 'ready')
      .where('servedAt', 'is', null);
    await (orderLineIds ? ready.where('id', 'in', orderLineIds) : ready).execute();
    return {};
  },
} satisfies Partial<Handlers>;
