import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratch } from '../command/testing/program';
import { expectWorkingDemo, npm, packagesUnder } from './testing/installing';

test('the tarball installs with no build tools, serves everything, and keeps its data over an upgrade', async () => {
  const [packed, prefix] = [scratch(), scratch()];
  await npm('.', ['pack', '--pack-destination', packed], {});
  const tarball = join(packed, readdirSync(packed)[0]);
  const install = () => npm(packed, ['install', '--global', '--prefix', prefix, tarball]);
  await install();

  const packages = packagesUnder(prefix);
  expect(packages).toEqual(expect.arrayContaining(['garson-pos', 'better-sqlite3']));
  expect(packages.filter((name) => /expo|react|metro|babel|vite|esbuild|typescript|tsx/.test(name))).toEqual([]);

  await expectWorkingDemo(join(prefix, 'bin', 'garson-pos'), install);
});
