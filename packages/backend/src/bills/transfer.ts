import type { Bill, BillLine } from '@garson/contract';
import { assertCoversPaid, discountsAfterMove, type Kurus, sum } from '@garson/domain';
import type { BranchWriting } from '../core/context';
import { redirectFood } from '../visits/food';
import { absorb } from '../visits/leaving';
import { followVisit, openBillIdsOf } from '../visits/visit';
import { loadBill } from './bill';

async function shareDiscounts({ db }: BranchWriting, source: Bill, target: Bill, moved: Kurus): Promise<void> {
  const discounts = discountsAfterMove(source, target, moved);
  await db.updateTable('bills').set(discounts.source).where('id', '=', source.id).execute();
  // Lines that a guest has seen on paper stay marked so, or moving them would hide a void made after printing.
  await db
    .updateTable('bills')
    .set({ ...discounts.target, printedAt: target.printedAt ?? source.printedAt })
    .where('id', '=', target.id)
    .execute();
}

async function sendFoodAlong(
  context: BranchWriting,
  source: Bill,
  target: Bill,
  lines: readonly BillLine[],
): Promise<void> {
  if (source.visitId === target.visitId) return;
  const orderLineIds = await redirectFood(context, lines, target.visitId);
  await context.announce({
    type: 'linesMoved',
    orderLineIds,
    fromLabel: source.tableLabel,
    toLabel: target.tableLabel,
  });
}

/** Moves separated lines to another open bill. The two bills' combined total stays as it was. */
export async function transferLines(
  context: BranchWriting,
  source: Bill,
  target: Bill,
  lines: readonly BillLine[],
): Promise<void> {
  await context.db
    .updateTable('billLines')
    .set({ billId: target.id })
    .where(
      'id',
      'in',
      lines.map(({ id }) => id),
    )
    .execute();
  await shareDiscounts(context, source, target, sum(lines.map(({ total }) => total)));
  assertCoversPaid(await loadBill(context, source.id));
  await sendFoodAlong(context, source, target, lines);
}

/** Moves a bill's lines and payments to another. If it was its party's last, the party joins the other's. */
export async function mergeBills(context: BranchWriting, source: Bill, target: Bill): Promise<void> {
  const { db, now } = context;
  await db.updateTable('billLines').set({ billId: target.id }).where('billId', '=', source.id).execute();
  await db.updateTable('payments').set({ billId: target.id }).where('billId', '=', source.id).execute();
  await shareDiscounts(context, source, target, source.subtotal);
  await db
    .updateTable('bills')
    .set({ status: 'merged', mergedInto: target.id, closedAt: now, parts: '[]' })
    .where('id', '=', source.id)
    .execute();

  if ((await openBillIdsOf(context, source.visitId)).length > 0)
    return sendFoodAlong(context, source, target, source.lines);
  await absorb(context, await followVisit(context, source.visitId), await followVisit(context, target.visitId));
}
