import type { Profile } from '@garson/contract';
import type { Reading, User } from '../core/context';

export async function loadProfile({ db, business, utcOffsetMinutes }: Reading, user: User): Promise<Profile> {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name', 'dayStartMinutes', 'holdLaterCourses', 'idleLockSeconds', 'quickNotes', 'mealCardBrands'])
    .where('id', 'in', user.branchIds)
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .execute();
  const { id, code, name, timezone } = business;
  return {
    user: { ...user, branchIds: branches.map((branch) => branch.id) },
    business: { id, code, name, timezone, currency: 'TRY', utcOffsetMinutes },
    branches,
  };
}
