import type { Menu, MenuItem } from '@garson/contract';
import { groupBy } from '@garson/domain';
import type { BranchReading } from '../core/context';

export interface IndexedMenu {
  menu: Menu;
  itemsById: ReadonlyMap<string, MenuItem>;
  /** Lines at any other station do not wait to be readied. */
  screenStationIds: ReadonlySet<string>;
}

export function menuOf(context: BranchReading): Promise<IndexedMenu> {
  return context.cached(loadMenu);
}

async function loadMenu({ db, branch }: BranchReading): Promise<IndexedMenu> {
  const categories = await db
    .selectFrom('categories')
    .select(['id', 'name'])
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id')
    .execute();
  const stations = await db
    .selectFrom('stations')
    .select(['id', 'name', 'hasScreen'])
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id')
    .execute();
  const itemRows = await db
    .selectFrom('items')
    .innerJoin('categories', 'categories.id', 'items.categoryId')
    .select([
      'items.id',
      'items.name',
      'categoryId',
      'price',
      'stationId',
      'soldOut',
      'vatRate',
      'description',
      'photoId',
    ])
    .select(['alcohol', 'allergens', 'pork', 'ingredients', 'calories'])
    .where('items.branchId', '=', branch.id)
    .where('items.archivedAt', 'is', null)
    .orderBy('categories.sort')
    .orderBy('categories.id')
    .orderBy('items.sort')
    .orderBy('items.id')
    .execute();
  const groups = await db
    .selectFrom('optionGroups')
    .select(['id', 'itemId', 'name', 'min', 'max'])
    .where('branchId', '=', branch.id)
    .orderBy('sort')
    .execute();
  const options = await db
    .selectFrom('options')
    .select(['id', 'groupId', 'name', 'priceDelta'])
    .where('branchId', '=', branch.id)
    .orderBy('sort')
    .execute();

  const groupsByItem = groupBy(groups, (group) => group.itemId);
  const optionsByGroup = groupBy(options, (option) => option.groupId);
  const items = itemRows.map((item) => ({
    ...item,
    optionGroups: (groupsByItem.get(item.id) ?? []).map(({ itemId: _, ...group }) => ({
      ...group,
      options: (optionsByGroup.get(group.id) ?? []).map(({ id, name, priceDelta }) => ({ id, name, priceDelta })),
    })),
  }));
  return {
    menu: { categories, stations, items },
    itemsById: new Map(items.map((item) => [item.id, item])),
    screenStationIds: new Set(stations.filter((station) => station.hasScreen).map(({ id }) => id)),
  };
}
