import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { scratch } from '../command/testing/program';
import { expectWorkingDemo, npm } from './testing/installing';

const LAST_COMMIT = `git+${pathToFileURL(process.cwd())}`;

test('from a git URL into a project, it builds itself and serves everything', async () => {
  const project = scratch();
  writeFileSync(join(project, 'package.json'), '{}');
  await npm(project, ['install', LAST_COMMIT]);
  await expectWorkingDemo(join(project, 'node_modules', '.bin', 'garson-pos'));
});

test('from a git URL globally, it names the flag that npm needs, and then serves everything', async () => {
  const prefix = scratch();
  const install = (...flags) => npm(scratch(), ['install', '--global', '--prefix', prefix, ...flags, LAST_COMMIT]);
  await expect(install()).rejects.toThrow('npm needs a flag');
  await install('--install-links');
  await expectWorkingDemo(join(prefix, 'bin', 'garson-pos'));
});
