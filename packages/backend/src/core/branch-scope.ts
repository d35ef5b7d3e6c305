import type { Operation } from '@garson/contract';
import { Refusal } from '@garson/domain';
import type { Expression } from 'kysely';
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
  branchId: string | Expression<string>;
  /** What to call it when it is not there. */
  name: string;
}

/** The branch that a call acts in, or undefined if it concerns the whole business. */
export function anchorOf(db: Db, operation: Operation, caller: Caller, input: unknown): Anchor | undefined {
  if (!('user' in caller.identity)) return { branchId: caller.branchIds[0] ?? '', name: 'Şube' };
  if (!operation.branchFrom) return undefined;

  for (const field of operation.branchFrom) {
    const anchor = ANCHORS[field];
    if (!anchor) throw new Error(`branchFrom names an unknown field: ${field}`);
    const [id] = [fieldOf(input, field)].flat();
    if (typeof id !== 'string') continue;
    const { table, name } = anchor;
    return {
      name,
      branchId: table === 'branches' ? id : db.selectFrom(table).select('branchId').where('id', '=', id).$asScalar(),
    };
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

/** Another business's id is "not found"; another branch's is "forbidden". */
export async function readBranch(db: Db, caller: Caller, { branchId, name }: Anchor): Promise<Row<'branches'>> {
  const branch = await db
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .where('businessId', '=', caller.business.id)
    .executeTakeFirst();
  return assertWorksIn(caller, found(branch, name));
}
