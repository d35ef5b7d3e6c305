import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { build } from '../build/build.js';
import { fromRoot } from '../checkout/paths.js';
import { run } from '../checkout/programs.js';
import { step, TaskFailure } from '../checkout/progress.js';
import { installChromium } from './chromium.js';

const staff = fromRoot('apps', 'staff');

/**
 * What `npm test` runs.
 * @type {Record<string, (args: string[], output: 'stdout' | 'atEnd') => Promise<void>>}
 */
const checks = {
  lint: (args, output) => run('biome', ['check', '--error-on-warnings', ...args], { output }),
  unused: (args, output) => run('knip', args, { output }),
  async types(_, output) {
    for (const project of typeScriptProjects()) await run('tsc', ['--project', project], { output });
  },
  async unit(args, output) {
    // Tests of the command and of crashes start the bundled server.
    await build(['server']);
    await run('vitest', ['run', ...args], { output });
  },
  screens: (args, output) => run('jest', args, { cwd: staff, output }),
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
  async browser(args, output) {
    await Promise.all([installChromium(), build()]);
    await run('playwright', ['test', ...args], { output });
  },
};

/** Vitest, Jest and Metro each leave a core unused, so two lanes of about the same length run side by side. */
const lanes = [
  ['lint', 'unused', 'types', 'unit', 'native'],
  ['screens', 'browser'],
];

/**
 * Runs every check, or the named one with its own arguments. A failure does not stop the other checks.
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function runChecks([only, ...args]) {
  /** @type {string[]} */
  const failed = [];
  /** @param {string[]} names */
  async function runLane(names) {
    for (const name of names) {
      const check = checks[name];
      if (!check) throw new TaskFailure(`No check is named "${name}". The checks are ${lanes.flat().join(', ')}.`);
      try {
        await step(name, () => check(args, only ? 'stdout' : 'atEnd'));
      } catch (error) {
        if (!(error instanceof TaskFailure)) throw error;
        console.error(`✗ ${name}: ${error.message}`);
        failed.push(name);
      }
    }
  }
  await Promise.all((only ? [[only]] : lanes).map(runLane));
  if (failed.length > 0) throw new TaskFailure(`Failed: ${failed.join(', ')}. Run one alone: npm test -- ${failed[0]}`);
}

function typeScriptProjects() {
  const workspaces = ['packages', 'apps'].flatMap((group) =>
    readdirSync(fromRoot(group)).map((name) => join(group, name)),
  );
  return [...workspaces, '.'].filter((folder) => existsSync(fromRoot(folder, 'tsconfig.json')));
}
