import type { GuestItem, GuestMenu, MenuItem } from '@garson/contract';
import { groupBy } from '@garson/domain';
import type { BranchReading, Guest } from '../core/context';
import { menuOf } from '../menu/menu';

/** Fields are named one by one, so that nothing added for staff reaches a guest unasked. */
function showItem(item: MenuItem): GuestItem {
  const { id, name, price, soldOut, optionGroups, description, photoId } = item;
  const { alcohol, allergens, pork, ingredients, calories } = item;
  return {
    id,
    name,
    price,
    soldOut,
    optionGroups,
    description,
    photoId,
    alcohol,
    allergens,
    pork,
    ingredients,
    calories,
  };
}

async function loadCategories(context: BranchReading): Promise<GuestMenu['categories']> {
  const { categories, items } = (await menuOf(context)).menu;
  const itemsByCategory = groupBy(items, ({ categoryId }) => categoryId);
  return categories
    .map(({ id, name }) => ({ id, name, items: (itemsByCategory.get(id) ?? []).map(showItem) }))
    .filter((category) => category.items.length > 0);
}

export async function loadGuestMenu(context: BranchReading & Guest): Promise<GuestMenu> {
  const { business, branch, table } = context;
  return {
    businessName: business.name,
    tableLabel: table.label,
    qrOrdering: branch.qrOrdering,
    qrAlcohol: branch.qrAlcohol,
    categories: await context.cached(loadCategories),
  };
}
