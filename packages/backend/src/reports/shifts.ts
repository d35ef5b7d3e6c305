import type { Report } from '@garson/contract';
import { minus } from '@garson/domain';
import type { Reading } from '../core/context';
import { endOfDay, type Scope } from './scope';

export async function listShifts(
  { db, utcOffsetMinutes }: Reading,
  { branches, from, to }: Scope,
): Promise<Report['shifts']> {
  const all: Report['shifts'] = [];
  for (const branch of branches) {
    const end = endOfDay(to, utcOffsetMinutes, branch.dayStartMinutes);
    const shifts = await db
      .selectFrom('shifts')
      .innerJoin('users', 'users.id', 'shifts.userId')
      .select([
        'shifts.id',
        'users.name as userName',
        'openedAt',
        'closedAt',
        'openingFloat',
        'expectedCash',
        'countedCash',
      ])
      .where('branchId', '=', branch.id)
      .where((eb) =>
        eb.or([eb.between('businessDate', from, to), eb('closedAt', 'is', null).and('openedAt', '<', end)]),
      )
      .execute();
    for (const shift of shifts) {
      const { expectedCash, countedCash } = shift;
      const difference = expectedCash === null || countedCash === null ? null : minus(countedCash, expectedCash);
      all.push({ ...shift, branchName: branch.name, difference });
    }
  }
  return all.sort((a, b) => a.openedAt - b.openedAt);
}
