import { copyFileSync, existsSync, mkdirSync, rmSync } from 'node:fs';
import type { BackupReason } from '@garson/domain';
import type { DataFolder } from '../data/data-folder';
import { putInPlace, withFile } from '../data/sqlite-file';
import { codeOf, OperatorError } from '../operator-error';
import { backupPath, unfinishedPath } from './backup-files';
import { faultOf } from './take-backup';

/** Folds the write-ahead log into the database. SQLite does that only for a file that nobody else has open. */
export function settle(folder: DataFolder): void {
  try {
    withFile(folder.database, (db) => db.pragma('journal_mode = DELETE'));
  } catch (error) {
    if (codeOf(error) === 'SQLITE_BUSY')
      throw new OperatorError('Veritabanını başka bir program açık tutuyor. Onu kapatıp yeniden deneyin.');
    if (faultOf(error) !== 'damaged') throw error;
  }
}

/**
 * Keeps the database among the backups byte for byte, which works for a damaged one too, and clears away its log.
 * The caller holds the folder's lock, has settled the database, and replaces or removes it next.
 */
export function setAside(folder: DataFolder, reason: BackupReason): string {
  mkdirSync(folder.backups, { recursive: true });
  const kept = backupPath(folder.backups, Date.now(), reason);
  for (const suffix of ['-wal', ''].filter((each) => existsSync(folder.database + each))) {
    const unfinished = unfinishedPath(kept);
    try {
      copyFileSync(folder.database + suffix, unfinished);
      putInPlace(unfinished, kept + suffix);
    } finally {
      rmSync(unfinished, { force: true });
    }
  }
  for (const suffix of ['-wal', '-shm', '-journal']) rmSync(folder.database + suffix, { force: true });
  return kept;
}
