import type { Bill, ParsedInput } from '@garson/contract';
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
  const [sourceId] = await openBillIdsOf(context, visit.id);
  const [targetId] = await openBillIdsOf(context, to.visitId);

  await absorb(context, visit, await followVisit(context, to.visitId));
  const source = await loadBill(context, found(sourceId, 'Adisyon'));
  await mergeBills(context, source, await loadBill(context, found(targetId, 'Adisyon')));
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
  for (const source of bills) {
    const own = chosen.filter((line) => source.lines.some(({ id }) => id === line.id));
    if (own.length === 0) continue;
    const target = await loadBill(context, seat.billId);
    await (isWholeBill(source, own)
      ? mergeBills(context, source, target)
      : transferLines(context, source, target, await separateUnits(context, source, own)));
  }

  const amount = sum(chosen.map(({ total }) => total));
  await audit(context, {
    action: 'linesMoved',
    amount,
    detail: `${visit.label} → ${to.label}: ${describeUnits(chosen)}`,
  });
  return seat;
};
