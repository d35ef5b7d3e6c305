// Orders wait while a menu is written, so thousands of items go in as one JSON object, keyed by id, that the
// database takes apart itself. Both databases have `json_each` and the arrow operators.
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Db, Row } from '../db/schema';

const COLUMN_TYPES = {
  categoryId: 'text',
  stationId: 'text',
  photoId: 'text',
  name: 'text',
  price: 'bigint',
  vatRate: 'bigint',
  course: 'bigint',
  description: 'text',
  ingredients: 'text',
  allergens: 'json',
  calories: 'bigint',
  alcohol: 'boolean',
  pork: 'boolean',
  sort: 'bigint',
} as const;

/** An undefined column is not written. */
export type ItemColumns = Partial<Pick<Row<'items'>, keyof typeof COLUMN_TYPES>>;

export interface PackedItems {
  source: RawBuilder<unknown>;
  columns: Record<'name' | 'given' | 'value', RawBuilder<unknown>>[];
}

export function packItems(items: ReadonlyMap<string, ItemColumns>): PackedItems {
  const json = JSON.stringify(Object.fromEntries(items));
  const used = Object.entries(COLUMN_TYPES).filter(([column]) => json.includes(`"${column}":`));
  return {
    source: sql`json_each(${json}) as file`,
    columns: used.map(([column, type]) => {
      const text = sql`file.value ->> ${sql.lit(column)}`;
      // A cast to `json` would be a cast to a number in SQLite, and `->` alone gives JSON's null in place of SQL's.
      const given = sql`file.value -> ${sql.lit(column)}`;
      const value =
        type === 'json' ? sql`case when ${text} is not null then ${given} end` : sql`cast(${text} as ${sql.raw(type)})`;
      return { name: sql.id(column), given, value };
    }),
  };
}

/** For items that are looked up by id. The `|| ''` keeps SQLite off the branch's index, which would scan them all. */
export function inBranch(branchId: string): RawBuilder<SqlBool> {
  return sql`items."branchId" || '' = ${branchId}`;
}

export async function insertItems(db: Db, branchId: string, { source, columns }: PackedItems): Promise<void> {
  if (columns.length === 0) return;
  await sql`insert into items (id, "branchId", ${sql.join(columns.map(({ name }) => name))})
    select file.key, ${branchId}, ${sql.join(columns.map(({ value }) => value))} from ${source}`.execute(db);
}

/** Returns how many of the items were found in the branch. */
export async function updateItems(db: Db, branchId: string, { source, columns }: PackedItems): Promise<number> {
  if (columns.length === 0) return 0;
  const assignments = columns.map(
    ({ name, given, value }) => sql`${name} = case when ${given} is null then ${name} else ${value} end`,
  );
  const { numAffectedRows } = await sql`update items set ${sql.join(assignments)} from ${source}
    where items.id = file.key and ${inBranch(branchId)} and items."archivedAt" is null`.execute(db);
  return Number(numAffectedRows);
}
