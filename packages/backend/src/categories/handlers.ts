import { Refusal } from '@garson/domain';
import { audit } from '../core/audit';
import type { Handlers } from '../core/context';
import { archiveItems } from '../items/archive';
import { findListed, listed } from '../menu/listed';
import { loadItems } from '../menu/menu';
import { nextSort } from '../menu/order';
import { assertNameFree } from '../premises/names';
import { saveOrder } from '../premises/order';

export const categoryHandlers = {
  async 'categories.create'(context, { branchId, name }) {
    assertNameFree('kategori', name, await listed(context, 'categories'));
    const id = context.newId();
    const sort = await nextSort(context, 'categories');
    await context.db.insertInto('categories').values({ id, branchId, name, sort }).execute();
    await audit(context, { action: 'menuChanged', detail: `${name} kategorisi eklendi` });
    return { categoryId: id };
  },

  async 'categories.update'(context, { categoryId, name }) {
    const category = await findListed(context, 'categories', categoryId);
    assertNameFree('kategori', name, await listed(context, 'categories'), categoryId);
    await context.db.updateTable('categories').set({ name }).where('id', '=', categoryId).execute();
    await audit(context, { action: 'menuChanged', detail: `Kategori: ${category.name} → ${name}` });
    return {};
  },

  async 'categories.reorder'(context, { categoryIds }) {
    await saveOrder(context.db, 'categories', await listed(context, 'categories'), categoryIds, 'Kategori');
    await audit(context, { action: 'menuChanged', detail: 'Kategorilerin sırası değişti' });
    return {};
  },

  async 'categories.remove'(context, { categoryId, withItems }) {
    const { name } = await findListed(context, 'categories', categoryId);
    const items = await loadItems(context, { categoryId });
    if (items.length > 0 && !withItems) {
      throw new Refusal(
        'categoryInUse',
        `${name} kategorisinde ${items.length} ürün var. Önce onları taşıyın ya da kaldırın.`,
      );
    }
    await archiveItems(context, items);
    await context.db.updateTable('categories').set({ archivedAt: context.now }).where('id', '=', categoryId).execute();
    const detail = `${name} kategorisi ${items.length > 0 ? `${items.length} ürünüyle birlikte ` : ''}kaldırıldı`;
    await audit(context, { action: 'menuChanged', detail });
    return {};
  },
} satisfies Partial<Handlers>;
