import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const REASONS = ['hourly', 'manual', 'before-upgrade'] as const;
export type BackupReason = (typeof REASONS)[number];

export interface BackupFile {
  path: string;
  takenAt: number;
  reason: BackupReason;
}

/** `garson-2027-01-06T20-45-00.000Z-hourly.sqlite`: sorted by name is sorted by time, and Windows allows no colon. */
export function backupPath(folder: string, takenAt: number, reason: BackupReason): string {
  return join(folder, `garson-${new Date(takenAt).toISOString().replaceAll(':', '-')}-${reason}.sqlite`);
}

/** Newest first. Files under any other name are somebody else's, and are never thinned. */
export function listBackups(folder: string): BackupFile[] {
  const names = existsSync(folder) ? readdirSync(folder).sort().reverse() : [];
  return names.flatMap((name) => {
    const [, date, time = '', suffix] = /^garson-([\d-]+)T([\d.-]+)Z-([a-z-]+)\.sqlite$/.exec(name) ?? [];
    const takenAt = Date.parse(`${date}T${time.replaceAll('-', ':')}Z`);
    const reason = REASONS.find((known) => known === suffix);
    return reason && !Number.isNaN(takenAt) ? [{ path: join(folder, name), takenAt, reason }] : [];
  });
}
