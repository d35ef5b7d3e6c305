import { type Balance, balanceOf, type Kurus } from '@garson/domain';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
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

const selectOpenBills = prepared((db, { branchId }: { branchId: string }) =>
  db
    .selectFrom('bills')
    .select(['id', 'visitId', 'discountType', 'discountValue', 'writtenOff', SUBTOTAL.as('subtotal'), PAID.as('paid')])
    .where('branchId', '=', branchId)
    .where('closedAt', 'is', null)
    .orderBy('number'),
);

/** The balance of each open bill of the branch, oldest first. */
export async function openBalances({ db, branch }: { db: Db; branch: { id: string } }): Promise<BillBalance[]> {
  const bills = await selectOpenBills(db, { branchId: branch.id });
  return bills.map((bill) => ({ id: bill.id, visitId: bill.visitId, ...balanceOf(bill.subtotal, bill, bill.paid) }));
}
