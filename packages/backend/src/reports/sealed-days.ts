// A year holds a million lines, too many to add up while someone waits. So each finished day is added up once, away
// from the write path, and a report adds days. The bills stay the truth: a seal counts only while its stamp matches them.
import { setImmediate } from 'node:timers/promises';
import { addDays, businessDateOf } from '@garson/domain';
import { sql } from 'kysely';
import type { Core } from '../core/core';
import type { Db } from '../db/schema';
import { addUpDay } from './closed-bills';
import type { Sales } from './sales';

/** Going by the UTC date, a day this old is over in every time zone, whenever the branch's day starts. */
const SEAL_AFTER_DAYS = 3;

/** The days that have closed bills. A stamp changes whenever a bill joins or leaves its day. */
async function stampedDays(
  db: Db,
  branchId: string,
  from: string,
  to: string,
): Promise<{ date: string; stamp: string }[]> {
  const days = await db
    .selectFrom('bills')
    .select(['businessDate as date', sql<number>`count(*)`.as('count'), sql<number>`max("closedAt")`.as('latest')])
    .where('branchId', '=', branchId)
    .where('businessDate', '>=', from)
    .where('businessDate', '<=', to)
    .groupBy('businessDate')
    .$narrowType<{ date: string }>()
    .execute();
  return days.map(({ date, count, latest }) => ({ date, stamp: `${count}@${latest}` }));
}

export async function loadDays(
  db: Db,
  branchId: string,
  from: string,
  to: string,
): Promise<{ date: string; sales: Sales }[]> {
  const seals = await db
    .selectFrom('sealedDays')
    .select(['businessDate', 'stamp', 'sales'])
    .where('branchId', '=', branchId)
    .where('businessDate', '>=', from)
    .where('businessDate', '<=', to)
    .execute();
  const sealOf = new Map(seals.map((seal) => [seal.businessDate, seal]));
  const days = [];
  for (const { date, stamp } of await stampedDays(db, branchId, from, to)) {
    const seal = sealOf.get(date);
    days.push({ date, sales: seal?.stamp === stamp ? seal.sales : await addUpDay(db, branchId, date) });
  }
  return days;
}

/** For each branch that has one, the first finished day with bills after its last seal. */
async function nextToSeal(db: Db, lastFinished: string): Promise<{ branchId: string; date: string }[]> {
  const lastSealed = sql<string>`coalesce((select max("businessDate") from "sealedDays" where "branchId" = branches.id), '')`;
  const branches = await db
    .selectFrom('branches')
    .select((eb) => [
      'id',
      eb
        .selectFrom('bills')
        .select('businessDate')
        .whereRef('bills.branchId', '=', 'branches.id')
        .where('businessDate', '>', lastSealed)
        .orderBy('businessDate')
        .limit(1)
        .as('date'),
    ])
    .execute();
  return branches.flatMap(({ id, date }) => (date !== null && date <= lastFinished ? [{ branchId: id, date }] : []));
}

export async function sealFinishedDays({ database, env, closing }: Core): Promise<void> {
  const lastFinished = addDays(businessDateOf(env.now(), 0, 0), -SEAL_AFTER_DAYS);
  for (
    let due = await nextToSeal(database.db, lastFinished);
    due.length > 0;
    due = await nextToSeal(database.db, lastFinished)
  ) {
    for (const { branchId, date } of due) {
      const seal = await database.read(async (db) => {
        const [day] = await stampedDays(db, branchId, date, date);
        return { stamp: day?.stamp ?? '', sales: JSON.stringify(await addUpDay(db, branchId, date)) };
      });
      await database.db
        .insertInto('sealedDays')
        .values({ branchId, businessDate: date, ...seal })
        .onConflict((on) => on.doNothing())
        .execute();
      // SQLite blocks the thread, so orders get their turn between days.
      await setImmediate();
      if (closing.signal.aborted) return;
    }
  }
}
