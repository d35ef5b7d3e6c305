import { accessSync, constants, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import { codeOf, OperatorError } from '../operator-error';

export type DataKind = 'real' | 'demo';

export interface DataFolder {
  path: string;
  database: string;
  backups: string;
  lock: string;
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
  };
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
