import { expect, test } from 'vitest';
import { Backend } from '../backend';
import { record, restaurant } from '../testing/vitest';
import { resetPassword } from './reset-password';
import { auditDetails, NEW_PASSWORD, refused } from './testing/staff';

test('a reset by another process ends open live queries at the server’s next look', async () => {
  const r = await restaurant();
  const floor = record(r.patron, 'floor.list', { branchId: r.branchId });
  await expect.poll(() => floor.latest).toBeDefined();
  const { database, env } = r.backend.core;
  await resetPassword(new Backend(database, env).core, { password: NEW_PASSWORD });

  await r.backend.catchUp();
  await expect.poll(() => floor.refusal?.code).toBe('signedOut');
  expect(await auditDetails(r)).toEqual(['Nermin: şifre sunucudan sıfırlandı']);
});

test('a reset guesses neither between two owners nor at a name, and opens no closed account', async () => {
  const r = await restaurant();
  const reset = (username?) => resetPassword(r.backend.core, { username, password: NEW_PASSWORD });
  await r.patron.call('users.update', { userId: r.mudur.id, role: 'owner' });
  await r.patron.call('users.update', { userId: r.garson.id, active: false });

  await expect(reset()).rejects.toThrow('İşletme sahipleri: mudur, patron.');
  await refused(reset('patorn'), 'notFound');
  await refused(reset('garson'), 'inactiveUser');
});
