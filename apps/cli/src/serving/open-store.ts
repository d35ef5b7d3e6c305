import { chmodSync, existsSync } from 'node:fs';
import {
  assertUsable,
  type Database,
  type DatabaseSource,
  FORMAT_VERSION,
  type Installation,
  migrate,
  openDatabase,
  readInstallation,
  UnusableDatabase,
} from '@garson/backend';
import { faultOf, takeBackup } from '../backups/take-backup';
import { type DataFolder, type DataKind, ensureWritable } from '../data/data-folder';
import { type Lock, tryLock } from '../data/folder-lock';
import { installationIn } from '../data/sqlite-file';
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

function cannotOpen(error: unknown): Error {
  if (error instanceof UnusableDatabase || error instanceof OperatorError) return error;
  const advice = faultOf(error) === 'damaged' ? '. Dosya bozuk; bir yedeğe dönmek için: garson-pos restore' : '';
  return new OperatorError(`Veritabanı açılamadı: ${causeOf(error)}${advice}`);
}

function inspect(folder: DataFolder): Installation | undefined {
  try {
    return installationIn(folder.database);
  } catch (error) {
    throw cannotOpen(error);
  }
}

export function kindIn(folder: DataFolder): DataKind | undefined {
  return inspect(folder)?.kind;
}

export function claimFolder(folder: DataFolder): Lock {
  ensureWritable(folder.path);
  const lock = tryLock(folder.lock);
  if (lock) return lock;
  throw new OperatorError(`${folder.path} klasörünü başka bir Garson POS sunucusu kullanıyor; önce onu kapatın.`);
}

/** Looks before anything is written, so that a file that is refused stays exactly as it was. */
async function prepareFile(folder: DataFolder, kind: DataKind | undefined): Promise<void> {
  ensureWritable(folder.path);
  const found = inspect(folder);
  if (!found) return;
  assertUsable(found, kind ?? found.kind);
  // A file that was copied here by hand may be open to everyone, and SQLite gives its log the same mode.
  for (const file of ['', '-wal', '-shm'].map((suffix) => folder.database + suffix).filter(existsSync))
    chmodSync(file, 0o600);
  if (found.formatVersion < FORMAT_VERSION)
    console.error(`Veritabanı güncelleniyor. Önceki hâlinin yedeği: ${await takeBackup(folder, 'before-upgrade')}`);
}

/** Opens a database in today's format. Without a `kind` it takes either, and marks an empty one as real. */
export async function openMigrated(folder: DataFolder, source: DatabaseSource, kind?: DataKind): Promise<Database> {
  let database: Database | undefined;
  try {
    if ('file' in source) await prepareFile(folder, kind);
    database = await openDatabase(source);
    await migrate(database, kind ?? (await readInstallation(database.dialect, database.db))?.kind ?? 'real');
    return database;
  } catch (error) {
    await database?.close();
    throw cannotOpen(error);
  }
}

/** Claims, opens and migrates the database, for a server. */
export async function openStore(folder: DataFolder, kind: DataKind): Promise<Store> {
  const source = sourceOf(folder);
  const lock = 'file' in source ? claimFolder(folder) : undefined;
  const database = await openMigrated(folder, source, kind).catch((error: unknown) => {
    lock?.release();
    throw error;
  });
  return { source, database, close: () => database.close().finally(lock?.release) };
}

/** For a command that works beside a running server. It migrates only a file that no server is using. */
export async function withDatabase<Value>(
  folder: DataFolder,
  work: (database: Database) => Promise<Value>,
  kind?: DataKind,
): Promise<Value> {
  const source = sourceOf(folder);
  const isOld = 'file' in source && (inspect(folder)?.formatVersion ?? FORMAT_VERSION) < FORMAT_VERSION;
  const lock = isOld ? claimFolder(folder) : undefined;
  const database = await openMigrated(folder, source, kind).finally(lock?.release);
  return work(database).finally(() => database.close());
}
