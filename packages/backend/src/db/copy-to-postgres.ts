import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Database } from './database';
import { UnusableDatabase } from './migrate';
import type { Db } from './schema';

/** What belongs to a server and not to its businesses. */
const LEFT_BEHIND = ['installation', 'throttles'];
const ROWS_PER_STATEMENT = 500;
const BYTES_PER_STATEMENT = 8 * 1024 * 1024;

/** Every table comes after those that it refers to. Asking the file means that no later table can be forgotten. */
function tablesInOrder(source: Sqlite.Database): string[] {
  const parentsOf = source.prepare<[string], string>('select "table" from pragma_foreign_key_list(?)').pluck();
  const seen = new Set(LEFT_BEHIND);
  const withParents = (table: string): string[] => {
    if (seen.has(table)) return [];
    seen.add(table);
    return [...parentsOf.all(table).flatMap(withParents), table];
  };
  return source
    .prepare<[], string>("select name from sqlite_master where type = 'table' and name not like 'sqlite%'")
    .pluck()
    .all()
    .flatMap(withParents);
}

function* inBatches(rows: Iterable<unknown[]>): Generator<unknown[][]> {
  let batch: unknown[][] = [];
  let bytes = 0;
  for (const row of rows) {
    batch.push(row);
    for (const value of row) if (Buffer.isBuffer(value)) bytes += value.length;
    if (batch.length < ROWS_PER_STATEMENT && bytes < BYTES_PER_STATEMENT) continue;
    yield batch;
    batch = [];
    bytes = 0;
  }
  if (batch.length > 0) yield batch;
}

/**
 * Values travel as SQLite stores them, since PostgreSQL reads 1 as true and text as JSON. They gather in a temporary
 * table and go in with one statement, because a row may refer to a later row of its own table.
 */
async function copyTable(source: Sqlite.Database, db: Db, table: string): Promise<void> {
  const select = source.prepare<[], unknown[]>(`select * from "${table}"`).raw();
  const columns = sql.join(select.columns().map(({ name }) => sql.id(name)));
  // A name of its own, since a connection remembers a statement's parameter types by its text.
  const arriving = sql.id(`arriving_${table}`);
  await sql`create temporary table ${arriving} as select ${columns} from ${sql.id(table)} with no data`.execute(db);
  for (const batch of inBatches(select.iterate())) {
    await sql`insert into ${arriving} values ${sql.join(batch.map((row) => sql`(${sql.join(row)})`))}`.execute(db);
  }
  await sql`insert into ${sql.id(table)} (${columns}) select * from ${arriving}`.execute(db);
  await sql`drop table ${arriving}`.execute(db);
  await sql`analyze ${sql.id(table)}`.execute(db);
}

/**
 * Adds every business of a SQLite file to a PostgreSQL database, which may be serving others, in one transaction.
 * Both must be in today's format, and nothing may be writing to the file. Resolves with the businesses' codes.
 */
export async function copyToPostgres(file: string, target: Database): Promise<string[]> {
  const source = new Sqlite(file, { readonly: true });
  try {
    const codes = source.prepare<[], string>('select code from businesses order by code').pluck().all();
    if (codes.length === 0) throw new UnusableDatabase('Bu veritabanında taşınacak bir işletme yok.');
    await target.write(async (db) => {
      const taken = await db.selectFrom('businesses').select('code').where('code', 'in', codes).executeTakeFirst();
      if (taken) throw new UnusableDatabase(`Hedef veritabanında “${taken.code}” kodlu bir işletme zaten var.`);
      for (const table of tablesInOrder(source)) await copyTable(source, db, table);
    });
    return codes;
  } finally {
    source.close();
  }
}
