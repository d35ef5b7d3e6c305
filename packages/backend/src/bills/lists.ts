import type { BillSummary } from '@garson/contract';
import { groupBy, minus, PAYMENT_METHODS, sum, ZERO } from '@garson/domain';
import type { BranchReading, Run } from '../core/context';
import { VISIT_LABEL } from '../visits/visit';
import { openBalances } from './open-bills';

/** The bills that closed on a date or, with none, the open ones. Only a closed bill has its total here. */
async function summaries({ db, branch }: BranchReading, date: string | null): Promise<BillSummary[]> {
  const ofBranch = db.selectFrom('bills').where('bills.branchId', '=', branch.id);
  const chosen = date ? ofBranch.where('businessDate', '=', date) : ofBranch.where('bills.closedAt', 'is', null);
  const bills = await chosen
    .innerJoin('visits', 'visits.id', 'bills.visitId')
    .leftJoin('tables', 'tables.id', 'visits.tableId')
    .select(['bills.id', 'number', 'visitId', VISIT_LABEL.as('tableLabel'), 'bills.openedAt', 'bills.closedAt'])
    .select(['writtenOff', 'gross', 'complimentary', 'discount'])
    .orderBy('bills.closedAt', 'desc')
    .orderBy('number')
    .execute();
  const payments = await chosen
    .innerJoin('payments', 'payments.billId', 'bills.id')
    .select(['billId', 'method', 'amount'])
    .where('kind', '!=', 'refund')
    .execute();

  const paymentsByBill = groupBy(payments, ({ billId }) => billId);
  return bills.map(({ gross, complimentary, discount, ...bill }) => ({
    ...bill,
    total: minus(gross ?? ZERO, sum([complimentary ?? ZERO, discount ?? ZERO])),
    remaining: ZERO,
    methods: PAYMENT_METHODS.filter(
      (method) =>
        sum(
          (paymentsByBill.get(bill.id) ?? [])
            .filter((payment) => payment.method === method)
            .map(({ amount }) => amount),
        ) > 0,
    ),
  }));
}

export const listOpenBills: Run<'bills.open'> = async (context) => {
  const balances = new Map((await openBalances(context)).map(({ id, total, remaining }) => [id, { total, remaining }]));
  return { bills: (await summaries(context, null)).map((bill) => ({ ...bill, ...balances.get(bill.id) })) };
};

export const listClosedBills: Run<'bills.closed'> = async (context, { date = context.today }) => ({
  date,
  bills: await summaries(context, date),
});
