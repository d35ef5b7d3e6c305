import {
  type Database,
  type DatabaseSource,
  FORMAT_VERSION,
  migrate,
  openDatabase,
  readInstallation,
  UnusableDatabase,
} from '@garson/backend';
import { takeBackup } from '../backups/take-backup';
import { type DataFolder, type DataKind, ensureWritable } from '../data/data-folder';
import { tryLock } from '../data/folder-lock';
import { causeOf, OperatorError } from '../operator-error';

export interface Store {
  source: DatabaseSource;
  database: Database;
  close(): Promise<void>;
}

/** PostgreSQL if `DATABASE_URL` is set, otherwise the folder's file. */
export function sourceOf(folder: DataFolder): DatabaseSource {
  const url = process.env.DATABASE_URL;
  return url ? { url } : { file: folder.database };
}

/** Claims, opens and migrates the database. */
export async function openStore(folder: DataFolder, kind: DataKind): Promise<Store> {
  const source = sourceOf(folder);
  const inFolder = 'file' in source;
  if (inFolder) ensureWritable(folder.path);
  const lock = inFolder ? tryLock(folder) : undefined;
  if (lock === null)
    throw new OperatorError(`${folder.path} klasörünü başka bir Garson POS sunucusu kullanıyor; önce onu kapatın.`);

  let database: Database | undefined;
  const close = async (): Promise<void> => {
    await database?.close();
    lock?.release();
  };
  try {
    database = await openDatabase(source);
    const found = await readInstallation(database.dialect, database.db);
    if (inFolder && found && found.formatVersion < FORMAT_VERSION) await takeBackup(folder, 'before-upgrade');
    await migrate(database, kind);
    return { source, database, close };
  } catch (error) {
    await close();
    throw new OperatorError(
      error instanceof UnusableDatabase ? error.message : `Veritabanı açılamadı: ${causeOf(error)}`,
    );
  }
}
