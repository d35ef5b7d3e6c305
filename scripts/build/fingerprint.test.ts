import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fingerprint } from './fingerprint.js';

function checkout() {
  const base = mkdtempSync(join(tmpdir(), 'garson-fingerprint-'));
  onTestFinished(() => rmSync(base, { recursive: true }));
  const write = (path, content) => {
    mkdirSync(dirname(join(base, path)), { recursive: true });
    writeFileSync(join(base, path), content);
  };
  write('app/src/floor.ts', 'one');
  return { base, write, now: () => fingerprint(base, ['app']) };
}

test('editing, adding or renaming a source file makes a build stale', () => {
  const { base, write, now } = checkout();
  const seen = [now()];
  write('app/src/floor.ts', 'two');
  seen.push(now());
  write('app/src/bill.ts', '');
  seen.push(now());
  renameSync(join(base, 'app/src/bill.ts'), join(base, 'app/src/cart.ts'));
  seen.push(now());
  expect(new Set(seen).size).toBe(4);
});

test('file times, tests, installed packages and caches leave a build fresh', () => {
  const { base, write, now } = checkout();
  const before = now();
  utimesSync(join(base, 'app/src/floor.ts'), 1, 1);
  for (const path of ['src/floor.test.ts', 'src/testing/kit.ts', 'node_modules/a/index.js', '.expo/devices.json']) {
    write(`app/${path}`, 'noise');
  }
  expect(now()).toBe(before);
});
