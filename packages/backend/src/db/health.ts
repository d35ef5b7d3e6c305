import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from './database';

/** SQLite's, the network's, and PostgreSQL's classes for connections, resources, shutdown and I/O. */
const STORAGE_CODE = /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|CORRUPT)|E[A-Z_]+$|(08|53|57|58)\w{3}$|25006$)/;
/** The PostgreSQL driver gives no code when it loses a connection. */
const LOST_CONNECTION = /Connection terminated|connection error|timeout exceeded when trying to connect/;

/** Whether an error came from the disk or the database being unavailable, and not from a fault in the program. */
export function isStorageFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (STORAGE_CODE.test(code) && !code.startsWith('ERR_')) || LOST_CONNECTION.test(error.message);
}

/** Larger than any order's commit: a nearly full disk may still take a small write. */
const PROBE_BYTES = 128 * 1024;
/** A database that has gone silent gives no error, and a load balancer needs an answer. */
const DEADLINE_MS = 5000;

export class Health {
  private readonly database: Database;
  private doubted = false;

  constructor(database: Database) {
    this.database = database;
  }

  /** After a storage fault, being able to read no longer proves health. */
  doubt(): void {
    this.doubted = true;
  }

  /** Rejects if an order could not be stored now. */
  async check(): Promise<void> {
    const answered = new AbortController();
    const overdue = sleep(DEADLINE_MS, undefined, { signal: answered.signal }).then(() => {
      throw new Error('The database does not answer');
    });
    await Promise.race([this.probe(), overdue]).finally(() => answered.abort());
  }

  private async probe(): Promise<void> {
    const { db } = this.database;
    await db.selectFrom('installation').select('kind').execute();
    if (!this.doubted) return;
    for (const healthProbe of [randomBytes(PROBE_BYTES).toString('hex'), null]) {
      await db.updateTable('installation').set({ healthProbe }).execute();
    }
    this.doubted = false;
  }
}
