import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Database } from './database';
import type { Db, Schema } from './schema';

const MAX_CACHED_STATEMENTS = 500;

/** Opens a SQLite file, or `:memory:`. */
export function openSqlite(file: string, { readonly = false }: { readonly?: boolean } = {}): Database {
  const connection = new Sqlite(file, { readonly });
  if (!readonly) connection.pragma('journal_mode = WAL');
  // The default under WAL is NORMAL, which can lose a confirmed payment in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    // After some faults, such as a full disk, SQLite has rolled back already; a second rollback would hide the cause.
    if (sql === 'rollback' && !connection.inTransaction) return prepare('select 1');
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statement = withColumnTypes(connection.prepare(sql));
      statements.set(sql, statement);
    }
    return statement;
  };

  const db = new Kysely<Schema>({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
  const transaction = <Value>(work: (db: Db) => Promise<Value>): Promise<Value> => db.transaction().execute(work);
  return {
    dialect: 'sqlite',
    db,
    read: transaction,
    write: transaction,
    publish() {},
    onRemoteChange() {},
    close: () => db.destroy(),
  };
}

/** Gives columns declared `boolean` or `json` the values that PostgreSQL's driver would. */
function withColumnTypes(statement: Sqlite.Statement<[unknown[]], Record<string, unknown>>): SqliteStatement {
  const columns = statement.reader ? statement.columns() : [];
  const declared = (type: string): string[] =>
    columns.filter((column) => column.type?.toLowerCase() === type).map(({ name }) => name);
  const booleans = declared('boolean');
  const jsons = declared('json');

  const bind = (values: readonly unknown[]): unknown[] =>
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  const decode = (row: Record<string, unknown>): unknown => {
    for (const name of booleans) if (row[name] !== null) row[name] = row[name] === 1;
    for (const name of jsons) if (row[name] !== null) row[name] = JSON.parse(String(row[name]));
    return row;
  };
  return {
    reader: statement.reader,
    all: (values) => statement.all(bind(values)).map(decode),
    run: (values) => statement.run(bind(values)),
    *iterate(values) {
      for (const row of statement.iterate(bind(values))) yield decode(row);
    },
  };
}
