import 'fake-indexeddb/auto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDB } from 'idb';
import { openSqliteConnection } from '../testing/sqliteConnection';
import type { DeviceStorage } from './deviceStorage';
import { openIndexedDbStorage } from './indexedDbStorage';
import { openWatermelonStorage } from './watermelonStorage';

const order = { clientId: 'a1', payload: { lines: [{ note: `"soğansız"; drop table --` }] } };

let folder: string;
let opened: DeviceStorage[];
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'garson-storage-'));
  opened = [];
});
afterEach(() => {
  for (const storage of opened) storage.close();
  rmSync(folder, { recursive: true });
});

const keep = (storage: DeviceStorage) => {
  opened.push(storage);
  return storage;
};

/** `writeVersion1` spells out what the first release left on disk. It must never be changed to suit a later one. */
const engines = [
  {
    name: 'WatermelonDB on SQLite',
    open: async () => keep(await openWatermelonStorage(openSqliteConnection(join(folder, 'garson.db')))),
    async writeVersion1(markedAs: number) {
      const db = openSqliteConnection(join(folder, 'garson.db'));
      db.execSync(`
        create table local_storage (key varchar(16) primary key not null, value text not null);
        create table queued_orders (id primary key, _changed, _status, json);
        create table stored_values (id primary key, _changed, _status, json);
        pragma user_version = ${markedAs};`);
      db.runSync(`insert into queued_orders values ('a1', '', 'created', ?)`, [JSON.stringify(order)]);
      db.closeSync();
    },
    async countOrders() {
      const db = openSqliteConnection(join(folder, 'garson.db'));
      const rows = db.getAllSync('select id from queued_orders', []);
      db.closeSync();
      return rows.length;
    },
  },
  {
    name: 'IndexedDB',
    open: async () => keep(await openIndexedDbStorage(folder)),
    async writeVersion1(markedAs: number) {
      const db = await openDB(folder, markedAs, {
        upgrade(database) {
          database.createObjectStore('values');
          database.createObjectStore('queue').put(JSON.stringify(order), 'a1');
        },
      });
      db.close();
    },
    countOrders: async () => (await openDB(folder)).count('queue'),
  },
];

describe.each(engines)('$name', ({ open, writeVersion1, countOrders }) => {
  test('a finished write is there for the next start, with no clean shutdown', async () => {
    await (await open()).write([
      { shelf: 'queue', key: 'a1', value: order },
      { shelf: 'values', key: 'cart:masa 1', value: [0, false, null] },
    ]);

    const restarted = await open();
    expect(await restarted.read('queue')).toEqual({ a1: order });
    expect(await restarted.read('values')).toEqual({ 'cart:masa 1': [0, false, null] });
  });

  test('writes take effect in the order made, without waiting for each other', async () => {
    const storage = await open();
    await Promise.all([1, undefined, 2, 3].map((value) => storage.write([{ shelf: 'values', key: 'cart', value }])));
    expect(await storage.read('values')).toEqual({ cart: 3 });
  });

  test('a record from an earlier start can be changed and deleted', async () => {
    await (await open()).write(['a', 'b'].map((key) => ({ shelf: 'queue', key, value: 1 })));
    const storage = await open();
    await storage.write([
      { shelf: 'queue', key: 'a', value: 2, onlyIfPresent: true },
      { shelf: 'queue', key: 'b', value: undefined },
      { shelf: 'queue', key: 'never-there', value: undefined },
    ]);
    expect(await storage.read('queue')).toEqual({ a: 2 });
  });

  test('an update does not bring back a removed order', async () => {
    const storage = await open();
    await storage.write([{ shelf: 'queue', key: 'a1', value: order, onlyIfPresent: true }]);
    expect(await storage.read('queue')).toEqual({});
  });

  test('the cart stays when the order written with it fails', async () => {
    const storage = await open();
    await storage.write([{ shelf: 'values', key: 'cart', value: 'çay' }]);
    await expect(
      storage.write([
        { shelf: 'values', key: 'cart', value: undefined },
        { shelf: 'queue', key: 'a1', value: { unwritable: BigInt(1) } },
      ]),
    ).rejects.toThrow();
    expect(await storage.read('values')).toEqual({ cart: 'çay' });

    await storage.write([{ shelf: 'values', key: 'cart', value: 'ayran' }]);
    expect(await storage.read('values')).toEqual({ cart: 'ayran' });
  });

  test('a queue left by the first release opens', async () => {
    await writeVersion1(1);
    expect(await (await open()).read('queue')).toEqual({ a1: order });
  });

  test('a queue left by a later release is refused, not erased', async () => {
    await writeVersion1(99);
    await expect(open()).rejects.toThrow();
    expect(await countOrders()).toBe(1);
  });
});

test('one browser tab hears what another writes', async () => {
  const first = keep(await openIndexedDbStorage(folder));
  const second = keep(await openIndexedDbStorage(folder));
  const heard = new Promise((resolve) => second.onWriteElsewhere(resolve));
  await first.write([{ shelf: 'queue', key: 'a1', value: order }]);
  expect(await heard).toEqual([{ shelf: 'queue', key: 'a1', value: order }]);
});
