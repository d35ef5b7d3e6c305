import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { build } from '../build/build.js';
import { fromRoot } from '../checkout/paths.js';
import { run } from '../checkout/programs.js';
import { step, TaskFailure } from '../checkout/progress.js';
import { installChromium } from './chromium.js';

const staff = fromRoot('apps', 'staff');
const output = 'stdout';

/**
 * What `npm test` runs, quickest first.
 * @type {Record<string, (args: string[]) => Promise<void>>}
 */
const checks = {
  lint: (args) => run('biome', ['check', '--error-on-warnings', ...args], { output }),
  unused: (args) => run('knip', args, { output }),
  async types() {
    for (const project of typeScriptProjects()) await run('tsc', ['--project', project], { output });
  },
  async unit(args) {
    // Tests of the command and of crashes start the bundled server.
    await build(['server']);
    await run('vitest', ['run', ...args], { output });
  },
  screens: (args) => run('jest', args, { cwd: staff, output }),
  async native() {
    const platforms = ['--platform', 'android', '--platform', 'ios'];
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const folder = fromRoot('dist', '.build', 'native');
    await run('expo', ['export', ...platforms, ...bytecode, '--output-dir', folder], {
      cwd: staff,
      output: 'onFailure',
    });
  },
  async browser(args) {
    await installChromium();
    await build();
    await run('playwright', ['test', ...args], { output });
  },
};

/**
 * Runs every check, or the named one with its own arguments. A failure does not stop the checks after it.
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function runChecks([only, ...args]) {
  const chosen = Object.entries(checks).filter(([name]) => only === undefined || name === only);
  if (chosen.length === 0) {
    throw new TaskFailure(`No check is named "${only}". The checks are ${Object.keys(checks).join(', ')}.`);
  }
  const failed = [];
  for (const [name, check] of chosen) {
    try {
      await step(name, () => check(args));
    } catch (error) {
      if (!(error instanceof TaskFailure)) throw error;
      console.error(`✗ ${name}: ${error.message}`);
      failed.push(name);
    }
  }
  if (failed.length > 0) throw new TaskFailure(`Failed: ${failed.join(', ')}. Run one alone: npm test -- ${failed[0]}`);
}

function typeScriptProjects() {
  const workspaces = ['packages', 'apps'].flatMap((group) =>
    readdirSync(fromRoot(group)).map((name) => join(group, name)),
  );
  return [...workspaces, '.'].filter((folder) => existsSync(fromRoot(folder, 'tsconfig.json')));
}
