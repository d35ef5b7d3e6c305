import { sql } from 'kysely';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import type { Db, Row } from './schema';

export const FORMAT_VERSION = MIGRATIONS.length;

export type DatabaseKind = Row<'installation'>['kind'];

/** A database that this program must not touch. The message is one Turkish line for the operator. */
export class UnusableDatabase extends Error {
  override readonly name = 'UnusableDatabase';
}

/** The format and kind of a database, or undefined if it is empty. */
export async function readInstallation(dialect: Database['dialect'], db: Db): Promise<Row<'installation'> | undefined> {
  const exists =
    dialect === 'sqlite'
      ? sql`select 1 from sqlite_master where name = 'installation'`
      : sql`select 1 from pg_tables where tablename = 'installation' and schemaname = current_schema()`;
  const { rows } = await exists.execute(db);
  return rows.length > 0 ? db.selectFrom('installation').selectAll().executeTakeFirstOrThrow() : undefined;
}

export type Installation = Pick<Row<'installation'>, 'formatVersion' | 'kind'>;

/** Refuses a database that a later release wrote, or that is of the other kind. */
export function assertUsable(found: Installation, kind: DatabaseKind): void {
  if (found.formatVersion > FORMAT_VERSION) {
    throw new UnusableDatabase(
      `Bu veritabanı Garson POS'un daha yeni bir sürümüyle yazılmış (biçim ${found.formatVersion}, bu sürüm ${FORMAT_VERSION}). Programı güncelleyin.`,
    );
  }
  if (found.kind !== kind) {
    throw new UnusableDatabase(
      found.kind === 'demo'
        ? 'Bu veritabanı demoya ait. Gerçek işletme için başka bir veri klasörü ya da veritabanı seçin.'
        : 'Bu veritabanı gerçek bir işletmeye ait. Demo için başka bir veri klasörü ya da veritabanı seçin.',
    );
  }
}

/** Brings a database to today's format in one transaction. An empty one is marked with `kind`. */
export async function migrate(database: Database, kind: DatabaseKind): Promise<void> {
  await database.write(async (db) => {
    // Processes that start together take turns.
    if (database.dialect === 'postgres')
      await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(db);

    const found = await readInstallation(database.dialect, db);
    if (found) assertUsable(found, kind);
    if (found?.formatVersion === FORMAT_VERSION) return;

    for (const migration of MIGRATIONS.slice(found?.formatVersion ?? 0)) {
      for (const statement of migration(database.dialect)) await sql.raw(statement).execute(db);
    }
    if (found) await db.updateTable('installation').set({ formatVersion: FORMAT_VERSION }).execute();
    else await db.insertInto('installation').values({ formatVersion: FORMAT_VERSION, kind }).execute();
  });
}
