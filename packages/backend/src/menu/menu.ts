import type { Menu, MenuItem } from '@garson/contract';
import { groupBy } from '@garson/domain';
import type { BranchReading } from '../core/context';
import { found } from '../core/not-found';
import { anyOf } from '../db/any-of';
import { inBranch } from '../db/in-branch';
import { listed } from './listed';

type Branch = Pick<BranchReading, 'db' | 'branch'>;

export interface IndexedMenu {
  menu: Menu;
  itemsById: ReadonlyMap<string, MenuItem>;
  /** Lines at any other station do not wait to be readied. */
  screenStationIds: ReadonlySet<string>;
}

export function menuOf(context: BranchReading): Promise<IndexedMenu> {
  return context.cached(loadMenu);
}

export async function loadMenu(context: Branch): Promise<IndexedMenu> {
  const categories = (await listed(context, 'categories')).map(({ id, name }) => ({ id, name }));
  const stations = await context.db
    .selectFrom('stations')
    .select(['id', 'name', 'hasScreen'])
    .where('branchId', '=', context.branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id')
    .execute();
  const items = await loadItems(context);
  return {
    menu: { categories, stations, items },
    itemsById: new Map(items.map((item) => [item.id, item])),
    screenStationIds: new Set(stations.filter((station) => station.hasScreen).map(({ id }) => id)),
  };
}

/** A branch's items in their order on screen: all of them, one category's, or those of some ids. */
export async function loadItems(
  { db, branch }: Branch,
  only?: { categoryId: string } | { itemIds: readonly string[] },
): Promise<MenuItem[]> {
  let onMenu = db.selectFrom('items').where('items.archivedAt', 'is', null);
  onMenu =
    only && 'itemIds' in only
      ? onMenu.where('items.id', 'in', anyOf(only.itemIds)).where(inBranch('items', branch.id))
      : onMenu.where('items.branchId', '=', branch.id);
  if (only && 'categoryId' in only) onMenu = onMenu.where('categoryId', '=', only.categoryId);

  const items = await onMenu
    .innerJoin('categories', 'categories.id', 'items.categoryId')
    .select(['items.id', 'items.name', 'categoryId', 'price', 'stationId', 'course', 'soldOut', 'vatRate'])
    .select(['description', 'photoId', 'alcohol', 'allergens', 'pork', 'ingredients', 'calories'])
    .orderBy('categories.sort')
    .orderBy('categories.id')
    .orderBy('items.sort')
    .orderBy('items.id')
    .execute();
  const grouped = onMenu.innerJoin('optionGroups', 'optionGroups.itemId', 'items.id');
  const groups = await grouped
    .select(['optionGroups.id', 'itemId', 'optionGroups.name', 'min', 'max'])
    .orderBy('optionGroups.sort')
    .execute();
  const options = await grouped
    .innerJoin('options', 'options.groupId', 'optionGroups.id')
    .select(['options.id', 'groupId', 'options.name', 'priceDelta'])
    .orderBy('options.sort')
    .execute();

  const groupsByItem = groupBy(groups, (group) => group.itemId);
  const optionsByGroup = groupBy(options, (option) => option.groupId);
  return items.map((item) =>
    Object.assign(item, {
      optionGroups: (groupsByItem.get(item.id) ?? []).map(({ itemId: _, ...group }) => ({
        ...group,
        options: (optionsByGroup.get(group.id) ?? []).map(({ id, name, priceDelta }) => ({ id, name, priceDelta })),
      })),
    }),
  );
}

export async function findItem(context: Branch, itemId: string): Promise<MenuItem> {
  const [item] = await loadItems(context, { itemIds: [itemId] });
  return found(item, 'Ürün');
}

/** Refuses unless every one of them is on this branch's menu. */
export async function findItems(context: Branch, itemIds: readonly string[]): Promise<MenuItem[]> {
  const items = await loadItems(context, { itemIds });
  return found(items.length === new Set(itemIds).size ? items : undefined, 'Seçilen ürünlerden biri');
}
