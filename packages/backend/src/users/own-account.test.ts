import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { PASSWORD, PINS } from '../testing';
import { record, restaurant } from '../testing/vitest';
import { auditDetails, NEW_PASSWORD, refused, switchedTo } from './testing/staff';

const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

test('a cook changes their own password, which signs out only their other devices', async () => {
  const r = await restaurant();
  const elsewhere = record(await r.signIn('mutfak'), 'session.get', {});
  await r.mutfak.call('account.changePassword', change);

  await expect.poll(() => elsewhere.refusal?.code).toBe('signedOut');
  expect((await r.mutfak.call('session.get', {})).user.id).toBe(r.mutfak.id);
  await refused(r.signIn('mutfak'), 'wrongCredentials');
  expect((await r.signIn('mutfak', NEW_PASSWORD)).id).toBe(r.mutfak.id);
  expect(await auditDetails(r)).toEqual(['Hasan: şifre değişti']);
});

test('the retry of a change whose reply was lost succeeds, though its password is now the old one', async () => {
  const r = await restaurant();
  const once = { ...change, clientId: randomUUID() };
  await r.garson.call('account.changePassword', once);
  expect(await r.garson.call('account.changePassword', once)).toEqual({});
  await refused(r.garson.call('account.changePassword', change), 'wrongPin');
});

test('both changes need the current password, and guesses at it are throttled', async () => {
  const r = await restaurant();
  const guess = () => r.garson.call('account.changePin', { currentPassword: 'tahmin', newPin: '9753' });
  await refused(r.garson.call('account.changePassword', { ...change, currentPassword: PINS.garson }), 'wrongPin');
  for (let guesses = 1; guesses < 5; guesses++) await refused(guess(), 'wrongPin');
  await refused(r.garson.call('account.changePassword', change), 'tooManyRequests');

  expect(await auditDetails(r)).toEqual([]);
  r.clock.advance(5 * MINUTE_MS);
  await r.garson.call('account.changePassword', change);
});

test('an owner cannot get round the current password by editing their own user', async () => {
  const r = await restaurant();
  await refused(r.patron.call('users.update', { userId: r.patron.id, password: NEW_PASSWORD }), 'forbidden');
  await refused(r.patron.call('users.update', { userId: r.patron.id, pin: '9753' }), 'forbidden');
});

test('a new PIN replaces the old one, and ends what the old one opened elsewhere', async () => {
  const r = await restaurant();
  const [here, there] = [await switchedTo(r, r.garson.id, PINS.garson), await switchedTo(r, r.garson.id, PINS.garson)];
  await here.call('account.changePin', { currentPassword: PASSWORD, newPin: '9753' });

  await refused(there.call('session.get', {}), 'signedOut');
  await refused(switchedTo(r, r.garson.id, PINS.garson), 'wrongPin');
  await switchedTo(r, r.garson.id, '9753');
  await here.call('account.changePin', { currentPassword: PASSWORD, newPin: null });
  await refused(switchedTo(r, r.garson.id, '9753'), 'wrongPin');
  await refused(switchedTo(r, r.garson.id, ''), 'wrongPin');
});
