/** `queue` holds unsent orders by clientId; `values` holds carts, choices and cached server data by name. */
export const SHELVES = ['queue', 'values'] as const;
export type Shelf = (typeof SHELVES)[number];

export interface Write {
  shelf: Shelf;
  key: string;
  /** Any JSON value. `undefined` deletes the key. */
  value: unknown;
  /** Skips the write if the key is gone, so that one tab cannot bring back what another has removed. */
  onlyIfPresent?: boolean;
}

export interface DeviceStorage {
  /** Values come back as they were written, so the caller names their type. */
  read<Value>(shelf: Shelf): Promise<Record<string, Value>>;
  /** All of the writes or none. Once it resolves they are on disk; calls take effect in the order made. */
  write(writes: readonly Write[]): Promise<void>;
  /** Reports what other browser tabs write. A native app is alone with its storage. */
  onWriteElsewhere(listener: (writes: readonly Write[]) => void): void;
  close(): void;
}
