import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import type { BackupFault, BackupReason } from '@garson/domain';
import type { DataFolder } from '../data/data-folder';
import { causeOf, codeOf, OperatorError } from '../operator-error';
import { backupPath } from './backup-files';

const FAULT_CODES: [BackupFault, RegExp][] = [
  ['diskFull', /^(ENOSPC|EDQUOT|SQLITE_FULL)/],
  ['damaged', /^SQLITE_(CORRUPT|NOTADB)/],
  ['unwritable', /^(E[A-Z]+$|SQLITE_(CANTOPEN|IOERR|READONLY))/],
];

export function faultOf(error: unknown): BackupFault {
  const code = codeOf(error instanceof OperatorError ? error.cause : error) ?? '';
  return FAULT_CODES.find(([, codes]) => codes.test(code))?.[0] ?? 'unknown';
}

/** Copies the database on a thread of its own, and resolves with the copy's path. */
export async function takeBackup(folder: DataFolder, reason: BackupReason): Promise<string> {
  const target = backupPath(folder.backups, Date.now(), reason);
  try {
    mkdirSync(folder.backups, { recursive: true });
    await once(new Worker(new URL('./backup-worker.js', import.meta.url), { argv: [folder.database, target] }), 'exit');
    return target;
  } catch (cause) {
    throw new OperatorError(`${folder.backups} klasörüne yedek alınamadı: ${causeOf(cause)}`, { cause });
  }
}
