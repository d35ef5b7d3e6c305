import type { ParsedInput } from '@garson/contract';
import { ALLERGENS, defaultVatRate, foldText } from '@garson/domain';
import type { Updateable } from 'kysely';
import { audit } from '../core/audit';
import type { BranchWriting, Handlers } from '../core/context';
import type { Schema } from '../db/schema';
import { findListed } from '../menu/listed';
import { findItem, findItems, loadItems } from '../menu/menu';
import { nextSort, reordered } from '../menu/order';
import { releasePhotos, savePhoto } from '../photos/photos';
import { archiveItems } from './archive';
import { itemUpdates, writeItems } from './bulk-items';
import { changePrices } from './change-prices';
import { itemChange, optionPrices } from './history';
import { assertOrderable, saveOptionGroups } from './option-groups';

type Fields = Omit<ParsedInput<'items.update'>, 'itemId' | 'clientId' | 'optionGroups'>;

/** The columns for the given fields. The category and station must be this branch's; a photo is stored. */
async function columnsFor(
  context: BranchWriting,
  { allergens, ingredients, photo, ...fields }: Fields,
): Promise<Updateable<Schema['items']>> {
  if (fields.categoryId) await findListed(context, 'categories', fields.categoryId);
  if (fields.stationId) await findListed(context, 'stations', fields.stationId);
  return {
    ...fields,
    allergens: allergens && JSON.stringify(ALLERGENS.filter((allergen) => allergens.includes(allergen))),
    ingredients: ingredients === '' ? null : ingredients,
    photoId: typeof photo === 'string' ? await savePhoto(context, photo) : photo,
  };
}

export const itemHandlers = {
  'menu.changePrices': changePrices,

  async 'items.create'(context, { clientId: _, optionGroups = [], ...fields }) {
    const { categoryId, name, price, alcohol = false, vatRate = defaultVatRate(alcohol) } = fields;
    assertOrderable(name, price, optionGroups);

    const id = context.newId();
    const columns = await columnsFor(context, fields);
    const sort = await nextSort(context, 'items');
    await context.db
      .insertInto('items')
      .values({ ...columns, id, branchId: context.branch.id, categoryId, name, price, vatRate, sort })
      .execute();
    await saveOptionGroups(context, [{ item: { id, optionGroups: [] }, groups: optionGroups }]);
    await audit(context, { action: 'menuChanged', amount: price, detail: `${name} eklendi` });
    return { itemId: id };
  },

  async 'items.update'(context, { clientId: _, itemId, optionGroups, ...fields }) {
    const item = await findItem(context, itemId);
    const { name = item.name, price = item.price, categoryId = item.categoryId, vatRate = item.vatRate } = fields;
    if (optionGroups || price !== item.price) assertOrderable(name, price, optionGroups ?? item.optionGroups);

    const columns = await columnsFor(context, fields);
    const sort = categoryId === item.categoryId ? undefined : await nextSort(context, 'items');
    await context.db
      .updateTable('items')
      .set({ ...columns, name, sort })
      .where('id', '=', itemId)
      .execute();
    if (optionGroups) await saveOptionGroups(context, [{ item, groups: optionGroups }]);
    if (fields.photo !== undefined) await releasePhotos(context.db, [item.photoId]);
    await audit(context, itemChange(item, { name, price, vatRate, optionGroups: optionGroups ?? item.optionGroups }));
    return {};
  },

  async 'items.remove'(context, { itemId }) {
    const item = await findItem(context, itemId);
    await archiveItems(context, [item]);
    await audit(context, { action: 'menuChanged', detail: `${item.name} menüden kaldırıldı` });
    return {};
  },

  async 'items.reorder'(context, { categoryId, itemIds }) {
    const category = await findListed(context, 'categories', categoryId);
    const ids = reordered(await loadItems(context, { categoryId }), itemIds, 'Ürün');
    await writeItems(
      context.db,
      itemUpdates(
        context.db,
        context.branch.id,
        ids.map((id, sort) => ({ id, sort })),
      ),
    );
    await audit(context, { action: 'menuChanged', detail: `${category.name}: ürünlerin sırası değişti` });
    return {};
  },

  async 'items.applyOptionGroup'(context, { itemIds, group }) {
    const regroupings = (await findItems(context, itemIds)).map((item) => {
      const index = item.optionGroups.findIndex(({ name }) => foldText(name) === foldText(group.name));
      const groups = [
        ...item.optionGroups.map((own, at) => (at === index ? group : own)),
        ...(index < 0 ? [group] : []),
      ];
      assertOrderable(item.name, item.price, groups);
      return { item, groups };
    });
    await saveOptionGroups(context, regroupings);
    await audit(context, {
      action: 'menuChanged',
      detail: `“${group.name}” seçenekleri ${regroupings.length} ürüne uygulandı: ${optionPrices([group])}`,
    });
    return {};
  },
} satisfies Partial<Handlers>;
