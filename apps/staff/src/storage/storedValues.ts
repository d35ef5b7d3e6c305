import type { AppStore } from '../device/store';
import type { DeviceStorage } from './deviceStorage';
import { selectStored, storedSlice } from './storedSlice';

export interface StoredValues {
  get<Value>(key: string): Value | undefined;
  keys(prefix: string): string[];
  /** The value changes at once. Resolves to whether it reached the disk. */
  set(key: string, value: unknown): Promise<boolean>;
}

export function createStoredValues(store: AppStore, storage: DeviceStorage): StoredValues {
  storage.onWriteElsewhere((writes) => {
    for (const write of writes) if (write.shelf === 'values') store.dispatch(storedSlice.actions.changed(write));
  });
  return {
    get: (key) => selectStored(store.getState(), key),
    keys: (prefix) => Object.keys(store.getState().stored).filter((key) => key.startsWith(prefix)),
    set(key, value) {
      store.dispatch(storedSlice.actions.changed({ key, value }));
      return storage.write([{ shelf: 'values', key, value }]).then(
        () => true,
        () => false,
      );
    },
  };
}
