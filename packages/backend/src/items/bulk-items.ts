// Orders wait while a menu is written, and building a statement takes longer than running it. So statements for
// many items are built apart from being run, and an import builds its own before it takes the lock.
import { groupBy } from '@garson/domain';
import { type CompiledQuery, type RawBuilder, sql } from 'kysely';
import { inBranch } from '../db/in-branch';
import type { Db, Row } from '../db/schema';

/** Keeps a statement under both databases' limits on parameters, and quick to build. */
const ITEMS_PER_STATEMENT = 250;

/** An undefined column is not written. */
export type ItemColumns = Partial<Omit<Row<'items'>, 'id' | 'branchId' | 'archivedAt'>>;
export type ItemWrite = ItemColumns & { id: string };

/** Items that set the same columns, a statement's worth at a time. */
function* batches(items: readonly ItemWrite[]): Generator<{ columns: string[]; values: RawBuilder<unknown> }> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STATEMENT) {
    const given = items
      .slice(start, start + ITEMS_PER_STATEMENT)
      .map((item) => Object.entries(item).filter(([, value]) => value !== undefined));
    for (const alike of groupBy(given, (entries) => entries.map(([column]) => column).join()).values()) {
      const rows = alike.map((entries) =>
        entries.map(([, value]) => (Array.isArray(value) ? JSON.stringify(value) : value)),
      );
      yield {
        columns: alike[0].map(([column]) => column),
        values: sql.join(rows.map((row) => sql`(${sql.join(row)})`)),
      };
    }
  }
}

export function* itemInserts(db: Db, branchId: string, items: readonly ItemWrite[]): Generator<CompiledQuery> {
  for (const { columns, values } of batches(items.map((item) => ({ ...item, branchId })))) {
    yield sql`insert into items (${sql.join(columns.map((column) => sql.id(column)))}) values ${values}`.compile(db);
  }
}

export function* itemUpdates(db: Db, branchId: string, items: readonly ItemWrite[]): Generator<CompiledQuery> {
  for (const { columns, values } of batches(items)) {
    // Both databases name the columns of `values` so. Its first row matches nothing, and tells PostgreSQL the types.
    const given = (column: string): RawBuilder<unknown> => sql.id('given', `column${columns.indexOf(column) + 1}`);
    const types = columns.map((column) => sql`(select ${sql.id(column)} from items limit 0)`);
    const assignments = columns
      .filter((column) => column !== 'id')
      .map((column) => sql`${sql.id(column)} = ${given(column)}`);
    if (assignments.length === 0) continue;
    yield sql`update items set ${sql.join(assignments)} from (values (${sql.join(types)}), ${values}) as given
      where items.id = ${given('id')} and ${inBranch('items', branchId)} and items."archivedAt" is null`.compile(db);
  }
}

/** Returns how many items were written. */
export async function writeItems(db: Db, statements: Iterable<CompiledQuery>): Promise<number> {
  let count = 0;
  for (const statement of statements) count += Number((await db.executeQuery(statement)).numAffectedRows);
  return count;
}
