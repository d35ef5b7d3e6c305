import { EventEmitter } from 'node:events';
import { restaurant } from '@garson/backend/testing/vitest';
import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { HEARTBEAT_MS, LiveSocket } from './live-socket';

test('a device that stays connected goes on being seen, and is told if it is signed out', async () => {
  const r = await restaurant();
  const received = [];
  const socket = Object.assign(new EventEmitter(), {
    OPEN: 1,
    readyState: 1,
    ping: (challenge) => socket.emit('pong', challenge),
    send: (text) => received.push(JSON.parse(text)),
  });
  const live = await new Promise<LiveSocket>((signedIn) => {
    const opened = new LiveSocket(socket, r.backend, () => signedIn(opened));
    socket.emit('message', JSON.stringify({ type: 'auth', token: r.garson.signedIn.token }));
  });
  const beatForAMinute = () => Array.from({ length: MINUTE_MS / HEARTBEAT_MS }, () => live.beat());
  const latest = async () => (await r.mudur.call('devices.list', {})).devices[0];

  r.clock.advance(60 * MINUTE_MS);
  beatForAMinute();
  await expect.poll(latest).toMatchObject({ user: { name: 'Ali' }, lastSeenAt: r.clock.now });

  await r.mudur.call('devices.signOut', { sessionId: (await latest()).sessionId });
  beatForAMinute();
  await expect.poll(() => received.at(-1)).toMatchObject({ type: 'error', code: 'signedOut' });
});
