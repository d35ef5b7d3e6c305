import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, dirname } from 'node:path';
import { fromRoot, root } from './paths.js';
import { TaskFailure } from './progress.js';

/**
 * @typedef {object} RunOptions
 * @property {string} [cwd]
 * @property {NodeJS.ProcessEnv} [env] Added to this process's environment.
 * @property {'stdout' | 'stderr' | 'atEnd' | 'onFailure'} [output] Where the program's output goes, standard error by
 *   default; or when, if it is held back.
 */

const expoOffline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_BONJOUR: '0' };

/**
 * Starts a program from PATH or from the checkout's packages.
 * @param {string} program
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {import('node:child_process').ChildProcess}
 */
export function start(program, args, { cwd = root, env = {}, output = 'stderr' } = {}) {
  // npm's shims on Windows are batch files, which only a shell can start.
  const shell = process.platform === 'win32';
  const PATH = [fromRoot('node_modules', '.bin'), dirname(process.execPath), process.env.PATH].join(delimiter);
  const isHeld = output === 'atEnd' || output === 'onFailure';
  return spawn(program, shell ? args.map((arg) => `"${arg}"`) : args, {
    cwd,
    shell,
    env: { ...process.env, ...expoOffline, PATH, ...env },
    stdio: isHeld ? ['ignore', 'pipe', 'pipe'] : ['ignore', output === 'stdout' ? 1 : 2, 2],
  });
}

/**
 * Runs a program to its end, and fails if it does.
 * @param {string} program
 * @param {string[]} args
 * @param {RunOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(program, args, options) {
  const child = start(program, args, options);
  /** @type {Buffer[]} */
  const held = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => held.push(chunk));
  const [code, signal] = await once(child, 'close');
  if (options?.output === 'atEnd') process.stdout.write(Buffer.concat(held));
  else if (code !== 0) process.stderr.write(Buffer.concat(held));
  if (code === 0) return;
  throw new TaskFailure(`${[program, ...args].join(' ')} failed (${signal ?? `exit code ${code}`})`);
}
