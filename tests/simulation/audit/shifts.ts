import { total } from './arithmetic';
import { type Ask, type Books, byId } from './books';
import { mustEqual, mustHold, mustMatch } from './finding';
import { type Ledger, mustHaveHappened } from './ledger';

function cashOf(books: Books, shiftId: string): { amount: number; createdAt: number }[] {
  return [...books.payments, ...books.cashMovements].filter((row) => row.shiftId === shiftId);
}

function inDrawer(books: Books, shiftId: string): number {
  return byId(books.shifts, shiftId).openingFloat + total(cashOf(books, shiftId), ({ amount }) => amount);
}

export async function checkShifts(books: Books, ledger: Ledger, ask: Ask, branchId: string): Promise<void> {
  mustHaveHappened(books.shifts.length, ledger.of('shifts.open'), 'shift');
  for (const entry of ledger.of('shifts.moveCash')) {
    const { shiftId, direction, amount, reason } = entry.input;
    const rows = books.cashMovements.filter((movement) => movement.reason === reason);
    mustHaveHappened(rows.length, [entry], 'cash movement');
    const expected = { shiftId, amount: direction === 'in' ? amount : -amount };
    for (const row of rows) mustMatch(row, expected, 'A cash movement is stored as it was made', entry);
  }

  for (const { id, closedAt, expectedCash } of books.shifts) {
    const closings = ledger.of('shifts.close').filter(({ input }) => input.shiftId === id);
    mustHaveHappened(closedAt === null ? 0 : 1, closings, 'closing of a shift');
    if (closedAt === null) continue;
    const expected = inDrawer(books, id);
    mustEqual(expectedCash, expected, 'Expected cash is the float and all cash in and out', id);
    const late = cashOf(books, id).filter(({ createdAt }) => createdAt > closedAt);
    mustEqual(late, [], 'A closed shift never changes', id);
    for (const { input, confirmed } of closings) {
      const told = { expectedCash: expected, difference: input.countedCash - expected };
      if (confirmed) mustEqual(confirmed, told, 'The cashier is told the right difference', id);
    }
  }

  const open = books.shifts.filter(({ closedAt }) => closedAt === null);
  mustHold(new Set(open.map(({ userId }) => userId)).size === open.length, 'Nobody has two open shifts', open);
  const { own, others } = await ask('shifts.list', { branchId });
  for (const { id } of open) {
    const shown = byId(own ? [own, ...others] : others, id);
    mustEqual(shown.expectedCash, inDrawer(books, id), 'Expected cash is the float and all cash in and out', id);
  }
}
