import { pathToFileURL } from 'node:url';
import { build } from './build/build.js';
import { install, installingFlag, refuseLinkedClone } from './checkout/install.js';
import { fromRoot, root } from './checkout/paths.js';
import { run } from './checkout/programs.js';
import { TaskFailure } from './checkout/progress.js';
import { dev } from './dev/dev.js';
import { runChecks } from './test/checks.js';
import { installChromium } from './test/chromium.js';
import { withPostgres } from './test/postgres.js';

/** @type {Record<string, (args: string[]) => Promise<void>>} */
const tasks = {
  build,
  cli,
  dev,
  test: runChecks,
  prepare: () => build(),
  async postgres(args) {
    await build(['server']);
    await withPostgres((url) => vitest(args, { GARSON_TEST_DATABASE_URL: url }));
  },
  /** The tests that read GARSON_LONG repeat themselves far more often. */
  async long(args) {
    await build(['server']);
    await vitest(args, { GARSON_LONG: '1' });
  },
  async installed(args) {
    await installChromium();
    await build();
    await vitest(['--config', 'tests/install/vitest.config.ts', ...args]);
  },
  fixture: () => run('tsx', ['tests/upgrade/write-fixture.ts']),
  /** Runs a TypeScript program of the checkout, such as the benchmark, against a fresh build. */
  async program(args) {
    await installChromium();
    await build();
    await run('tsx', args, { output: 'stdout' });
  },
};

/**
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 */
function vitest(args, env) {
  return run('vitest', ['run', ...args], { env, output: 'stdout' });
}

/**
 * Installs what is missing, then runs the task that the first argument names.
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function runTask([name = '', ...args]) {
  if (name === 'prepare' && process.env[installingFlag]) return;
  try {
    const task = tasks[name];
    if (!task) throw new TaskFailure(`No task is named "${name}". The tasks are ${Object.keys(tasks).join(', ')}.`);
    refuseLinkedClone();
    await install();
    await task(args);
  } catch (error) {
    if (!(error instanceof TaskFailure)) throw error;
    console.error(`✗ ${error.message}`);
    process.exitCode = 1;
  }
}

/**
 * Runs the garson-pos command in this process, so that signals and the exit code are its own.
 * @param {string[]} args
 */
async function cli(args) {
  const servesPages = args[0] === 'serve' || args[0] === 'demo';
  await build(servesPages ? [] : ['server']);
  // A checkout keeps data of its own, and paths are meant from where npm was called.
  process.env.GARSON_HOME ??= root;
  process.chdir(process.env.INIT_CWD ?? '.');
  process.argv.splice(2, Number.POSITIVE_INFINITY, ...args);
  await import(pathToFileURL(fromRoot('dist', 'server', 'main.js')).href);
}
