import { DAY_MS } from '@garson/domain';
import type { BackupFile } from './backup-files';

/**
 * The newest backup is kept from each of the last so many periods that have one. Counting backups and not the
 * calendar means that a summer restaurant still has its copies after a winter switched off.
 */
const KEEP = [
  { periodMs: 1, periods: 24 },
  { periodMs: DAY_MS, periods: 7 },
  { periodMs: 7 * DAY_MS, periods: 4 },
  { periodMs: 30 * DAY_MS, periods: 6 },
];

/** The hourly backups that may go. All others stay until a person says so. */
export function expendable(newestFirst: readonly BackupFile[]): BackupFile[] {
  const hourly = newestFirst.filter(({ reason }) => reason === 'hourly');
  const kept = new Set(
    KEEP.flatMap(({ periodMs, periods }) => {
      const periodOf = (backup?: BackupFile): number | undefined => backup && Math.floor(backup.takenAt / periodMs);
      return hourly.filter((backup, index) => periodOf(backup) !== periodOf(hourly[index - 1])).slice(0, periods);
    }),
  );
  return hourly.filter((backup) => !kept.has(backup));
}
