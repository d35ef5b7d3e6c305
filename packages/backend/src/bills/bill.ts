import type { Bill } from '@garson/contract';
import { balanceOf, complimentaryOf, currentParts, lineTotal, Refusal, sum, vatBreakdown } from '@garson/domain';
import type { BranchReading } from '../core/context';
import { found } from '../core/not-found';
import { prepared } from '../db/prepared';
import { VISIT_LABEL } from '../visits/visit';

type Derived = 'complimentary' | 'subtotal' | 'discount' | 'total' | 'paid' | 'remaining' | 'vat';

/** Works out every figure of a bill from its lines, payments and terms. */
export function tally(bill: Omit<Bill, Derived>): Bill {
  const paid = sum(bill.payments.filter(({ kind }) => kind !== 'refund').map(({ amount }) => amount));
  const balance = balanceOf(sum(bill.lines.map(({ total }) => total)), bill, paid);
  return {
    ...bill,
    ...balance,
    complimentary: complimentaryOf(bill.lines),
    parts: currentParts(bill.parts, balance),
    vat: vatBreakdown(bill.lines, sum([balance.discount, bill.writtenOff])),
  };
}

const selectBill = prepared((db, { billId, branchId }: { billId: string; branchId: string }) =>
  db
    .selectFrom('bills')
    .innerJoin('visits', 'visits.id', 'bills.visitId')
    .leftJoin('tables', 'tables.id', 'visits.tableId')
    .select(['bills.id', 'number', 'visitId', 'tableId', VISIT_LABEL.as('tableLabel'), 'status', 'bills.mergedInto'])
    .select([
      'bills.openedAt',
      'bills.closedAt',
      'businessDate',
      'printedAt',
      'discountType',
      'discountValue',
      'writtenOff',
      'parts',
    ])
    .where('bills.id', '=', billId)
    .where('bills.branchId', '=', branchId),
);

const selectLines = prepared((db, { billId }: { billId: string }) =>
  db
    .selectFrom('billLines')
    .innerJoin('orderLines', 'orderLines.id', 'billLines.orderLineId')
    .select(['billLines.id', 'orderId', 'orderLineId', 'itemId', 'name', 'options', 'note', 'course', 'billLines.qty'])
    .select(['unitPrice', 'vatRate', 'complimentary', 'voidKind', 'kitchenStatus'])
    .where('billId', '=', billId)
    .orderBy('orderLineId')
    .orderBy('billLines.id'),
);

const selectPayments = prepared((db, { billId }: { billId: string }) =>
  db
    .selectFrom('payments')
    .select(['id', 'kind', 'method', 'amount', 'tendered', 'change', 'reference', 'returnsId', 'createdAt'])
    .where('billId', '=', billId)
    .orderBy('id'),
);

export async function loadBill({ db, branch }: BranchReading, billId: string): Promise<Bill> {
  const [row] = await selectBill(db, { billId, branchId: branch.id });
  return tally({
    ...found(row, 'Adisyon'),
    lines: (await selectLines(db, { billId })).map((line) => ({ ...line, total: lineTotal(line) })),
    payments: await selectPayments(db, { billId }),
  });
}

export async function loadOpenBill(context: BranchReading, billId: string): Promise<Bill> {
  const bill = await loadBill(context, billId);
  if (bill.status === 'open') return bill;
  const fate = bill.status === 'closed' ? 'kapandı' : 'başka bir adisyonla birleştirildi';
  throw new Refusal('billNotOpen', `${bill.tableLabel} adisyonu ${fate}.`);
}
