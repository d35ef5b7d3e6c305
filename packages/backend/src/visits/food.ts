import type { BillLine } from '@garson/contract';
import type { BranchWriting } from '../core/context';

/**
 * Sends the food of some bill lines to the party that now has them on its bill, and returns their order lines.
 * A party's screen lists its bills' lines, so food left behind could be neither fired nor marked served.
 */
export async function redirectFood(
  context: BranchWriting,
  lines: readonly BillLine[],
  visitId: string,
): Promise<string[]> {
  const orderLineIds: string[] = [];
  for (const line of lines) if (!line.voidKind) orderLineIds.push(await redirect(context, line, visitId));
  return orderLineIds;
}

/** Part of a quantity becomes a line of its own on the same card. */
async function redirect(context: BranchWriting, { id, orderLineId, qty }: BillLine, visitId: string): Promise<string> {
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
