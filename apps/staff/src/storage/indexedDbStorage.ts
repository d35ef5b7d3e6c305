import { openDB } from 'idb';
import { type DeviceStorage, SHELVES, type Write } from './deviceStorage';

/** Raise this with a step in `upgrade`. A step must never drop the queue: it may hold unsent orders. */
const VERSION = 1;

export async function openIndexedDbStorage(name: string): Promise<DeviceStorage> {
  const db = await openDB(name, VERSION, {
    upgrade(database, oldVersion) {
      if (oldVersion < 1) for (const shelf of SHELVES) database.createObjectStore(shelf);
    },
    // A newer release in another tab cannot upgrade until this tab lets go.
    blocking: () => db.close(),
  });
  const otherTabs = new BroadcastChannel(name);

  return {
    async read(shelf) {
      const { store } = db.transaction(shelf);
      const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return Object.fromEntries(keys.map((key, index) => [key, JSON.parse(texts[index])]));
    },

    async write(writes) {
      const texts = writes.map(({ value }) => (value === undefined ? undefined : JSON.stringify(value)));
      const shelves = writes.map(({ shelf }) => shelf);
      // Only orders are worth waiting for the disk to flush; other writes still survive a killed tab.
      const tx = db.transaction(shelves, 'readwrite', { durability: shelves.includes('queue') ? 'strict' : 'relaxed' });
      const requests = writes.map(async ({ shelf, key, onlyIfPresent }, index) => {
        const store = tx.objectStore(shelf);
        if (onlyIfPresent && (await store.count(key)) === 0) return;
        await (texts[index] === undefined ? store.delete(key) : store.put(texts[index], key));
      });
      await Promise.all([...requests, tx.done]);
      otherTabs.postMessage(writes);
    },

    onWriteElsewhere(listener) {
      otherTabs.addEventListener('message', (event: MessageEvent<Write[]>) => listener(event.data));
    },

    close() {
      otherTabs.close();
      db.close();
    },
  };
}
