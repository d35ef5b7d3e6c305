import { apportion, businessDay, divide, type RateShare, total, withVat, worth } from './arithmetic';
import { type Ask, type Books, byId, type StoredBill } from './books';
import { mustEqual, mustMatch } from './finding';
import type { Ledger } from './ledger';

function vatOf(books: Books, bills: readonly StoredBill[], refunds: Books['payments']): object[] {
  const returned = refunds.flatMap((refund) => {
    const { vat } = byId(books.bills, refund.billId).figures;
    const amounts = apportion(
      -refund.amount,
      vat.map(({ amount }) => amount),
    );
    return vat.map(({ rate }, index) => withVat(rate, -(amounts[index] ?? 0)));
  });
  const shares: RateShare[] = [...bills.flatMap(({ figures }) => figures.vat), ...returned];
  return [...new Set(shares.map(({ rate }) => rate))]
    .sort((a, b) => a - b)
    .map((rate) => {
      const atRate = shares.filter((share) => share.rate === rate);
      const [amount, vat] = [total(atRate, (share) => share.amount), total(atRate, (share) => share.vat)];
      return { rate, amount, vat, base: amount - vat };
    })
    .filter(({ amount }) => amount !== 0);
}

/** The figures that are final once their day is over. */
function takingsOf(books: Books, day: string) {
  const bills = books.bills.filter(({ status, closedAt }) => status === 'closed' && businessDay(closedAt ?? 0) === day);
  const lines = bills.flatMap((bill) => bill.lines);
  const refunds = books.payments.filter(({ kind, createdAt }) => kind === 'refund' && businessDay(createdAt) === day);
  const money = [...bills.flatMap(({ payments }) => payments.filter(({ kind }) => kind !== 'refund')), ...refunds];
  const by = (method: string): number => total(money, (payment) => (payment.method === method ? payment.amount : 0));
  const voided = (kind: string | null): number => worth(lines.filter(({ voidKind }) => voidKind === kind));

  // From the money and not from the lines, so that the two must agree.
  const net = total(money, ({ amount }) => amount);
  const billCount = bills.filter(({ figures }) => figures.paid > 0).length;
  return {
    gross: voided(null),
    complimentary: total(bills, ({ figures }) => figures.complimentary),
    discounts: total(bills, ({ figures }) => figures.discount),
    writeOffs: total(bills, ({ writtenOff }) => writtenOff),
    refunds: total(refunds, ({ amount }) => -amount),
    net,
    payments: { cash: by('cash'), card: by('card'), mealCard: by('mealCard'), voucher: by('voucher') },
    billCount,
    averageBill: billCount === 0 ? 0 : divide(net, billCount),
    voided: { cancelled: voided('cancelled'), wasted: voided('wasted') },
    byVatRate: vatOf(books, bills, refunds),
  };
}

function orderCountsOf(books: Books, day: string): object {
  // A guest's order counts from when it is approved.
  const orders = books.orders.filter(
    ({ status, createdAt, decidedAt }) => businessDay(status === 'rejected' ? createdAt : (decidedAt ?? 0)) === day,
  );
  const withStatus = (wanted: string) => orders.filter(({ status }) => status === wanted);
  const hasVoid = ({ id }: { id: string }) =>
    books.orderLines.some((line) => line.orderId === id && line.voidedQty > 0);
  return {
    orderCount: withStatus('sent').length,
    cancelledCount: withStatus('cancelled').length,
    rejectedCount: withStatus('rejected').length,
    partlyVoidedCount: withStatus('sent').filter(hasVoid).length,
  };
}

export async function checkReports(books: Books, ledger: Ledger, ask: Ask, branchId: string): Promise<void> {
  for (const date of new Set(ledger.all().map(({ askedAt }) => businessDay(askedAt)))) {
    const report = await ask('reports.daily', { branchId, date });
    const takings = takingsOf(books, date);
    mustMatch(report, { ...takings, ...orderCountsOf(books, date) }, "A day's report follows from its rows", date);
    const sums = {
      byHour: total(report.byHour, ({ net }) => net),
      byItem: total(report.byItem, ({ gross }) => gross),
      byWaiter: total(report.byWaiter, ({ gross }) => gross),
    };
    const { net, gross } = takings;
    mustEqual(sums, { byHour: net, byItem: gross, byWaiter: gross }, "A report's breakdowns add up to it", date);
  }
  for (const { askedAt, report } of ledger.reports) {
    if (report.date === businessDay(askedAt)) continue;
    mustMatch(report, takingsOf(books, report.date), "A finished day's report never changes", report.date);
  }
}
