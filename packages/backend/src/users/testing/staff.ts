import { expect } from 'vitest';
import { localApi, type Restaurant, type TestApi, withClientIds } from '../../testing';

export const NEW_PASSWORD = 'yepyeni-şifre';

export const refused = (call: Promise<unknown>, code: string): Promise<void> =>
  expect(call).rejects.toMatchObject({ code });

/** The waiter's device, after a colleague has taken it over by PIN. */
export async function switchedTo(r: Restaurant, userId: string, pin: string): Promise<TestApi> {
  const { token } = await r.garson2.call('session.switchUser', { branchId: r.branchId, userId, pin });
  return withClientIds(localApi(r.backend, token));
}

/** What the first branch's audit trail says, oldest first. */
export async function auditDetails({ db, branchId }: Restaurant): Promise<string[]> {
  const entries = await db
    .selectFrom('audit')
    .select('detail')
    .where('branchId', '=', branchId)
    .orderBy('id')
    .execute();
  return entries.map(({ detail }) => detail);
}
