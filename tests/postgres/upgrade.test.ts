import { copyToPostgres, migrate, openPostgres } from '@garson/backend';
import { sql } from 'kysely';
import { onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../packages/backend/src/db/migrations';
import { expectWhole, folderInFormat, STORED_FORMATS } from '../upgrade/testing/stored-formats';
import { emptyDatabase } from './testing/databases';

test.each(STORED_FORMATS)('a PostgreSQL database of format %i migrates and opens whole', async (format) => {
  const url = await emptyDatabase();
  const old = await openPostgres(url);
  for (const statement of MIGRATIONS.slice(0, format).flatMap((migration) => migration('postgres'))) {
    await sql.raw(statement).execute(old.db);
  }
  await old.db.insertInto('installation').values({ formatVersion: format, kind: 'real' }).execute();
  await copyToPostgres(folderInFormat(format).file, old).finally(old.close);

  const database = await openPostgres(url);
  onTestFinished(database.close);
  await migrate(database, 'real');
  await expectWhole(format, database);
});
