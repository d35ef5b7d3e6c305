type SqlValue = string | number | null;
type Row = { id: string } & Record<string, SqlValue>;
type BatchStep = [cacheChange: -1 | 0 | 1, table: string | null, sql: string, argumentSets: SqlValue[][]];

/** The part of expo-sqlite's database that the driver uses. */
export interface SqliteConnection {
  execSync(sql: string): void;
  runSync(sql: string, values: SqlValue[]): unknown;
  getAllSync<Result>(sql: string, values: SqlValue[]): Result[];
  withTransactionSync(work: () => void): void;
  closeSync(): void;
}

/**
 * What WatermelonDB's SQLite adapter expects of its native module, done with expo-sqlite: the library's own native
 * code does not build with current React Native. Sync, local storage and resetting are left out, being unused.
 */
export function createSqliteDriver(db: SqliteConnection): object {
  db.execSync('pragma journal_mode = WAL; pragma synchronous = FULL;');
  // WatermelonDB wants only the id of a record that it already holds.
  const known = new Set<string>();

  const storedVersion = (): number =>
    db.getAllSync<{ user_version: number }>('pragma user_version', [])[0]?.user_version ?? 0;

  function migrate(sql: string, from: number, to: number): void {
    // Given a version that it cannot migrate, WatermelonDB starts afresh or relabels it. Either risks unsent orders.
    if (storedVersion() !== from || from > to)
      throw new Error(`No migration from storage version ${storedVersion()} to ${to}`);
    db.withTransactionSync(() => db.execSync(`${sql}; pragma user_version = ${to};`));
  }

  function query(table: string, sql: string, values: SqlValue[]): (Row | string)[] {
    return db.getAllSync<Row>(sql, values).map((row) => {
      if (known.has(`${table}/${row.id}`)) return row.id;
      known.add(`${table}/${row.id}`);
      return row;
    });
  }

  return {
    initialize(_name: string, version: number) {
      const databaseVersion = storedVersion();
      if (databaseVersion === version) return { code: 'ok' };
      return databaseVersion === 0 ? { code: 'schema_needed' } : { code: 'migrations_needed', databaseVersion };
    },
    setUpWithSchema: (_name: string, sql: string, version: number) => migrate(sql, 0, version),
    setUpWithMigrations: (_name: string, sql: string, from: number, to: number) => migrate(sql, from, to),
    query,
    /** Called in place of `query` on engines other than Hermes: a row of column names, then rows of values. */
    queryAsArray(table: string, sql: string, values: SqlValue[]) {
      const rows = query(table, sql, values);
      const columns = Object.keys(rows.find((row) => typeof row !== 'string') ?? {});
      return [columns, ...rows.map((row) => (typeof row === 'string' ? row : Object.values(row)))];
    },
    unsafeQueryRaw: (sql: string, values: SqlValue[]) => db.getAllSync(sql, values),
    batchJSON(json: string) {
      const steps: BatchStep[] = JSON.parse(json);
      db.withTransactionSync(() => {
        for (const [, , sql, argumentSets] of steps) for (const values of argumentSets) db.runSync(sql, values);
      });
      for (const [cacheChange, table, , argumentSets] of steps) {
        for (const [id] of argumentSets) {
          if (cacheChange === 1) known.add(`${table}/${id}`);
          if (cacheChange === -1) known.delete(`${table}/${id}`);
        }
      }
    },
  };
}
