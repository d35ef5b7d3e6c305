import { type Books, byId } from './books';
import { mustEqual, mustHold } from './finding';
import { type Ledger, mustHaveHappened } from './ledger';
import { checkLines } from './orders';

export function checkGuestOrders(books: Books, ledger: Ledger): void {
  for (const entry of ledger.of('guest.order')) {
    const notes = entry.input.lines.map(({ note }) => note);
    const stored = books.orders.filter(({ requestedLines }) =>
      requestedLines?.some(({ note }) => notes.includes(note)),
    );
    mustHaveHappened(stored.length, [entry], "guest's order");

    for (const { id, status, decidedBy } of stored) {
      const answers = <Name extends 'orders.approve' | 'orders.reject'>(name: Name) =>
        ledger.of(name).filter(({ input }) => input.orderId === id);
      const approved = status === 'sent' || status === 'cancelled';
      mustHaveHappened(approved ? 1 : 0, answers('orders.approve'), 'approval');
      // An order also ends rejected, by nobody, when it expires or its party leaves.
      mustHaveHappened(status === 'rejected' && decidedBy ? 1 : 0, answers('orders.reject'), 'rejection');

      const sentLines = books.orderLines.filter(({ orderId }) => orderId === id);
      if (approved) checkLines(books, id, entry.input.lines);
      else mustEqual(sentLines, [], 'Nothing is cooked or charged before it is approved', id);
    }
  }
}

export function checkRequests(books: Books, ledger: Ledger): void {
  for (const { input, confirmed } of ledger.of('guest.request')) {
    if (confirmed) mustEqual(byId(books.requests, confirmed.requestId).type, input.type, 'A request is stored', input);
  }
  for (const { input, confirmed } of ledger.of('requests.handle')) {
    mustHold(!confirmed || byId(books.requests, input.requestId).handledAt, 'A handled request stays closed', input);
  }
  const open = books.requests.filter(({ handledAt }) => handledAt === null).map(({ tableId, type }) => tableId + type);
  mustEqual([...new Set(open)], open, 'A table has one open request of a type');
}
