import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addRestaurant, PASSWORD, PINS, TEST_BUSINESS } from '../testing';
import { record, restaurant } from '../testing/vitest';
import { auditDetails, NEW_PASSWORD, refused, switchedTo } from './testing/staff';

const newcomer = (r, fields = {}) => ({
  name: 'Işıl',
  username: 'Işıl',
  role: 'waiter',
  branchIds: [r.branchId],
  password: NEW_PASSWORD,
  ...fields,
});
const listed = async (r, userId) => (await r.patron.call('users.list', {})).users.find(({ id }) => id === userId);

test('a new waiter signs in, by password or PIN, and appears on open screens', async () => {
  const r = await restaurant();
  const colleagues = record(r.garson, 'session.colleagues', { branchId: r.branchId });
  const { userId } = await r.mudur.call('users.create', newcomer(r, { pin: '7391' }));

  expect((await r.signIn('işil', NEW_PASSWORD)).id).toBe(userId);
  expect((await (await switchedTo(r, userId, '7391')).call('session.get', {})).user.discountLimitPct).toBe(0);
  await expect.poll(() => colleagues.latest?.users.map(({ name }) => name)).toContain('Işıl');
  expect(await auditDetails(r)).toEqual(['Işıl eklendi: Garson']);
});

test('a username is taken whatever its case, but only within its business', async () => {
  const r = await restaurant();
  await refused(r.patron.call('users.create', newcomer(r, { username: ' KASİYER ' })), 'usernameTaken');
  await refused(r.patron.call('users.update', { userId: r.garson.id, username: 'Mutfak' }), 'usernameTaken');
  await r.patron.call('users.update', { userId: r.garson.id, username: 'GARSON' });

  const other = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'komsu' });
  await r.patron.call('users.create', newcomer(r));
  await other.patron.call('users.create', newcomer(other));
  await refused(other.patron.call('users.update', { userId: r.garson.id, active: false }), 'notFound');
  await refused(other.patron.call('users.update', { userId: other.garson.id, branchIds: [r.branchId] }), 'notFound');
});

test('bad fields are refused with a sentence that names the rule', async () => {
  const r = await restaurant();
  for (const [fields, message] of [
    [{ password: 'kısa' }, 'Şifre en az 8 karakter olmalı.'],
    [{ password: ' '.repeat(10) }, 'Şifre en az 8 karakter olmalı.'],
    [{ pin: '123' }, 'PIN 4 ile 8 arasında rakamdan oluşmalı.'],
    [{ pin: '12a4' }, 'PIN 4 ile 8 arasında rakamdan oluşmalı.'],
    [{ username: 'ali veli' }, 'Kullanıcı adını boşluk bırakmadan, harf ve rakamlarla yazın.'],
    [{ branchIds: [] }, 'En az bir şube seçin.'],
    [{ discountLimitPct: 101 }, 'İndirim sınırı 0 ile 100 arasında bir tam sayı olmalı.'],
  ]) {
    await expect(r.patron.call('users.create', newcomer(r, fields))).rejects.toMatchObject({
      code: 'invalidInput',
      message,
    });
  }
});

test('a manager edits only those below them, and raises nobody to their own role', async () => {
  const r = await restaurant();
  const { userId: peer } = await r.patron.call('users.create', newcomer(r, { role: 'manager' }));
  for (const userId of [peer, r.mudur.id, r.patron.id]) {
    await refused(r.mudur.call('users.update', { userId, role: 'waiter' }), 'forbidden');
    await refused(r.mudur.call('users.update', { userId, password: NEW_PASSWORD }), 'forbidden');
  }
  for (const role of ['manager', 'owner']) {
    await refused(r.mudur.call('users.update', { userId: r.garson.id, role }), 'forbidden');
    await refused(r.mudur.call('users.create', newcomer(r, { username: 'yeni', role })), 'forbidden');
  }
  await refused(r.kasiyer.call('users.update', { userId: r.kasiyer.id, discountLimitPct: 100 }), 'forbidden');
  await r.mudur.call('users.update', { userId: r.garson.id, role: 'cashier' });
  expect((await listed(r, r.garson.id)).role).toBe('cashier');
});

test('a manager neither sees nor reaches into another branch', async () => {
  const r = await restaurant();
  const both = [r.branchId, r.otherBranchId];
  await refused(r.mudur.call('users.update', { userId: r.garson.id, branchIds: both }), 'forbidden');
  await refused(r.mudur.call('users.create', newcomer(r, { branchIds: [r.otherBranchId] })), 'forbidden');

  await r.patron.call('users.update', { userId: r.garson.id, branchIds: both });
  await r.patron.call('users.update', { userId: r.garson2.id, branchIds: [r.otherBranchId] });
  await refused(r.mudur.call('users.update', { userId: r.garson.id, password: NEW_PASSWORD }), 'forbidden');
  await refused(r.mudur.call('users.update', { userId: r.garson2.id, branchIds: [r.branchId] }), 'forbidden');
  const { users } = await r.mudur.call('users.list', {});
  expect(users.map(({ name }) => name)).toEqual(['Ali', 'Hasan', 'Kerem', 'Murat', 'Nermin', 'Selin']);
});

test('the last active owner can be neither deactivated nor demoted', async () => {
  const r = await restaurant();
  await r.patron.call('users.create', newcomer(r, { role: 'owner', active: false }));
  await refused(r.patron.call('users.update', { userId: r.patron.id, active: false }), 'lastOwner');
  await refused(r.patron.call('users.update', { userId: r.patron.id, role: 'manager' }), 'lastOwner');
});

test.each([
  ['each other', { active: false }, true],
  ['each other', { role: 'manager' }, true],
  ['themselves', { active: false }, false],
  ['themselves', { role: 'waiter' }, false],
])('of two owners who give %s %o at once, one is left', async (_, change, crosswise) => {
  const r = await restaurant();
  // They share no branch, so only a lock on the whole business puts them in turn.
  await r.patron.call('users.update', { userId: r.mudur.id, role: 'owner' });
  await r.patron.call('users.update', { userId: r.patron.id, branchIds: [r.otherBranchId] });
  const [first, second] = crosswise ? [r.mudur, r.patron] : [r.patron, r.mudur];
  await Promise.all([1, 2, 3].map(() => r.mudur.call('users.list', {})));

  const outcomes = await Promise.allSettled([
    r.patron.call('users.update', { userId: first.id, ...change }),
    r.mudur.call('users.update', { userId: second.id, ...change }),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.name ?? [])).toEqual(['Refusal']);
  const owners = r.db.selectFrom('users').select('id').where('role', '=', 'owner').where('active', '=', true);
  expect(await owners.execute()).toHaveLength(1);
});

test('deactivation ends calls and live queries, and reactivation revives no token', async () => {
  const r = await restaurant();
  const floor = record(r.garson, 'floor.list', { branchId: r.branchId });
  await expect.poll(() => floor.latest).toBeDefined();
  await r.mudur.call('users.update', { userId: r.garson.id, active: false });

  await refused(r.order('T1', 'Çay'), 'inactiveUser');
  await expect.poll(() => floor.refusal?.code).toBe('inactiveUser');
  await r.mudur.call('users.update', { userId: r.garson.id, active: true });
  await refused(r.order('T1', 'Çay'), 'signedOut');
  expect((await r.signIn('garson')).id).toBe(r.garson.id);
});

test('someone whose branches have all closed is reactivated only into an open one', async () => {
  const r = await restaurant();
  await r.patron.call('users.update', { userId: r.garson.id, active: false, branchIds: [r.otherBranchId] });
  await r.db.updateTable('branches').set({ archivedAt: r.clock.now }).where('id', '=', r.otherBranchId).execute();
  await refused(r.patron.call('users.update', { userId: r.garson.id, active: true }), 'invalidInput');
  await refused(r.patron.call('users.update', { userId: r.garson.id, branchIds: [r.otherBranchId] }), 'notFound');
  await r.patron.call('users.update', { userId: r.garson.id, active: true, branchIds: [r.branchId] });
});

test('a new role or branch applies to the next call and to open live queries', async () => {
  const r = await restaurant();
  const floors = [r.garson, r.garson2].map((waiter) => record(waiter, 'floor.list', { branchId: r.branchId }));
  const profile = record(r.garson2, 'session.get', {});
  await expect.poll(() => floors.every(({ latest }) => latest)).toBe(true);
  await r.patron.call('users.update', { userId: r.garson.id, role: 'kitchen' });
  await r.patron.call('users.update', { userId: r.garson2.id, branchIds: [r.otherBranchId] });

  for (const waiter of [r.garson, r.garson2])
    await refused(waiter.call('floor.list', { branchId: r.branchId }), 'forbidden');
  await expect.poll(() => floors.map(({ refusal }) => refusal?.code)).toEqual(['forbidden', 'forbidden']);
  await expect.poll(() => profile.latest?.branches.map(({ name }) => name)).toEqual(['Sahil']);
});

test('a password that a manager sets signs the user out everywhere', async () => {
  const r = await restaurant();
  const floor = record(r.garson, 'floor.list', { branchId: r.branchId });
  await r.mudur.call('users.update', { userId: r.garson.id, password: NEW_PASSWORD });

  await expect.poll(() => floor.refusal?.code).toBe('signedOut');
  await refused(r.signIn('garson', PASSWORD), 'wrongCredentials');
  expect((await r.signIn('garson', NEW_PASSWORD)).id).toBe(r.garson.id);
});

test.each([{ role: 'manager' }, { pin: '9753' }, { pin: null }])(
  '%o ends only the sessions that a PIN began',
  async (change) => {
    const r = await restaurant();
    const byPin = await switchedTo(r, r.kasiyer.id, PINS.kasiyer);
    await r.patron.call('users.update', { userId: r.kasiyer.id, ...change });
    await refused(byPin.call('session.get', {}), 'signedOut');
    expect((await r.kasiyer.call('session.get', {})).user.id).toBe(r.kasiyer.id);
  },
);

test('a manager made cashier loses the manager’s discount limit, and the trail says what changed', async () => {
  const r = await restaurant();
  await r.patron.call('users.update', { userId: r.mudur.id, role: 'cashier', pin: null });
  await r.patron.call('users.update', { userId: r.mudur.id, role: 'cashier' });
  await r.patron.call('users.update', { userId: r.kasiyer.id, branchIds: [r.otherBranchId], password: NEW_PASSWORD });
  expect(await listed(r, r.mudur.id)).toMatchObject({ discountLimitPct: 0, hasPin: false });
  expect(await auditDetails(r)).toEqual([
    'Murat: görev Müdür → Kasiyer; indirim sınırı %100 → %0; PIN kaldırıldı',
    'Selin: şube Merkez → Sahil; şifre değişti',
  ]);
});

test('no password or PIN is stored, nor anything quick that depends on one', async () => {
  const r = await restaurant();
  const [pin, clientId] = ['73915024', randomUUID()];
  const created = await r.patron.call('users.create', newcomer(r, { pin, clientId }));
  await r.patron.call('users.update', { userId: r.garson.id, password: NEW_PASSWORD, pin });
  await r.kasiyer.call('account.changePin', { currentPassword: PASSWORD, newPin: pin });
  await r.kasiyer.call('account.changePassword', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

  const tables = ['commands', 'audit', 'users', 'sessions', 'throttles'];
  const stored = JSON.stringify(await Promise.all(tables.map((table) => r.db.selectFrom(table).selectAll().execute())));
  for (const secret of [pin, PASSWORD, NEW_PASSWORD]) expect(stored).not.toContain(secret);
  // The stored fingerprint of the input is the same whatever the secrets were.
  expect(await r.patron.call('users.create', newcomer(r, { pin: '0000', password: PASSWORD, clientId }))).toEqual(
    created,
  );
});
