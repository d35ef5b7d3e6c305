import type { Bill } from '@garson/contract';
import { formatTime, Refusal, sum, ZERO } from '@garson/domain';
import type { StaffWriting } from '../core/context';
import { redirectFood } from '../visits/food';
import { endIfSettled } from '../visits/leaving';
import { followVisit, insertVisit } from '../visits/visit';

/** Closes a bill that has no balance left, and frees its table if it was the last. */
export async function closeBill(context: StaffWriting, bill: Bill): Promise<Bill> {
  const { db, now, today, user, utcOffsetMinutes } = context;
  const closing = { status: 'closed', closedAt: now, businessDate: today } as const;
  await db
    .updateTable('bills')
    .set({
      ...closing,
      closedBy: user.id,
      closedHour: Number(formatTime(now, utcOffsetMinutes).slice(0, 2)),
      gross: sum([bill.subtotal, bill.complimentary]),
      complimentary: bill.complimentary,
      discount: bill.discount,
      writtenOff: bill.writtenOff,
      vat: JSON.stringify(bill.vat),
    })
    .where('id', '=', bill.id)
    .execute();
  await endIfSettled(context, { id: bill.visitId, tableId: bill.tableId });
  return { ...bill, ...closing };
}

export function closedBeforeToday({ today }: StaffWriting, { businessDate }: Bill): boolean {
  return businessDate !== null && businessDate < today;
}

/** Reopens a bill that closed today, undoing any write-off. */
export async function reopenBill(context: StaffWriting, bill: Bill): Promise<void> {
  if (closedBeforeToday(context, bill)) {
    throw new Refusal('wrongDay', 'Önceki bir günün adisyonu değiştirilemez. Para geri verilecekse iade yapın.');
  }
  await context.db
    .updateTable('bills')
    .set({
      visitId: await visitToReopenIn(context, bill),
      status: 'open',
      writtenOff: ZERO,
      closedAt: null,
      closedBy: null,
      businessDate: null,
      closedHour: null,
      gross: null,
      complimentary: null,
      discount: null,
      vat: null,
    })
    .where('id', '=', bill.id)
    .execute();
}

/** The bill goes back to its party and table, unless the table has been seated again or removed. */
async function visitToReopenIn(context: StaffWriting, bill: Bill): Promise<string> {
  const { db } = context;
  const visit = await followVisit(context, bill.visitId);
  if (visit.closedAt === null) return visit.id;

  const unavailable =
    visit.tableId &&
    (await db
      .selectFrom('tables')
      .leftJoin('visits', (join) => join.onRef('visits.tableId', '=', 'tables.id').on('visits.closedAt', 'is', null))
      .select('tables.id')
      .where('tables.id', '=', visit.tableId)
      .where((eb) => eb('visits.id', 'is not', null).or('archivedAt', 'is not', null))
      .executeTakeFirst());
  if (unavailable) {
    const visitId = await insertVisit(context, { name: `${visit.label} (önceki)`, waiterId: visit.waiterId });
    await redirectFood(context, bill.lines, visitId);
    return visitId;
  }

  await db.updateTable('visits').set({ closedAt: null }).where('id', '=', visit.id).execute();
  return visit.id;
}
