import { GUEST_LIMITS, GUEST_STAGES, ORDER_STATUSES, REQUEST_TYPES } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { clientId, id, money, time } from '../fields';
import { menuItem, option } from './menu';
import { orderLines } from './orders';

const tableToken = id;

const guestItem = menuItem.pick({
  id: true,
  name: true,
  price: true,
  soldOut: true,
  optionGroups: true,
  description: true,
  photoId: true,
  alcohol: true,
  allergens: true,
  pork: true,
  ingredients: true,
  calories: true,
});

const guestMenu = z.object({
  businessName: z.string(),
  tableLabel: z.string(),
  /** False while QR orders are paused. */
  qrOrdering: z.boolean(),
  qrAlcohol: z.boolean(),
  categories: z.array(z.object({ id, name: z.string(), items: z.array(guestItem) })),
});

/** A line as the guest asked for it, at the price of that moment. */
export const requestedLine = z.object({
  name: z.string(),
  qty: z.int(),
  options: z.array(option),
  note: z.string(),
  total: money,
});

const guestOrder = z.object({
  id,
  clientId: z.string(),
  stage: z.enum(GUEST_STAGES),
  /** Why it was rejected, in Turkish. */
  reason: z.string().nullable(),
  /** The table that its party has moved to, while that is not the one whose token was given. */
  movedTo: z.string().nullable(),
  createdAt: time,
  lines: z.array(requestedLine),
  total: money,
});

const guestProgress = z.object({
  /** Newest first. */
  orders: z.array(guestOrder),
  openRequests: z.array(z.enum(REQUEST_TYPES)),
  utcOffsetMinutes: z.int(),
});

export type GuestMenu = z.output<typeof guestMenu>;
export type GuestItem = z.output<typeof guestItem>;
export type GuestOrder = z.output<typeof guestOrder>;
export type GuestProgress = z.output<typeof guestProgress>;
export type RequestedLine = z.output<typeof requestedLine>;

export const guest = {
  'guest.menu': query({
    summary: "The menu as a table's guests see it.",
    access: 'guest',
    live: 'setup',
    input: z.object({ tableToken }),
    result: guestMenu,
  }),
  'guest.order': command({
    summary: 'Ask for an order. It has no bill and reaches no kitchen until staff approve it.',
    access: 'guest',
    input: z.object({ tableToken, lines: orderLines }),
    result: z.object({ orderId: id, status: z.enum(ORDER_STATUSES) }),
  }),
  'guest.request': command({
    summary: 'Call for a waiter, water or the bill. While a request of that type is open, it is returned again.',
    access: 'guest',
    input: z.object({ tableToken, type: z.enum(REQUEST_TYPES, 'Böyle bir çağrı türü yok.') }),
    result: z.object({ requestId: id }),
  }),
  'guest.progress': query({
    summary: "How far the orders placed under these `clientId`s are, and which of the table's requests are open.",
    access: 'guest',
    live: 'service',
    input: z.object({ tableToken, clientIds: z.array(clientId).max(GUEST_LIMITS.followedOrders) }),
    result: guestProgress,
  }),
};
