import type { OrderLineInput } from '@garson/contract';
import { total } from './arithmetic';
import { type Books, byId, successorsOf } from './books';
import { mustEqual, mustHold, mustMatch } from './finding';
import { type Entry, type Ledger, mustHaveHappened } from './ledger';

/** Lines are found by their notes and not by `clientId`, so that a copy stored under another one is seen too. */
function ordersHolding(books: Books, lines: readonly OrderLineInput[]): string[] {
  const notes = lines.map(({ note }) => note);
  return [...new Set(books.orderLines.filter(({ note }) => notes.includes(note)).map(({ orderId }) => orderId))];
}

export function checkLines(books: Books, orderId: string, asked: readonly OrderLineInput[]): void {
  const stored = books.orderLines.filter((line) => line.orderId === orderId);
  mustEqual(
    total(stored, ({ qty }) => qty),
    total(asked, ({ qty }) => qty),
    'An order holds as many units as were asked for',
    orderId,
  );
  for (const { note, qty, itemId, course, shownPrice } of asked) {
    const pieces = stored.filter((line) => line.note === note);
    mustEqual(
      total(pieces, (piece) => piece.qty),
      qty,
      'A line keeps its quantity however it is divided',
      pieces,
    );
    for (const piece of pieces) {
      mustMatch(piece, { itemId, course, unitPrice: shownPrice }, 'A line is sold as it was shown', piece.id);
    }
  }
  const { status } = byId(books.orders, orderId);
  const allVoided = stored.every(({ qty, voidedQty }) => qty === voidedQty);
  mustEqual(status, allVoided ? 'cancelled' : 'sent', 'An order is cancelled once all of it is voided', orderId);
}

function checkParty(books: Books, entry: Entry<'orders.create'>, storedAt: number): void {
  const { input, confirmed, askedAt } = entry;
  const rule = 'An order reaches the party that the waiter saw, and never the next one';
  if (input.visitId) {
    mustHold(confirmed && successorsOf(books.visits, input.visitId).includes(confirmed.visitId), rule, entry);
  } else if (input.tableId) {
    const left = books.visits.filter(
      ({ tableId, closedAt }) => tableId === input.tableId && closedAt && closedAt > askedAt && closedAt < storedAt,
    );
    mustEqual(left, [], rule, entry);
  }
}

export function checkOrders(books: Books, ledger: Ledger): void {
  const entries = ledger.of('orders.create');
  for (const entry of entries) {
    const orderIds = ordersHolding(books, entry.input.lines);
    mustHaveHappened(orderIds.length, [entry], 'order');
    if (!entry.confirmed) continue;
    const { orderId } = entry.confirmed;
    const order = byId(books.orders, orderId);
    mustEqual(order.createdBy, entry.input.authorId, "An order stays in its author's name", entry);
    checkLines(books, orderId, entry.input.lines);
    checkParty(books, entry, order.createdAt);
  }
  mustHaveHappened(books.orders.filter(({ source }) => source === 'staff').length, entries, 'order');

  for (const line of books.orderLines) {
    const charges = books.billLines.filter(({ orderLineId }) => orderLineId === line.id);
    const billed = {
      qty: total(charges, ({ qty }) => qty),
      voidedQty: total(charges, ({ qty, voidKind }) => (voidKind ? qty : 0)),
    };
    mustMatch(line, billed, 'Every unit that the kitchen knows of is on exactly one bill', line.id);
  }
}
