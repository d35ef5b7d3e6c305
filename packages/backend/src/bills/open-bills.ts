import { type Balance, balanceOf, type Kurus } from '@garson/domain';
import { sql } from 'kysely';
import type { Db } from '../db/schema';

// The floor shows every open bill on every change, so these two are added up in the database.
const SUBTOTAL = sql<Kurus>`(
  select coalesce(sum(charge.qty * line."unitPrice"), 0)
  from "billLines" charge join "orderLines" line on line.id = charge."orderLineId"
  where charge."billId" = bills.id and not charge.complimentary and charge."voidKind" is null)`;
const PAID = sql<Kurus>`(select coalesce(sum(amount), 0) from payments where "billId" = bills.id and kind <> 'refund')`;

export interface BillBalance extends Balance {
  id: string;
  visitId: string;
}

/** The balance of each open bill of the branch, oldest first. */
export async function openBalances({ db, branch }: { db: Db; branch: { id: string } }): Promise<BillBalance[]> {
  const bills = await db
    .selectFrom('bills')
    .select(['id', 'visitId', 'discountType', 'discountValue', 'writtenOff', SUBTOTAL.as('subtotal'), PAID.as('paid')])
    .where('branchId', '=', branch.id)
    .where('closedAt', 'is', null)
    .orderBy('number')
    .execute();
  return bills.map((bill) => ({ id: bill.id, visitId: bill.visitId, ...balanceOf(bill.subtotal, bill, bill.paid) }));
}
