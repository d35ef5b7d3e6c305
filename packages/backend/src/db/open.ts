import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** A SQLite file or a PostgreSQL URL. */
export type DatabaseSource = { file: string } | { url: string };

export async function openDatabase(
  source: DatabaseSource,
  { readonly = false }: { readonly?: boolean } = {},
): Promise<Database> {
  return 'file' in source
    ? openSqlite(source.file, { readonly })
    : openPostgres(source.url, readonly ? { poolSize: 2, heavy: true } : {});
}
