import { Refusal } from '@garson/domain';
import { describe, expect, test } from 'vitest';
import { createApi, createAuthClient } from './api';
import { NoAnswerError } from './no-answer';
import { fakePlatform } from './testing/fake-platform';

function setUp() {
  const platform = fakePlatform();
  const signOuts = [];
  const api = createApi({
    baseUrl: 'https://pos.test',
    token: 'secret',
    platform,
    onSignedOut: ({ code }) => signOuts.push(code),
  });
  return { platform, api, signOuts };
}

function connected() {
  const parts = setUp();
  const seen = [];
  const stop = parts.api.watch(
    'floor.list',
    { branchId: 'b' },
    { next: (data) => seen.push(data), error: ({ code }) => seen.push(code) },
  );
  const [socket] = parts.platform.sockets;
  socket.events.open();
  socket.push({ type: 'heartbeat', now: 0 });
  return { ...parts, socket, seen, stop };
}

async function failureOf(status, body) {
  const { platform, api } = setUp();
  const failure = api.call('session.get', {}).catch((error) => error);
  await platform.requests[0].answer(status, body);
  return failure;
}

describe('a call', () => {
  test('posts its input with the token, and resolves to the result', async () => {
    const { platform, api } = setUp();
    const result = api.call('menu.get', { branchId: 'b' });
    expect(platform.requests[0]).toMatchObject({
      url: 'https://pos.test/api/menu.get',
      headers: { authorization: 'Bearer secret' },
      body: '{"branchId":"b"}',
    });
    await platform.requests[0].answer(200, { items: [] });
    expect(await result).toEqual({ items: [] });
  });

  test("is refused with the server's code, sentence and line", async () => {
    const failure = await failureOf(409, { code: 'soldOut', message: 'Künefe tükendi.', lineIndex: 1 });
    expect(failure).toBeInstanceOf(Refusal);
    expect(failure).toMatchObject({ code: 'soldOut', message: 'Künefe tükendi.', lineIndex: 1, isFinal: true });
  });

  test.each([
    [409, true],
    [403, false],
    [429, false],
  ])('that a newer server refuses with %i and an unknown code is final: %s', async (status, isFinal) => {
    expect(await failureOf(status, { code: 'new', message: 'Olmaz.' })).toMatchObject({ message: 'Olmaz.', isFinal });
  });

  test.each([
    ['a fault', 500, { code: 'fault', message: 'Disk dolu.' }],
    ["a proxy's error page", 404, '<html>Not found</html>'],
    ["a proxy's own JSON", 400, { error: 'bad gateway' }],
    ['a Wi-Fi sign-in page', 200, '<html>Hoş geldiniz</html>'],
    ['an empty reply', 400, 'null'],
  ])('that meets %s has no answer', async (_, status, body) => {
    expect(await failureOf(status, body)).toBeInstanceOf(NoAnswerError);
  });

  test('to sign in gives up after 15 seconds', async () => {
    const platform = fakePlatform();
    const outcomes = [];
    createAuthClient({ baseUrl: 'https://pos.test', platform })
      .signIn({ businessCode: 'demo', username: 'garson', password: 'x' })
      .catch(({ reason }) => outcomes.push(reason));
    await platform.advance(14_999);
    expect(outcomes).toEqual([]);
    await platform.advance(1);
    expect(outcomes).toEqual(['timeout']);
    expect(platform.requests[0].signal.aborted).toBe(true);
  });
});

describe('the socket', () => {
  test('authenticates, subscribes without waiting, and delivers until stopped', () => {
    const { socket, seen, stop } = connected();
    socket.push({ type: 'result', id: 1, data: 'first' });
    stop();
    socket.push({ type: 'result', id: 1, data: 'late' });
    expect(socket.url).toBe('wss://pos.test/live');
    expect(socket.sent.map(({ type }) => type)).toEqual(['auth', 'subscribe', 'unsubscribe']);
    expect(seen).toEqual(['first']);
  });

  test('stays online for as long as heartbeats come', async () => {
    const { platform, api, socket } = connected();
    for (let beat = 0; beat < 20; beat++) {
      await platform.advance(3_000);
      socket.push({ type: 'heartbeat', now: platform.now() });
    }
    expect([api.connection.isOnline(), platform.sockets.length]).toEqual([true, 1]);
  });

  test('is found half-open within 10 seconds, and its successor subscribes again', async () => {
    const { platform, api, socket, seen } = connected();
    await platform.advance(10_000);
    expect([api.connection.isOnline(), socket.closed]).toEqual([false, true]);

    const successor = platform.sockets[1];
    successor.events.open();
    successor.push({ type: 'result', id: 1, data: 'fresh' });
    socket.push({ type: 'result', id: 1, data: 'stale' });
    socket.events.close();
    expect(successor.sent).toEqual(socket.sent);
    expect([api.connection.isOnline(), seen]).toEqual([true, ['fresh']]);
  });

  test('is probed as soon as a call goes unanswered', async () => {
    const { platform, api, socket } = connected();
    api.call('session.get', {}).catch(() => undefined);
    await platform.requests[0].drop();
    expect(socket.sent.at(-1)).toEqual({ type: 'ping' });
    await platform.advance(2_500);
    expect(api.connection.isOnline()).toBe(false);
  });

  test('is tried again without end, at most four seconds apart, and at once when asked', async () => {
    const { platform, api } = connected();
    for (let failures = 1; failures < 30; failures++) {
      platform.sockets.at(-1).events.close();
      await platform.advance(4_000);
      expect(platform.sockets).toHaveLength(failures + 1);
    }
    platform.sockets.at(-1).events.close();
    api.connection.check();
    expect(platform.sockets).toHaveLength(31);
  });

  test('does not come back once closed', async () => {
    const { platform, api, socket } = connected();
    api.close();
    socket.events.close();
    api.connection.check();
    await platform.advance(60_000);
    expect([socket.closed, platform.sockets.length]).toEqual([true, 1]);
  });

  test('drops a refused subscription for good', async () => {
    const { platform, socket, seen, signOuts } = connected();
    socket.push({ type: 'error', id: 1, code: 'forbidden', message: 'Yetkiniz yok.' });
    socket.events.close();
    await platform.advance(1_000);
    platform.sockets[1].events.open();
    expect(platform.sockets[1].sent.map(({ type }) => type)).toEqual(['auth']);
    expect([seen, signOuts]).toEqual([['forbidden'], []]);
  });

  test("gives the server's time to a device whose clock is wrong", async () => {
    const { platform, api, socket } = connected();
    socket.push({ type: 'heartbeat', now: 3_600_000 });
    await platform.advance(500);
    expect(api.serverNow()).toBe(3_600_500);
  });
});

describe('a token that is no longer good', () => {
  test('is reported once, by the socket or by a call', async () => {
    const { platform, api, socket, signOuts } = connected();
    socket.push({ type: 'error', code: 'inactiveUser', message: 'Hesabınız kapalı.' });
    api.call('session.get', {}).catch(() => undefined);
    await platform.requests[0].answer(401, { code: 'signedOut', message: 'Giriş yapın.' });
    expect(signOuts).toEqual(['inactiveUser']);
  });

  test.each(['wrongCredentials', 'inactiveUser'])("is not what a colleague's %s means", async (code) => {
    const { platform, api, signOuts } = setUp();
    api.call('session.switchUser', { branchId: 'b', userId: 'u', pin: '0000' }).catch(() => undefined);
    await platform.requests[0].answer(401, { code, message: 'Olmadı.' });
    expect(signOuts).toEqual([]);
  });
});
