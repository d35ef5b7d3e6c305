import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { FORMAT_VERSION } from '@garson/backend';
import { PASSWORD } from '@garson/backend/testing';
import { createApi, standardPlatform } from '@garson/client';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { program, run, SLOW, scratch, start } from './testing/program';
import { restaurantInFolder, startService, storedIn, withDb } from './testing/service';

async function pathFrom(...args) {
  const { code, stdout, stderr } = await run(...args);
  expect(code, stderr).toBe(0);
  return stdout.trim();
}

function signIn(server, username) {
  return server.post('/auth/login', { businessCode: 'lokanta', username, password: PASSWORD });
}

/** A browser's socket does not throw an error that nobody listens for. */
class BrowserSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

/** The app's own client, which reconnects by itself. */
function device(server, token, query, input) {
  vi.stubGlobal('WebSocket', BrowserSocket);
  const seen = { latest: undefined, signedOut: false };
  const onSignedOut = () => Object.assign(seen, { signedOut: true });
  const api = createApi({ baseUrl: server.url, platform: standardPlatform(), token, onSignedOut });
  api.watch(query, input, { next: (latest) => Object.assign(seen, { latest }) });
  onTestFinished(() => {
    api.close();
    vi.unstubAllGlobals();
  });
  return seen;
}

test('under load, every confirmed sale ends up in the restored database or in the one kept', SLOW, async () => {
  const r = await restaurantInFolder();
  const server = await start('serve', '--data', r.data);
  const service = startService(r, () => server);
  await service.untilPaid(10);
  const before = structuredClone(service.confirmed);
  const backup = await pathFrom('backup', '--data', r.data);
  await service.untilPaid(10);
  const kept = await pathFrom('restore', backup, '--data', r.data);
  await service.untilPaid(10);
  await service.finish();
  expect(await server.stop('SIGTERM')).toBe(0);

  const [inBackup, inKept, now] = await Promise.all([backup, kept, r.file].map((file) => storedIn({ file })));
  for (const kind of ['orders', 'payments']) {
    expect(inBackup[kind]).toEqual(expect.arrayContaining(before[kind]));
    expect(now[kind].filter((id) => inKept[kind].includes(id))).toEqual(inBackup[kind]);
    expect(inKept[kind].length).toBeGreaterThan(inBackup[kind].length);
    expect(new Set([...inKept[kind], ...now[kind]])).toEqual(new Set(service.confirmed[kind]));
  }
  expect(service.troubles).not.toContain(500);
  // A party that ordered after the backup has no bill left to pay.
  expect(service.refusals.filter((code) => code !== 'notFound')).toEqual([]);
});

test('devices follow a restore back in time, and no ended sign-in comes back with it', SLOW, async () => {
  const r = await restaurantInFolder();
  const branch = { branchId: r.branchId };
  const server = await start('serve', '--data', r.data);
  const floor = device(server, r.token, 'floor.list', branch);
  const menu = device(server, r.token, 'menu.get', branch);
  const names = () => floor.latest?.takeaways.map(({ name }) => name);
  const adana = () => menu.latest?.items.find(({ name }) => name === 'Adana').price;
  const reprice = (price) => server.command('items.update', { itemId: r.item('Adana').id, price }, r.token);

  await server.post('/api/orders.create', r.takeaway('Önce'), r.token);
  const backup = await pathFrom('backup', '--data', r.data);
  const lost = await server.post('/api/orders.create', r.takeaway('Kayıp'), r.token);
  await reprice(300_00);
  await server.post('/api/session.signOut', {}, r.garson.signedIn.token);
  const newcomer = device(server, (await signIn(server, 'kasiyer')).token, 'floor.list', branch);
  await expect.poll(() => [names(), adana()]).toEqual([['Gel-al: Önce', 'Gel-al: Kayıp'], 300_00]);

  await pathFrom('restore', basename(backup), '--data', r.data);
  await expect.poll(() => [names(), adana()]).toEqual([['Gel-al: Önce'], 200_00]);
  await expect.poll(() => newcomer.signedOut).toBe(true);
  expect(floor.signedOut).toBe(false);
  expect(await server.post('/api/floor.list', branch, r.garson.signedIn.token)).toMatchObject({ code: 'signedOut' });

  // The versions now reach numbers that they have had before, with other contents.
  await server.post('/api/orders.create', r.takeaway('Sonra'), r.token);
  await reprice(250_00);
  await expect.poll(() => [names(), adana()]).toEqual([['Gel-al: Önce', 'Gel-al: Sonra'], 250_00]);
  const { token } = await signIn(server, 'kasiyer');
  const queued = { visitId: lost.visitId, lines: r.lines('Çay') };
  expect(await server.command('orders.create', queued, token)).toMatchObject({ code: 'notFound' });
});

test('a damaged database is replaced and kept, and photos come back with the rest', SLOW, async () => {
  const r = await restaurantInFolder();
  const photo = { id: 'photo', branchId: r.branchId, mimeType: 'image/jpeg', bytes: Buffer.from([255, 216, 0, 9]) };
  await withDb(r.source, (db) => db.insertInto('photos').values(photo).execute());
  const backup = await pathFrom('backup', '--data', r.data);
  const wreck = readFileSync(r.file).fill(7, 0, 8192);
  writeFileSync(r.file, wreck);
  expect(await run('serve', '--data', r.data)).toMatchObject({ code: 1, stderr: expect.stringContaining('restore') });

  const kept = await pathFrom('restore', backup, '--data', r.data);
  expect(readFileSync(kept).equals(wreck)).toBe(true);
  expect(await withDb(r.source, (db) => db.selectFrom('photos').selectAll().execute())).toMatchObject([photo]);
  // Which sign-ins had ended cannot be told any more, so all have.
  const live = (db) => db.selectFrom('sessions').select('id').where('endedAt', 'is', null).execute();
  expect(await withDb(r.source, live)).toEqual([]);
});

test('a file that is no sound backup of this database is refused, and nothing changes', SLOW, async () => {
  const r = await restaurantInFolder();
  const original = readFileSync(r.file);
  const holding = (content) => {
    const file = join(scratch(), 'backup.sqlite');
    writeFileSync(file, content);
    return file;
  };
  const altered = (statement) => {
    const file = holding(original);
    new Sqlite(file).exec(statement).close();
    return file;
  };
  const cases = [
    [join(r.data, 'missing.sqlite'), 'bulunamadı'],
    [holding('Kategori;Ürün;Fiyat\n'.repeat(99)), 'bir yedek değil'],
    [holding(original.subarray(0, original.length / 2)), 'bozuk'],
    [altered('drop table installation'), 'yedeği değil'],
    [altered(`update installation set "formatVersion" = ${FORMAT_VERSION + 1}`), 'daha yeni bir sürümüyle'],
    [altered("update installation set kind = 'demo'"), 'Demo ile gerçek'],
  ];
  expect(await Promise.all(cases.map(([file]) => run('restore', file, '--data', r.data)))).toEqual(
    cases.map(([, words]) => ({ code: 1, stdout: '', stderr: expect.stringContaining(words) })),
  );
  expect(readFileSync(r.file).equals(original)).toBe(true);
  expect(readdirSync(r.data)).toEqual(['garson.sqlite']);
});

test('a server that stood aside comes back when a restore dies half way', SLOW, async () => {
  const r = await restaurantInFolder();
  const server = await start('serve', '--data', r.data);
  const restoring = new Sqlite(join(r.data, 'restore.lock')).exec('begin exclusive');
  await expect.poll(() => server.health().catch(() => 'aside')).toBe('aside');
  restoring.close();
  await expect.poll(() => server.health()).toBe(200);
});

test('a restore does not pull the file from under another program', SLOW, async () => {
  const r = await restaurantInFolder();
  const backup = join(scratch(), 'backup.sqlite');
  copyFileSync(r.file, backup);
  const refused = await withDb(r.source, async (db) => {
    await db.selectFrom('businesses').select('id').execute();
    return run('restore', backup, '--data', r.data);
  });
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('başka bir program') });
});

test('with DATABASE_URL set, a leftover SQLite file is not passed off as the backup', SLOW, async () => {
  const r = await restaurantInFolder();
  const onPostgres = program({ env: { DATABASE_URL: 'postgres:///unused' } });
  expect(await onPostgres.run('backup', '--data', r.data)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
});

test('a backup that fails is told to the panel, and orders go on', SLOW, async () => {
  const r = await restaurantInFolder();
  writeFileSync(join(r.data, 'backups'), '');
  const server = await start('serve', '--data', r.data);
  await expect
    .poll(() => server.post('/api/backups.status', {}, r.token))
    .toMatchObject({ state: 'failed', lastBackupAt: null, failure: { fault: 'unwritable' } });
  expect(await server.post('/api/orders.create', r.takeaway(), r.token)).toMatchObject({ status: 'sent' });
});
