import { businessDay, total } from './arithmetic';
import { type Books, byId, successorsOf } from './books';
import { mustEqual, mustHold, mustMatch } from './finding';
import { type Ledger, mustHaveHappened } from './ledger';

function checkTaken(books: Books, ledger: Ledger): void {
  const entries = ledger.of('bills.pay');
  const taken = books.payments.filter(({ kind }) => kind === 'payment');
  for (const entry of entries) {
    const { input, confirmed } = entry;
    mustHaveHappened(taken.filter(({ reference }) => reference === input.reference).length, [entry], 'payment');
    if (!confirmed) continue;

    const payment = byId(taken, confirmed.paymentId);
    const owedBefore = confirmed.bill.remaining + payment.amount;
    const amount = Math.min(input.amount, input.upTo ?? owedBefore, owedBefore);
    const change = input.amount - amount;
    const expected = { method: input.method, tendered: input.amount, amount, change, createdBy: input.authorId };
    mustMatch(payment, expected, 'A payment is stored as it was taken', entry);
    mustEqual(confirmed.change, change, 'The cashier is told the right change', entry);
    mustHold(change === 0 || input.method === 'cash', 'Only cash has change', entry);
    mustEqual(input.shownRemaining ?? owedBefore, owedBefore, 'A payment is against the balance that was seen', entry);
    mustEqual(payment.billId, successorsOf(books.bills, input.billId).at(-1), 'A payment stays with its bill', entry);
    const drawerOwner = payment.shiftId && byId(books.shifts, payment.shiftId).userId;
    mustEqual(drawerOwner, input.method === 'cash' ? input.authorId : null, "Cash is in its taker's drawer", entry);
  }
  mustHaveHappened(taken.length, entries, 'payment');
}

function checkReturned(books: Books, ledger: Ledger): void {
  for (const payment of books.payments.filter(({ kind }) => kind === 'payment')) {
    const returns = books.payments.filter(({ returnsId }) => returnsId === payment.id);
    const asked = ledger
      .of('payments.reverse', 'payments.refund')
      .filter(({ input }) => input.paymentId === payment.id);
    mustHaveHappened(returns.length, asked, 'reversal or refund');
    mustHold(-total(returns, ({ amount }) => amount) <= payment.amount, 'No more goes back than was paid', returns);

    for (const back of returns) {
      const { method, billId } = payment;
      mustMatch(back, { method, billId }, 'Money goes back the way it came', back.id);
      mustEqual(back.shiftId !== null, method === 'cash', 'Cash goes back out of a drawer', back);
      if (back.kind === 'reversal') mustEqual(back.amount, -payment.amount, 'A reversal is of all of a payment', back);
      else {
        const { businessDate } = byId(books.bills, billId);
        mustHold(
          businessDate && businessDate < businessDay(back.createdAt),
          "A refund is of an earlier day's bill",
          back,
        );
      }
    }
  }
  for (const { input, confirmed } of ledger.of('payments.refund')) {
    if (!confirmed) continue;
    const refund = byId(books.payments, confirmed.bill.payments.at(-1)?.id);
    mustMatch(refund, { amount: -input.amount, returnsId: input.paymentId }, 'A refund is stored as it was given');
  }
}

export function checkPayments(books: Books, ledger: Ledger): void {
  checkTaken(books, ledger);
  checkReturned(books, ledger);
}
