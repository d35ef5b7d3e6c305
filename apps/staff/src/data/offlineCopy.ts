import type { Clock } from '@garson/client';
import type { Floor, QueryName } from '@garson/contract';
import type { StoredValues } from '../storage/storedValues';

export const COPY_PREFIX = 'copy:';

/** What an order is taken from, and who may take it. Payments and reports are never written to the device. */
const COPIED: readonly QueryName[] = ['menu.get', 'floor.list', 'visits.get', 'session.colleagues'];
const WRITE_EVERY_MS = 2_000;

export interface Snapshot<Data = unknown> {
  data?: Data;
  /** By the server's clock. */
  updatedAt?: number;
  error?: Error;
}

export function copyKey(name: QueryName, input: unknown): string | undefined {
  return COPIED.includes(name) ? `${COPY_PREFIX}${name}:${JSON.stringify(input)}` : undefined;
}

/** Keeps a result on disk for an offline start. A busy floor changes many times a second, so writes are spaced out. */
export function keepCopy(
  key: string,
  values: StoredValues,
  clock: Clock,
): { offer(next: Snapshot): void; stop(): void } {
  let unwritten: Snapshot | undefined;
  let cancelRest: (() => void) | undefined;

  function write(): void {
    cancelRest = unwritten && clock.after(WRITE_EVERY_MS, write);
    if (unwritten) void values.set(key, unwritten);
    unwritten = undefined;
  }

  return {
    offer(next) {
      unwritten = next;
      if (!cancelRest) write();
    },
    stop() {
      cancelRest?.();
      if (unwritten) void values.set(key, unwritten);
    },
  };
}

/** Deletes the copies of parties that have left, so that they do not pile up night after night. */
export function dropEndedVisits({ areas, takeaways }: Floor, values: StoredValues): void {
  const places = [...areas.flatMap(({ tables }) => tables), ...takeaways];
  const current = new Set(places.map(({ visit }) => visit && copyKey('visits.get', { visitId: visit.id })));
  for (const key of values.keys(`${COPY_PREFIX}visits.get:`)) if (!current.has(key)) void values.set(key, undefined);
}
