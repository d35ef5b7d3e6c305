import type { Bill } from '@garson/contract';
import { businessDay, figuresOf, total, worth } from './arithmetic';
import { type Ask, type Books, byId, type StoredBill } from './books';
import { mustEqual, mustHold, mustMatch } from './finding';
import type { Ledger } from './ledger';

/** A bill as a device got it, at any time of the night. */
function checkShown(books: Books, bill: Bill): void {
  const figures = figuresOf(bill);
  mustMatch(bill, figures, "A bill's figures follow from its lines and payments", bill);
  mustHold(figures.remaining >= 0, 'No total falls below what is paid', bill);
  mustHold(bill.status !== 'closed' || figures.remaining === 0, 'A closed bill has no balance', bill);
  mustHold(bill.parts.length === 0 || total(bill.parts, (part) => part) === bill.total, 'Equal parts add up', bill);
  mustHold(Math.min(...bill.parts) >= 0, 'No equal part is negative', bill);
  for (const { id, amount } of bill.payments)
    mustMatch(byId(books.payments, id), { amount }, 'Payments never change', id);

  const stored = byId(books.bills, bill.id);
  if (bill.status === 'closed' && bill.closedAt === stored.closedAt) {
    mustEqual(stored.figures, figures, 'A bill stays as it closed', bill.id);
  }
}

function checkStored(bill: StoredBill): void {
  const { status, figures, closedAt } = bill;
  if (status === 'merged') mustEqual([...bill.lines, ...bill.payments], [], 'A merged bill keeps nothing', bill.id);
  if (status !== 'closed' || closedAt === null) return;
  const { subtotal, complimentary, discount, vat } = figures;
  const frozen = { gross: subtotal + complimentary, complimentary, discount, vat, businessDate: businessDay(closedAt) };
  mustMatch(bill, frozen, "A closed bill's stored figures follow from its rows", bill.id);
}

function checkAsAsked(ledger: Ledger): void {
  for (const { input, confirmed } of ledger.of('bills.discount')) {
    if (!confirmed) continue;
    const { discount } = figuresOf({ ...confirmed.bill, discountType: input.type, discountValue: input.value ?? 0 });
    mustMatch(confirmed.bill, { discount }, 'A discount is what was asked for', input);
  }
  for (const { input, confirmed } of ledger.of('bills.split')) {
    if (!confirmed || !input.parts) continue;
    const { parts, paid } = confirmed.bill;
    const settled = input.of === 'remaining' && paid > 0 ? [paid] : [];
    const whole = confirmed.bill.total - (settled[0] ?? 0);
    const each = Math.floor(whole / input.parts);
    const expected = [...settled, each + (whole % input.parts), ...Array(input.parts - 1).fill(each)];
    mustEqual(parts, expected, 'Leftover kuruş go to the first part', input);
  }
}

export async function checkBills(books: Books, ledger: Ledger, ask: Ask): Promise<void> {
  for (const { confirmed } of ledger.all()) {
    if (confirmed && 'bill' in confirmed) checkShown(books, confirmed.bill);
    if (confirmed && 'newBill' in confirmed && confirmed.newBill) checkShown(books, confirmed.newBill);
  }
  checkAsAsked(ledger);

  for (const stored of books.bills) {
    checkStored(stored);
    const bill = await ask('bills.get', { billId: stored.id });
    checkShown(books, bill);
    mustMatch(bill, stored.figures, 'A bill is shown as it is stored', bill.id);
  }
  for (const kind of ['cancelled', 'wasted']) {
    mustEqual(
      worth(books.bills.flatMap(({ lines }) => lines).filter(({ voidKind }) => voidKind === kind)),
      total(books.audit, ({ action, amount }) => (action === kind ? (amount ?? 0) : 0)),
      'Every void is in the audit trail, at its price',
    );
  }
}
