import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { program, scratch } from '../../command/testing/program';
import { signInToDemo, useEveryFrontEnd } from './demo-in-browser';

/** Without the checkout's own tools, which `npm run` puts on the path. */
const PATH = [
  process.env.GARSON_TEST_NODE ?? dirname(process.execPath),
  ...process.env.PATH.split(delimiter).filter((folder) => !folder.includes('node_modules')),
].join(delimiter);

/** Where SQLite has to be compiled, optimising it is most of an install's time. */
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0' };

export async function npm(cwd, args, env = { PATH, ...QUICK_COMPILE }) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)('npm', [...args, '--loglevel=error'], options)).stdout;
}

export function packagesUnder(folder) {
  return readdirSync(folder, { recursive: true }).flatMap(
    (path) => /node_modules\/((?:@[^/]+\/)?[^/]+)\/package\.json$/.exec(path)?.[1] ?? [],
  );
}

/** Runs the installed command as a new user would, and again after `upgrade`. */
export async function expectWorkingDemo(command, upgrade = async () => {}) {
  const home = scratch();
  const { start } = program({ command: [command], cwd: scratch(), env: { PATH, HOME: home, GARSON_HOME: '' } });
  const first = await start('demo', '--no-sales');
  await useEveryFrontEnd(first);
  const { call } = await signInToDemo(first);
  await expect.poll(() => call('backups.status', {})).toMatchObject({ state: 'ok' });
  expect(await first.stop('SIGTERM')).toBe(0);
  expect(readdirSync(join(home, '.garson-pos', 'data-demo'))).toContain('garson.sqlite');

  await upgrade();
  const { table } = await signInToDemo(await start('demo'));
  expect(await table()).toMatchObject({ state: 'occupied' });
}
