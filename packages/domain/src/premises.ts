import { businessDateOf, DAY_MS } from './business-day';
import { MINUTE_MS } from './kitchen';
import { foldText } from './turkish';

export const PREMISES_LIMITS = {
  branches: 100,
  areas: 50,
  tables: 1000,
  stations: 30,
  /** Quick notes, or meal card brands. */
  choices: 30,
  /** Noon. A later start would put most of a day's trade under yesterday's date. */
  dayStartMinutes: 12 * 60,
  shortestIdleLockSeconds: 15,
  longestIdleLockSeconds: 3600,
  businessCodeLength: 40,
} as const;

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';

/** `Bahçe 1`, `Bahçe 2`… or, after a single letter, `B1`, `B2`… */
export function numberedLabels(prefix: string, from: number, to: number): string[] {
  const word = prefix.trim();
  const start = word.length > 1 && !word.endsWith('-') ? `${word} ` : word;
  return Array.from({ length: to - from + 1 }, (_, index) => `${start}${from + index}`);
}

/** The number after the highest that these labels have under a prefix. */
export function nextTableNumber(prefix: string, labels: readonly string[]): number {
  const numbers = labels.map((label) => {
    const number = Number(/\d+$/.exec(label)?.[0] ?? 0);
    return foldText(label) === foldText(numberedLabels(prefix, number, number).join()) ? number : 0;
  });
  return Math.max(0, ...numbers) + 1;
}

/** Staff type the code on every new device, so it has no spaces or marks to get wrong. */
export function businessCodeProblem(code: string): string | undefined {
  const { businessCodeLength } = PREMISES_LIMITS;
  if (code.length < 2 || code.length > businessCodeLength)
    return `İşletme kodu 2 ile ${businessCodeLength} karakter arasında olmalı.`;
  return /^[a-z\d-]+$/.test(foldText(code)) ? undefined : 'İşletme kodunda yalnızca harf, rakam ve tire olabilir.';
}

/** `cinaralti`, from `Çınaraltı Ocakbaşı`. A short first word takes the next one along. */
export function suggestBusinessCode(businessName: string): string {
  const words = foldText(businessName).match(/[a-z\d]+/g) ?? [];
  return words
    .reduce((code, word) => (code.length < 4 ? code + word : code), '')
    .slice(0, PREMISES_LIMITS.businessCodeLength);
}

/** What decides which business day a moment belongs to. */
export interface DayRule {
  utcOffsetMinutes: number;
  dayStartMinutes: number;
}

/** The first moment, from `now` on, at which the rule that is behind has caught up with the other's date. */
export function whenDaysAgree(now: number, a: DayRule, b: DayRule): number {
  const dateBy = (rule: DayRule): string => businessDateOf(now, rule.utcOffsetMinutes, rule.dayStartMinutes);
  if (dateBy(a) === dateBy(b)) return now;
  const behind = dateBy(a) < dateBy(b) ? a : b;
  return Date.parse(dateBy(behind)) + DAY_MS + (behind.dayStartMinutes - behind.utcOffsetMinutes) * MINUTE_MS;
}
