import type { Bill, BillLine, ParsedInput } from '@garson/contract';
import { Refusal, sum } from '@garson/domain';
import { loadBill } from '../bills/bill';
import { mergeBills, transferLines } from '../bills/transfer';
import { chooseUnits, describeUnits, isWholeBill, separateUnits } from '../bills/units';
import { audit } from '../core/audit';
import type { Run, StaffWriting } from '../core/context';
import { found } from '../core/not-found';
import { absorb, kitchenLineIdsOf, leaveTable } from '../visits/leaving';
import {
  followOpenVisit,
  followVisit,
  loadTable,
  openBillIdsOf,
  seatAt,
  type Table,
  type Visit,
} from '../visits/visit';

function sameTable(): Refusal {
  return new Refusal('invalidMove', 'Başka bir masa seçin.');
}

async function loadPartyAndTable(
  context: StaffWriting,
  input: ParsedInput<'tables.move'>,
): Promise<{ visit: Visit; to: Table }> {
  if (input.tableId === input.toTableId) throw sameTable();
  const to = await loadTable(context, input.toTableId);
  const from = await loadTable(context, input.tableId);
  if (!from.visitId) throw new Refusal('tableFree', `${from.label} boş.`);
  if (from.visitId !== (input.visitId ?? from.visitId))
    throw new Refusal('visitClosed', `${from.label} artık başka misafirlerde.`);
  return { visit: await followVisit(context, from.visitId), to };
}

async function loadOpenBills(context: StaffWriting, visitId: string): Promise<Bill[]> {
  const bills: Bill[] = [];
  for (const billId of await openBillIdsOf(context, visitId)) bills.push(await loadBill(context, billId));
  return bills;
}

export const moveTable: Run<'tables.move'> = async (context, input) => {
  const { visit, to } = await loadPartyAndTable(context, input);
  if (to.visitId) throw new Refusal('tableOccupied', `${to.label} dolu. İki masayı birleştirebilirsiniz.`);

  await context.db.updateTable('visits').set({ tableId: to.id }).where('id', '=', visit.id).execute();
  await leaveTable(context, input.tableId, to.id);
  await audit(context, { action: 'tableMoved', detail: `${visit.label} → ${to.label}` });
  await context.announce({
    type: 'linesMoved',
    orderLineIds: await kitchenLineIdsOf(context, visit.id),
    fromLabel: visit.label,
    toLabel: to.label,
  });
  return { visitId: visit.id };
};

export const joinTables: Run<'tables.join'> = async (context, input) => {
  const { visit, to } = await loadPartyAndTable(context, input);
  if (!to.visitId) throw new Refusal('tableFree', `${to.label} boş. Masayı oraya taşıyabilirsiniz.`);
  const [source, ...others] = await loadOpenBills(context, visit.id);
  const [target] = await loadOpenBills(context, to.visitId);

  await mergeBills(context, found(source, 'Adisyon'), found(target, 'Adisyon'));
  if (others.length > 0) await absorb(context, visit, await followVisit(context, to.visitId));
  await audit(context, { action: 'tablesJoined', detail: `${visit.label} → ${to.label}` });
  return { visitId: to.visitId };
};

export const moveLines: Run<'tables.moveLines'> = async (context, { visitId, toTableId, lines }) => {
  const visit = await followOpenVisit(context, visitId);
  const to = await loadTable(context, toTableId);
  if (to.visitId === visit.id) throw sameTable();
  const bills = await loadOpenBills(context, visit.id);
  const chosen = chooseUnits(
    bills.flatMap((bill) => bill.lines),
    lines,
  );

  const seat = await seatAt(context, to, visit.waiterId);
  const orderLineIds: string[] = [];
  for (const source of bills) {
    const own = chosen.filter((line) => source.lines.some(({ id }) => id === line.id));
    if (own.length === 0) continue;
    const separated = await separateUnits(context, source, own);
    for (const line of separated) orderLineIds.push(await redirect(context, line, seat.visitId));
    const target = await loadBill(context, seat.billId);
    await (isWholeBill(source, own)
      ? mergeBills(context, source, target)
      : transferLines(context, source, target, separated));
  }

  const amount = sum(chosen.map(({ total }) => total));
  await audit(context, {
    action: 'linesMoved',
    amount,
    detail: `${visit.label} → ${to.label}: ${describeUnits(chosen)}`,
  });
  await context.announce({ type: 'linesMoved', orderLineIds, fromLabel: visit.label, toLabel: to.label });
  return seat;
};

/** Sends a bill line's food to another party. Part of a quantity becomes a line of its own on the same card. */
async function redirect(context: StaffWriting, { id, orderLineId, qty }: BillLine, visitId: string): Promise<string> {
  const { db } = context;
  const line = await db.selectFrom('orderLines').selectAll().where('id', '=', orderLineId).executeTakeFirstOrThrow();
  const whole = line.qty === qty;
  await db
    .updateTable('orderLines')
    .set(whole ? { visitId } : { qty: line.qty - qty })
    .where('id', '=', orderLineId)
    .execute();
  if (whole) return orderLineId;

  const partId = context.newId();
  await db
    .insertInto('orderLines')
    .values({ ...line, id: partId, visitId, qty, voidedQty: 0, voidSeenQty: 0, options: JSON.stringify(line.options) })
    .execute();
  await db.updateTable('billLines').set({ orderLineId: partId }).where('id', '=', id).execute();
  return partId;
}
