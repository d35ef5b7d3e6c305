import { CompiledQuery, type Insertable } from 'kysely';
import type { Db, Schema } from './schema';

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 250;

const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** Inserts any number of rows, none included. A column that no row fills gets its default. */
export async function insertRows<Table extends keyof Schema>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Schema[Table]>[],
): Promise<void> {
  const filled = new Set<string>();
  for (const row of rows) for (const column in row) if (Reflect.get(row, column) !== undefined) filled.add(column);
  const columns = [...filled];
  const into = `insert into ${quoted(table)} (${columns.map(quoted).join()}) values `;

  // Written out here because an order is mostly inserts, and the query builder would take five times as long.
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const values: unknown[] = [];
    const tuples = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => `(${columns.map((column) => `$${values.push(Reflect.get(row, column) ?? null)}`).join()})`);
    await db.executeQuery(CompiledQuery.raw(into + tuples.join(), values));
  }
}
