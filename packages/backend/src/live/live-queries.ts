import { groupBy, Refusal } from '@garson/domain';
import type { Core } from '../core/core';
import { admit, type Request } from '../core/request';
import type { Change } from '../db/database';
import { Feed, type Sink, type Subscriber } from './feed';
import { Snapshots } from './snapshots';

/** Every feed of this process, by business and then by what makes it distinct. */
export class LiveQueries {
  private readonly core: Core;
  private readonly snapshots: Snapshots;
  private readonly businesses = new Map<string, Map<string, Feed>>();

  constructor(core: Core) {
    this.core = core;
    this.snapshots = new Snapshots(core.database);
    core.changes.on('change', (change) => this.wake(change));
  }

  /** Resolves with the function that ends the subscription. */
  async subscribe(request: Request, sink: Sink): Promise<() => void> {
    const { name, operation, input } = request;
    if (!operation.live) throw new Refusal('invalidInput', `${name} canlı izlenemez.`);
    const { caller, context } = await admit(this.core, this.core.database.db, request);

    const branchId = 'branch' in context ? context.branch.id : undefined;
    const isShared = operation.access === 'guest' || (operation.branchFrom && !operation.personal);
    const key = JSON.stringify([name, input, isShared ? null : request.credentials.token]);
    const feeds = this.businesses.get(caller.business.id) ?? new Map<string, Feed>();
    const feed = feeds.get(key) ?? new Feed(this.core, this.snapshots, request, caller, branchId);
    this.businesses.set(caller.business.id, feeds.set(key, feed));

    const unsubscribe = (): void => {
      if (!feed.subscribers.delete(subscriber) || feed.subscribers.size > 0) return;
      feeds.delete(key);
      if (feeds.size === 0) this.businesses.delete(caller.business.id);
    };
    const error = (refusal: Refusal): void => {
      unsubscribe();
      sink.error(refusal);
    };
    const subscriber: Subscriber = { request, sink: { next: sink.next, error } };
    feed.subscribers.add(subscriber);
    feed.wake();
    return unsubscribe;
  }

  /** Looks at the version rows, for changes whose notification was lost or that another program made, and at the clock. */
  async catchUp(): Promise<void> {
    if (this.businesses.size === 0) return;
    const branches = await this.core.database.db
      .selectFrom('branches')
      .select(['id', 'businessId', 'version', 'setupVersion'])
      .where('businessId', 'in', [...this.businesses.keys()])
      .orderBy('id')
      .execute();
    for (const [businessId, versions] of groupBy(branches, (branch) => branch.businessId)) {
      for (const feed of this.businesses.get(businessId)?.values() ?? []) if (feed.isBehind(versions)) feed.wake();
    }
  }

  private wake(change: Change): void {
    for (const feed of this.businesses.get(change.businessId)?.values() ?? []) feed.hear(change);
  }
}
