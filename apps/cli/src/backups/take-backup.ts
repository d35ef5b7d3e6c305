import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@garson/domain';
import { type DataFolder, ensureWritable } from '../data/data-folder';
import { causeOf, OperatorError } from '../operator-error';
import { type BackupReason, backupPath, listBackups } from './backup-files';
import { expendable } from './thinning';

const HOUR_MS = 60 * MINUTE_MS;

/** Copies the database on a thread of its own, and resolves with the copy's path. */
export async function takeBackup(folder: DataFolder, reason: BackupReason): Promise<string> {
  ensureWritable(folder.backups);
  const target = backupPath(folder.backups, Date.now(), reason);
  const worker = new Worker(new URL('./backup-worker.js', import.meta.url), { argv: [folder.database, target] });
  await once(worker, 'exit').catch((error: unknown) => {
    throw new OperatorError(`Yedek alınamadı: ${causeOf(error)}`);
  });
  return target;
}

/** Takes a backup whenever the newest is an hour old, and thins the old ones out. */
export function backUpHourly(folder: DataFolder, signal: AbortSignal, onFault: (error: unknown) => void): void {
  async function backUpIfDue(): Promise<void> {
    if (listBackups(folder.backups).some(({ takenAt }) => Math.abs(Date.now() - takenAt) < HOUR_MS)) return;
    await takeBackup(folder, 'hourly');
    for (const { path } of expendable(listBackups(folder.backups))) rmSync(path);
  }
  const timer = setInterval(() => backUpIfDue().catch(onFault), 5 * MINUTE_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
