import { existsSync, mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backupState } from '@garson/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dataFolderOf } from '../data/data-folder';
import { backupPath, unfinishedPath } from './backup-files';
import { HourlyBackups } from './hourly-backups';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const START = Date.parse('2027-01-08T06:00:00Z');

/** A server's backups on a clock that the test moves. Copying is tested with the real command. */
function schedule() {
  vi.useFakeTimers({ now: START, toFake: ['Date', 'setInterval', 'clearInterval'] });
  const folder = dataFolderOf(mkdtempSync(join(tmpdir(), 'garson-')));
  mkdirSync(folder.backups);
  onTestFinished(() => {
    vi.useRealTimers();
    rmSync(folder.path, { recursive: true });
  });
  const put = (takenAt, reason) => {
    const path = backupPath(folder.backups, takenAt, reason);
    writeFileSync(path, '');
    return path;
  };
  const disk = { before: async () => {} };
  const faults = [];
  const take = (_, reason) => disk.before().then(() => put(Date.now(), reason));
  const backups = new HourlyBackups(folder, take, (fault) => faults.push(fault));
  return {
    backups,
    disk,
    faults,
    put,
    minutes: () => backups.log().newestFirst.map(({ takenAt }) => (takenAt - START) / MINUTE),
    state: () => backupState(backups.log(), Date.now()),
    pass: (ms) => vi.advanceTimersByTimeAsync(ms),
  };
}

test('a backup is taken on starting and then every hour, until the server stops', async () => {
  const { backups, minutes, pass, state } = schedule();
  backups.start();
  expect(state()).toBe('pending');
  await pass(3.5 * HOUR);
  expect(state()).toBe('ok');
  await backups.stop();
  await pass(3 * HOUR);
  expect(minutes()).toEqual([180, 120, 60, 0]);
});

test('a restart waits out the hour of the last backup', async () => {
  const { backups, minutes, pass, put } = schedule();
  put(START - 20 * MINUTE, 'hourly');
  backups.start();
  await pass(HOUR);
  expect(minutes()).toEqual([40, -20]);
});

test('copies dated by a wrong clock neither hold off nor push out real ones', async () => {
  const { backups, minutes, pass, put } = schedule();
  for (let days = 1; days <= 30; days++) put(START + days * 9 * 24 * HOUR, 'hourly');
  backups.start();
  await pass(HOUR + MINUTE);
  expect(minutes().slice(30)).toEqual([60, 0]);
});

test('old copies and abandoned halves go, and those made by hand stay', async () => {
  const { backups, minutes, put } = schedule();
  for (let hours = 2; hours <= 25; hours++) put(START - hours * HOUR, 'hourly');
  const abandoned = unfinishedPath(put(START - 26 * HOUR, 'manual'));
  writeFileSync(abandoned, '');
  utimesSync(abandoned, 0, 0);
  backups.start();
  await backups.stop();
  expect(minutes().slice(-2)).toEqual([-24 * 60, -26 * 60]);
  expect(existsSync(abandoned)).toBe(false);
});

test('a failure is reported, tried again every five minutes, and cleared by a success', async () => {
  const { backups, disk, faults, minutes, pass, state } = schedule();
  disk.before = () => Promise.reject(Object.assign(new Error('full'), { code: 'ENOSPC' }));
  backups.start();
  await pass(12 * MINUTE);
  expect([state(), backups.log().lastFailure.fault, faults.length]).toEqual(['failed', 'diskFull', 3]);

  disk.before = async () => {};
  await pass(10 * MINUTE);
  expect([state(), minutes()]).toEqual(['ok', [15]]);
});

test('a copy that hangs is not doubled, and the backups are stale after two hours', async () => {
  const { backups, disk, pass, put, state } = schedule();
  let begun = 0;
  disk.before = () => new Promise(() => begun++);
  put(START, 'hourly');
  backups.start();
  await pass(2 * HOUR - MINUTE);
  expect(state()).toBe('ok');
  await pass(MINUTE);
  expect([state(), begun]).toEqual(['stale', 1]);
});
