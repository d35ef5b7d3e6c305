import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { type DeviceStorage, SHELVES, type Shelf, type Write } from './deviceStorage';
import { createSqliteDriver, type SqliteConnection } from './sqliteDriver';

const TABLES: Record<Shelf, string> = { queue: 'queued_orders', values: 'stored_values' };

/** Raise the version together with a migration. A migration must never drop the queue: it may hold unsent orders. */
const schema = appSchema({
  version: 1,
  tables: SHELVES.map((shelf) => tableSchema({ name: TABLES[shelf], columns: [{ name: 'json', type: 'string' }] })),
});
const migrations = schemaMigrations({ migrations: [] });

class QueuedOrderRecord extends Model {
  static override table = TABLES.queue;
}

class StoredValueRecord extends Model {
  static override table = TABLES.values;
}

async function writeAll(database: Database, writes: readonly Write[]): Promise<void> {
  const changes = await Promise.all(
    writes.map(async ({ shelf, key, value, onlyIfPresent }) => {
      const table = database.get(TABLES[shelf]);
      const [old] = await table.query(Q.where('id', key)).fetch();
      const keeps = value !== undefined && (old !== undefined || !onlyIfPresent);
      return { table, old, row: keeps ? { id: key, json: JSON.stringify(value) } : undefined };
    }),
  );
  // Records are replaced, never updated, because a cached record keeps an update even when writing it failed.
  await database.batch(
    changes.flatMap(({ table, old, row }) => [
      ...(old ? [old.prepareDestroyPermanently()] : []),
      ...(row ? [table.prepareCreateFromDirtyRaw(row)] : []),
    ]),
  );
}

export async function openWatermelonStorage(connection: SqliteConnection): Promise<DeviceStorage> {
  // The adapter's constructor looks for its native module under this name.
  Object.assign(globalThis, { nativeWatermelonCreateAdapter: () => createSqliteDriver(connection) });
  const adapter = new SQLiteAdapter({ schema, migrations, jsi: true });
  await adapter.initializingPromise;
  const database = new Database({ adapter, modelClasses: [QueuedOrderRecord, StoredValueRecord] });

  return {
    read: (shelf) =>
      database.read(async () => {
        const rows: { id: string; json: string }[] = await database.get(TABLES[shelf]).query().unsafeFetchRaw();
        return Object.fromEntries(rows.map(({ id, json }) => [id, JSON.parse(json)]));
      }),
    write: (writes) => database.write(() => writeAll(database, writes)),
    onWriteElsewhere: () => undefined,
    close: () => connection.closeSync(),
  };
}
