import type { Db } from './schema';

/** A committed write to a branch. */
export interface Change {
  businessId: string;
  branchId: string;
  /** What the write raised the branch's version to. */
  version: number;
  setup: boolean;
  /** Its name, or empty if the write was no caller's command. */
  command: string;
}

/** What differs between SQLite and PostgreSQL. Queries and migrations are the same for both. */
export interface Database {
  readonly dialect: 'sqlite' | 'postgres';
  /** For a single statement. Inside `read` or `write`, use the handle that they pass. */
  readonly db: Db;
  /** Runs against one consistent snapshot. */
  read<Value>(work: (db: Db) => Promise<Value>): Promise<Value>;
  /** Resolves once the transaction is on disk. */
  write<Value>(work: (db: Db) => Promise<Value>): Promise<Value>;
  /** Tells the other processes on this database, if it can have any. Delivery is not guaranteed. */
  publish(change: Change): void;
  onRemoteChange(listener: (change: Change) => void): void;
  close(): Promise<void>;
}
