import { LIMITS, ORDER_STATUSES } from '@garson/domain';
import * as z from 'zod';
import { command } from '../define';
import { amount, clientId, course, id, lineIds, name, note, nothing, qty, time } from '../fields';

const orderLine = z.object({
  itemId: id,
  qty,
  optionIds: z.array(id).max(LIMITS.optionsPerLine).optional(),
  note: note.optional(),
  course: course.optional(),
  /** The unit price, options included, that was on screen. The order is refused if it has changed. */
  shownPrice: amount.optional(),
});

export const orderLines = z
  .array(orderLine)
  .min(1, 'Sipariş boş olamaz.')
  .max(LIMITS.linesPerOrder, `Bir siparişte en çok ${LIMITS.linesPerOrder} satır olabilir.`);

export type OrderLineInput = z.input<typeof orderLine>;

export const orders = {
  'orders.create': command({
    summary: "Send an order to a table, to a party, or as a new takeaway. It joins the party's oldest open bill.",
    access: 'serve',
    branchFrom: ['tableId', 'visitId', 'branchId'],
    input: z
      .object({
        tableId: id.optional(),
        /** The party that the waiter saw. The order follows it through a move or merge. */
        visitId: id.optional(),
        /** For a table that looked free, its `turn`. The order is refused if a party has left it since. */
        seenTurn: z.int().min(0).optional(),
        /** With `branchId`, and in place of a table, opens a takeaway. */
        takeawayName: name.optional(),
        branchId: id.optional(),
        /** The `clientId` of an earlier order for that takeaway, sent before its party was known. This one joins it. */
        follows: clientId.optional(),
        lines: orderLines,
        /** Courses that wait for Marş. Left out, the branch's setting decides. */
        heldCourses: z.array(course).max(LIMITS.courses).optional(),
        guestCount: z.int().min(1).max(LIMITS.guests).optional(),
        /** When the waiter sent it, by the server's clock. */
        takenAt: time.optional(),
        /** Who took it, if not the caller: someone who has used this device or, for a manager, any colleague. */
        authorId: id.optional(),
      })
      .refine(
        ({ tableId, visitId, takeawayName }) => tableId ?? visitId ?? takeawayName,
        'Bir masa seçin ya da gel-al için ad yazın.',
      ),
    result: z.object({ orderId: id, visitId: id, billId: id, status: z.enum(ORDER_STATUSES) }),
  }),
  'orders.fire': command({
    summary: "Marş: send a party's held course to be cooked.",
    access: 'serve',
    branchFrom: ['visitId'],
    input: z.object({ visitId: id, course }),
    result: nothing,
  }),
  'orders.markServed': command({
    summary: "Mark a party's ready food as served: the given order lines, or all of it.",
    access: 'serve',
    branchFrom: ['visitId'],
    input: z.object({ visitId: id, orderLineIds: lineIds.optional() }),
    result: nothing,
  }),
};
