import type { InsertObject } from 'kysely';
import type { Db, Schema } from './schema';

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 250;

/** Inserts any number of rows, none included. */
export async function insertRows<Table extends keyof Schema>(
  db: Db,
  table: Table,
  rows: readonly InsertObject<Schema, Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .execute();
  }
}
