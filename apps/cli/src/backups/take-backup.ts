import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import type { BackupFault, BackupReason } from '@garson/domain';
import type { DataFolder } from '../data/data-folder';
import { causeOf, codeOf, OperatorError } from '../operator-error';
import { backupPath, unfinishedPath } from './backup-files';

const FAULT_CODES: [BackupFault, RegExp][] = [
  ['diskFull', /^(ENOSPC|EDQUOT|SQLITE_FULL)/],
  ['damaged', /^SQLITE_(CORRUPT|NOTADB)/],
  ['unwritable', /^(E[A-Z]+$|SQLITE_(CANTOPEN|IOERR|READONLY))/],
];

export function faultOf(error: unknown): BackupFault {
  const code = codeOf(error instanceof OperatorError ? error.cause : error) ?? '';
  return FAULT_CODES.find(([, codes]) => codes.test(code))?.[0] ?? 'unknown';
}

const SYNC_EVERY_MS = 10;

/** Left to the system, gigabytes of a new file go to the disk at once, and each order's own sync waits behind them. */
async function syncedAsWritten(path: string, write: () => Promise<unknown>): Promise<void> {
  const file = await open(path, 'wx');
  let isWriting = true;
  async function keepSyncing(): Promise<void> {
    while (isWriting) await sleep(SYNC_EVERY_MS).then(() => file.datasync());
  }
  const writing = write().finally(() => {
    isWriting = false;
  });
  await Promise.all([writing, keepSyncing()]).finally(() => file.close());
}

/** Copies the database on a thread of its own, and resolves with the copy's path. */
export async function takeBackup(folder: DataFolder, reason: BackupReason): Promise<string> {
  const target = backupPath(folder.backups, Date.now(), reason);
  try {
    mkdirSync(folder.backups, { recursive: true });
    const unfinished = unfinishedPath(target);
    const argv = [folder.database, target, unfinished];
    await syncedAsWritten(unfinished, () =>
      once(new Worker(new URL('./backup-worker.js', import.meta.url), { argv }), 'exit'),
    );
    return target;
  } catch (cause) {
    throw new OperatorError(`${folder.backups} klasörüne yedek alınamadı: ${causeOf(cause)}`, { cause });
  }
}
