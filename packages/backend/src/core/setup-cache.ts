import type { BranchReading } from './context';

const MAX_BRANCHES = 500;

/**
 * Keeps what was loaded from a branch's menu, layout and settings. Every transaction reads the branch's
 * `setupVersion` anyway, so an entry is never stale, whichever process made the change.
 */
export class SetupCache {
  private readonly branches = new Map<string, { setupVersion: number; values: Map<unknown, unknown> }>();

  get<Value>(context: BranchReading, load: (context: BranchReading) => Promise<Value>): Promise<Value>;
  async get(context: BranchReading, load: (context: BranchReading) => Promise<unknown>): Promise<unknown> {
    const { id, setupVersion } = context.branch;
    let entry = this.branches.get(id);
    if (entry?.setupVersion !== setupVersion) {
      if (this.branches.size >= MAX_BRANCHES) this.branches.clear();
      entry = { setupVersion, values: new Map() };
      this.branches.set(id, entry);
    }
    if (!entry.values.has(load)) entry.values.set(load, await load(context));
    return entry.values.get(load);
  }
}
