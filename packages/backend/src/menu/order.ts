import { sql } from 'kysely';
import type { BranchReading } from '../core/context';
import { found } from '../core/not-found';

/** The `sort` that puts a new row after all the others. */
export async function nextSort(
  { db, branch }: Pick<BranchReading, 'db' | 'branch'>,
  table: 'categories' | 'stations' | 'items' | 'areas' | 'tables',
): Promise<number> {
  const { sort } = await db
    .selectFrom(table)
    .select(sql<number>`coalesce(max(sort) + 1, 0)`.as('sort'))
    .where('branchId', '=', branch.id)
    .executeTakeFirstOrThrow();
  return sort;
}

/** The wanted order, followed by whatever was added while it was being arranged. */
export function reordered(current: readonly { id: string }[], wanted: readonly string[], what: string): string[] {
  const known = new Map(current.map(({ id }) => [id, id]));
  return [...new Set([...wanted.map((id) => found(known.get(id), what)), ...known.keys()])];
}
