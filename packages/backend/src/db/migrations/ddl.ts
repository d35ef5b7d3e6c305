import type { Database } from '../database';

/** The statements that take a database from the format before to this one. */
export type Migration = (dialect: Database['dialect']) => string[];

export const KEY = 'text not null primary key';
export const TEXT = 'text not null';
export const INT = 'bigint not null';
export const BOOLEAN = 'boolean not null';
export const JSON_VALUE = 'json not null';

export function mayRefer(table: string): string {
  return `text references "${table}" (id)`;
}

export function refers(table: string): string {
  return `${mayRefer(table)} not null`;
}

export const IN_BRANCH = { id: KEY, branchId: refers('branches') };

export function table(name: string, columns: Record<string, string>, ...constraints: string[]): string {
  const definitions = Object.entries(columns).map(([column, definition]) => `"${column}" ${definition}`);
  return `create table "${name}" (${[...definitions, ...constraints].join(', ')})`;
}

/** Has SQLite keep a table's small rows in its key's own tree, which spares every commit a page per table. */
export function clustered(dialect: Database['dialect'], createTable: string): string {
  return dialect === 'sqlite' ? `${createTable} without rowid` : createTable;
}

/** SQLite uses a partial index only for a query that spells its condition out, so conditions are null tests. */
export function index(
  tableName: string,
  columns: string[],
  { where, unique }: { where?: string; unique?: true } = {},
): string {
  const name = [tableName, ...columns].join('_');
  const list = columns.map((column) => `"${column}"`).join(', ');
  return `create ${unique ? 'unique ' : ''}index "${name}" on "${tableName}" (${list})${where ? ` where ${where}` : ''}`;
}
