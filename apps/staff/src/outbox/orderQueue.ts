import { type Clock, Outbox } from '@garson/client';
import type { AppStore } from '../device/store';
import type { DeviceStorage } from '../storage/deviceStorage';
import { storedSlice } from '../storage/storedSlice';
import { type OrderDetails, queueSlice, type StaffOrder } from './queueSlice';

export interface OrderQueue {
  outbox: Outbox<OrderDetails>;
  /** Swaps a refused order for a stored cart. */
  takeBack(clientId: string, cartKey: string, cart: unknown): Promise<void>;
}

interface Parts {
  store: AppStore;
  storage: DeviceStorage;
  clock: Clock;
  saved: StaffOrder[];
}

/** The outbox on the device's storage. A cart and its order trade places in one write, so a kill leaves exactly one. */
export function createOrderQueue({ store, storage, clock, saved }: Parts): OrderQueue {
  const outbox = new Outbox<OrderDetails>({
    saved,
    clock,
    store: {
      add: (order) =>
        storage.write([
          { shelf: 'queue', key: order.clientId, value: order },
          { shelf: 'values', key: order.cartKey, value: undefined },
        ]),
      update: (order) => storage.write([{ shelf: 'queue', key: order.clientId, value: order, onlyIfPresent: true }]),
      remove: (clientId) => storage.write([{ shelf: 'queue', key: clientId, value: undefined }]),
    },
    onChange: (orders) => store.dispatch(queueSlice.actions.changed(orders)),
  });

  storage.onWriteElsewhere(async (writes) => {
    const keys = writes.filter(({ shelf }) => shelf === 'queue').map(({ key }) => key);
    if (keys.length === 0) return;
    // The news may be stale by now; the disk is not.
    const onDisk = await storage.read<StaffOrder>('queue');
    for (const clientId of keys) {
      const order = onDisk[clientId];
      if (order) outbox.adopt(order);
      else outbox.forget(clientId);
    }
  });

  return {
    outbox,
    async takeBack(clientId, cartKey, cart) {
      await storage.write([
        { shelf: 'queue', key: clientId, value: undefined },
        { shelf: 'values', key: cartKey, value: cart },
      ]);
      store.dispatch(storedSlice.actions.changed({ key: cartKey, value: cart }));
      outbox.forget(clientId);
    },
  };
}
