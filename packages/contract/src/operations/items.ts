import { ALLERGENS, LIMITS } from '@garson/domain';
import * as z from 'zod';
import { command } from '../define';
import { amountBetween, course, id, name, nothing, price, text } from '../fields';

/** Base64 takes four characters for three bytes. */
const ITEM_BODY_BYTES = Math.ceil(LIMITS.photoBytes / 3) * 4 + LIMITS.bodyBytes;

const choiceCount = z
  .int('Seçim sayısı tam sayı olmalı.')
  .min(0, 'Seçim sayısı eksi olamaz.')
  .max(LIMITS.optionsPerLine, `Seçim sayısı en çok ${LIMITS.optionsPerLine} olabilir.`);

/** A group or option keeps its id if it is sent with it, or else under its name. Any other id is ignored. */
const optionGroup = z.object({
  id: id.optional(),
  name,
  min: choiceCount,
  max: choiceCount,
  options: z
    .array(z.object({ id: id.optional(), name, priceDelta: amountBetween(-LIMITS.price, LIMITS.price) }))
    .max(LIMITS.optionsPerLine, `Bir grupta en çok ${LIMITS.optionsPerLine} seçenek olabilir.`),
});

export type OptionGroupInput = z.output<typeof optionGroup>;

const details = z
  .object({
    /** Null for an item that skips the kitchen. */
    stationId: id.nullable(),
    course: course.nullable(),
    soldOut: z.boolean(),
    vatRate: z.int().min(0).max(100),
    description: text(LIMITS.descriptionLength),
    alcohol: z.boolean(),
    pork: z.boolean().nullable(),
    allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).nullable(),
    ingredients: text(LIMITS.descriptionLength).nullable(),
    calories: z.int().min(0).max(LIMITS.calories).nullable(),
    /** Replaces all the item's groups. */
    optionGroups: z
      .array(optionGroup)
      .max(LIMITS.groupsPerItem, `Bir üründe en çok ${LIMITS.groupsPerItem} seçenek grubu olabilir.`),
    /** A JPEG, PNG or WebP picture as base64. Null removes the photo. */
    photo: z.string().max(ITEM_BODY_BYTES).nullable(),
  })
  .partial();

const itemIds = z.array(id).min(1, 'En az bir ürün seçin.').max(LIMITS.menuFileItems);

export const items = {
  'items.create': command({
    summary: 'Add an item at the end of its category.',
    access: 'manage',
    branchFrom: ['categoryId'],
    setup: true,
    bodyLimit: ITEM_BODY_BYTES,
    input: details.extend({ categoryId: id, name, price }),
    result: z.object({ itemId: id }),
  }),
  'items.update': command({
    summary: "Change any of an item's fields. Lines already sold stay as they were.",
    access: 'manage',
    branchFrom: ['itemId'],
    setup: true,
    bodyLimit: ITEM_BODY_BYTES,
    input: details.extend({ itemId: id, categoryId: id.optional(), name: name.optional(), price: price.optional() }),
    result: nothing,
  }),
  'items.remove': command({
    summary: 'Take an item off the menu. Open bills and reports keep it.',
    access: 'manage',
    branchFrom: ['itemId'],
    setup: true,
    input: z.object({ itemId: id }),
    result: nothing,
  }),
  'items.reorder': command({
    summary: "Put a category's items in this order. Any that are left out follow.",
    access: 'manage',
    branchFrom: ['categoryId'],
    setup: true,
    input: z.object({ categoryId: id, itemIds }),
    result: nothing,
  }),
  'items.applyOptionGroup': command({
    summary: 'Give each item a copy of an option group, in place of any group of the same name.',
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({ branchId: id, itemIds, group: optionGroup }),
    result: nothing,
  }),
};
