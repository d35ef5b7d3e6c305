import { DAY_MS } from '@garson/domain';
import type { BackupFile } from './backup-files';

/** These stay however little room there is. */
const NEWEST_KEPT = 2;

/**
 * The newest backup is kept from each of the last so many periods that have one. Counting backups and not the
 * calendar means that a summer restaurant still has its copies after a winter switched off. Where the disk is too
 * small for all, the later rules give way first.
 */
const KEEP = [
  { periodMs: 1, periods: NEWEST_KEPT },
  { periodMs: DAY_MS, periods: 7 },
  { periodMs: 7 * DAY_MS, periods: 4 },
  { periodMs: 30 * DAY_MS, periods: 6 },
  { periodMs: 1, periods: 24 },
];

/**
 * The hourly backups that may go. All others stay until a person says so. Those that stay take at most half of the
 * room that they have, so that the database beside them can go on growing.
 */
export function expendable(newestFirst: readonly BackupFile[], freeBytes: number): BackupFile[] {
  const hourly = newestFirst.filter(({ reason }) => reason === 'hourly');
  const wanted = new Set(
    KEEP.flatMap(({ periodMs, periods }) => {
      const periodOf = (backup?: BackupFile): number | undefined => backup && Math.floor(backup.takenAt / periodMs);
      return hourly.filter((backup, index) => periodOf(backup) !== periodOf(hourly[index - 1])).slice(0, periods);
    }),
  );

  let roomBytes = hourly.reduce((total, { bytes }) => total + bytes, freeBytes) / 2;
  const kept = [...wanted].filter(({ bytes }, index) => {
    roomBytes -= bytes;
    return index < NEWEST_KEPT || roomBytes >= 0;
  });
  return hourly.filter((backup) => !kept.includes(backup));
}
