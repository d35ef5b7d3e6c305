import type { Input } from '@garson/contract';

export interface QueuedOrder {
  clientId: string;
  /** Sent exactly as saved on every try: the server takes a changed input under one `clientId` for a conflict. */
  payload: Input<'orders.create'>;
  author: { id: string; name: string };
  branchId: string;
  /** Its place in the queue. The clock would not do, since it can be set back. */
  position: number;
  attempts: number;
  lastError: string | null;
  /**
   * - `sending`: on its first try, and not yet slow. Never stored.
   * - `waiting`: unanswered so far.
   * - `blocked`: met a 401 or 403. It may already exist, so it cannot be edited.
   * - `refused`: the server has said no for good. It stays until it is edited or discarded.
   */
  state: 'sending' | 'waiting' | 'blocked' | 'refused';
  /** The line that the refusal is about, if it is about one. */
  refusedLineIndex?: number | undefined;
  /** The manager who chose to send it for an author who is no longer signed in. */
  releasedBy?: string;
}

/** What the outbox adds to an order that it is given. */
export type Progress = Pick<QueuedOrder, 'position' | 'attempts' | 'lastError' | 'state'>;

/** 2, 4, 8 seconds and so on, up to a minute. */
export function retryDelayMs(failures: number): number {
  return Math.min(1_000 * 2 ** failures, 60_000);
}

export function byPosition(a: QueuedOrder, b: QueuedOrder): number {
  return a.position - b.position || (a.clientId < b.clientId ? -1 : 1);
}

/** Whether an unsettled order keeps a later one back. One person's lack of permission holds up nobody else. */
export function holdsUp(earlier: QueuedOrder, later: QueuedOrder): boolean {
  if (earlier.state === 'blocked' && earlier.author.id !== later.author.id) return false;
  return (['tableId', 'visitId', 'takeawayName'] as const).some(
    (field) => earlier.payload[field] !== undefined && earlier.payload[field] === later.payload[field],
  );
}
