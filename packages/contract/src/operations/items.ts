import { ALLERGENS, LIMITS } from '@garson/domain';
import { z } from 'zod';
import { command } from '../define';
import { amountBetween, id, name, nothing, price, text } from '../fields';

const optionGroup = z
  .object({
    name,
    min: z.int().min(0),
    max: z.int().min(1).max(LIMITS.optionsPerLine),
    options: z
      .array(z.object({ name, priceDelta: amountBetween(-LIMITS.price, LIMITS.price) }))
      .min(1)
      .max(LIMITS.optionsPerLine),
  })
  .refine(
    ({ min, max, options }) => min <= max && min <= options.length,
    'En az seçim sayısı, en çok seçim ya da seçenek sayısından büyük olamaz.',
  );

const details = z
  .object({
    /** Null for an item that skips the kitchen. */
    stationId: id.nullable(),
    soldOut: z.boolean(),
    vatRate: z.int().min(0).max(100),
    description: text(LIMITS.descriptionLength),
    alcohol: z.boolean(),
    pork: z.boolean().nullable(),
    allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).nullable(),
    ingredients: text(LIMITS.descriptionLength).nullable(),
    calories: z.int().min(0).max(LIMITS.calories).nullable(),
    /** Replaces all the item's groups. An option that keeps its group's name and its own keeps its id. */
    optionGroups: z.array(optionGroup).max(20),
  })
  .partial();

export const items = {
  'items.create': command({
    summary: 'Add an item at the end of its category.',
    access: 'manage',
    branchFrom: ['categoryId'],
    setup: true,
    input: details.extend({ categoryId: id, name, price }),
    result: z.object({ itemId: id }),
  }),
  'items.update': command({
    summary: "Change any of an item's fields. Lines already sold stay as they were.",
    access: 'manage',
    branchFrom: ['itemId'],
    setup: true,
    input: details.extend({ itemId: id, categoryId: id.optional(), name: name.optional(), price: price.optional() }),
    result: nothing,
  }),
};
