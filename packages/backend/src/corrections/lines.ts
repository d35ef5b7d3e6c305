import type { Bill, BillLine } from '@garson/contract';
import { amountOff, assertCoversPaid, sum, times, type VoidKind } from '@garson/domain';
import { loadBill, loadOpenBill } from '../bills/bill';
import { chooseUnits, describeUnits, separateUnits } from '../bills/units';
import { requireManager } from '../core/approval';
import { audit } from '../core/audit';
import type { Run, StaffWriting } from '../core/context';
import type { Row } from '../db/schema';
import { settleTickets } from '../kitchen/tickets';

/** Changes what some units cost the guest, records it, and returns the bill as it is then. */
async function recharge(
  context: StaffWriting,
  before: Bill,
  chosen: readonly BillLine[],
  change: Partial<Pick<Row<'billLines'>, 'complimentary' | 'voidKind'>>,
  entry: { action: 'complimentary' | 'complimentaryUndone' | VoidKind; reason: string | undefined },
): Promise<Bill> {
  const { db } = context;
  const lines = await separateUnits(context, before, chosen);
  await db
    .updateTable('billLines')
    .set(change)
    .where(
      'id',
      'in',
      lines.map(({ id }) => id),
    )
    .execute();
  const bill = await loadBill(context, before.id);
  assertCoversPaid(bill);

  const amount = sum(lines.map(({ unitPrice, qty }) => times(unitPrice, qty)));
  await audit(context, { ...entry, bill, amount, detail: `${bill.tableLabel}: ${describeUnits(lines)}` });
  if (bill.discountType !== 'amount') return bill;
  // What an amount discount no longer has to cover must not wait for the next order.
  const discount = amountOff(bill.discount);
  await db.updateTable('bills').set(discount).where('id', '=', bill.id).execute();
  return { ...bill, ...discount };
}

export const giveComplimentary: Run<'bills.complimentary'> = async (
  context,
  { billId, lines, complimentary, reason },
) => {
  const bill = await loadOpenBill(context, billId);
  const chosen = chooseUnits(bill.lines, lines).filter((line) => line.complimentary !== complimentary);
  requireManager(context, 'İkram');
  if (chosen.length === 0) return { bill };
  const action = complimentary ? 'complimentary' : 'complimentaryUndone';
  return { bill: await recharge(context, bill, chosen, { complimentary }, { action, reason }) };
};

export const voidLines: Run<'bills.void'> = async (context, { billId, lines, kind, reason }) => {
  const before = await loadOpenBill(context, billId);
  const chosen = chooseUnits(before.lines, lines);
  requireManager(context, 'İptal');

  await strikeInKitchen(context, chosen);
  await cancelEmptiedOrders(context, chosen);
  const bill = await recharge(context, before, chosen, { voidKind: kind }, { action: kind, reason });
  await context.announce({
    type: 'linesVoided',
    lines: chosen.map(({ orderLineId, qty }) => ({ orderLineId, qty })),
    reason,
  });
  return { bill };
};

async function strikeInKitchen(context: StaffWriting, lines: readonly BillLine[]): Promise<void> {
  const struck = [];
  for (const { orderLineId, qty } of lines) {
    const line = await context.db
      .updateTable('orderLines')
      .set((eb) => ({
        voidedQty: eb('voidedQty', '+', qty),
        // What has left the kitchen, or never showed on a screen, needs no cook to acknowledge it.
        voidSeenQty: eb
          .case()
          .when('servedAt', 'is', null)
          .then(eb.ref('voidSeenQty'))
          .else(eb('voidSeenQty', '+', qty))
          .end(),
      }))
      .where('id', '=', orderLineId)
      .returning('ticketId')
      .executeTakeFirstOrThrow();
    struck.push(line);
  }
  await settleTickets(context, struck);
}

async function cancelEmptiedOrders({ db }: StaffWriting, lines: readonly BillLine[]): Promise<void> {
  await db
    .updateTable('orders')
    .set({ status: 'cancelled' })
    .where(
      'id',
      'in',
      lines.map(({ orderId }) => orderId),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('orderLines').select('id').whereRef('orderId', '=', 'orders.id').whereRef('qty', '>', 'voidedQty'),
        ),
      ),
    )
    .execute();
}
