import type { Backend } from '@garson/backend';
import { figuresOf, total } from './arithmetic';
import { mustEqual } from './finding';

const REARRANGING = ['bills.split', 'bills.merge', 'tables.move', 'tables.join', 'tables.moveLines'];

async function owedOnTheFloor({ core }: Backend): Promise<{ total: number; remaining: number }> {
  const open = core.database.db.selectFrom('bills').where('bills.closedAt', 'is', null);
  const bills = await open.select(['id', 'discountType', 'discountValue', 'writtenOff']).execute();
  const payments = await open
    .innerJoin('payments', 'payments.billId', 'bills.id')
    .select(['billId', 'kind', 'amount'])
    .execute();
  const lines = await open
    .innerJoin('billLines', 'billLines.billId', 'bills.id')
    .innerJoin('orderLines', 'orderLines.id', 'billLines.orderLineId')
    .select(['billId', 'billLines.qty', 'unitPrice', 'vatRate', 'billLines.complimentary', 'voidKind'])
    .execute();
  const figures = bills.map((bill) => {
    const own = ({ billId }: { billId: string }): boolean => billId === bill.id;
    return figuresOf({ ...bill, lines: lines.filter(own), payments: payments.filter(own) });
  });
  return { total: total(figures, (bill) => bill.total), remaining: total(figures, (bill) => bill.remaining) };
}

/**
 * That splits, merges and moves keep the combined total leaves no trace by morning. So the auditor stands by the
 * server, and adds up the open bills before and after each one that runs with no other call beside it.
 */
export function watchRearranging(backend: Backend): void {
  const call = backend.call.bind(backend);
  let [started, running] = [0, 0];
  backend.call = async (name: string, input: unknown, credentials: Parameters<typeof call>[2]) => {
    const turn = ++started;
    running++;
    try {
      const before = REARRANGING.includes(name) && running === 1 && (await owedOnTheFloor(backend));
      const result = await call(name, input, credentials);
      const after = before && (await owedOnTheFloor(backend));
      if (turn === started)
        mustEqual(after, before, 'Splitting, merging and moving keep the combined total', [name, input]);
      return result;
    } finally {
      running--;
    }
  };
}
