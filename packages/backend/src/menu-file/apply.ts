import type { MenuImportPlan } from '@garson/contract';
import { defaultVatRate, foldText, Refusal } from '@garson/domain';
import { type RawBuilder, sql } from 'kysely';
import { audit } from '../core/audit';
import type { BranchWriting, StaffWriting } from '../core/context';
import { insertRows } from '../db/insert-rows';

type PlannedItem = Partial<MenuImportPlan['added'][number]>;

/** The id for each name, in categories or stations. What the branch lacks is added at the end of its list. */
async function idsByName(
  { db, branch, newId }: BranchWriting,
  table: 'categories' | 'stations',
  wanted: (string | null | undefined)[],
): Promise<Map<string | null | undefined, string>> {
  const rows = await db
    .selectFrom(table)
    .select(['id', 'name', 'sort'])
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort', 'desc')
    .execute();
  const known = new Map(rows.map(({ id, name }) => [foldText(name), id]));
  const ids = new Map<string | null | undefined, string>();
  const missing: { id: string; branchId: string; name: string; sort: number; hasScreen?: true }[] = [];
  for (const name of new Set(wanted)) {
    if (!name) continue;
    const id = known.get(foldText(name)) ?? newId();
    if (!known.has(foldText(name))) {
      const row = { id, branchId: branch.id, name, sort: (rows[0]?.sort ?? -1) + 1 + missing.length };
      missing.push(table === 'stations' ? { ...row, hasScreen: true } : row);
    }
    known.set(foldText(name), id);
    ids.set(name, id);
  }
  await insertRows(db, table, missing);
  return ids;
}

const COLUMN_TYPES = {
  categoryId: 'text',
  stationId: 'text',
  name: 'text',
  price: 'bigint',
  vatRate: 'bigint',
  description: 'text',
  ingredients: 'text',
  allergens: 'json',
  calories: 'bigint',
  alcohol: 'boolean',
  pork: 'boolean',
  sort: 'bigint',
} as const;

/**
 * Orders wait while this transaction runs, so thousands of items go in as one JSON object, keyed by id, that the
 * database takes apart itself. Both databases have `json_each` and the arrow operators.
 */
function bulk(rows: [id: string, item: object][]): {
  source: RawBuilder<unknown>;
  columns: { name: RawBuilder<unknown>; given: RawBuilder<unknown>; value: RawBuilder<unknown> }[];
} {
  const used = Object.entries(COLUMN_TYPES).filter(([column]) =>
    rows.some(([, item]) => Reflect.get(item, column) !== undefined),
  );
  const members = rows.map(([id, item]) => `${JSON.stringify(id)}:${JSON.stringify(item)}`);
  return {
    source: sql`json_each(${`{${members.join()}}`}) as file`,
    columns: used.map(([column, type]) => {
      const given = sql`file.value -> ${sql.lit(column)}`;
      const value = type === 'json' ? given : sql`cast(file.value ->> ${sql.lit(column)} as ${sql.raw(type)})`;
      return { name: sql.id(column), given, value };
    }),
  };
}

export async function applyImport(
  context: StaffWriting,
  { menuVersion, added, changed }: MenuImportPlan,
): Promise<void> {
  const { db, branch, newId } = context;
  // Taking the lock for this very command has raised the version once.
  if (branch.setupVersion !== menuVersion + 1) {
    throw new Refusal(
      'menuChanged',
      'Önizlemeden sonra menü değişti. Hiçbir şey aktarılmadı; yeni önizlemeye bakıp yeniden deneyin.',
    );
  }
  const planned: PlannedItem[] = [...added, ...changed];
  if (planned.length === 0) return;

  const categoryIds = await idsByName(
    context,
    'categories',
    planned.map(({ category }) => category),
  );
  const stationIds = await idsByName(
    context,
    'stations',
    planned.map(({ station }) => station),
  );
  const withIds = (item: PlannedItem): object => ({
    ...item,
    category: undefined,
    station: undefined,
    categoryId: categoryIds.get(item.category),
    stationId: item.station && stationIds.get(item.station),
  });

  if (added.length > 0) {
    const { last } = await db
      .selectFrom('items')
      .select(sql<number>`coalesce(max(sort), -1)`.as('last'))
      .where('branchId', '=', branch.id)
      .executeTakeFirstOrThrow();
    const { source, columns } = bulk(
      added.map((item, index) => {
        const { alcohol = false, description = '', vatRate = defaultVatRate(alcohol) } = item;
        return [newId(), Object.assign(withIds(item), { alcohol, description, vatRate, sort: last + 1 + index })];
      }),
    );
    await sql`insert into items (id, "branchId", ${sql.join(columns.map(({ name }) => name))})
      select file.key, ${branch.id}, ${sql.join(columns.map(({ value }) => value))} from ${source}`.execute(db);
  }

  const { source, columns } = bulk(changed.map(({ itemId, ...item }) => [itemId, withIds(item)]));
  if (columns.length > 0) {
    const assignments = columns.map(
      ({ name, given, value }) => sql`${name} = case when ${given} is null then ${name} else ${value} end`,
    );
    const { numAffectedRows } = await sql`update items set ${sql.join(assignments)} from ${source}
      where items.id = file.key and items."branchId" = ${branch.id} and items."archivedAt" is null`.execute(db);
    if (Number(numAffectedRows) !== changed.length)
      throw new Refusal('notFound', 'Değiştirilecek ürünlerden biri bulunamadı.');
  }

  await audit(context, {
    action: 'menuChanged',
    detail: `Dosyadan aktarıldı: ${added.length} yeni, ${changed.length} değişen ürün`,
  });
}
