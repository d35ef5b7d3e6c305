import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync, statfsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { BACKUP_EVERY_MS, BACKUP_REASONS, type Backup, type BackupReason } from '@garson/domain';

export interface BackupFile extends Backup {
  path: string;
}

/** `garson-2027-01-06T20-45-00.000Z-hourly.sqlite`: sorted by name is sorted by time, and Windows allows no colon. */
export function backupPath(folder: string, takenAt: number, reason: BackupReason): string {
  return join(folder, `garson-${new Date(takenAt).toISOString().replaceAll(':', '-')}-${reason}.sqlite`);
}

/** Where a copy is written until it has been checked. */
export function unfinishedPath(target: string): string {
  return `${target}.${randomUUID()}.unfinished`;
}

export function freeBytesIn(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

function namesIn(folder: string): string[] {
  return existsSync(folder) && statSync(folder).isDirectory() ? readdirSync(folder) : [];
}

/** Newest first. Files under any other name are somebody else's, and are never thinned. */
export function listBackups(folder: string): BackupFile[] {
  return namesIn(folder)
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, date, time = '', suffix] = /^garson-([\d-]+)T([\d.-]+)Z-([a-z-]+)\.sqlite$/.exec(name) ?? [];
      const takenAt = Date.parse(`${date}T${time.replaceAll('-', ':')}Z`);
      const reason = BACKUP_REASONS.find((known) => known === suffix);
      if (!reason || Number.isNaN(takenAt)) return [];
      const path = join(folder, name);
      const bytes = statSync(path, { throwIfNoEntry: false })?.size;
      return bytes === undefined ? [] : [{ path, takenAt, reason, bytes }];
    });
}

/** Removes what a killed backup or restore left behind. A recent file may be one that is still being written. */
export function removeAbandoned(folder: string, now: number): void {
  for (const name of namesIn(folder).filter((each) => /^garson.*\.unfinished(-journal)?$/.test(each))) {
    const path = join(folder, name);
    const writtenAt = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? now;
    if (now - writtenAt > BACKUP_EVERY_MS) rmSync(path, { force: true });
  }
}
