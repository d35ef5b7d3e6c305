import { addDays } from '@garson/domain';
import { reportsText } from '../../text/reports';

const { months, weekdays } = reportsText.calendar;

/** Monday is 0. */
const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % 7;

export const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;
export const previousMonth = (date: string): string => firstOfMonth(addDays(firstOfMonth(date), -1));
export const nextMonth = (date: string): string => firstOfMonth(addDays(firstOfMonth(date), 31));

/** Six whole weeks from a Monday, so that the grid keeps its height from month to month. */
export function daysAround(month: string): string[] {
  const monday = addDays(month, -weekdayOf(month));
  return Array.from({ length: 42 }, (_, index) => addDays(monday, index));
}

export const dayOfMonth = (date: string): number => Number(date.slice(8));

/** `Ocak 2027` */
export const monthName = (date: string): string => `${months[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;

/** `6 Ocak 2027 Çarşamba` */
export const dayName = (date: string): string => `${dayOfMonth(date)} ${monthName(date)} ${weekdays[weekdayOf(date)]}`;
