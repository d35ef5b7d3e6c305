import type { Menu, MenuItem } from '@garson/contract';
import { foldText, groupBy } from '@garson/domain';
import type { ItemColumns } from '../items/bulk-items';

export interface CopyPlan {
  added: MenuItem[];
  changed: { from: MenuItem; to: MenuItem }[];
}

/** What a copy carries over. Where an item is made and whether it is sold out are each branch's own affair. */
export function copiedColumns(item: MenuItem): ItemColumns {
  const { price, vatRate, course, description, photoId, alcohol, pork, allergens, ingredients, calories } = item;
  return { price, vatRate, course, description, photoId, alcohol, pork, allergens, ingredients, calories };
}

function contentOf(item: MenuItem): string {
  return JSON.stringify([copiedColumns(item), item.optionGroups], (key, value) => (key === 'id' ? undefined : value));
}

function byPlace({ categories, items }: Menu): Map<string, MenuItem[]> {
  const names = new Map(categories.map(({ id, name }) => [id, foldText(name)]));
  return groupBy(items, ({ categoryId, name }) => `${names.get(categoryId)}\n${foldText(name)}`);
}

/** An item is in both menus if it has the same name in a category of the same name. */
export function planCopy(source: Menu, target: Menu, overwrite: boolean): CopyPlan {
  const existing = byPlace(target);
  const plan: CopyPlan = { added: [], changed: [] };
  for (const [place, twins] of byPlace(source)) {
    for (const [index, from] of twins.entries()) {
      const to = existing.get(place)?.[index];
      if (!to) plan.added.push(from);
      else if (overwrite && contentOf(from) !== contentOf(to)) plan.changed.push({ from, to });
    }
  }
  return plan;
}
