import type { Db } from '../db/schema';
import { reordered } from '../menu/order';

export async function saveOrder(
  db: Db,
  table: 'categories' | 'areas' | 'tables' | 'stations',
  rows: readonly { id: string; sort: number }[],
  wanted: readonly string[],
  what: string,
): Promise<void> {
  const stored = new Map(rows.map(({ id, sort }) => [id, sort]));
  for (const [sort, id] of reordered(rows, wanted, what).entries()) {
    if (stored.get(id) !== sort) await db.updateTable(table).set({ sort }).where('id', '=', id).execute();
  }
}
