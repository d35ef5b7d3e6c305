import { expect, test } from 'vitest';
import { expendable } from './thinning';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const START = Date.parse('2027-01-01T00:30:00Z');

function afterHourlyBackups(hours, existing = [], diskBytes = 1000) {
  let backups = existing;
  for (let hour = 0; hour < hours; hour++) {
    backups = [{ path: `${hour}`, takenAt: START + hour * HOUR, reason: 'hourly', bytes: 1 }, ...backups];
    const gone = expendable(backups, diskBytes - backups.length);
    backups = backups.filter((backup) => !gone.includes(backup));
  }
  return backups;
}

test('a year of hourly backups thins to the last day, the last week and some months back', () => {
  const backups = afterHourlyBackups(365 * 24);
  const ages = backups.map(({ takenAt }) => backups[0].takenAt - takenAt);

  expect(ages.slice(0, 24)).toEqual(Array.from({ length: 24 }, (_, hours) => hours * HOUR));
  for (let days = 1; days < 7; days++) expect(ages).toContain(days * DAY);
  expect(ages.at(-1)).toBeGreaterThan(120 * DAY);
  expect(backups.length).toBeLessThanOrEqual(24 + 7 + 4 + 6);
});

test('half a year switched off does not cost a restaurant its old backups', () => {
  const autumn = afterHourlyBackups(10 * 24);
  const spring = { path: 'spring', takenAt: START + 190 * DAY, reason: 'hourly', bytes: 1 };
  expect(expendable([spring, ...autumn], 1000).length).toBeLessThanOrEqual(3);
});

test('on a small disk the copies leave half of it free, and give up hours before days', () => {
  const hoursOld = (diskBytes) => afterHourlyBackups(10 * 24, [], diskBytes).map(({ path }) => 239 - Number(path));
  expect(hoursOld(10)).toEqual([0, 1, 24, 48, 72]);
  expect(hoursOld(3)).toEqual([0, 1]);
});

test('only hourly backups are thinned', () => {
  const special = ['manual', 'before-upgrade'].map((reason) => ({
    path: reason,
    takenAt: START - 400 * DAY,
    reason,
  }));
  expect(afterHourlyBackups(240 * 24, special)).toEqual(expect.arrayContaining(special));
});
