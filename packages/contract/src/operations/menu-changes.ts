import { LIMITS, PRICE_CHANGE_PCT, PRICE_STEPS, ROUNDINGS } from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { id, price } from '../fields';

/** Room for an id and a price, for each item of the largest menu. */
const PRICES_BODY_BYTES = LIMITS.menuFileItems * 128;

const priceRule = z.object({
  percent: z
    .number()
    .multipleOf(0.01, 'Oran en çok iki ondalık basamakla yazılabilir.')
    .min(PRICE_CHANGE_PCT.min, `İndirim en çok %${-PRICE_CHANGE_PCT.min} olabilir.`)
    .max(PRICE_CHANGE_PCT.max, `Zam en çok %${PRICE_CHANGE_PCT.max} olabilir.`),
  /** New prices are multiples of this many kuruş. */
  step: z.literal(PRICE_STEPS),
  rounding: z.enum(ROUNDINGS),
  withOptions: z.boolean(),
});

const copy = z.object({
  branchId: id,
  fromBranchId: id,
  /** Whether items that both menus have take the source's price, details, options and photo. */
  overwrite: z.boolean().optional(),
});

const copied = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  /** Items of the source that the branch has already, and that stay as they are. */
  keptCount: z.int(),
  newCategories: z.array(z.string()),
  newStations: z.array(z.string()),
});

export const menuChanges = {
  'menu.changePrices': command({
    summary: 'Raise or cut prices by a percentage, all or none. Refused if a price is no longer the one shown.',
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    bodyLimit: PRICES_BODY_BYTES,
    input: z.object({
      branchId: id,
      rule: priceRule,
      items: z
        .array(z.object({ itemId: id, shownPrice: price }))
        .min(1, 'En az bir ürün seçin.')
        .max(LIMITS.menuFileItems, `Bir seferde en çok ${LIMITS.menuFileItems} ürünün fiyatı değiştirilebilir.`),
    }),
    result: z.object({ changedCount: z.int() }),
  }),
  'menu.previewCopy': query({
    summary: "What copying another branch's menu would add and change.",
    access: 'manage',
    branchFrom: ['branchId'],
    heavy: true,
    input: copy,
    result: copied,
  }),
  'menu.copy': command({
    summary: "Copy the menu of another of the caller's branches into this one. Nothing is removed.",
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: copy,
    result: copied,
  }),
};
