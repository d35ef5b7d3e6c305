import { ORDER_STATUSES, REQUEST_TYPES, STAFF_REJECT_REASONS } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, money, time } from '../fields';
import { requestedLine } from './guest';

const atTable = z.object({ id, tableId: id, tableLabel: z.string(), createdAt: time });

const pendingOrder = atTable.extend({
  /** `unavailable`: sold out or taken off the menu since, so the order cannot be approved. */
  lines: z.array(requestedLine.extend({ unavailable: z.boolean() })),
  total: money,
});

const openRequest = atTable.extend({ type: z.enum(REQUEST_TYPES) });

export type PendingOrder = z.output<typeof pendingOrder>;
export type OpenRequest = z.output<typeof openRequest>;

const reasonId = z.enum(STAFF_REJECT_REASONS, 'Listeden bir ret nedeni seçin.');
const status = z.enum(ORDER_STATUSES);

/** The staff's side of what guests send. */
export const approvals = {
  'approvals.pending': query({
    summary: "Guests' orders that await approval, oldest first, and the reasons for rejecting one.",
    access: 'serve',
    branchFrom: ['branchId'],
    live: 'service',
    unmovedBy: ['orders.create', 'kds.setStatus'],
    input: z.object({ branchId: id }),
    result: z.object({
      orders: z.array(pendingOrder),
      rejectReasons: z.array(z.object({ id: reasonId, label: z.string() })),
    }),
  }),
  'orders.approve': command({
    summary: "Send a guest's order to the kitchen and the table's bill, at the prices that the guest saw.",
    access: 'serve',
    branchFrom: ['orderId'],
    input: z.object({ orderId: id }),
    result: z.object({ status, visitId: id, billId: id }),
  }),
  'orders.reject': command({
    summary: "Turn a guest's order down. The guest is shown the reason.",
    access: 'serve',
    branchFrom: ['orderId'],
    input: z.object({ orderId: id, reasonId }),
    result: z.object({ status }),
  }),
  'requests.open': query({
    summary: "Guests' calls for a waiter, water or the bill, oldest first.",
    access: 'serve',
    branchFrom: ['branchId'],
    live: 'service',
    unmovedBy: ['orders.create', 'kds.setStatus'],
    input: z.object({ branchId: id }),
    result: z.object({ requests: z.array(openRequest) }),
  }),
  'requests.handle': command({
    summary: 'Close a request. One that a colleague has closed already stays theirs.',
    access: 'serve',
    branchFrom: ['requestId'],
    input: z.object({ requestId: id }),
    result: z.object({ requestId: id }),
  }),
};
