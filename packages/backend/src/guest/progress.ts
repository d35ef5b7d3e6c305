import type { GuestOrder } from '@garson/contract';
import { groupBy, REJECT_REASON_NAMES, stageOfSentOrder, sum } from '@garson/domain';
import type { BranchReading, Guest, Run } from '../core/context';
import { inBranch } from '../db/in-branch';
import { showRequested } from './requested-lines';

/**
 * A `clientId` is random, and known to no other guest, so it is the guest's proof of an order.
 * Unlike the order's id, the browser has it even if the reply was lost.
 */
async function loadOwnOrders({ db, branch, table }: BranchReading & Guest, clientIds: string[]): Promise<GuestOrder[]> {
  const orders = await db
    .selectFrom('orders')
    .innerJoin('tables', 'tables.id', 'orders.tableId')
    .select(['orders.id', 'clientId', 'status', 'rejectReason', 'createdAt', 'requestedLines', 'tableId', 'label'])
    .where('clientId', 'in', clientIds)
    .where('requestedLines', 'is not', null)
    .where(inBranch('orders', branch.id))
    .orderBy('orders.id', 'desc')
    .execute();
  if (orders.length === 0) return [];

  const sentLines = await db
    .selectFrom('orderLines')
    .innerJoin('visits', 'visits.id', 'orderLines.visitId')
    .leftJoin('tables', (join) => join.onRef('tables.id', '=', 'visits.tableId').on('visits.closedAt', 'is', null))
    .leftJoin('stations', 'stations.id', 'orderLines.stationId')
    .select(['orderId', 'kitchenStatus', 'hasScreen', 'tables.id as tableId', 'label'])
    .where(
      'orderId',
      'in',
      orders.map(({ id }) => id),
    )
    .whereRef('qty', '>', 'voidedQty')
    .orderBy('orderLines.id')
    .execute();
  const sentByOrder = groupBy(sentLines, ({ orderId }) => orderId);

  return orders.map((order) => {
    const { id, clientId, status, rejectReason, createdAt } = order;
    const sent = sentByOrder.get(id) ?? [];
    const tracked = sent.filter(({ hasScreen }) => hasScreen).map(({ kitchenStatus }) => kitchenStatus);
    const places = status === 'pending' ? [order] : sent;
    const lines = (order.requestedLines ?? []).map(showRequested);
    return {
      id,
      clientId,
      stage: status === 'sent' ? stageOfSentOrder(tracked) : status,
      reason: rejectReason && REJECT_REASON_NAMES[rejectReason],
      movedTo: places.some(({ tableId }) => tableId === table.id) ? null : (places[0]?.label ?? null),
      createdAt,
      lines,
      total: sum(lines.map(({ total }) => total)),
    };
  });
}

export const loadProgress: Run<'guest.progress'> = async (context, { clientIds }) => {
  const { db, branch, table, utcOffsetMinutes } = context;
  const requests = await db
    .selectFrom('requests')
    .select('type')
    .where('branchId', '=', branch.id)
    .where('tableId', '=', table.id)
    .where('handledAt', 'is', null)
    .orderBy('type')
    .execute();
  return {
    orders: clientIds.length > 0 ? await loadOwnOrders(context, clientIds) : [],
    openRequests: requests.map(({ type }) => type),
    utcOffsetMinutes,
  };
};
