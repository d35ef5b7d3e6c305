import { addDays } from '@garson/domain';

export interface Period {
  from: string;
  to: string;
}

export const PERIOD_NAMES = ['today', 'yesterday', 'week', 'thirtyDays', 'month', 'lastMonth', 'year'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

export function namedPeriods(today: string): Record<PeriodName, Period> {
  const yesterday = addDays(today, -1);
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addDays(today, -6), to: today },
    thirtyDays: { from: addDays(today, -29), to: today },
    month: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    year: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
}
