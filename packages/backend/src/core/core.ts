import { EventEmitter, setMaxListeners } from 'node:events';
import { businessDateOf } from '@garson/domain';
import type { Change, Database } from '../db/database';
import type { Db, Row } from '../db/schema';
import type { BranchReading, BranchWriting, Business, Reading, Writing } from './context';
import type { Environment } from './environment';
import type { ServiceEvent } from './events';
import { Secrets } from './secrets';
import { SetupCache } from './setup-cache';
import { TimeZones } from './time-zones';

export type Listener = (context: BranchWriting, event: ServiceEvent) => Promise<void>;

/** What one process's operations share, and the maker of their contexts. */
export class Core {
  readonly database: Database;
  readonly env: Environment;
  readonly secrets: Secrets;
  /** Emits after each commit, in this process or another. */
  readonly changes = new EventEmitter<{ change: [Change] }>().setMaxListeners(0);
  /** Aborted when the process begins to shut down, to release long polls. */
  readonly closing = new AbortController();
  private readonly listeners: readonly Listener[];
  private readonly cache = new SetupCache();
  private readonly timeZones = new TimeZones();

  constructor(database: Database, env: Environment, listeners: readonly Listener[]) {
    this.database = database;
    this.env = env;
    this.listeners = listeners;
    this.secrets = new Secrets(env.scryptCost);
    setMaxListeners(0, this.closing.signal);
  }

  reading(db: Db, business: Business): Reading {
    const now = this.env.now();
    return {
      db,
      now,
      business,
      publicUrl: this.env.publicUrl(),
      utcOffsetMinutes: this.timeZones.offsetMinutes(business.timezone, now),
    };
  }

  branchReading(db: Db, business: Business, branch: Row<'branches'>): BranchReading {
    const reading = this.reading(db, business);
    const context: BranchReading = {
      ...reading,
      branch,
      today: businessDateOf(reading.now, reading.utcOffsetMinutes, branch.dayStartMinutes),
      cached: (load) => this.cache.get(context, load),
    };
    return context;
  }

  writing(db: Db, business: Business): Writing {
    return { ...this.reading(db, business), newId: this.env.newId, newToken: this.env.newToken };
  }

  branchWriting(db: Db, business: Business, branch: Row<'branches'>, setup: boolean): BranchWriting {
    const context: BranchWriting = {
      ...this.branchReading(db, business, branch),
      newId: this.env.newId,
      newToken: this.env.newToken,
      announce: async (event) => {
        for (const listener of this.listeners) await listener(context, event);
      },
    };
    // A setup command sees rows that may yet be rolled back, so it neither reads nor fills the cache.
    if (setup) context.cached = (load) => load(context);
    return context;
  }

  /** Wakes the live queries of these branches, here and in other processes. Call it after the commit. */
  committed(branches: readonly Row<'branches'>[], setup: boolean, command = ''): void {
    for (const { id, businessId, version } of branches) {
      const change = { businessId, branchId: id, version, setup, command };
      this.changes.emit('change', change);
      this.database.publish(change);
    }
  }
}
