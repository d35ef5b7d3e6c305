// A restore takes the restore lock. The server sees that, finishes what is in flight and lets go of the database, and
// starts afresh once the lock is free. So nothing that it had cached outlives the data, and a restore that is killed
// half way cannot leave the restaurant without its server.
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../operator-error';
import type { DataFolder } from './data-folder';
import { type Lock, tryLock } from './folder-lock';

const LOOK_EVERY_MS = 200;
/** The server holds the restore lock for an instant each time that it looks. */
const GLANCE_MS = 2000;
const STAND_ASIDE_MS = 60_000;

function claimRestore(folder: DataFolder): Lock {
  const lock = tryLock(folder.restoreLock, GLANCE_MS);
  if (!lock) throw new OperatorError('Bu klasörde başka bir geri yükleme sürüyor; bitmesini bekleyin.');
  return lock;
}

/** Runs `work` while no server has the database open. */
export function withServerAside<Value>(folder: DataFolder, work: () => Value): Value {
  const restoring = claimRestore(folder);
  let serving: Lock | null = null;
  try {
    serving = tryLock(folder.lock, STAND_ASIDE_MS);
    if (!serving) throw new OperatorError('Çalışan sunucu veritabanını bırakmadı. Onu kapatıp yeniden deneyin.');
    return work();
  } finally {
    serving?.release();
    restoring.release();
  }
}

function isRestoring(folder: DataFolder): boolean {
  if (!existsSync(folder.restoreLock)) return false;
  try {
    const lock = tryLock(folder.restoreLock);
    lock?.release();
    return lock === null;
  } catch {
    // Trouble with this file is no reason to stop serving.
    return false;
  }
}

async function until(condition: () => boolean, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && !condition()) await sleep(LOOK_EVERY_MS, undefined, { signal }).catch(() => {});
}

export function untilRestoreBegins(folder: DataFolder, signal: AbortSignal): Promise<void> {
  return until(() => isRestoring(folder), signal);
}

export function untilRestoreEnds(folder: DataFolder, signal: AbortSignal): Promise<void> {
  return until(() => !isRestoring(folder), signal);
}
