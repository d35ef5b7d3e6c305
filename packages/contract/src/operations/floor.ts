import { LIMITS, ORDER_SOURCES, ORDER_STATUSES, TABLE_STATES } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, lineUnits, money, nothing, person, time } from '../fields';
import { bill } from './bills';

/** One party's stay, as the floor shows it. */
const floorVisit = z.object({
  id,
  openedAt: time,
  waiter: person.nullable(),
  guestCount: z.int().nullable(),
  total: money,
  remaining: money,
  /** Units that the kitchen has readied and nobody has marked served. */
  readyCount: z.int(),
  /** Whether a course is waiting for Marş. */
  holding: z.boolean(),
});

const floorTable = z.object({
  id,
  label: z.string(),
  state: z.enum(TABLE_STATES),
  /** Oldest first. */
  openBillIds: z.array(id),
  pendingApprovals: z.int(),
  openRequests: z.int(),
  /** How many parties have left this table. An order for a free table carries it as `seenTurn`. */
  turn: z.int(),
  visit: floorVisit.nullable(),
  /** At a free table: a party that paid before its food was ready, until that is served. */
  paidVisit: floorVisit.nullable(),
});

/** A party with no table; `name` is ready to show. It stays on the floor until it is both paid and handed over. */
const takeaway = z.object({ name: z.string(), openBillIds: z.array(id), visit: floorVisit });

const wholeFloor = z.object({
  areas: z.array(z.object({ id, name: z.string(), tables: z.array(floorTable) })),
  takeaways: z.array(takeaway),
});

const visitLine = bill.shape.lines.element.extend({
  billId: id,
  held: z.boolean(),
  served: z.boolean(),
  /** False for a line that shows on no kitchen screen, so that nobody reports how far it is. */
  tracked: z.boolean(),
});

const visitOrder = z.object({
  id,
  /** Lets a device tell that an order in its queue has arrived. */
  clientId: z.string(),
  source: z.enum(ORDER_SOURCES),
  status: z.enum(ORDER_STATUSES),
  /** Who took it, or who approved a guest's order. */
  takenBy: z.string().nullable(),
  sentAt: time,
  lines: z.array(visitLine),
});

const visit = z.object({
  id,
  tableId: id.nullable(),
  label: z.string(),
  open: z.boolean(),
  billRequested: z.boolean(),
  openedAt: time,
  waiter: person.nullable(),
  guestCount: z.int().nullable(),
  /** Oldest first. */
  orders: z.array(visitOrder),
  /** Open and closed, oldest first. */
  bills: z.array(bill.pick({ id: true, number: true, status: true, total: true, paid: true, remaining: true })),
  /** Of the open bills. */
  total: money,
  remaining: money,
});

export type Floor = z.output<typeof wholeFloor>;
export type FloorTable = z.output<typeof floorTable>;
export type FloorVisit = z.output<typeof floorVisit>;
export type Takeaway = z.output<typeof takeaway>;
export type Visit = z.output<typeof visit>;
export type VisitOrder = z.output<typeof visitOrder>;
export type VisitLine = z.output<typeof visitLine>;

const twoTables = z.object({
  tableId: id,
  toTableId: id,
  /** The party that the waiter saw at `tableId`. The command is refused if another sits there now. */
  visitId: id.optional(),
});

export const floor = {
  'floor.list': query({
    summary: 'Every table of a branch by area, with its state and badges, and the open takeaways.',
    access: 'serve',
    branchFrom: ['branchId'],
    live: 'service',
    input: z.object({ branchId: id }),
    result: wholeFloor,
  }),
  'visits.get': query({
    summary: "A party's orders and bills. It follows the party if it has joined another.",
    access: 'serve',
    branchFrom: ['visitId'],
    live: 'service',
    input: z.object({ visitId: id }),
    result: visit,
  }),
  'visits.update': command({
    summary: 'Set the guest count, hand the table to another waiter, or mark the bill requested.',
    access: 'serve',
    branchFrom: ['visitId'],
    input: z.object({
      visitId: id,
      guestCount: z.int().min(1).max(LIMITS.guests).nullable().optional(),
      waiterId: id.optional(),
      billRequested: z.boolean().optional(),
    }),
    result: nothing,
  }),
  'tables.move': command({
    summary: 'Move a party to a free table.',
    access: 'serve',
    branchFrom: ['tableId'],
    input: twoTables,
    result: z.object({ visitId: id }),
  }),
  'tables.join': command({
    summary: 'Seat a party with the one at another table. Their oldest open bills become one.',
    access: 'serve',
    branchFrom: ['tableId'],
    input: twoTables,
    result: z.object({ visitId: id }),
  }),
  'tables.moveLines': command({
    summary: "Move some units of a party's lines to another table, free or not.",
    access: 'serve',
    branchFrom: ['visitId'],
    input: z.object({ visitId: id, toTableId: id, lines: lineUnits }),
    result: z.object({ visitId: id, billId: id }),
  }),
};
