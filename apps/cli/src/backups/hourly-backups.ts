import { rm } from 'node:fs/promises';
import { BACKUP_EVERY_MS, type BackupLog, latestBackup, MINUTE_MS } from '@garson/domain';
import type { DataFolder } from '../data/data-folder';
import { freeBytesIn, listBackups, removeAbandoned } from './backup-files';
import { faultOf, type takeBackup } from './take-backup';
import { expendable } from './thinning';

/** Looking often, and not sleeping for an hour, also serves a computer that was itself asleep. */
const LOOK_EVERY_MS = MINUTE_MS;
const RETRY_MS = 5 * MINUTE_MS;

/** Takes a backup whenever the newest is an hour old, and thins the old ones out. */
export class HourlyBackups {
  private readonly folder: DataFolder;
  private readonly take: typeof takeBackup;
  private readonly onFault: (error: unknown) => void;
  private readonly startedAt = Date.now();
  private lastFailure: BackupLog['lastFailure'];
  private timer: NodeJS.Timeout | undefined;
  private running: Promise<void> | undefined;

  constructor(folder: DataFolder, take: typeof takeBackup, onFault: (error: unknown) => void) {
    this.folder = folder;
    this.take = take;
    this.onFault = onFault;
  }

  start(): void {
    this.timer = setInterval(() => this.look(), LOOK_EVERY_MS);
    this.look();
  }

  /** Resolves once no copy is under way. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.running;
  }

  log(): BackupLog {
    return { startedAt: this.startedAt, newestFirst: listBackups(this.folder.backups), lastFailure: this.lastFailure };
  }

  private look(): void {
    this.running ??= this.backUpIfDue()
      .catch((error: unknown) => {
        this.lastFailure = { at: Date.now(), fault: faultOf(error) };
        this.onFault(error);
      })
      .finally(() => {
        this.running = undefined;
      });
  }

  private async backUpIfDue(): Promise<void> {
    const { folder, lastFailure } = this;
    const now = Date.now();
    if (lastFailure && Math.abs(now - lastFailure.at) < RETRY_MS) return;
    const latest = latestBackup(listBackups(folder.backups), now);
    if (latest && now - latest.takenAt < BACKUP_EVERY_MS) return;

    for (const path of [folder.path, folder.backups]) removeAbandoned(path, now);
    await this.take(folder, 'hourly');
    this.lastFailure = undefined;
    // Copies dated in the future, by a clock that was wrong, must not push today's out.
    const past = listBackups(folder.backups).filter(({ takenAt }) => takenAt <= Date.now());
    for (const { path } of expendable(past, freeBytesIn(folder.backups))) await rm(path);
  }
}
