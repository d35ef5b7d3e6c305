import type { Operation } from '@garson/contract';
import { Refusal } from '@garson/domain';
import { CompiledQuery } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db, InBranch, Row, Schema } from '../db/schema';
import { type Caller, fieldOf } from './callers';
import { found } from './not-found';

type BranchTable = { [Table in keyof Schema]: Schema[Table] extends InBranch ? Table : never }[keyof Schema];

/** What each field that a contract entry may name in `branchFrom` refers to. */
const ANCHORS: Record<string, { table: BranchTable | 'branches'; name: string }> = {
  branchId: { table: 'branches', name: 'Şube' },
  areaId: { table: 'areas', name: 'Bölge' },
  tableId: { table: 'tables', name: 'Masa' },
  stationId: { table: 'stations', name: 'İstasyon' },
  categoryId: { table: 'categories', name: 'Kategori' },
  itemId: { table: 'items', name: 'Ürün' },
  visitId: { table: 'visits', name: 'Adisyon' },
  orderId: { table: 'orders', name: 'Sipariş' },
  lineIds: { table: 'orderLines', name: 'Sipariş satırı' },
  requestId: { table: 'requests', name: 'Çağrı' },
  billId: { table: 'bills', name: 'Adisyon' },
  paymentId: { table: 'payments', name: 'Ödeme' },
  shiftId: { table: 'shifts', name: 'Vardiya' },
  agentId: { table: 'printAgents', name: 'Yazdırma programı' },
  printerId: { table: 'printers', name: 'Yazıcı' },
  jobId: { table: 'printJobs', name: 'Fiş' },
  jobIds: { table: 'printJobs', name: 'Fiş' },
};

export interface Anchor {
  branchId: string;
  /** What to call it when it is not there. */
  name: string;
}

/** A row never changes its branch, so this needs no lock. Another business's row is not found. */
async function branchIdOf(
  db: Db,
  table: BranchTable | 'branches',
  id: string,
  businessId: string,
): Promise<string | undefined> {
  const branchId = table === 'branches' ? '$1' : `(select "branchId" from "${table}" where id = $1)`;
  const query = `select id from branches where id = ${branchId} and "businessId" = $2`;
  return (await db.executeQuery<{ id: string }>(CompiledQuery.raw(query, [id, businessId]))).rows[0]?.id;
}

/** The branch that a call acts in, or undefined if it concerns the whole business. */
export async function anchorOf(
  db: Db,
  operation: Operation,
  caller: Caller,
  input: unknown,
): Promise<Anchor | undefined> {
  if (!('user' in caller.identity)) return { branchId: caller.branchIds[0] ?? '', name: 'Şube' };
  if (!operation.branchFrom) return undefined;

  for (const field of operation.branchFrom) {
    const anchor = ANCHORS[field];
    if (!anchor) throw new Error(`branchFrom names an unknown field: ${field}`);
    const [id] = [fieldOf(input, field)].flat();
    if (typeof id !== 'string') continue;
    const { table, name } = anchor;
    return { name, branchId: found(await branchIdOf(db, table, id, caller.business.id), name) };
  }
  if (operation.orAllBranches) return undefined;
  throw new Refusal('invalidInput', 'İşlemin hangi şubede yapılacağı belirtilmedi.');
}

export function assertWorksIn(caller: Caller, branch: Row<'branches'>): Row<'branches'> {
  if (!caller.branchIds.includes(branch.id) || branch.archivedAt !== null) {
    throw new Refusal('forbidden', 'Bu şubede işlem yapma yetkiniz yok.');
  }
  return branch;
}

const selectBranch = prepared((db, { branchId, businessId }: { branchId: string; businessId: string }) =>
  db.selectFrom('branches').selectAll().where('id', '=', branchId).where('businessId', '=', businessId),
);

/** Another business's id is "not found"; another branch's is "forbidden". */
export async function readBranch(db: Db, caller: Caller, { branchId, name }: Anchor): Promise<Row<'branches'>> {
  const [branch] = await selectBranch(db, { branchId, businessId: caller.business.id });
  return assertWorksIn(caller, found(branch, name));
}
