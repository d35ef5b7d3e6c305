import type { Report } from '@garson/contract';
import { openBalances } from '../bills/open-bills';
import type { Reading } from '../core/context';
import { VISIT_LABEL } from '../visits/visit';
import { endOfDay, type Scope } from './scope';

export async function listOpenBills(
  { db, utcOffsetMinutes }: Reading,
  { branches, to }: Scope,
): Promise<Report['openBills']> {
  const all: Report['openBills'] = [];
  for (const branch of branches) {
    const bills = await db
      .selectFrom('bills')
      .innerJoin('visits', 'visits.id', 'bills.visitId')
      .leftJoin('tables', 'tables.id', 'visits.tableId')
      .select(['bills.id', 'number', VISIT_LABEL.as('tableLabel'), 'bills.openedAt'])
      .where('bills.branchId', '=', branch.id)
      .where('bills.closedAt', 'is', null)
      .where('bills.openedAt', '<', endOfDay(to, utcOffsetMinutes, branch.dayStartMinutes))
      .execute();
    const byId = new Map(bills.map((bill) => [bill.id, bill]));
    for (const { id, total, paid } of await openBalances({ db, branch })) {
      const bill = byId.get(id);
      if (bill) all.push({ ...bill, branchName: branch.name, total, paid });
    }
  }
  return all;
}
