import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION } from '@garson/backend';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from '../../scripts/test/postgres.js';
import { LONG, SLOW, scratch } from '../command/testing/program';
import { expectExactlyConfirmed, prepareRestaurant, startService, storedIn, withDb } from '../command/testing/service';
import { emptyDatabase, programOn } from './testing/databases';

const KILLS = LONG ? 100 : 4;

/** Two identical servers, each with a data folder of its own as on two machines, and no sticky routing. */
async function twoServers(url) {
  const r = await prepareRestaurant({ url });
  const startOne = () => programOn(url).start('serve', '--data', scratch());
  const servers = await Promise.all([startOne(), startOne()]);
  let calls = 0;
  return { r, servers, startOne, either: () => servers[calls++ % 2] };
}

function kitchenOn(server, r) {
  const seen = server.watch('kds.tickets', { stationId: r.station('Izgara').id }, r.mutfak.signedIn.token);
  return Object.assign(() => seen.latest?.tickets.map(({ tableLabel }) => tableLabel), { seen });
}

test('an order sent to one process reaches a kitchen on the other, at the price that the other set', SLOW, async () => {
  const { r, servers } = await twoServers(await emptyDatabase());
  const [one, other] = servers;
  const kitchen = kitchenOn(other, r);
  await expect.poll(kitchen).toEqual([]);
  const order = (label) =>
    one.command('orders.create', { tableId: r.table(label).id, lines: r.lines('Adana') }, r.token);

  await order('T1');
  await expect.poll(kitchen).toEqual(['T1']);
  await other.command('items.update', { itemId: r.item('Adana').id, price: 260_00 }, r.token);
  const { billId } = await order('T2');
  await expect.poll(kitchen).toEqual(['T1', 'T2']);
  expect(await other.post('/api/bills.get', { billId }, r.token)).toMatchObject({ total: 260_00 });
});

test('one payment sent 50 times across both counts once, and of 50 rivals for the rest one wins', SLOW, async () => {
  const { r, either } = await twoServers(await emptyDatabase());
  const { billId } = await either().post('/api/orders.create', r.takeaway(), r.token);
  const fifty = (payment) =>
    Promise.all(Array.from({ length: 50 }, () => either().request('/api/bills.pay', payment(), r.token)));

  const clientId = randomUUID();
  const copies = await fifty(() => ({ clientId, billId, method: 'card', amount: 1_00 }));
  expect(copies[0]).toMatchObject({ status: 200, body: { bill: { paid: 1_00 } } });
  expect(copies).toEqual(Array(50).fill(copies[0]));

  const rivals = await fifty(() => ({ clientId: randomUUID(), billId, method: 'card', amount: 239_00 }));
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
  const { payments } = await either().post('/api/bills.get', { billId }, r.token);
  expect(payments.map(({ amount }) => amount)).toEqual([1_00, 239_00]);
});

test(`${KILLS} kills of either process under load lose and double nothing`, SLOW, async () => {
  const { r, servers, startOne, either } = await twoServers(await emptyDatabase());
  const service = startService(r, either);
  for (let kill = 0; kill < KILLS; kill++) {
    await service.untilPaid(5);
    await servers[kill % 2].stop('SIGKILL');
    await service.untilPaid(5);
    servers[kill % 2] = await startOne();
  }
  await service.finish();
  expect(service.troubles).toContain(0);
  expect(service.troubles).not.toContain(500);
  await expectExactlyConfirmed(r.source, service);
});

test('a crash of PostgreSQL is told clearly, loses nothing, and needs no restart of ours', SLOW, async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  // With this setting left to stand, the crash would lose the last confirmed commits.
  await withDb(cluster, (db) => sql`alter database postgres set synchronous_commit = off`.execute(db));
  const setting = await withDb(cluster, (db) => sql`show synchronous_commit`.execute(db));
  expect(setting.rows).toEqual([{ synchronous_commit: 'on' }]);

  const { r, servers, either } = await twoServers(cluster.url);
  const kitchen = kitchenOn(servers[1], r);
  const report = () => servers[0].request('/api/reports.daily', { branchId: r.branchId }, r.token);
  const health = () => Promise.all(servers.map((server) => server.health()));
  const service = startService(r, either);
  for (let crash = 0; crash < (LONG ? 20 : 2); crash++) {
    expect(await report()).toMatchObject({ status: 200 });
    await service.untilPaid(10);
    cluster.crash();
    const unavailable = {
      status: 503,
      body: { code: 'unavailable', message: expect.stringContaining('ulaşılamıyor') },
    };
    expect(await either().request('/api/orders.create', r.takeaway(), r.token)).toEqual(unavailable);
    expect(await report()).toEqual(unavailable);
    expect(await health()).toEqual([503, 503]);
    cluster.start();
    await expect.poll(health).toEqual([200, 200]);
  }
  await service.untilPaid(10);
  await service.finish();
  expect(service.troubles).not.toContain(500);
  await expectExactlyConfirmed(r.source, service);

  // The kitchen's socket stayed open throughout.
  const { orders } = await storedIn(r.source);
  await expect.poll(() => kitchen()?.length).toBe(orders.length);
  expect(kitchen.seen.closed).toBe(false);
  expect(await Promise.all(servers.map((server) => server.stop('SIGTERM')))).toEqual([0, 0]);
});

test('a database that gives no answer fails the health check, and does not hang it', SLOW, async () => {
  const url = await emptyDatabase();
  const server = await programOn(url).start('serve', '--data', scratch());
  const whileLocked = await withDb({ url }, (db) =>
    db.transaction().execute(async (locking) => {
      await sql`lock table installation`.execute(locking);
      return server.health();
    }),
  );
  expect([whileLocked, await server.health()]).toEqual([503, 200]);
});

test('processes that start together on an empty database migrate it once, and fill it once', SLOW, async () => {
  const url = await emptyDatabase();
  const servers = await Promise.all(
    [1, 2, 3].map(() => programOn(url).start('demo', '--no-sales', '--data', scratch())),
  );

  const credentials = { businessCode: 'demo', username: 'patron', password: 'demo1234' };
  const { token } = await servers[0].post('/auth/login', credentials);
  for (const server of servers) {
    expect(await server.post('/api/backups.status', {}, token)).toMatchObject({ state: 'external' });
  }
  const rowsOf = (table) => withDb({ url }, (db) => db.selectFrom(table).selectAll().execute());
  expect(await rowsOf('installation')).toMatchObject([{ formatVersion: FORMAT_VERSION, kind: 'demo' }]);
  expect(await rowsOf('businesses')).toHaveLength(1);
});
