import { existsSync, rmSync } from 'node:fs';
import { assertUsable } from '@garson/backend';
import { type DataFolder, ensureWritable } from '../data/data-folder';
import { withServerAside } from '../data/handover';
import { installationIn, putInPlace, withFile } from '../data/sqlite-file';
import { causeOf, OperatorError } from '../operator-error';
import { unfinishedPath } from './backup-files';
import { copyDatabase } from './copy-database';
import { setAside, settle } from './set-aside';
import { faultOf } from './take-backup';

const LIVE_SESSIONS = `
  select sessions.id from sessions join users on users.id = "userId" where "endedAt" is null and active`;

/** The database that a restore replaces may be missing or damaged; that is often the reason for it. */
function ifReadable<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

/** Makes a checked copy of the backup beside the database, while the server goes on serving. */
function stage(backup: string, staged: string, folder: DataFolder): void {
  try {
    copyDatabase(backup, staged);
  } catch (error) {
    if (faultOf(error) !== 'damaged') throw error;
    throw new OperatorError(`${backup} bozuk ya da bir yedek değil (${causeOf(error)}). Başka bir yedek seçin.`);
  }
  const found = installationIn(staged);
  if (!found) throw new OperatorError(`${backup} bir Garson POS yedeği değil.`);
  assertUsable(found, found.kind);
  if (found.kind !== (ifReadable(() => installationIn(folder.database)) ?? found).kind) {
    throw new OperatorError('Demo ile gerçek bir işletme birbirinin yerine yüklenemez. --data seçeneğine bakın.');
  }
}

/** A phone that was signed out after the backup, perhaps for being stolen, must not come back with it. */
function endSessionsSinceEnded(staged: string, folder: DataFolder): void {
  const live = ifReadable(() => withFile(folder.database, (db) => db.prepare(LIVE_SESSIONS).pluck().all())) ?? [];
  withFile(staged, (db) =>
    db
      .prepare(
        'update sessions set "endedAt" = ? where "endedAt" is null and id not in (select value from json_each(?))',
      )
      .run(Date.now(), JSON.stringify(live)),
  );
}

/** Puts a backup in the database's place, and returns where what it replaced is kept. */
export function restore(backup: string, folder: DataFolder): string | undefined {
  if (!existsSync(backup)) throw new OperatorError(`${backup} bulunamadı.`);
  ensureWritable(folder.path);
  const staged = unfinishedPath(folder.database);
  try {
    stage(backup, staged, folder);
    return withServerAside(folder, () => {
      const replacing = existsSync(folder.database);
      if (replacing) settle(folder);
      endSessionsSinceEnded(staged, folder);
      // A log with no database would be played into the restored one, so it is set aside too.
      const kept = setAside(folder, 'before-restore');
      putInPlace(staged, folder.database);
      return replacing ? kept : undefined;
    });
  } finally {
    rmSync(staged, { force: true });
  }
}
