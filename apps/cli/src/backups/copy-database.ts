import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';

const UNFINISHED_SUFFIX = '.unfinished';

/**
 * Copies one consistent moment of a database, while others go on writing to it. The copy gets its name only once it
 * has been checked and is on disk. This blocks its thread for as long as it takes.
 */
export function copyDatabase(source: string, target: string): void {
  const unfinished = `${target}.${randomUUID()}${UNFINISHED_SUFFIX}`;
  try {
    reading(source, (db) => db.prepare('VACUUM INTO ?').run(unfinished));
    const verdict = reading(unfinished, (db) => db.pragma('quick_check(1)', { simple: true }));
    if (verdict !== 'ok') throw new Error(String(verdict));
    flush(unfinished);
    renameSync(unfinished, target);
  } finally {
    rmSync(unfinished, { force: true });
  }
}

function reading<T>(file: string, read: (db: Database.Database) => T): T {
  const db = new Database(file, { readonly: true, fileMustExist: true });
  try {
    return read(db);
  } finally {
    db.close();
  }
}

function flush(file: string): void {
  const descriptor = openSync(file, 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
