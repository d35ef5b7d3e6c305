import { LIMITS } from '@garson/domain';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { flawOfRefusal, serveRestaurant } from './testing/loopback';

const isOpen = ({ ws }) => ws.readyState === ws.OPEN;

/** Resolves once the server has dealt with everything that the device sent before. */
const settled = (device) => device.watch(`after ${device.messages.length}`, 'no.such');

test('malformed messages are refused one by one, and the socket goes on working', async () => {
  const { r, socket } = await serveRestaurant();
  const device = await socket(r.mudur.signedIn.token);
  const subscribe = (rest) => `{"type":"subscribe","id":1,${rest}}`;
  const malformed = [
    ...['', '{', 'null', '7', '[]', '"auth"', '\0', '{"type":"auth"}', '{"type":"constructor"}'],
    '{"type":"unsubscribe","id":1e999}',
    `{"type":"unsubscribe","id":"${'x'.repeat(65)}"}`,
    Buffer.from([0xff, 0xfe, 0]),
    '['.repeat(4000) + ']'.repeat(4000),
    ...['__proto__', 'constructor', 'orders.create', 'session.signOut', 'reports.daily', '\\u0000', '\\ud800'].map(
      (query) => subscribe(`"query":"${query}","input":{"branchId":"${r.branchId}"}`),
    ),
    ...['null', '"x"', '{"branchId":"\\u0000"}', `{"__proto__":{"branchId":"${r.branchId}"}}`].map((input) =>
      subscribe(`"query":"floor.list","input":${input}`),
    ),
    subscribe(`"query":"floor.list","input":${'['.repeat(4000)}${']'.repeat(4000)}`),
    ...fc.sample(fc.json({ stringUnit: 'binary' }), { seed: 9, numRuns: 100 }),
  ];
  for (const message of malformed) device.ws.send(message);

  expect(await device.watch('floor', 'floor.list', { branchId: r.branchId })).toMatchObject({ type: 'result' });
  const errors = device.messages.filter(({ type }) => type === 'error');
  expect(errors).toHaveLength(malformed.length);
  expect(errors.map(flawOfRefusal).filter(Boolean)).toEqual([]);
});

test('a socket watches nothing without a good token', async () => {
  const { r, socket } = await serveRestaurant();
  for (const token of [undefined, 'uydurma', '\0\ud800', r.table('T1').token]) {
    const device = await socket(token);
    expect(await device.watch(1, 'floor.list', { branchId: r.branchId })).toMatchObject({ code: 'signedOut' });
  }
});

test('a message that is too large, or is broken UTF-8, closes only its own socket', async () => {
  const { socket } = await serveRestaurant();
  const [atLimit, large, broken] = [await socket(), await socket(), await socket()];
  atLimit.ws.send('{"type":"ping"}'.padEnd(LIMITS.socketMessageBytes));
  large.ws.send('{"type":"ping"}'.padEnd(LIMITS.socketMessageBytes + 1));
  broken.ws.send(Buffer.from([0xc3, 0x28]), { binary: false });

  expect(await large.closed).toBe(1009);
  expect(await broken.closed).toBe(1007);
  await settled(atLimit);
  expect(atLimit.messages.filter(({ type }) => type === 'error')).toHaveLength(1);
});

test('subscriptions on a socket are limited, and ending one makes room', async () => {
  const { r, socket } = await serveRestaurant();
  const device = await socket(r.garson.signedIn.token);
  const watch = (id) => device.watch(id, 'floor.list', { branchId: r.branchId });
  for (let id = 0; id < LIMITS.subscriptionsPerSocket; id++) expect((await watch(id)).type).toBe('result');
  expect(await watch('extra')).toMatchObject({ code: 'tooManyRequests' });
  device.send({ type: 'unsubscribe', id: 0 });
  expect((await watch('in its place')).type).toBe('result');
});

test.each([
  ['messages', (device) => device.send({ type: 'ping' })],
  ['ping frames', (device) => device.ws.ping()],
  ['pong frames', (device) => device.ws.pong()],
])('a flood of %s closes the socket', async (_, send) => {
  const { socket } = await serveRestaurant();
  const [flooding, other] = [await socket(), await socket()];
  // Twice the limit, since a heartbeat may fall in the middle.
  for (let sent = 0; sent <= 2 * LIMITS.socketMessagesPerHeartbeat + 1; sent++) send(flooding);
  await flooding.closed;
  expect(await settled(other)).toMatchObject({ code: 'notFound' });
});

test('a socket that does not read is dropped, though it sends pongs', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { socket } = await serveRestaurant();
  const [deaf, reading] = [await socket(undefined, { autoPong: false }), await socket()];
  for (let beat = 0; beat < 6; beat++) {
    deaf.ws.pong();
    await settled(deaf);
    await vi.advanceTimersByTimeAsync(3000);
    // The first round trip brings the ping, and the second follows its echo.
    await settled(reading);
    await settled(reading);
  }
  await deaf.closed;
  expect(isOpen(reading)).toBe(true);
});

test('past the limit of sockets for one token, the oldest is closed', async () => {
  const { r, socket } = await serveRestaurant();
  const devices = [];
  for (let count = 0; count <= LIMITS.socketsPerToken; count++) {
    devices.push(await socket(r.garson.signedIn.token));
    await settled(devices[count]);
  }
  await devices[0].closed;
  expect(devices.filter(isOpen)).toHaveLength(LIMITS.socketsPerToken);
});

test('strangers’ sockets push out only each other, and staff at their address still connect', async () => {
  const { r, socket } = await serveRestaurant();
  const kitchen = await socket(r.mutfak.signedIn.token);
  await settled(kitchen);
  const oldest = await socket();
  for (let count = 0; count < LIMITS.strangerSocketsPerAddress; count++) await socket();
  await oldest.closed;

  for (const device of [kitchen, await socket(r.mudur.signedIn.token)])
    expect(await device.watch(1, 'kds.pass', { branchId: r.branchId })).toMatchObject({ type: 'result' });
});
