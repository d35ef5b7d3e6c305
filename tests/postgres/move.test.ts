import { existsSync } from 'node:fs';
import { openPostgres } from '@garson/backend';
import { TEST_BUSINESS } from '@garson/backend/testing';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { SLOW, start } from '../command/testing/program';
import {
  expectExactlyConfirmed,
  prepareRestaurant,
  restaurantInFolder,
  startService,
  withDb,
} from '../command/testing/service';
import { expectWhole, folderInFormat, STORED_FORMATS } from '../upgrade/testing/stored-formats';
import { emptyDatabase, programOn } from './testing/databases';

const move = (data, url) => programOn(url).run('move-to-postgres', '--data', data);

function tablesOf(file) {
  const db = new Sqlite(file);
  const tables = db.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  db.close();
  return tables.filter((table) => !['installation', 'throttles'].includes(table) && !table.startsWith('sqlite'));
}

function rowsIn(source, tables) {
  return withDb(source, async (db) => {
    const rows = {};
    for (const table of tables) {
      rows[table] = (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
    }
    return rows;
  });
}

test.each(STORED_FORMATS)('a business of format %i moves in beside another, and opens whole', SLOW, async (format) => {
  const url = await emptyDatabase();
  await prepareRestaurant({ url }, { blueprint: { ...TEST_BUSINESS, code: 'komsu' } });
  const { data } = folderInFormat(format);
  expect(await move(data, url)).toMatchObject({ code: 0, stderr: expect.stringContaining('Taşındı: lokanta') });

  const database = await openPostgres(url);
  onTestFinished(database.close);
  await expectWhole(format, database);
});

test('every row arrives as it was, devices stay signed in, and the old file takes no more orders', SLOW, async () => {
  const r = await restaurantInFolder();
  const url = await emptyDatabase();
  let server = await start('serve', '--data', r.data);
  const service = startService(r, () => server);
  await service.untilPaid(300);
  expect(await move(r.data, url)).toMatchObject({ code: 1, stderr: expect.stringContaining('önce onu kapatın') });
  await server.stop('SIGKILL');
  const photo = { id: 'photo', branchId: r.branchId, mimeType: 'image/jpeg', bytes: Buffer.from([255, 0, 92, 39]) };
  await withDb(r.source, (db) => db.insertInto('photos').values(photo).execute());

  const kept = (await move(r.data, url)).stdout.trim();
  expect(existsSync(r.file)).toBe(false);
  expect(await rowsIn({ url }, tablesOf(kept))).toEqual(await rowsIn({ file: kept }, tablesOf(kept)));

  server = await programOn(url).start('serve', '--data', r.data);
  await service.untilPaid(10);
  await service.finish();
  await expectExactlyConfirmed({ url }, service);
});

test('a café of one branch and one room moves, though its tables of one row look alike', SLOW, async () => {
  const branches = [{ name: 'Merkez', areas: [{ name: 'Salon', tables: ['T1'] }] }];
  const r = await restaurantInFolder({ blueprint: { ...TEST_BUSINESS, branches } });
  const url = await emptyDatabase();
  const kept = (await move(r.data, url)).stdout.trim();
  expect(await rowsIn({ url }, tablesOf(kept))).toEqual(await rowsIn({ file: kept }, tablesOf(kept)));
});

test('a move that cannot finish leaves both databases as they were', SLOW, async () => {
  const { data, file } = folderInFormat(1);
  const failed = (words) => ({ code: 1, stdout: '', stderr: expect.stringContaining(words) });
  const taken = await emptyDatabase();
  await prepareRestaurant({ url: taken });
  expect(await move(data, taken)).toEqual(failed('“lokanta” kodlu bir işletme zaten var'));

  const url = await emptyDatabase();
  await prepareRestaurant({ url }, { blueprint: { ...TEST_BUSINESS, code: 'komsu' } });
  await withDb({ url }, (db) => sql`alter table payments add check (false)`.execute(db));
  const tables = tablesOf(file);
  const before = await Promise.all([rowsIn({ url }, tables), rowsIn({ file }, tables)]);
  expect(await move(data, url)).toEqual(failed('SQLite’ta duruyor'));
  expect(await Promise.all([rowsIn({ url }, tables), rowsIn({ file }, tables)])).toEqual(before);
});
