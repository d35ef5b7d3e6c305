import { MINUTE_MS } from './kitchen';

export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The business's wall clock. Devices get the offset from the server, since Hermes knows no time zones. */
function wallClock(at: number, utcOffsetMinutes: number): string {
  return new Date(at + utcOffsetMinutes * MINUTE_MS).toISOString();
}

/** The business day, as `YYYY-MM-DD`, that a moment belongs to. Until the day's start it is still yesterday. */
export function businessDateOf(at: number, utcOffsetMinutes: number, dayStartMinutes: number): string {
  return wallClock(at, utcOffsetMinutes - dayStartMinutes).slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return wallClock(Date.parse(date) + days * DAY_MS, 0).slice(0, 10);
}

/** `20:45` */
export function formatTime(at: number, utcOffsetMinutes: number): string {
  return wallClock(at, utcOffsetMinutes).slice(11, 16);
}

/** `06.01.2027`, from `2027-01-06`. */
export function formatDate(date: string): string {
  return date.split('-').reverse().join('.');
}

/** `06.01.2027 20:45` */
export function formatDateTime(at: number, utcOffsetMinutes: number): string {
  return `${formatDate(businessDateOf(at, utcOffsetMinutes, 0))} ${formatTime(at, utcOffsetMinutes)}`;
}
