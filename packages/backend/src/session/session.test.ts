import { DAY_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { addRestaurant, PASSWORD, PINS, TEST_BUSINESS } from '../testing';
import { restaurant } from '../testing/vitest';

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('a username ignores case and spaces, and "inactive" is said only after the right password', async () => {
  const r = await restaurant();
  expect((await r.signIn(' KASIYER ')).id).toBe(r.kasiyer.id);
  await r.db.updateTable('users').set({ active: false }).where('id', '=', r.garson.id).execute();
  await refused(r.signIn('garson', 'yanlış'), 'wrongCredentials');
  await refused(r.signIn('garson'), 'inactiveUser');
  await refused(r.order('T1', 'Çay'), 'inactiveUser');
});

test('guessing is throttled, but locks out neither a known device nor anyone after the clock is set back', async () => {
  const r = await restaurant();
  for (let guess = 0; guess < 10; guess++) await refused(r.signIn('mudur', 'yanlış'), 'wrongCredentials');
  await refused(r.signIn('mudur'), 'tooManyRequests');
  const known = { businessCode: 'lokanta', username: 'mudur', password: PASSWORD, deviceId: r.mudur.signedIn.deviceId };
  expect((await r.nobody.call('session.signIn', known)).user.id).toBe(r.mudur.id);
  r.clock.advance(-2 * DAY_MS);
  expect((await r.signIn('garson')).id).toBe(r.garson.id);
});

test('a PIN switches to a cashier, and never to a manager', async () => {
  const r = await restaurant();
  const switchTo = (name) =>
    r.garson.call('session.switchUser', { branchId: r.branchId, userId: r[name].id, pin: PINS[name] });
  expect((await switchTo('kasiyer')).user.role).toBe('cashier');
  await refused(switchTo('mudur'), 'forbidden');
});

test('another business’s tables and bills are not found', async () => {
  const r = await restaurant();
  const other = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'komsu' });
  const { billId } = await r.order('T1', 'Çay');
  const own = await other.order('T1', 'Çay');
  await refused(other.patron.call('bills.get', { billId }), 'notFound');
  await refused(other.patron.call('bills.merge', { billId: own.billId, intoBillId: billId }), 'notFound');
  await refused(
    other.patron.call('orders.create', { tableId: r.table('T2').id, lines: other.lines('Çay') }),
    'notFound',
  );
});
