import { addDays } from '@garson/domain';
import dayjs from 'dayjs';
import { reportsText } from '../../text/reports';

const { months, weekdays } = reportsText.calendar;

/** Monday is 0. */
const weekdayOf = (date: string): number => (dayjs(date).day() + 6) % 7;

export const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;
const monthAfter = (date: string, months: number): string => dayjs(date).add(months, 'month').format('YYYY-MM-01');
export const previousMonth = (date: string): string => monthAfter(date, -1);
export const nextMonth = (date: string): string => monthAfter(date, 1);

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
