import { setTimeout } from 'node:timers/promises';
import type { MenuFileItem } from '@garson/contract';
import { defaultVatRate, foldText, Refusal } from '@garson/domain';
import { sql } from 'kysely';
import { audit } from '../core/audit';
import type { BranchReading, Outside, Staged } from '../core/context';
import { insertRows } from '../db/insert-rows';
import { type ItemColumns, insertItems, packItems, updateItems } from './bulk-items';

interface Named {
  ids: Map<string | null | undefined, string>;
  /** What the branch lacks, for the end of its list. */
  missing: { id: string; branchId: string; name: string; sort: number }[];
}

async function lookUp(
  { db, branch, core }: BranchReading & Outside,
  table: 'categories' | 'stations',
  wanted: (string | null | undefined)[],
): Promise<Named> {
  const rows = await db
    .selectFrom(table)
    .select(['id', 'name', 'sort'])
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort', 'desc')
    .execute();
  const known = new Map(rows.map(({ id, name }) => [foldText(name), id]));
  const { ids, missing }: Named = { ids: new Map(), missing: [] };
  for (const name of new Set(wanted)) {
    if (!name) continue;
    const key = foldText(name);
    const id = known.get(key) ?? core.env.newId();
    if (!known.has(key))
      missing.push({ id, branchId: branch.id, name, sort: (rows[0]?.sort ?? -1) + 1 + missing.length });
    known.set(key, id);
    ids.set(name, id);
  }
  return { ids, missing };
}

function columnsOf(item: Partial<MenuFileItem>, categories: Named, stations: Named): ItemColumns {
  const { name, price, vatRate, description, ingredients, allergens, calories, alcohol, pork } = item;
  const categoryId = categories.ids.get(item.category);
  const stationId = item.station && stations.ids.get(item.station);
  return { categoryId, stationId, name, price, vatRate, description, ingredients, allergens, calories, alcohol, pork };
}

/** Lets orders that arrived during the last step go first. */
const giveWay = (): Promise<void> => setTimeout(0);

/** Everything but the writing is done before the lock. That is safe because the menu's version is checked under it. */
export const importMenu: Staged<'menu.import'> = {
  async prepare(outside, { plan: { menuVersion, added, changed } }) {
    await giveWay();
    const planned = [...added, ...changed];
    const categories = await lookUp(
      outside,
      'categories',
      planned.map(({ category }) => category),
    );
    const stations = await lookUp(
      outside,
      'stations',
      planned.map(({ station }) => station),
    );
    const { firstSort } = await outside.db
      .selectFrom('items')
      .select(sql<number>`coalesce(max(sort) + 1, 0)`.as('firstSort'))
      .where('branchId', '=', outside.branch.id)
      .executeTakeFirstOrThrow();

    const newItems = new Map<string, ItemColumns>();
    for (const item of added) {
      const { alcohol = false, description = '', vatRate = defaultVatRate(alcohol) } = item;
      const defaults = { alcohol, description, vatRate, sort: firstSort + newItems.size };
      newItems.set(outside.core.env.newId(), Object.assign(columnsOf(item, categories, stations), defaults));
    }
    const inserts = packItems(newItems);
    const updates = packItems(new Map(changed.map((item) => [item.itemId, columnsOf(item, categories, stations)])));
    await giveWay();

    return async (context) => {
      const { db, branch } = context;
      // Taking the lock for this very command has raised the version once.
      if (branch.setupVersion !== menuVersion + 1) {
        throw new Refusal(
          'menuChanged',
          'Önizlemeden sonra menü değişti. Hiçbir şey aktarılmadı; yeni önizlemeye bakıp yeniden deneyin.',
        );
      }
      await insertRows(db, 'categories', categories.missing);
      await insertRows(
        db,
        'stations',
        stations.missing.map((station) => ({ ...station, hasScreen: true })),
      );
      await insertItems(db, branch.id, inserts);
      if ((await updateItems(db, branch.id, updates)) !== changed.length) {
        throw new Refusal('notFound', 'Değiştirilecek ürünlerden biri bulunamadı.');
      }
      if (planned.length > 0) {
        const detail = `Dosyadan aktarıldı: ${added.length} yeni, ${changed.length} değişen ürün`;
        await audit(context, { action: 'menuChanged', detail });
      }
      return { addedCount: added.length, changedCount: changed.length };
    };
  },
};
