import { fromRoot, root } from '../checkout/paths.js';
import { run } from '../checkout/programs.js';
import { precompress } from './precompress.js';

/**
 * @typedef {object} Part
 * @property {string} name
 * @property {string} title
 * @property {string} output The folder under dist/ that the part fills.
 * @property {string[]} sources
 * @property {(folder: string) => Promise<void>} make
 */

const shared = ['package.json', 'package-lock.json', 'scripts/build', 'packages/domain', 'packages/contract'];

/** @type {Part[]} */
export const parts = [
  {
    name: 'server',
    title: 'the server',
    output: 'server',
    sources: [...shared, 'packages/backend', 'apps/server', 'apps/print-agent', 'apps/cli'],
    make: bundleServer,
  },
  webPart('staff', 'the staff app', exportWithExpo),
  webPart('panel', 'the panel', buildWithVite),
  webPart('guest', 'the guest menu', buildWithVite),
];

/** @typedef {(folder: string, options: import('../checkout/programs.js').RunOptions) => Promise<void>} Bundler */

/**
 * @param {string} name
 * @param {string} title
 * @param {Bundler} bundle
 * @returns {Part}
 */
function webPart(name, title, bundle) {
  return {
    name,
    title,
    output: `web/${name}`,
    sources: [...shared, 'packages/client', `apps/${name}`],
    async make(folder) {
      await bundle(folder, { cwd: fromRoot('apps', name), env: { NODE_ENV: 'production' }, output: 'onFailure' });
      await precompress(folder);
    },
  };
}

/** @type {Bundler} */
async function exportWithExpo(folder, options) {
  await run('expo', ['export', '--platform', 'web', '--output-dir', folder], options);
  await run('node', ['web/add-service-worker.mjs', folder], options);
}

/** @type {Bundler} */
async function buildWithVite(folder, options) {
  await run('vite', ['build', '--outDir', folder, '--emptyOutDir'], options);
}

/**
 * One file per entry, not chunks: a running server then never needs a file that an upgrade has replaced. Modules
 * behind `import()` are still evaluated only when first asked for.
 * @param {string} folder
 */
async function bundleServer(folder) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: {
      main: 'apps/cli/src/main.ts',
      worker: 'apps/server/src/worker.ts',
      'backup-worker': 'apps/cli/src/backups/backup-worker.ts',
    },
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3'],
    // Names are kept, so that a stack trace in the log can be read.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 500,
    // The CommonJS packages in the bundle require Node's own modules.
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
