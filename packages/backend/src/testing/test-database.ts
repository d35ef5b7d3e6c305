import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';

/** An empty schema of its own on a PostgreSQL server, and the URL that selects it. */
export async function scratchSchema(serverUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const run = async (statement: string) => {
    const admin = await openPostgres(serverUrl);
    await sql.raw(statement).execute(admin.db).finally(admin.close);
  };
  await run(`create schema ${schema}`);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { url: url.href, drop: () => run(`drop schema ${schema} cascade`) };
}

/** An empty database: SQLite in memory, or PostgreSQL where `GARSON_TEST_DATABASE_URL` names a server. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.GARSON_TEST_DATABASE_URL;
  if (!serverUrl) return openSqlite(':memory:');
  const { url, drop } = await scratchSchema(serverUrl);
  const database = await openPostgres(url, { poolSize: 4 });
  return { ...database, close: () => database.close().finally(drop) };
}
