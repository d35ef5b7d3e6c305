import type { Account } from '@garson/contract';
import { compareText, groupBy } from '@garson/domain';
import type { Db } from '../db/schema';

/** Every user of a business by name, each with those of their branches that are open. */
export async function loadAccounts(db: Db, businessId: string): Promise<Account[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'username', 'role', 'discountLimitPct', 'active', 'pinHash'])
    .where('businessId', '=', businessId)
    .orderBy('id')
    .execute();
  const postings = await db
    .selectFrom('userBranches')
    .innerJoin('branches', 'branches.id', 'userBranches.branchId')
    .select(['userId', 'branchId'])
    .where('businessId', '=', businessId)
    .where('archivedAt', 'is', null)
    .orderBy('branchId')
    .execute();
  const byUser = groupBy(postings, ({ userId }) => userId);
  return users
    .map(({ pinHash, ...user }) => ({
      ...user,
      hasPin: pinHash !== null,
      branchIds: (byUser.get(user.id) ?? []).map(({ branchId }) => branchId),
    }))
    .sort((a, b) => compareText(a.name, b.name));
}

export function loadOpenBranches(db: Db, businessId: string): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('businessId', '=', businessId)
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .execute();
}
