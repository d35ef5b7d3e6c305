import { LIMITS } from '@garson/domain';
import type { BranchWriting } from '../core/context';
import { prepared } from '../db/prepared';
import { openBillIdsOf, type Visit } from './visit';

/** Frees a table. Its party's requests and pending QR orders follow it to `toTableId`, or end if it has gone. */
export async function leaveTable(
  { db, branch, now }: BranchWriting,
  tableId: string,
  toTableId: string | null,
  paidVisitId: string | null = null,
): Promise<void> {
  await db
    .updateTable('tables')
    .set((eb) => ({ turn: eb('turn', '+', 1), paidVisitId }))
    .where('id', '=', tableId)
    .execute();

  const pending = db
    .updateTable('orders')
    .where('branchId', '=', branch.id)
    .where('tableId', '=', tableId)
    .where('decidedAt', 'is', null);
  await pending
    .set(toTableId ? { tableId: toTableId } : { status: 'rejected', rejectReason: 'tableClosed', decidedAt: now })
    .execute();

  const requests = db
    .updateTable('requests')
    .where('branchId', '=', branch.id)
    .where('tableId', '=', tableId)
    .where('handledAt', 'is', null);
  if (toTableId) {
    const openThere = db
      .selectFrom('requests')
      .select('type')
      .where('branchId', '=', branch.id)
      .where('tableId', '=', toTableId)
      .where('handledAt', 'is', null);
    await requests.where('type', 'not in', openThere).set({ tableId: toTableId }).execute();
  }
  await requests.set({ handledAt: now }).execute();
}

/** The lines of a party that a station was asked to make. */
export async function kitchenLineIdsOf({ db }: BranchWriting, visitId: string): Promise<string[]> {
  const lines = await db
    .selectFrom('orderLines')
    .select('id')
    .where('visitId', '=', visitId)
    .where('ticketId', 'is not', null)
    .whereRef('qty', '>', 'voidedQty')
    .orderBy('id')
    .execute();
  return lines.map(({ id }) => id);
}

const selectUncooked = prepared((db, { visitId }: { visitId: string }) =>
  db
    .selectFrom('orderLines')
    .select('id')
    .where('visitId', '=', visitId)
    .where('kitchenStatus', '!=', 'ready')
    .whereRef('qty', '>', 'voidedQty'),
);

/** Ends a visit if its last bill has closed. */
export async function endIfSettled(
  context: BranchWriting,
  visit: { id: string; tableId: string | null },
): Promise<void> {
  if ((await openBillIdsOf(context, visit.id)).length > 0) return;
  await context.db
    .updateTable('visits')
    .set({ closedAt: context.now, billRequested: false })
    .where('id', '=', visit.id)
    .execute();
  if (!visit.tableId) return;
  const isWaiting = (await selectUncooked(context.db, { visitId: visit.id })).length > 0;
  await leaveTable(context, visit.tableId, null, isWaiting ? visit.id : null);
}

/** Makes one party of two. Whatever was the first's, bills and food on its way included, is now the second's. */
export async function absorb(context: BranchWriting, source: Visit, target: Visit): Promise<void> {
  const { db, now } = context;
  const orderLineIds = await kitchenLineIdsOf(context, source.id);
  const guests = (source.guestCount ?? 0) + (target.guestCount ?? 0);

  await db.updateTable('bills').set({ visitId: target.id }).where('visitId', '=', source.id).execute();
  await db.updateTable('orderLines').set({ visitId: target.id }).where('visitId', '=', source.id).execute();
  await db.updateTable('visits').set({ closedAt: now, mergedInto: target.id }).where('id', '=', source.id).execute();
  await db
    .updateTable('visits')
    .set({
      guestCount: Math.min(guests, LIMITS.guests) || null,
      billRequested: source.billRequested || target.billRequested,
      openedAt: Math.min(source.openedAt, target.openedAt),
    })
    .where('id', '=', target.id)
    .execute();
  if (source.tableId) await leaveTable(context, source.tableId, target.tableId);
  await context.announce({ type: 'linesMoved', orderLineIds, fromLabel: source.label, toLabel: target.label });
}
