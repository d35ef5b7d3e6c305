import { ALLERGENS } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, money, nothing } from '../fields';

export const option = z.object({ id, name: z.string(), priceDelta: money });

export const menuItem = z.object({
  id,
  categoryId: id,
  name: z.string(),
  price: money,
  /** Null for an item that skips the kitchen. */
  stationId: id.nullable(),
  /** The course that it is ordered in unless the waiter says otherwise. Null means the first. */
  course: z.int().nullable(),
  soldOut: z.boolean(),
  optionGroups: z.array(z.object({ id, name: z.string(), min: z.int(), max: z.int(), options: z.array(option) })),
  vatRate: z.int(),
  description: z.string(),
  /** Served at `/photos/<photoId>`. */
  photoId: id.nullable(),
  alcohol: z.boolean(),
  // In the four declarations below, null means "not entered", which must never be shown as "none".
  allergens: z.array(z.enum(ALLERGENS)).nullable(),
  pork: z.boolean().nullable(),
  ingredients: z.string().nullable(),
  calories: z.int().nullable(),
});

const wholeMenu = z.object({
  categories: z.array(z.object({ id, name: z.string() })),
  stations: z.array(z.object({ id, name: z.string(), hasScreen: z.boolean() })),
  items: z.array(menuItem),
});

export type Menu = z.output<typeof wholeMenu>;
export type MenuItem = z.output<typeof menuItem>;

export const menu = {
  'menu.get': query({
    summary: "A branch's categories, stations and items, in their order on screen.",
    access: 'staff',
    branchFrom: ['branchId'],
    live: 'setup',
    input: z.object({ branchId: id }),
    result: wholeMenu,
  }),
  'menu.bestSellers': query({
    summary: 'The items that sold most over the last week, best first. Empty until something is sold.',
    access: 'serve',
    branchFrom: ['branchId'],
    heavy: true,
    input: z.object({ branchId: id }),
    result: z.object({ itemIds: z.array(id) }),
  }),
  'items.setSoldOut': command({
    summary: 'Mark an item sold out, or back on.',
    access: 'cook',
    branchFrom: ['itemId'],
    setup: true,
    input: z.object({ itemId: id, soldOut: z.boolean() }),
    result: nothing,
  }),
};
