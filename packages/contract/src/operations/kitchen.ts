import { KITCHEN_STATUSES } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, lineIds, nothing, time } from '../fields';

const ticketLine = z.object({
  id,
  name: z.string(),
  /** Units still wanted. */
  qty: z.int(),
  /** Units voided that no cook has acknowledged. */
  voidedQty: z.int(),
  options: z.array(z.string()),
  note: z.string(),
  kitchenStatus: z.enum(KITCHEN_STATUSES),
  /** Where this line goes, if it was moved away from the rest of its card. */
  movedTo: z.string().nullable(),
});

/** One card: an order's lines for one station and course. */
const ticket = z.object({
  id,
  orderId: id,
  stationId: id,
  tableLabel: z.string(),
  /** The table that it was ordered at, if the party has moved since. */
  movedFrom: z.string().nullable(),
  course: z.int(),
  takenBy: z.string().nullable(),
  /** The card ages from here. Null while its course is held. */
  firedAt: time.nullable(),
  doneAt: time.nullable(),
  /** Set if the order waited on a device for over two minutes. */
  lateByMinutes: z.int().nullable(),
  lines: z.array(ticketLine),
});

export type Ticket = z.output<typeof ticket>;
export type TicketLine = z.output<typeof ticketLine>;

const tickets = z.object({ tickets: z.array(ticket) });

export const kitchen = {
  'kds.tickets': query({
    summary: "A station's open cards, oldest first, then the held ones.",
    access: 'cook',
    branchFrom: ['stationId'],
    live: 'service',
    unmovedBy: ['bills.pay'],
    input: z.object({ stationId: id }),
    result: tickets,
  }),
  'kds.pass': query({
    summary: "Every station's open cards, for the pass.",
    access: 'cook',
    branchFrom: ['branchId'],
    live: 'service',
    unmovedBy: ['bills.pay'],
    input: z.object({ branchId: id }),
    result: tickets,
  }),
  'kds.finished': query({
    summary: 'The cards that were finished last, newest first, for recall.',
    access: 'cook',
    branchFrom: ['branchId'],
    live: 'service',
    unmovedBy: ['bills.pay'],
    input: z.object({ branchId: id, stationId: id.optional() }),
    result: tickets,
  }),
  'kds.setStatus': command({
    summary:
      'Bring lines to a status. A card leaves when all its lines are ready, and returns to its place if one is not.',
    access: 'cook',
    branchFrom: ['lineIds'],
    input: z.object({ lineIds, status: z.enum(KITCHEN_STATUSES) }),
    result: nothing,
  }),
  'kds.acknowledgeVoid': command({
    summary: 'Take voided units off their card, once a cook has seen them.',
    access: 'cook',
    branchFrom: ['lineIds'],
    input: z.object({ lineIds }),
    result: nothing,
  }),
};
