import { PREMISES_LIMITS, Refusal } from '@garson/domain';
import { audit } from '../core/audit';
import type { BranchReading, Handlers, StaffWriting } from '../core/context';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import type { Row } from '../db/schema';
import { findListed } from '../menu/listed';
import { nextSort } from '../menu/order';
import { assertAtMost, assertNamesFree, listOf } from './names';
import { saveOrder } from './order';

type Table = Row<'tables'>;

export function recordLayout(context: StaffWriting, detail: string): Promise<void> {
  return audit(context, { action: 'layoutChanged', detail });
}

export function loadTables({ db, branch }: BranchReading, areaId?: string): Promise<Table[]> {
  const tables = db
    .selectFrom('tables')
    .selectAll()
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id');
  return (areaId ? tables.where('areaId', '=', areaId) : tables).execute();
}

const labelsOf = (tables: readonly Table[]): string[] => tables.map(({ label }) => label);

/** A kitchen card names the table alone, so a label is unique in the whole branch. */
export async function addTables(context: StaffWriting, areaId: string, labels: readonly string[]): Promise<string[]> {
  const tables = await loadTables(context);
  assertAtMost(PREMISES_LIMITS.tables, tables.length + labels.length, 'masa');
  assertNamesFree('masa', labels, labelsOf(tables));
  const firstSort = await nextSort(context, 'tables');
  const rows = labels.map((label, index) => ({
    id: context.newId(),
    branchId: context.branch.id,
    areaId,
    label,
    token: context.newToken(),
    sort: firstSort + index,
  }));
  await insertRows(context.db, 'tables', rows);
  return rows.map(({ id }) => id);
}

async function assertUnused({ db, branch }: BranchReading, tables: readonly Table[]): Promise<void> {
  const ids = tables.map(({ id }) => id);
  const uses = [
    {
      rows: db.selectFrom('visits').select('tableId').where('tableId', 'in', ids).where('closedAt', 'is', null),
      cause: 'açık adisyonu var. Önce hesabı kapatın ya da başka masaya taşıyın',
    },
    {
      rows: db.selectFrom('orders').select('tableId').where('branchId', '=', branch.id).where('decidedAt', 'is', null),
      cause: 'onay bekleyen QR siparişi var. Önce onaylayın ya da reddedin',
    },
    {
      rows: db
        .selectFrom('requests')
        .select('tableId')
        .where('branchId', '=', branch.id)
        .where('handledAt', 'is', null),
      cause: 'bekleyen bir çağrısı var. Önce çağrıyla ilgilenin',
    },
  ];
  for (const { rows, cause } of uses) {
    const used = new Set((await rows.execute()).map(({ tableId }) => tableId));
    const labels = labelsOf(tables.filter(({ id }) => used.has(id)));
    if (labels.length > 0) throw new Refusal('tableOccupied', `${listOf(labels)} kaldırılamaz: ${cause}.`);
  }
}

export async function removeTables(context: StaffWriting, tables: readonly Table[]): Promise<void> {
  if (tables.length === 0) return;
  await assertUnused(context, tables);
  const ids = tables.map(({ id }) => id);
  await context.db.updateTable('tables').set({ archivedAt: context.now }).where('id', 'in', ids).execute();
}

async function findTable(context: BranchReading, tableId: string): Promise<{ table: Table; others: Table[] }> {
  const tables = await loadTables(context);
  const table = found(
    tables.find(({ id }) => id === tableId),
    'Masa',
  );
  return { table, others: tables.filter((other) => other !== table) };
}

export const tableHandlers = {
  async 'tables.create'(context, { areaId, labels }) {
    const area = await findListed(context, 'areas', areaId);
    const tableIds = await addTables(context, areaId, labels);
    await recordLayout(context, `${area.name} bölgesine masa eklendi: ${listOf(labels)}`);
    return { tableIds };
  },

  async 'tables.update'(context, { tableId, ...input }) {
    const { table, others } = await findTable(context, tableId);
    const { label = table.label, areaId = table.areaId } = input;
    const update = context.db.updateTable('tables').where('id', '=', tableId);
    if (label !== table.label) {
      assertNamesFree('masa', [label], labelsOf(others));
      await update.set({ label }).execute();
      await recordLayout(context, `Masanın adı değişti: ${table.label} → ${label}`);
    }
    if (areaId !== table.areaId) {
      const area = await findListed(context, 'areas', areaId);
      await update.set({ areaId, sort: await nextSort(context, 'tables') }).execute();
      await recordLayout(context, `${label}, ${area.name} bölgesine alındı`);
    }
    return {};
  },

  async 'tables.reorder'(context, { areaId, tableIds }) {
    const tables = await loadTables(context, areaId);
    await saveOrder(context.db, 'tables', tables, tableIds, 'Masa');
    return {};
  },

  async 'tables.remove'(context, { tableId }) {
    const { table } = await findTable(context, tableId);
    await removeTables(context, [table]);
    await recordLayout(context, `Masa kaldırıldı: ${table.label}`);
    return {};
  },
} satisfies Partial<Handlers>;
