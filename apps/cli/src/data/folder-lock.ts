import Database from 'better-sqlite3';
import { codeOf } from '../operator-error';
import { type DataFolder, unwritable } from './data-folder';

export interface FolderLock {
  release(): void;
}

/**
 * Claims the folder for this process, or returns null if another has it. The claim is an open transaction on an empty
 * SQLite file. That is a lock held by the operating system, so not even SIGKILL or a power cut leaves it behind.
 */
export function tryLock(folder: DataFolder): FolderLock | null {
  let file: Database.Database | undefined;
  try {
    file = new Database(folder.lock, { timeout: 0 });
    file.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return { release: file.close.bind(file) };
  } catch (error) {
    file?.close();
    if (codeOf(error) === 'SQLITE_BUSY') return null;
    throw unwritable(folder.path, error);
  }
}
