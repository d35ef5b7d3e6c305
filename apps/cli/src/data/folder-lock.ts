import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { codeOf } from '../operator-error';
import { unwritable } from './data-folder';

export interface Lock {
  release(): void;
}

/**
 * Claims a lock file, or returns null if another process still has it after `waitMs`, for which this blocks. The claim
 * is an open transaction on an empty SQLite file. That is a lock held by the operating system, so not even SIGKILL or
 * a power cut leaves it behind.
 */
export function tryLock(path: string, waitMs = 0): Lock | null {
  let file: Database.Database | undefined;
  try {
    file = new Database(path, { timeout: waitMs });
    file.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return { release: file.close.bind(file) };
  } catch (error) {
    file?.close();
    if (codeOf(error) === 'SQLITE_BUSY') return null;
    throw unwritable(dirname(path), error);
  }
}
