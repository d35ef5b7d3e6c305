import { REJECT_REASON_NAMES, Refusal, type RejectReason, STAFF_REJECT_REASONS, sum } from '@garson/domain';
import type { BranchReading, Handlers } from '../core/context';
import { found } from '../core/not-found';
import type { SoldLine } from '../db/schema';
import { showRequested } from '../guest/requested-lines';
import { menuOf } from '../menu/menu';
import { sendLines } from '../orders/lines';
import { loadTable, seatAt } from '../visits/visit';
import { expiredUpTo } from './expiry';

const rejectReasons = STAFF_REJECT_REASONS.map((id) => ({ id, label: REJECT_REASON_NAMES[id] }));

function alreadyDecided(by: string | null, reason: RejectReason | null): Refusal {
  const who = by === null ? 'Bu sipariş' : `Bu sipariş ${by} tarafından`;
  const outcome = reason === null ? 'onaylandı' : `reddedildi: ${REJECT_REASON_NAMES[reason]}`;
  return new Refusal('orderDecided', `${who} daha önce ${outcome}.`);
}

/** Of two answers to one order, the first stands and the second is told whose it was. */
async function loadPending(
  { db, branch, now }: BranchReading,
  orderId: string,
): Promise<{ tableId: string; lines: SoldLine[] }> {
  const row = await db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.decidedBy')
    .select(['tableId', 'status', 'createdAt', 'rejectReason', 'requestedLines', 'users.name as decidedBy'])
    .where('orders.id', '=', orderId)
    .where('branchId', '=', branch.id)
    .where('source', '=', 'qr')
    .executeTakeFirst();
  const order = found(row, 'Sipariş');
  if (order.status !== 'pending') throw alreadyDecided(order.decidedBy, order.rejectReason);
  if (order.createdAt <= expiredUpTo(now)) throw alreadyDecided(null, 'expired');
  return { tableId: found(order.tableId, 'Masa'), lines: order.requestedLines ?? [] };
}

/** The guest keeps the price that they saw. The food must still be there, and goes to the station that makes it now. */
async function confirmLines(context: BranchReading, lines: readonly SoldLine[]): Promise<SoldLine[]> {
  const { itemsById } = await menuOf(context);
  return lines.map((line, index) => {
    const item = itemsById.get(line.itemId);
    if (!item) throw new Refusal('itemRemoved', `${line.name} artık menüde yok.`, index);
    if (item.soldOut) throw new Refusal('soldOut', `${line.name} tükendi.`, index);
    return { ...line, stationId: item.stationId };
  });
}

export const approvalHandlers = {
  async 'approvals.pending'(context) {
    const { itemsById } = await menuOf(context);
    const rows = await context.db
      .selectFrom('orders')
      .innerJoin('tables', 'tables.id', 'orders.tableId')
      .select(['orders.id', 'tables.id as tableId', 'label as tableLabel', 'createdAt', 'requestedLines'])
      .where('orders.branchId', '=', context.branch.id)
      .where('decidedAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('orders.id')
      .execute();
    const orders = rows.map(({ requestedLines, ...order }) => {
      const lines = (requestedLines ?? []).map((line) => ({
        ...showRequested(line),
        unavailable: itemsById.get(line.itemId)?.soldOut ?? true,
      }));
      return { ...order, lines, total: sum(lines.map(({ total }) => total)) };
    });
    return { orders, rejectReasons };
  },

  async 'orders.approve'(context, { orderId }) {
    const { db, now, today, user } = context;
    const order = await loadPending(context, orderId);
    const lines = await confirmLines(context, order.lines);
    const seat = await seatAt(context, await loadTable(context, order.tableId), user.id);

    await db
      .updateTable('orders')
      .set({ status: 'sent', decidedAt: now, decidedBy: user.id, businessDate: today })
      .where('id', '=', orderId)
      .execute();
    await sendLines(context, orderId, seat, lines);
    return { status: 'sent', visitId: seat.visitId, billId: seat.billId };
  },

  async 'orders.reject'(context, { orderId, reasonId }) {
    const { db, now, user } = context;
    await loadPending(context, orderId);
    await db
      .updateTable('orders')
      .set({ status: 'rejected', rejectReason: reasonId, decidedAt: now, decidedBy: user.id })
      .where('id', '=', orderId)
      .execute();
    return { status: 'rejected' };
  },
} satisfies Partial<Handlers>;
