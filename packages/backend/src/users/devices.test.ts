import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { addRestaurant, localApi, PASSWORD, TEST_BUSINESS } from '../testing';
import { record, restaurant } from '../testing/vitest';
import { auditDetails, refused } from './testing/staff';

const devicesOf = async (person) => (await person.call('devices.list', {})).devices;
const sessionOf = async (r, person) => (await devicesOf(r.patron)).find(({ user }) => user.id === person.id).sessionId;

test('a manager sees their own device and those below them, last seen first, and no device id', async () => {
  const r = await restaurant();
  r.clock.advance(10 * MINUTE_MS);
  await r.backend.greet(r.garson.signedIn.token);
  await r.kasiyer2.call('session.signOut', {});

  const devices = await devicesOf(r.mudur);
  expect(devices.map(({ user }) => user.name)).toEqual(['Ali', 'Murat', 'Hasan', 'Selin', 'Ece']);
  expect(devices.filter(({ isThis }) => isThis).map(({ user }) => user.name)).toEqual(['Murat']);
  expect(JSON.stringify(devices)).not.toContain(r.garson.signedIn.deviceId);
});

test('a remote sign-out ends that device’s calls and live queries, and no other’s', async () => {
  const r = await restaurant();
  const sessionId = await sessionOf(r, r.garson);
  const otherPhone = await r.signIn('garson');
  const floor = record(r.garson, 'floor.list', { branchId: r.branchId });
  await expect.poll(() => floor.latest).toBeDefined();
  await r.mudur.call('devices.signOut', { sessionId });
  await r.mudur.call('devices.signOut', { sessionId });

  await refused(r.order('T1', 'Çay'), 'signedOut');
  await expect.poll(() => floor.refusal?.code).toBe('signedOut');
  expect((await otherPhone.call('session.get', {})).user.id).toBe(r.garson.id);
  expect(await auditDetails(r)).toEqual(['Ali: Adsız cihaz']);
});

test('a browser that signed in again after its tab was closed is listed once, and signed out whole', async () => {
  const r = await restaurant();
  const again = { businessCode: 'lokanta', username: 'mudur', password: PASSWORD, deviceId: r.mudur.signedIn.deviceId };
  const { token } = await r.nobody.call('session.signIn', again);
  expect((await devicesOf(r.mudur)).filter(({ user }) => user.id === r.mudur.id)).toMatchObject([{ isThis: true }]);

  await r.patron.call('devices.signOut', { sessionId: await sessionOf(r, r.mudur) });
  for (const tab of [r.mudur, localApi(r.backend, token)]) await refused(tab.call('session.get', {}), 'signedOut');
});

test('a manager cannot sign an owner out, nor an owner another business', async () => {
  const r = await restaurant();
  const other = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'komsu' });
  await refused(r.mudur.call('devices.signOut', { sessionId: await sessionOf(r, r.patron) }), 'forbidden');
  await refused(other.patron.call('devices.signOut', { sessionId: await sessionOf(r, r.garson) }), 'notFound');
  expect(await devicesOf(r.patron)).toHaveLength(7);
});
