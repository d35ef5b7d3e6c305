import { type ConnectedApi, Outbox, type QueuedOrder } from '@garson/client';
import type { Input } from '@garson/contract';
import type { Ledger } from '../audit/ledger';
import type { AppRun } from './app-run';
import type { Shelf } from './shelf';

const NOTICE_REFUSAL_MS = 5_000;

/** The real outbox on a device's disk, and a waiter who discards what the server has refused. */
export class OrderQueue {
  private readonly outbox: Outbox;

  constructor(app: AppRun, shelf: Shelf<QueuedOrder>, ledger: Ledger) {
    const noticed = new Set<string>();
    this.outbox = new Outbox({
      clock: app,
      saved: shelf.values(),
      store: {
        add: (order) =>
          shelf.write(app, (orders) => {
            orders.set(order.clientId, order);
            ledger.promise('orders.create', order.payload);
          }),
        update: (order) =>
          shelf.write(app, (orders) => orders.has(order.clientId) && orders.set(order.clientId, order)),
        remove: (clientId) => shelf.write(app, (orders) => orders.delete(clientId)),
      },
      onChange: (orders) => {
        for (const { clientId, state } of orders) {
          if (state !== 'refused' || noticed.has(clientId)) continue;
          noticed.add(clientId);
          app.after(NOTICE_REFUSAL_MS, () => this.outbox.discard(clientId));
        }
      },
    });
  }

  sendThrough(api: ConnectedApi | undefined): void {
    this.outbox.setSender(api && { api, maySend: () => true });
    api?.connection.subscribe((online) => online && this.outbox.retryNow());
  }

  add(payload: Input<'orders.create'>, author: QueuedOrder['author'], branchId: string): Promise<void> {
    return this.outbox.enqueue({ clientId: payload.clientId, payload, author, branchId });
  }
}
