import Sqlite from 'better-sqlite3';
import type { SqliteConnection } from '../storage/sqliteDriver';

/** Real SQLite behind the calls that the app makes to expo-sqlite, which needs a device. */
export function openSqliteConnection(file = ':memory:'): SqliteConnection {
  const db = new Sqlite(file);
  return {
    execSync: (sql) => void db.exec(sql),
    runSync: (sql, values) => db.prepare(sql).run(values),
    getAllSync: <Result>(sql: string, values: unknown[]) => db.prepare<unknown[], Result>(sql).all(values),
    withTransactionSync: (work) => db.transaction(work)(),
    closeSync: () => void db.close(),
  };
}
