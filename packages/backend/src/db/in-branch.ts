import { type RawBuilder, type SqlBool, sql } from 'kysely';

/** For rows that are looked up by a list of keys. The `|| ''` keeps SQLite off the branch's index, which holds them all. */
export function inBranch(table: 'items' | 'orders', branchId: string): RawBuilder<SqlBool> {
  return sql`${sql.id(table, 'branchId')} || '' = ${branchId}`;
}
