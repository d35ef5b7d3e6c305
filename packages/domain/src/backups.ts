import { MINUTE_MS } from './kitchen';

export const BACKUP_EVERY_MS = 60 * MINUTE_MS;

export const BACKUP_REASONS = ['hourly', 'manual', 'before-upgrade', 'before-restore', 'before-move'] as const;
export type BackupReason = (typeof BACKUP_REASONS)[number];

export const BACKUP_FAULTS = ['diskFull', 'unwritable', 'damaged', 'unknown'] as const;
export type BackupFault = (typeof BACKUP_FAULTS)[number];

/** `pending` is a server that has just started. `external` is PostgreSQL, which its own tools back up. */
export const BACKUP_STATES = ['ok', 'pending', 'stale', 'failed', 'external'] as const;
export type BackupState = (typeof BACKUP_STATES)[number];

export interface Backup {
  takenAt: number;
  reason: BackupReason;
  bytes: number;
}

/** What a server knows of its own backups. */
export interface BackupLog {
  startedAt: number;
  newestFirst: readonly Backup[];
  lastFailure: { at: number; fault: BackupFault } | undefined;
}

const STALE_AFTER_MS = 2 * BACKUP_EVERY_MS;
const FIRST_BACKUP_WITHIN_MS = 10 * MINUTE_MS;

/** What a restore set aside may be damaged, and a copy dated in the future says nothing about today's sales. */
export function latestBackup(newestFirst: readonly Backup[], now: number): Backup | undefined {
  return newestFirst.find(({ reason, takenAt }) => reason !== 'before-restore' && takenAt <= now);
}

export function backupState({ startedAt, newestFirst, lastFailure }: BackupLog, now: number): BackupState {
  const takenAt = latestBackup(newestFirst, now)?.takenAt ?? Number.NEGATIVE_INFINITY;
  if (lastFailure && lastFailure.at >= takenAt) return 'failed';
  if (now - takenAt < STALE_AFTER_MS) return 'ok';
  return now - startedAt < FIRST_BACKUP_WITHIN_MS ? 'pending' : 'stale';
}
