import type { Api } from '@garson/contract';
import { Refusal } from '@garson/domain';
import { isFinalRefusal } from '../command-ids';
import type { Clock } from '../platform';
import { byPosition, holdsUp, type Progress, type QueuedOrder, retryDelayMs } from './queued-order';

/** After this long without an answer, the waiter must be told that the kitchen does not have the order. */
const SLOW_MS = 1_500;

export interface QueueStore<Order> {
  add(order: Order): Promise<void>;
  /** Must do nothing if the order is gone. */
  update(order: Order): Promise<void>;
  remove(clientId: string): Promise<void>;
}

/** Whoever is signed in. */
export interface Sender {
  api: Pick<Api, 'call'>;
  maySend(order: QueuedOrder): boolean;
}

export interface OutboxOptions<Order> {
  store: QueueStore<Order>;
  /** What the store held at start. */
  saved: readonly Order[];
  clock: Clock;
  onChange(orders: readonly Order[]): void;
}

/** A try in flight, or the rest before the next. An order without one is due. */
interface Turn {
  cancelTimer(): void;
}

/**
 * Orders are saved, then sent, and removed only once the server has confirmed them. Because the server takes each
 * `clientId` once, sending twice is always safe; that is all that a killed app or a second tab relies on.
 */
export class Outbox<Details extends object = object> {
  private readonly options: OutboxOptions<QueuedOrder & Details>;
  private readonly orders = new Map<string, QueuedOrder & Details>();
  private readonly turns = new Map<string, Turn>();
  /** Every cart handed over since the app started, so that a late extra tap does not queue it again. */
  private readonly accepted = new Map<string, Promise<void>>();
  private sender: Sender | undefined;
  private lastPosition = 0;

  constructor(options: OutboxOptions<QueuedOrder & Details>) {
    this.options = options;
    for (const order of options.saved) this.keep(order);
  }

  list(): (QueuedOrder & Details)[] {
    return [...this.orders.values()].sort(byPosition);
  }

  /** Resolves once the order is on disk. If it rejects, the order was neither saved nor sent. */
  enqueue(order: Omit<QueuedOrder, keyof Progress> & Details): Promise<void> {
    const { clientId } = order;
    if (this.orders.has(clientId)) return Promise.resolve();
    const saving = this.accepted.get(clientId) ?? this.save(order);
    this.accepted.set(clientId, saving);
    saving.catch(() => this.accepted.delete(clientId));
    return saving;
  }

  async discard(clientId: string): Promise<void> {
    await this.options.store.remove(clientId);
    this.forget(clientId);
  }

  /** Lets a manager send an order whose author is no longer signed in. */
  async release(clientId: string, managerId: string): Promise<void> {
    const order = this.orders.get(clientId);
    if (!order) return;
    this.endTurn(clientId);
    await this.update({ ...order, releasedBy: managerId });
  }

  /** With no sender the queue is kept, and waits. */
  setSender(sender: Sender | undefined): void {
    this.sender = sender;
    this.retryNow();
  }

  /** Tries still in flight are given up on too: after a reconnect they are most likely stuck on the dead link. */
  retryNow(): void {
    for (const clientId of [...this.turns.keys()]) this.endTurn(clientId);
    for (const order of this.list()) if (order.state === 'sending') this.keep({ ...order, state: 'waiting' });
    this.advance();
  }

  /** Takes in an order that another tab has written. That tab gets the first chance to send it. */
  adopt(order: QueuedOrder & Details): void {
    this.keep(order);
    this.rest(order.clientId, retryDelayMs(order.attempts + 1));
    this.advance();
  }

  /** Drops an order that is already gone from the store. */
  forget(clientId: string): void {
    this.endTurn(clientId);
    this.orders.delete(clientId);
    this.advance();
  }

  private async save(order: Omit<QueuedOrder, keyof Progress> & Details): Promise<void> {
    const progress: Progress = { position: ++this.lastPosition, attempts: 0, lastError: null, state: 'waiting' };
    const queued = { ...order, ...progress };
    await this.options.store.add(queued);
    this.keep(queued);
    this.advance();
  }

  /** The one drainer. Requests go out before listeners hear, so that drawing a screen never delays the kitchen. */
  private advance(): void {
    const { sender } = this;
    if (sender) {
      const open = this.list().filter((order) => order.state !== 'refused' && sender.maySend(order));
      for (const [index, order] of open.entries()) {
        const isFirst = !open.slice(0, index).some((earlier) => holdsUp(earlier, order));
        if (isFirst && !this.turns.has(order.clientId)) this.send(sender, order);
      }
    }
    this.options.onChange(this.list());
  }

  private send(sender: Sender, order: QueuedOrder & Details): void {
    const { clientId } = order;
    const turn = {
      cancelTimer: this.options.clock.after(SLOW_MS, () => {
        if (this.orders.get(clientId)?.state !== 'sending') return;
        this.keep(order);
        this.advance();
      }),
    };
    this.turns.set(clientId, turn);
    if (order.attempts === 0 && this.accepted.has(clientId)) this.keep({ ...order, state: 'sending' });

    sender.api.call('orders.create', order.payload).then(
      () => {
        // If this write fails the order is sent again at the next start, which the server ignores.
        this.options.store.remove(clientId).catch(() => undefined);
        this.forget(clientId);
      },
      (error: Error) => this.turns.get(clientId) === turn && this.fail(order, error),
    );
  }

  private fail(order: QueuedOrder & Details, error: Error): void {
    const tried = { ...order, attempts: order.attempts + 1, lastError: error.message };
    if (isFinalRefusal(error)) {
      this.endTurn(order.clientId);
      void this.update({ ...tried, state: 'refused', refusedLineIndex: error.lineIndex });
    } else {
      this.rest(order.clientId, retryDelayMs(tried.attempts));
      void this.update({ ...tried, state: error instanceof Refusal && error.status !== 429 ? 'blocked' : 'waiting' });
    }
  }

  /** A failed write loses only a note of progress, which the next try brings back. */
  private async update(order: QueuedOrder & Details): Promise<void> {
    this.keep(order);
    const writing = this.options.store.update(order).catch(() => undefined);
    this.advance();
    await writing;
  }

  private keep(order: QueuedOrder & Details): void {
    this.orders.set(order.clientId, order);
    this.lastPosition = Math.max(this.lastPosition, order.position);
  }

  private rest(clientId: string, delayMs: number): void {
    this.endTurn(clientId);
    const cancelTimer = this.options.clock.after(delayMs, () => {
      this.turns.delete(clientId);
      this.advance();
    });
    this.turns.set(clientId, { cancelTimer });
  }

  private endTurn(clientId: string): void {
    this.turns.get(clientId)?.cancelTimer();
    this.turns.delete(clientId);
  }
}
