import { closeSync, existsSync, fsyncSync, openSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Installation } from '@garson/backend';
import Database from 'better-sqlite3';

/** Opens a file with no pragma, which leaves it as it is unless `use` writes. */
export function withFile<Value>(
  file: string,
  use: (db: Database.Database) => Value,
  { readonly = false }: { readonly?: boolean } = {},
): Value {
  const db = new Database(file, { readonly, fileMustExist: true });
  try {
    return use(db);
  } finally {
    db.close();
  }
}

/** The format and kind of a database file, or undefined if it is missing or holds no database of ours. */
export function installationIn(file: string): Installation | undefined {
  if (!existsSync(file)) return undefined;
  return withFile(file, (db) =>
    db.prepare("select 1 from sqlite_master where name = 'installation'").get()
      ? db.prepare<[], Installation>('select "formatVersion", kind from installation').get()
      : undefined,
  );
}

function sync(path: string, mode: 'r' | 'r+'): void {
  const descriptor = openSync(path, mode);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Gives a file its name only once it is on disk, so that a power cut leaves either all of it or none. */
export function putInPlace(unfinished: string, target: string): void {
  sync(unfinished, 'r+');
  renameSync(unfinished, target);
  // Windows cannot open a folder, and NTFS journals new names by itself.
  if (process.platform !== 'win32') sync(dirname(target), 'r');
}
