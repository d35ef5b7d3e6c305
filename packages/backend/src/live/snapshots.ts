import pLimit from 'p-limit';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import type { Db, Row } from '../db/schema';

/** Well under the number of PostgreSQL connections, so that orders never queue behind the pushes that they cause. */
const AT_ONCE = 4;

export interface Snapshot {
  db: Db;
  branches: Row<'branches'>[];
}

interface Reader {
  read(snapshot: Snapshot): Promise<void>;
  fail(error: unknown): void;
}

const selectBranch = prepared((db, { branchId }: { branchId: string }) =>
  db.selectFrom('branches').selectAll().where('id', '=', branchId),
);

/** One write wakes several of a branch's feeds. They take turns in one transaction, in place of opening one each. */
export class Snapshots {
  private readonly database: Database;
  private readonly waiting = new Map<string, Reader[]>();
  private readonly inTurn = pLimit(AT_ONCE);

  constructor(database: Database) {
    this.database = database;
  }

  /** The snapshot is taken after this call, and after the reply to whatever command is being answered now. */
  read<Value>(branchIds: readonly string[], work: (snapshot: Snapshot) => Promise<Value>): Promise<Value> {
    const key = branchIds.join();
    const readers = this.waiting.get(key) ?? [];
    if (readers.length === 0) {
      this.waiting.set(key, readers);
      setImmediate(() => this.inTurn(() => this.serve(branchIds, readers)));
    }
    return new Promise((resolve, reject) => {
      readers.push({ read: (snapshot) => work(snapshot).then(resolve, reject), fail: reject });
    });
  }

  private async serve(branchIds: readonly string[], readers: Reader[]): Promise<void> {
    this.waiting.delete(branchIds.join());
    try {
      await this.database.read(async (db) => {
        const branches: Row<'branches'>[] = [];
        for (const branchId of branchIds) branches.push(...(await selectBranch(db, { branchId })));
        for (const reader of readers) await reader.read({ db, branches });
      });
    } catch (error) {
      for (const reader of readers) reader.fail(error);
    }
  }
}
