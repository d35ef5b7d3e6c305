import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { FORMAT_VERSION, migrate, openSqlite } from '@garson/backend';
import { PASSWORD } from '@garson/backend/testing';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { run, SLOW, start } from '../command/testing/program';
import { expectWhole, folderInFormat, STORED_FORMATS } from './testing/stored-formats';

function contentsOf(file) {
  const db = new Sqlite(file);
  const tables = db.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  const contents = Object.fromEntries(tables.map((table) => [table, db.prepare(`select * from "${table}"`).all()]));
  db.close();
  return contents;
}

test('every earlier format has a stored database', () => {
  const earlier = Array.from({ length: FORMAT_VERSION - 1 }, (_, index) => index + 1);
  expect(STORED_FORMATS).toEqual(expect.arrayContaining([1, ...earlier]));
});

test.each(STORED_FORMATS)('a database of format %i migrates and opens whole', async (format) => {
  const database = openSqlite(folderInFormat(format).file);
  onTestFinished(database.close);
  await migrate(database, 'real');
  await expectWhole(format, database);
});

test('the server backs a database up before it migrates it, and that backup restores', SLOW, async () => {
  const { data, file } = folderInFormat(1);
  const before = contentsOf(file);
  const server = await start('serve', '--data', data);
  const signIn = () => server.post('/auth/login', { businessCode: 'lokanta', username: 'garson', password: PASSWORD });
  expect(await signIn()).toMatchObject({ user: { role: 'waiter' } });

  const names = readdirSync(join(data, 'backups'));
  expect(names).toEqual([expect.stringMatching(/before-upgrade\.sqlite$/)]);
  expect(contentsOf(join(data, 'backups', names[0]))).toEqual(before);

  expect(await run('restore', names[0], '--data', data)).toMatchObject({ code: 0 });
  await expect.poll(signIn).toMatchObject({ user: { role: 'waiter' } });
  await server.stop('SIGTERM');
  expect(contentsOf(file).installation).toMatchObject([{ formatVersion: FORMAT_VERSION }]);
});

test('with no room for the backup there is no migration', SLOW, async () => {
  const { data, file } = folderInFormat(1);
  writeFileSync(join(data, 'backups'), '');
  expect(await run('serve', '--data', data)).toMatchObject({ code: 1, stderr: expect.stringContaining('alınamadı') });
  expect(contentsOf(file).installation).toMatchObject([{ formatVersion: 1 }]);
});

test('a database newer than the program is refused, and not one byte of it changes', SLOW, async () => {
  const { data, file } = folderInFormat(1);
  // As a backup is: opening it for service would switch its journal.
  new Sqlite(file).exec(`pragma journal_mode = delete; update installation set "formatVersion" = 999`).close();
  const before = readFileSync(file);

  const refused = { code: 1, stdout: '', stderr: expect.stringContaining('daha yeni bir sürümüyle') };
  expect(await run('serve', '--data', data)).toEqual(refused);
  expect(await run('business', 'create', '--code', 'deniz', '--name', 'Deniz', '--data', data)).toEqual(refused);
  expect(readFileSync(file).equals(before)).toBe(true);
});
