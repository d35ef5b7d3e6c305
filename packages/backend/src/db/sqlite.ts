import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import type { Database } from './database';
import type { Schema } from './schema';

const MAX_CACHED_STATEMENTS = 500;

/**
 * A write takes the file's lock at its start, where SQLite waits for it. Taken after a read, it fails at once whenever
 * another process, such as `reset-password`, is writing.
 */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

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

  const config = { database: { prepare, close: () => connection.close() } };
  const dialect = Object.assign(new SqliteDialect(config), { createDriver: () => new LockingDriver(config) });
  const db = new Kysely<Schema>({ dialect });
  return {
    dialect: 'sqlite',
    db,
    read: (work) => db.transaction().setAccessMode('read only').execute(work),
    write: (work) => db.transaction().execute(work),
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
