import type { Report } from '@garson/contract';
import { compareText, groupBy, netOf, sum } from '@garson/domain';
import type { Reading } from '../core/context';
import { listOpenBills } from './open-bills';
import { loadRefunds } from './refunds';
import { addSales, type Sales } from './sales';
import { datesOf, type Scope } from './scope';
import { loadDays } from './sealed-days';
import { listShifts } from './shifts';
import { countOrders, totalsOf } from './totals';

/** A branch's sales on one day, refunds taken off. */
export interface BranchDay {
  branch: Scope['branches'][number];
  date: string;
  sales: Sales;
}

/** The days on which anything was sold or refunded, by branch and then by date. */
export async function loadBranchDays(context: Reading, { branches, from, to }: Scope): Promise<BranchDay[]> {
  const days: BranchDay[] = [];
  for (const branch of branches) {
    const closed = await loadDays(context.db, branch.id, from, to);
    const refunds = await loadRefunds(context, branch.id, from, to);
    const byDate = groupBy([...closed, ...refunds], ({ date }) => date);
    for (const [date, parts] of [...byDate].sort(([a], [b]) => (a < b ? -1 : 1))) {
      days.push({ branch, date, sales: addSales(parts.map(({ sales }) => sales)) });
    }
  }
  return days;
}

function headline(hours: Sales['hours']): Pick<Report, 'net' | 'billCount'> {
  return { net: sum(hours.map(netOf)), billCount: hours.reduce((count, hour) => count + hour.billCount, 0) };
}

function byHour({ hours }: Sales, { branches }: Scope): Report['byHour'] {
  const firstHour = Math.floor(Math.min(...branches.map(({ dayStartMinutes }) => dayStartMinutes)) / 60);
  const day = Array.from({ length: 24 }, (_, index) => (firstHour + index) % 24);
  const isBusy = (hour: number): boolean => hours.some((row) => row.hour === hour);
  return day
    .slice(day.findIndex(isBusy), day.findLastIndex(isBusy) + 1)
    .map((hour) => ({ hour, ...headline(hours.filter((row) => row.hour === hour)) }));
}

const bestFirst = (a: { gross: number; name: string }, b: { gross: number; name: string }): number =>
  b.gross - a.gross || compareText(a.name, b.name);

export async function buildReport(context: Reading, scope: Scope, days: BranchDay[]): Promise<Report> {
  const { db, business } = context;
  const sales = addSales(days.map((day) => day.sales));
  const headlineOf = (some: BranchDay[] = []) => headline(some.flatMap((day) => day.sales.hours));
  const daysByDate = groupBy(days, ({ date }) => date);
  const users = await db.selectFrom('users').select(['id', 'name']).where('businessId', '=', business.id).execute();
  const names = new Map(users.map(({ id, name }) => [id, name]));
  const openBills = await listOpenBills(context, scope);

  return {
    from: scope.from,
    to: scope.to,
    ...totalsOf(sales),
    ...(await countOrders(db, scope)),
    byDay: datesOf(scope).map((date) => ({ date, ...headlineOf(daysByDate.get(date)) })),
    byHour: byHour(sales, scope),
    byBranch: scope.branches.map(({ id, name }) => ({
      branchId: id,
      name,
      ...headlineOf(days.filter(({ branch }) => branch.id === id)),
    })),
    byItem: sales.items.sort(bestFirst),
    byWaiter: sales.waiters.map((waiter) => ({ ...waiter, name: names.get(waiter.userId) ?? '' })).sort(bestFirst),
    shifts: await listShifts(context, scope),
    openBills,
    openTotal: sum(openBills.map(({ total }) => total)),
    openPaid: sum(openBills.map(({ paid }) => paid)),
  };
}
