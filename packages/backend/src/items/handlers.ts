import type { MenuItem, ParsedInput } from '@garson/contract';
import { defaultVatRate, formatAmount } from '@garson/domain';
import { audit } from '../core/audit';
import type { BranchWriting, Handlers } from '../core/context';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import { menuOf } from '../menu/menu';

type Changes = Omit<ParsedInput<'items.update'>, 'itemId' | 'clientId'>;

/** Writes the given fields of an item, whose category and station must be this branch's. */
async function saveItem(
  context: BranchWriting,
  itemId: string,
  { allergens, optionGroups, ...fields }: Changes,
): Promise<MenuItem> {
  const { menu, itemsById } = await menuOf(context);
  const before = found(itemsById.get(itemId), 'Ürün');
  if (fields.categoryId)
    found(
      menu.categories.find(({ id }) => id === fields.categoryId),
      'Kategori',
    );
  if (fields.stationId)
    found(
      menu.stations.find(({ id }) => id === fields.stationId),
      'İstasyon',
    );

  await context.db
    .updateTable('items')
    .set({ ...fields, name: fields.name ?? before.name, allergens: allergens && JSON.stringify(allergens) })
    .where('id', '=', itemId)
    .execute();
  if (optionGroups) await replaceOptions(context, before, optionGroups);
  return before;
}

/** An option that stays keeps its id, so that carts and queued orders that name it still go through. */
async function replaceOptions(
  { db, branch, newId }: BranchWriting,
  item: MenuItem,
  groups: NonNullable<Changes['optionGroups']>,
): Promise<void> {
  const branchId = branch.id;
  const keptIds = new Map(
    item.optionGroups.flatMap((group) => group.options.map(({ id, name }) => [`${group.name}\n${name}`, id])),
  );
  await db
    .deleteFrom('options')
    .where('groupId', 'in', db.selectFrom('optionGroups').select('id').where('itemId', '=', item.id))
    .execute();
  await db.deleteFrom('optionGroups').where('itemId', '=', item.id).execute();

  for (const [sort, { options, ...group }] of groups.entries()) {
    const groupId = newId();
    await db
      .insertInto('optionGroups')
      .values({ ...group, id: groupId, branchId, itemId: item.id, sort })
      .execute();
    const rows = options.map((option, position) => {
      const key = `${group.name}\n${option.name}`;
      const id = keptIds.get(key) ?? newId();
      keptIds.delete(key);
      return { ...option, id, branchId, groupId, sort: position };
    });
    await insertRows(db, 'options', rows);
  }
}

export const itemHandlers = {
  async 'items.create'(context, { clientId: _, ...fields }) {
    const { db, branch } = context;
    const { categoryId, name, price, alcohol = false } = fields;
    const last = await db
      .selectFrom('items')
      .select('sort')
      .where('branchId', '=', branch.id)
      .orderBy('sort', 'desc')
      .limit(1)
      .executeTakeFirst();
    const itemId = context.newId();
    await db
      .insertInto('items')
      .values({
        id: itemId,
        branchId: branch.id,
        categoryId,
        name,
        price,
        vatRate: defaultVatRate(alcohol),
        sort: (last?.sort ?? 0) + 1,
      })
      .execute();
    await saveItem(context, itemId, fields);
    await audit(context, { action: 'menuChanged', amount: price, detail: `${name} eklendi` });
    return { itemId };
  },

  async 'items.update'(context, { clientId: _, itemId, ...changes }) {
    const before = await saveItem(context, itemId, changes);
    const { price = before.price } = changes;
    await audit(
      context,
      price === before.price
        ? { action: 'menuChanged', detail: `${before.name} değiştirildi` }
        : {
            action: 'priceChanged',
            amount: price,
            detail: `${before.name}: ${formatAmount(before.price)} → ${formatAmount(price)}`,
          },
    );
    return {};
  },
} satisfies Partial<Handlers>;
