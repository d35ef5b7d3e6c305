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
      // Statements written for both databases number their parameters, each once and in order.
      statement = withColumnTypes(connection.prepare(sql.replace(/\$\d+/g, '?')));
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

const AS_IT_IS = (value: unknown): unknown => value;
const DECODERS: Record<string, (value: unknown) => unknown> = {
  boolean: (value) => value === 1,
  json: (value) => JSON.parse(String(value)),
};

/** Gives columns declared `boolean` or `json` the values that PostgreSQL's driver would. */
function withColumnTypes(statement: Sqlite.Statement<[unknown[]], unknown[]>): SqliteStatement {
  // Making each row's object here takes half the time that the driver's native code does.
  const columns = (statement.reader ? statement.raw().columns() : []).map(({ name, type }, index) => ({
    name,
    index,
    decode: DECODERS[type?.toLowerCase() ?? ''] ?? AS_IT_IS,
  }));
  const rowOf = (values: unknown[]): unknown => {
    const row: Record<string, unknown> = {};
    for (const { name, index, decode } of columns) row[name] = values[index] === null ? null : decode(values[index]);
    return row;
  };
  const bind = (values: readonly unknown[]): unknown[] =>
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  return {
    reader: statement.reader,
    all: (values) => statement.all(bind(values)).map(rowOf),
    run: (values) => statement.run(bind(values)),
    *iterate(values) {
      for (const row of statement.iterate(bind(values))) yield rowOf(row);
    },
  };
}
