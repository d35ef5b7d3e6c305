import { defaultVatRate, kurus } from '@garson/domain';
import type { Writing } from '../core/context';
import { insertRows } from '../db/insert-rows';
import type { BranchBlueprint } from './blueprint';

const QUICK_NOTES = ['Soğansız', 'Acısız', 'Bol acı', 'Az pişmiş', 'İyi pişmiş', 'Sos ayrı', 'Buzsuz'];
const MEAL_CARD_BRANDS = ['Multinet', 'Pluxee', 'Edenred', 'Setcard', 'Metropol'];

/** By the names that a blueprint's items use. */
type StationIds = ReadonlyMap<string | null | undefined, string>;

/** It has a station from the start, so that its first items reach a kitchen. */
export function emptyBranch(name: string): BranchBlueprint {
  return { name, stations: [{ name: 'Mutfak' }] };
}

/** Gives each entry of a list its id and its place. */
function numbering(branchId: string, newId: () => string) {
  return <Entry>(entries: readonly Entry[] = []) =>
    entries.map((entry, sort) => ({ entry, row: { id: newId(), branchId, sort } }));
}

export async function insertBranch(context: Writing, blueprint: BranchBlueprint): Promise<string> {
  const id = context.newId();
  await context.db
    .insertInto('branches')
    .values({
      id,
      businessId: context.business.id,
      name: blueprint.name,
      quickNotes: JSON.stringify(QUICK_NOTES),
      mealCardBrands: JSON.stringify(MEAL_CARD_BRANDS),
    })
    .execute();
  await insertAreas(context, id, blueprint);
  await insertMenu(context, id, blueprint, await insertStations(context, id, blueprint));
  return id;
}

async function insertAreas(
  { db, newId, newToken }: Writing,
  branchId: string,
  blueprint: BranchBlueprint,
): Promise<void> {
  const listed = numbering(branchId, newId);
  const areas = listed(blueprint.areas);
  await insertRows(
    db,
    'areas',
    areas.map(({ entry, row }) => ({ ...row, name: entry.name })),
  );
  await insertRows(
    db,
    'tables',
    areas.flatMap((area) =>
      listed(area.entry.tables).map(({ entry, row }) => ({
        ...row,
        areaId: area.row.id,
        label: entry,
        token: newToken(),
      })),
    ),
  );
}

async function insertStations(
  { db, newId }: Writing,
  branchId: string,
  blueprint: BranchBlueprint,
): Promise<StationIds> {
  const stations = numbering(branchId, newId)(blueprint.stations);
  await insertRows(
    db,
    'stations',
    stations.map(({ entry, row }) => ({ ...row, name: entry.name, hasScreen: entry.hasScreen ?? true })),
  );
  return new Map(stations.map(({ entry, row }) => [entry.name, row.id]));
}

export async function insertMenu(
  { db, newId }: Writing,
  branchId: string,
  blueprint: Pick<BranchBlueprint, 'categories'>,
  stationIds: StationIds,
): Promise<void> {
  const listed = numbering(branchId, newId);
  const categories = listed(blueprint.categories);
  const items = categories.flatMap((category) =>
    listed(category.entry.items).map((item) => ({ ...item, categoryId: category.row.id })),
  );
  const groups = items.flatMap((item) =>
    listed(item.entry.optionGroups).map((group) => ({ ...group, itemId: item.row.id })),
  );
  await insertRows(
    db,
    'categories',
    categories.map(({ entry, row }) => ({ ...row, name: entry.name })),
  );
  await insertRows(
    db,
    'items',
    items.map(({ row, categoryId, entry: { alcohol = false, ...item } }) => ({
      ...row,
      categoryId,
      stationId: stationIds.get(item.station) ?? null,
      name: item.name,
      price: kurus(item.price),
      vatRate: item.vatRate ?? defaultVatRate(alcohol),
      description: item.description ?? '',
      alcohol,
      pork: item.pork ?? null,
      allergens: item.allergens ? JSON.stringify(item.allergens) : null,
      ingredients: item.ingredients ?? null,
      calories: item.calories ?? null,
    })),
  );
  await insertRows(
    db,
    'optionGroups',
    groups.map(({ row, itemId, entry: { name, min, max } }) => ({ ...row, itemId, name, min, max })),
  );
  await insertRows(
    db,
    'options',
    groups.flatMap((group) =>
      listed(group.entry.options).map(({ entry, row }) => ({
        ...row,
        groupId: group.row.id,
        name: entry.name,
        priceDelta: kurus(entry.priceDelta),
      })),
    ),
  );
}
