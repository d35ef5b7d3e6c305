import { DEFAULT_TIME_ZONE, defaultDiscountLimit, loginKey, Refusal } from '@garson/domain';
import type { Core } from '../core/core';
import { insertRows } from '../db/insert-rows';
import type { Db } from '../db/schema';
import type { BusinessBlueprint } from './blueprint';
import { insertBranch } from './insert-branch';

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
        discountLimitPct: discountLimitPct ?? defaultDiscountLimit(user.role),
        passwordHash: await core.secrets.hash(password),
        pinHash: pin === undefined ? null : await core.secrets.hash(pin),
      },
    })),
  );

  return core.database.write(async (db) => {
    await first?.(db);
    const { name, timezone = DEFAULT_TIME_ZONE } = blueprint;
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
