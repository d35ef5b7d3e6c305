import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { FORMAT_VERSION, migrate } from './migrate';
import { openSqlite } from './sqlite';

function openFile() {
  const folder = mkdtempSync(join(tmpdir(), 'garson-'));
  const database = openSqlite(join(folder, 'test.sqlite'));
  onTestFinished(() => database.close().then(() => rmSync(folder, { recursive: true })));
  return database;
}

test('every commit is synced to disk', async () => {
  const database = openFile();
  await migrate(database, 'real');
  expect((await sql`pragma synchronous`.execute(database.db)).rows).toEqual([{ synchronous: 2 }]);
});

test('a database newer than the program is refused', async () => {
  const database = openFile();
  await migrate(database, 'real');
  await database.db
    .updateTable('installation')
    .set({ formatVersion: FORMAT_VERSION + 1 })
    .execute();
  await expect(migrate(database, 'real')).rejects.toThrow('daha yeni bir sürümüyle');
});
