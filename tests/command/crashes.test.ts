import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { LONG, SLOW, start } from './testing/program';
import { expectExactlyConfirmed, restaurantInFolder, startService, storedIn } from './testing/service';

const KILLS = LONG ? 100 : 3;

test(`after ${KILLS} kills under load, every confirmed order and payment is stored exactly once`, SLOW, async () => {
  const r = await restaurantInFolder();
  let server = await start('serve', '--data', r.data);
  const service = startService(r, () => server);
  for (let kill = 0; kill < KILLS; kill++) {
    await service.untilPaid(5 + ((kill * 7) % 40));
    await server.stop('SIGKILL');
    server = await start('serve', '--data', r.data);
  }
  await service.finish();
  await server.stop('SIGKILL');

  expect(service.troubles).toContain(0);
  expect(service.troubles).not.toContain(500);
  await expectExactlyConfirmed(r.source, service);
});

test('SIGTERM answers a call that has begun, even when the signal comes twice', SLOW, async () => {
  const r = await restaurantInFolder();
  const server = await start('serve', '--data', r.data);
  const call = request(`${server.url}/api/orders.create`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${r.token}`, expect: '100-continue' },
  });
  await once(call, 'continue');

  const exited = server.stop('SIGTERM');
  await expect.poll(() => server.health().catch(() => 'gone')).toBe('gone');
  server.stop('SIGTERM');
  const [response] = await once(call.end(JSON.stringify(r.takeaway())), 'response');
  const { orderId } = await json(response);

  expect(await exited).toBe(0);
  expect(await storedIn(r.source)).toEqual({ orders: [orderId], payments: [] });
});

test('SIGTERM under load stores nothing that it did not also confirm', SLOW, async () => {
  const r = await restaurantInFolder();
  const server = await start('serve', '--data', r.data);
  const service = startService(r, () => server);
  await service.untilPaid(10);

  expect(await server.stop('SIGTERM')).toBe(0);
  await service.abandon();
  await expectExactlyConfirmed(r.source, service);
});

// Only Linux can change the limits of a process that is running.
test.runIf(process.platform === 'linux')('a full disk is refused clearly, and needs no restart', SLOW, async () => {
  const r = await restaurantInFolder();
  const server = await start('serve', '--data', r.data);
  const limitFiles = (bytes) => execFileSync('prlimit', ['--pid', `${server.pid}`, `--fsize=${bytes}:`]);
  await expect.poll(() => server.post('/api/backups.status', {}, r.token)).toMatchObject({ state: 'ok' });
  // Not a whole number of pages, so that the last commit is torn.
  limitFiles(statSync(r.file).size + 300_001);
  const service = startService(r, () => server);
  await expect.poll(() => service.troubles).toContain(503);

  // Larger than whatever has just failed to fit.
  const banquet = { ...r.takeaway(), lines: r.lines(...Array(200).fill('Adana')) };
  expect(await server.request('/api/orders.create', banquet, r.token)).toEqual({
    status: 503,
    body: { code: 'unavailable', message: expect.stringContaining('disk dolu') },
  });
  expect(await server.health()).toBe(503);
  expect(await server.request('/api/floor.list', { branchId: r.branchId }, r.token)).toMatchObject({ status: 200 });

  limitFiles('unlimited');
  await service.untilPaid(10);
  await service.finish();
  expect(await server.health()).toBe(200);
  await server.stop('SIGKILL');
  expect(service.troubles).not.toContain(500);
  await expectExactlyConfirmed(r.source, service);
});
