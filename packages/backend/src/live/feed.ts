import { MINUTE_MS, Refusal } from '@garson/domain';
import { assertWorksIn } from '../core/branch-scope';
import { type Caller, identify } from '../core/callers';
import type { Core } from '../core/core';
import { type Request, runOf } from '../core/request';
import type { Change } from '../db/database';
import type { Db, Row } from '../db/schema';
import type { Snapshot, Snapshots } from './snapshots';

export interface Sink {
  /** The whole result, as JSON. */
  next(json: string): void;
  /** The subscription has ended. */
  error(refusal: Refusal): void;
}

export interface Subscriber {
  request: Request;
  sink: Sink;
  /** Who they were found to be, and at which `setupVersion`. */
  checked?: { caller: Caller; at: string };
  sent?: string;
}

export type Versions = Pick<Row<'branches'>, 'id' | 'version' | 'setupVersion'>;

const RETRY_MS = 1000;
const MAX_REST_MS = 25;
/** Results also change with time alone: a paid takeaway leaves the floor, and a finished card the recall list. */
const MAX_AGE_MS = MINUTE_MS;

/** One distinct live query. It runs once per change, however many devices watch it. */
export class Feed {
  readonly subscribers = new Set<Subscriber>();
  /** The branches whose changes concern it. */
  branchIds: readonly string[];
  private readonly core: Core;
  private readonly snapshots: Snapshots;
  private readonly request: Request;
  private readonly inBranch: boolean;
  private result: { stamp: string; readAt: number; json: string } | undefined;
  private seenStamp = '';
  private state: 'idle' | 'scheduled' | 'running' | 'overtaken' = 'idle';
  private restUntil = 0;

  constructor(core: Core, snapshots: Snapshots, request: Request, caller: Caller, branchId: string | undefined) {
    this.core = core;
    this.snapshots = snapshots;
    this.request = request;
    this.inBranch = branchId !== undefined;
    this.branchIds = branchId === undefined ? caller.branchIds : [branchId];
  }

  hear({ branchId, version, setup, command }: Change): void {
    const { live, unmovedBy } = this.request.operation;
    if (!this.branchIds.includes(branchId) || (live === 'setup' && !setup)) return;
    // The result of the version before is that of this one too. If it is not in hand, it must be read.
    if (unmovedBy?.includes(command) && this.seenStamp === String(version - 1)) this.seenStamp = String(version);
    else this.wake();
  }

  isBehind(branches: readonly Versions[]): boolean {
    return this.isOld() || this.seenStamp !== this.stampOf(branches.filter(({ id }) => this.branchIds.includes(id)));
  }

  /** Changes that come while a run is due or under way are merged into one more run. */
  wake(): void {
    if (this.state === 'running') this.state = 'overtaken';
    if (this.state !== 'idle') return;
    this.state = 'scheduled';
    const restMs = this.restUntil - performance.now();
    if (restMs > 1) setTimeout(() => this.run(), restMs).unref();
    else void this.run();
  }

  private async run(): Promise<void> {
    if (this.subscribers.size === 0) {
      this.state = 'idle';
      return;
    }
    this.state = 'running';
    try {
      await this.snapshots.read(this.branchIds, async (snapshot) => {
        const startedAt = performance.now();
        for (const subscriber of await this.refresh(snapshot)) this.deliver(subscriber);
        // A slow query rests as long as it ran, so that it cannot crowd out the orders that wake it.
        this.restUntil = performance.now() + Math.min(performance.now() - startedAt, MAX_REST_MS);
      });
    } catch (error) {
      if (error instanceof Refusal) for (const subscriber of this.subscribers) this.drop(subscriber, error);
      else this.retryAfter(error);
    }
    this.finishRun();
  }

  private finishRun(): void {
    const overtaken = this.state === 'overtaken';
    this.state = 'idle';
    if (overtaken) this.wake();
  }

  private retryAfter(fault: unknown): void {
    if (this.core.closing.signal.aborted) return;
    this.core.env.onFault(fault);
    this.restUntil = performance.now() + RETRY_MS;
    this.state = 'overtaken';
  }

  /** Rights and result come from one snapshot, so nobody is sent anything from after they lost access. */
  private async refresh({ db, branches }: Snapshot): Promise<Subscriber[]> {
    const branch = this.inBranch ? branches[0] : undefined;
    const setupStamp = branches.map(({ setupVersion }) => setupVersion).join();

    const admitted: Subscriber[] = [];
    for (const subscriber of [...this.subscribers]) {
      if (subscriber.checked?.at === setupStamp || (await this.recheck(db, subscriber, branch, setupStamp)))
        admitted.push(subscriber);
    }

    const caller = admitted[0]?.checked?.caller;
    const stamp = this.stampOf(branches);
    if (caller && (this.result?.stamp !== stamp || this.isOld())) {
      const reading = branch
        ? this.core.branchReading(db, caller.business, branch)
        : this.core.reading(db, caller.business);
      const json = JSON.stringify(await runOf(this.request)({ ...reading, ...caller.identity }, this.request.input));
      this.result = { stamp, readAt: reading.now, json: json === this.result?.json ? this.result.json : json };
      if (!branch) this.branchIds = caller.branchIds;
    }
    this.seenStamp = stamp;
    return admitted;
  }

  private async recheck(
    db: Db,
    subscriber: Subscriber,
    branch: Row<'branches'> | undefined,
    at: string,
  ): Promise<boolean> {
    const { operation, credentials, input } = subscriber.request;
    try {
      const caller = await identify(db, operation, credentials, input);
      if (branch) assertWorksIn(caller, branch);
      subscriber.checked = { caller, at };
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.drop(subscriber, error);
      return false;
    }
  }

  private deliver(subscriber: Subscriber): void {
    if (!this.result || subscriber.sent === this.result.json || !this.subscribers.has(subscriber)) return;
    subscriber.sent = this.result.json;
    subscriber.sink.next(this.result.json);
  }

  private drop(subscriber: Subscriber, refusal: Refusal): void {
    if (this.subscribers.has(subscriber)) subscriber.sink.error(refusal);
  }

  private isOld(): boolean {
    return this.result !== undefined && Math.abs(this.core.env.now() - this.result.readAt) >= MAX_AGE_MS;
  }

  private stampOf(branches: readonly Versions[]): string {
    const column = this.request.operation.live === 'setup' ? 'setupVersion' : 'version';
    return branches.map((branch) => branch[column]).join();
  }
}
