import { setTimeout } from 'node:timers/promises';
import type { MenuFileItem } from '@garson/contract';
import { defaultVatRate, Refusal } from '@garson/domain';
import type { CompiledQuery } from 'kysely';
import { audit } from '../core/audit';
import type { Staged } from '../core/context';
import { type ItemColumns, itemInserts, itemUpdates, writeItems } from '../items/bulk-items';
import { insertMissing, type Matched, matchNames } from '../menu/listed';
import { nextSort } from '../menu/order';

function columnsOf(item: Partial<MenuFileItem>, categories: Matched, stations: Matched): ItemColumns {
  const { name, price, vatRate, description, ingredients, allergens, calories, alcohol, pork } = item;
  const categoryId = categories.ids.get(item.category);
  const stationId = item.station && stations.ids.get(item.station);
  return { categoryId, stationId, name, price, vatRate, description, ingredients, allergens, calories, alcohol, pork };
}

/** Lets orders that arrived during the last step go first. */
const giveWay = (): Promise<void> => setTimeout(0);

const ITEMS_PER_STEP = 500;

async function inSteps<Item>(
  items: readonly Item[],
  build: (some: Item[], start: number) => Iterable<CompiledQuery>,
): Promise<CompiledQuery[]> {
  const statements = [];
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    await giveWay();
    statements.push(...build(items.slice(start, start + ITEMS_PER_STEP), start));
  }
  return statements;
}

/** Everything but the writing is done before the lock. That is safe because the menu's version is checked under it. */
export const importMenu: Staged<'menu.import'> = {
  async prepare(outside, { plan: { menuVersion, added, changed } }) {
    await giveWay();
    const planned = [...added, ...changed];
    const { newId } = outside.core.env;
    const categories = await matchNames(
      outside,
      'categories',
      planned.map(({ category }) => category),
      newId,
    );
    const stations = await matchNames(
      outside,
      'stations',
      planned.map(({ station }) => station),
      newId,
    );
    const firstSort = await nextSort(outside, 'items');

    const inserts = await inSteps(added, (some, start) => {
      const items = some.map((item, index) => {
        const { alcohol = false, description = '', vatRate = defaultVatRate(alcohol) } = item;
        const own = { id: newId(), alcohol, description, vatRate, sort: firstSort + start + index };
        return { ...columnsOf(item, categories, stations), ...own };
      });
      return itemInserts(outside.db, outside.branch.id, items);
    });
    const updates = await inSteps(changed, (some) => {
      const items = some.map((item) => ({ id: item.itemId, ...columnsOf(item, categories, stations) }));
      return itemUpdates(outside.db, outside.branch.id, items);
    });

    return async (context) => {
      const { db, branch } = context;
      // Taking the lock for this very command has raised the version once.
      if (branch.setupVersion !== menuVersion + 1) {
        throw new Refusal(
          'menuChanged',
          'Önizlemeden sonra menü değişti. Hiçbir şey aktarılmadı; yeni önizlemeye bakıp yeniden deneyin.',
        );
      }
      await insertMissing(db, categories, stations);
      if ((await writeItems(db, [...inserts, ...updates])) !== planned.length) {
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
