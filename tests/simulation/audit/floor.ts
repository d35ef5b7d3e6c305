import { total } from './arithmetic';
import { type Ask, type Books, byId } from './books';
import { mustEqual, mustHold, mustMatch } from './finding';

export async function checkFloor(books: Books, ask: Ask, branchId: string): Promise<void> {
  const openBillsOf = (visitId?: string) =>
    books.bills.filter((bill) => bill.visitId === visitId && bill.status === 'open');
  for (const visit of books.visits) {
    const open = openBillsOf(visit.id).length > 0;
    mustEqual(visit.closedAt === null, open, 'A party is there exactly while it has an open bill', visit);
  }

  for (const { visitId, lines } of books.bills.filter(({ status }) => status === 'open')) {
    const food = lines
      .filter(({ voidKind }) => !voidKind)
      .map(({ orderLineId }) => byId(books.orderLines, orderLineId));
    const astray = food.filter((line) => line.servedAt === null && line.visitId !== visitId);
    mustEqual(astray, [], 'Food on its way goes to the party that has it on its bill', visitId);
  }

  const { areas, takeaways } = await ask('floor.list', { branchId });
  const tables = areas.flatMap((area) => area.tables);
  for (const table of tables) {
    const [party, ...more] = books.visits.filter(({ tableId, closedAt }) => tableId === table.id && closedAt === null);
    mustEqual(more, [], 'A table seats one party', table);
    const here = ({ tableId }: { tableId: string | null }): boolean => tableId === table.id;
    const expected = {
      state: party ? (party.billRequested ? 'billRequested' : 'occupied') : 'free',
      openBillIds: openBillsOf(party?.id).map(({ id }) => id),
      pendingApprovals: books.orders.filter(here).filter(({ status }) => status === 'pending').length,
      openRequests: books.requests.filter(here).filter(({ handledAt }) => handledAt === null).length,
    };
    mustMatch(table, expected, "A table's state follows from the rows", table.label);
  }

  const shown = [...tables, ...takeaways].flatMap(({ visit }) => visit ?? []);
  for (const { id } of books.visits.filter(({ closedAt }) => closedAt === null)) {
    const party = shown.find((visit) => visit.id === id);
    mustHold(party, 'Every party that owes is on the floor', id);
    const bills = openBillsOf(id).map(({ figures }) => figures);
    const owed = { total: total(bills, (bill) => bill.total), remaining: total(bills, (bill) => bill.remaining) };
    mustMatch(party, owed, "The floor shows a party's total", id);
  }
}

export async function checkKitchen(books: Books, ask: Ask, branchId: string): Promise<void> {
  const { tickets } = await ask('kds.pass', { branchId });
  const onCards = tickets.flatMap(({ lines }) => lines);
  for (const line of books.orderLines) {
    const wanted = line.qty - line.voidedQty;
    const toCook = wanted > 0 && line.kitchenStatus !== 'ready';
    if (!toCook && line.voidedQty === line.voidSeenQty) continue;
    const shown = onCards.filter(({ id }) => id === line.id).map(({ qty }) => qty);
    mustEqual(shown, [wanted], 'What is still to cook, or voided unseen, is on one card', line);
  }
  for (const { id, lines } of tickets) {
    const busy = lines.some(
      ({ qty, voidedQty, kitchenStatus }) => voidedQty > 0 || (qty > 0 && kitchenStatus !== 'ready'),
    );
    mustHold(busy, 'A card leaves when nothing on it is left to do', byId(books.tickets, id));
  }
}
