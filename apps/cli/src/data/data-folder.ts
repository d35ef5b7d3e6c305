import { accessSync, constants, existsSync, mkdirSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import { codeOf, OperatorError } from '../operator-error';

export type DataKind = 'real' | 'demo';

export interface DataFolder {
  path: string;
  database: string;
  backups: string;
  /** Held by whoever serves or replaces the database. */
  lock: string;
  /** Held by a restore, which asks the server to stand aside. */
  restoreLock: string;
}

export function dataOption(): Option {
  return new Option('--data <klasör>', 'verilerin durduğu klasör');
}

/** The folder named by `--data`, or else one outside the package, which an upgrade leaves alone. */
export function dataFolderOf(named: string | undefined, kind: DataKind = 'real'): DataFolder {
  const home = process.env.GARSON_HOME || join(homedir(), '.garson-pos');
  const path = resolve(named ?? join(home, kind === 'demo' ? 'data-demo' : 'data'));
  return {
    path,
    database: join(path, 'garson.sqlite'),
    backups: join(path, 'backups'),
    lock: join(path, 'server.lock'),
    restoreLock: join(path, 'restore.lock'),
  };
}

/** For a command that writes files of its own beside the SQLite database. */
export function sqliteFolderOf(named: string | undefined): DataFolder {
  if (process.env.DATABASE_URL) {
    throw new OperatorError(
      'DATABASE_URL tanımlı, ama bu komut yalnız SQLite içindir. PostgreSQL için pg_dump ve pg_restore kullanın.',
    );
  }
  return assertOwnFolder(dataFolderOf(named));
}

/** Files are private to whoever writes them, so the server's own user could not open what root left there. */
export function assertOwnFolder(folder: DataFolder): DataFolder {
  const owner = existsSync(folder.path) ? statSync(folder.path).uid : 0;
  if (process.getuid?.() !== 0 || owner === 0) return folder;
  throw new OperatorError(`${folder.path} başka bir kullanıcının. Komutu onunla çalıştırın: sudo -u '#${owner}' …`);
}

export function ensureWritable(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw unwritable(folder, error);
  }
}

export function unwritable(folder: string, error: unknown): OperatorError {
  return new OperatorError(
    `${folder} klasörüne yazılamıyor (${codeOf(error)}); izinlerine bakın ya da başka bir klasör seçin.`,
  );
}
