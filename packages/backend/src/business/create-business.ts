import { can, defaultVatRate, kurus, loginKey, Refusal } from '@garson/domain';
import type { Writing } from '../core/context';
import type { Core } from '../core/core';
import { insertRows } from '../db/insert-rows';
import type { Db } from '../db/schema';
import type { BranchBlueprint, BusinessBlueprint } from './blueprint';

const QUICK_NOTES = ['Soğansız', 'Acısız', 'Bol acı', 'Az pişmiş', 'İyi pişmiş', 'Sos ayrı', 'Buzsuz'];
const MEAL_CARD_BRANDS = ['Multinet', 'Pluxee', 'Edenred', 'Setcard', 'Metropol'];

export interface CreatedBusiness {
  businessId: string;
  branchIds: string[];
  userIds: string[];
}

/** Sets a business up in one transaction. `first` runs at its start, and may refuse. */
export async function createBusiness(
  core: Core,
  blueprint: BusinessBlueprint,
  first?: (db: Db) => Promise<void>,
): Promise<CreatedBusiness> {
  const users = await Promise.all(
    blueprint.users.map(async ({ password, pin, branches, discountLimitPct, ...user }) => ({
      branches,
      row: {
        ...user,
        usernameKey: loginKey(user.username),
        active: true,
        discountLimitPct: discountLimitPct ?? (can(user.role, 'manage') ? 100 : 0),
        passwordHash: await core.secrets.hash(password),
        pinHash: pin === undefined ? null : await core.secrets.hash(pin),
      },
    })),
  );

  return core.database.write(async (db) => {
    await first?.(db);
    const { name, timezone = 'Europe/Istanbul' } = blueprint;
    const business = { id: core.env.newId(), code: loginKey(blueprint.code), name, timezone };
    const context = core.writing(db, business);
    const saved = await db
      .insertInto('businesses')
      .values({ ...business, createdAt: context.now })
      .onConflict((on) => on.doNothing())
      .executeTakeFirst();
    if (!saved.numInsertedOrUpdatedRows)
      throw new Refusal('codeTaken', `“${blueprint.code}” işletme kodu kullanılıyor. Başka bir kod seçin.`);

    const branchIds: string[] = [];
    for (const branch of blueprint.branches) branchIds.push(await insertBranch(context, branch));
    const userIds: string[] = [];
    for (const { row, branches } of users) {
      const userId = context.newId();
      const own = branchIds.filter(
        (_, index) => branches?.includes(blueprint.branches[index]?.name ?? '') ?? index === 0,
      );
      await db
        .insertInto('users')
        .values({ ...row, id: userId, businessId: business.id })
        .execute();
      await insertRows(
        db,
        'userBranches',
        own.map((branchId) => ({ userId, branchId })),
      );
      userIds.push(userId);
    }
    return { businessId: business.id, branchIds, userIds };
  });
}

async function insertBranch(context: Writing, blueprint: BranchBlueprint): Promise<string> {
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
  await furnishBranch(context, id, blueprint);
  return id;
}

/** Adds a blueprint's areas, tables, stations and menu to a branch. */
async function furnishBranch(
  { db, newId, newToken }: Writing,
  branchId: string,
  blueprint: Omit<BranchBlueprint, 'name'>,
): Promise<void> {
  const listed = <Entry>(
    entries: readonly Entry[] = [],
  ): { entry: Entry; row: { id: string; branchId: string; sort: number } }[] =>
    entries.map((entry, sort) => ({ entry, row: { id: newId(), branchId, sort } }));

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

  const stations = listed(blueprint.stations);
  await insertRows(
    db,
    'stations',
    stations.map(({ entry, row }) => ({ ...row, name: entry.name, hasScreen: entry.hasScreen ?? true })),
  );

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
      stationId: stations.find(({ entry }) => entry.name === item.station)?.row.id ?? null,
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
