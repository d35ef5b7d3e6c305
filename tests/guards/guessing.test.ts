import { EventEmitter, once } from 'node:events';
import { PASSWORD, PINS } from '@garson/backend/testing';
import { LIMITS, MINUTE_MS } from '@garson/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serveRestaurant } from './testing/loopback';

const WRONG = 'yanlış şifre';

async function atTheDoor(options) {
  const server = await serveRestaurant(options);
  const signIn = (username, password, { from, deviceId } = {}) =>
    server.post(
      '/auth/login',
      { businessCode: 'lokanta', username, password, deviceId },
      { headers: from ? { 'x-forwarded-for': from } : {} },
    );
  return { ...server, signIn };
}

/** How many of the attempts, made one after another, got each status. */
async function tally(count, attempt) {
  const statuses = {};
  for (let index = 0; index < count; index++) {
    const { status } = await attempt(index);
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

test('one address gets ten guesses at an account, then one a minute, however it spells the name', async () => {
  const { r, signIn } = await atTheDoor();
  const guess = (index) => signIn(['kasiyer', 'KASİYER', ' Kasıyer '][index % 3], WRONG, { deviceId: `new-${index}` });
  const atOnce = await Promise.all(Array.from({ length: 30 }, (_, index) => guess(index)));
  expect(atOnce.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await signIn('kasiyer', PASSWORD)).toMatchObject({ status: 429 });

  r.clock.advance(MINUTE_MS);
  expect(await tally(3, guess)).toEqual({ 401: 1, 429: 2 });
  expect(await signIn('garson', PASSWORD)).toMatchObject({ status: 200 });
});

test('an account that does not exist is answered like one that does', async () => {
  const { signIn } = await atTheDoor();
  for (let guess = 0; guess < 11; guess++)
    expect((await signIn('kimse', WRONG)).text).toBe((await signIn('mudur', WRONG)).text);
});

test('a forwarded address is ignored unless a trusted proxy sent it', async () => {
  for (const trustProxy of [undefined, '192.0.2.1']) {
    const { signIn } = await atTheDoor({ trustProxy });
    const guess = (index) => signIn('mudur', WRONG, { from: `198.51.100.${index}` });
    expect(await tally(12, guess)).toEqual({ 401: 10, 429: 2 });
  }
});

test.each([
  ['addresses of its own making before the real one', (index) => `203.0.113.${index}, 198.51.100.7`],
  ['another address of its IPv6 network each time', (index) => `2001:db8:1:2::${index + 1}`],
])('behind a proxy, a guesser that sends %s blocks only itself', async (_, from) => {
  const { signIn } = await atTheDoor({ trustProxy: 'loopback' });
  expect(await tally(12, (index) => signIn('mudur', WRONG, { from: from(index) }))).toEqual({ 401: 10, 429: 2 });
  expect(await signIn('mudur', PASSWORD, { from: '198.51.100.8' })).toMatchObject({ status: 200 });
});

test('guesses from many addresses stop at a hundred, and the owner’s own device still gets in', async () => {
  const { r, signIn } = await atTheDoor({ trustProxy: 'loopback' });
  const guess = (index) => signIn('patron', WRONG, { from: `198.51.100.${index}` });
  expect(await tally(102, guess)).toEqual({ 401: 100, 429: 2 });
  expect(await signIn('patron', PASSWORD, { deviceId: r.patron.signedIn.deviceId })).toMatchObject({ status: 200 });
});

test('a flood from the restaurant’s own address stops neither its devices nor their work', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const { r, signIn, post, call } = await atTheDoor();
  expect(await tally(102, (index) => signIn(`kimse${index}`, WRONG))).toEqual({ 401: 100, 429: 2 });
  expect(await tally(LIMITS.requestsPerTenSeconds, () => post('/auth/login', {}))).toEqual({ 400: 398, 429: 102 });

  expect(await signIn('garson', PASSWORD, { deviceId: r.garson.signedIn.deviceId })).toMatchObject({ status: 200 });
  const order = { tableId: r.table('T1').id, lines: r.lines('Çay') };
  expect(await call(r.garson, 'orders.create', order)).toMatchObject({ status: 200 });
});

test('a burst of sign-ins is checked one at a time from a bounded queue, and staff do not wait in it', async () => {
  const { r, signIn, call } = await atTheDoor({ trustProxy: 'loopback' });
  const { secrets } = r.backend.core;
  const matches = secrets.matches.bind(secrets);
  const gate = new EventEmitter();
  const held = once(gate, 'open');
  let checking = 0;
  vi.spyOn(secrets, 'matches').mockImplementation(async (secret, stored) => {
    if (secret === WRONG) {
      checking++;
      await held;
    }
    return matches(secret, stored);
  });

  const answered = [];
  const burst = Array.from({ length: LIMITS.waitingSignIns + 20 }, async (_, index) => {
    answered.push((await signIn(`kimse${index}`, WRONG, { from: `198.51.100.${index}` })).status);
  });
  await expect.poll(() => answered).toEqual(Array(20).fill(429));

  const { billId } = await call(r.garson, 'orders.create', { tableId: r.table('T1').id, lines: r.lines('Adana') });
  const discount = { billId, type: 'pct', value: 50, approval: r.approval };
  expect(await call(r.kasiyer, 'bills.discount', discount)).toMatchObject({ bill: { total: 100_00 } });
  expect(await signIn('garson', PASSWORD, { deviceId: r.garson.signedIn.deviceId })).toMatchObject({ status: 200 });
  await expect.poll(() => checking).toBe(1);

  gate.emit('open');
  await Promise.all(burst);
  expect(await signIn('garson', PASSWORD)).toMatchObject({ status: 200 });
});

test('a cashier gets five guesses at a manager’s PIN, and spoils it for nobody else', async () => {
  const { r, call } = await atTheDoor();
  const { billId } = await r.order('T1', 'Adana');
  const ask = (person, pin) =>
    call(person, 'bills.discount', { billId, type: 'pct', value: 50, approval: { userId: r.mudur.id, pin } });
  const atOnce = await Promise.all(Array.from({ length: 12 }, (_, index) => ask(r.kasiyer, String(9000 + index))));
  expect(atOnce.filter(({ code }) => code === 'wrongPin')).toHaveLength(5);

  expect(await ask(await r.signIn('kasiyer'), PINS.mudur)).toMatchObject({ status: 429 });
  expect(await ask(r.kasiyer2, PINS.mudur)).toMatchObject({ status: 200 });
  r.clock.advance(5 * MINUTE_MS);
  expect(await ask(r.kasiyer, PINS.mudur)).toMatchObject({ status: 200 });
});

test.each([
  ['pin', PINS.kasiyer],
  ['password', PASSWORD],
])('switching user gets five guesses at a colleague’s %s', async (field, right) => {
  const { r, call } = await atTheDoor();
  const ask = (person, secret) =>
    call(person, 'session.switchUser', { branchId: r.branchId, userId: r.kasiyer.id, [field]: secret });
  expect(await tally(7, (index) => ask(r.garson, String(9000 + index)))).toEqual({ 403: 5, 429: 2 });
  expect(await ask(r.garson2, right)).toMatchObject({ status: 200 });
});
