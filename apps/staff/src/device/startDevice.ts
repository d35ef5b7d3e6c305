import { ServerLink } from '../data/serverLink';
import { createOrderQueue, type OrderQueue } from '../outbox/orderQueue';
import type { StaffOrder } from '../outbox/queueSlice';
import { SessionControl } from '../session/sessionControl';
import { Unlocker } from '../session/unlocker';
import { createStoredValues, type StoredValues } from '../storage/storedValues';
import type { DeviceServices } from './services';
import { type AppStore, createStore } from './store';

/** The running app, apart from its screens. */
export interface Device {
  services: DeviceServices;
  store: AppStore;
  values: StoredValues;
  link: ServerLink;
  queue: OrderQueue;
  session: SessionControl;
  unlocker: Unlocker;
}

/** Reads only the disk, so the app starts as fast without a connection as with one. */
export async function startDevice(services: DeviceServices): Promise<Device> {
  const { storage, vault, clock } = services;
  const [stored, saved, secret] = await Promise.all([
    storage.read('values'),
    storage.read<StaffOrder>('queue'),
    vault.read(),
  ]);

  const store = createStore(stored, { api: () => link.api, values: () => values, clock });
  const values: StoredValues = createStoredValues(store, storage);
  const queue = createOrderQueue({ store, storage, clock, saved: Object.values(saved) });
  const onReconnect = (): void => {
    queue.outbox.retryNow();
    void unlocker.checkClaims();
  };
  const link: ServerLink = new ServerLink({ services, store, values, onReconnect });
  const session = new SessionControl({ services, store, values, link, outbox: queue.outbox });
  const unlocker: Unlocker = new Unlocker({ services, store, link, outbox: queue.outbox, session });
  session.resume(secret);
  session.lockIfItIdles();
  return { services, store, values, link, queue, session, unlocker };
}
