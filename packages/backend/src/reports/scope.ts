import { addDays, DAY_MS, MINUTE_MS } from '@garson/domain';
import type { Row } from '../db/schema';

/** What a report covers: some branches, from one business day to another, both included. */
export interface Scope {
  branches: Pick<Row<'branches'>, 'id' | 'name' | 'dayStartMinutes'>[];
  from: string;
  to: string;
}

export function datesOf({ from, to }: Scope): string[] {
  return Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY_MS + 1 }, (_, index) => addDays(from, index));
}

/** The moment at which a branch's business day ends. */
export function endOfDay(date: string, utcOffsetMinutes: number, dayStartMinutes: number): number {
  return Date.parse(date) + DAY_MS + (dayStartMinutes - utcOffsetMinutes) * MINUTE_MS;
}
