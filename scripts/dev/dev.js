import { once } from 'node:events';
import { statSync, watch } from 'node:fs';
import { build } from '../build/build.js';
import { parts } from '../build/parts.js';
import { freePort } from '../checkout/free-port.js';
import { fromRoot, root } from '../checkout/paths.js';
import { start } from '../checkout/programs.js';

const settleMs = 150;

/**
 * Serves the demo at one address, with each front end behind its own bundler's hot reloading, and the server rebuilt
 * and restarted on change. Ctrl-C reaches every program, since they share the terminal.
 * @returns {Promise<void>}
 */
export async function dev() {
  const port = Number(process.env.PORT ?? 3000);
  const [api, staff, panel, guest] = await Promise.all([freePort(), freePort(), freePort(), freePort()]);

  const { createServer } = await import('vite');
  /** @param {number} to */
  const forward = (to) => ({ target: `http://localhost:${to}`, ws: true });
  const front = await createServer({
    configFile: false,
    appType: 'custom',
    optimizeDeps: { noDiscovery: true },
    server: {
      port,
      strictPort: true,
      ws: false,
      watch: null,
      proxy: {
        '^/(api|auth|live|photos|healthz|openapi\\.json)\\b': { target: `http://127.0.0.1:${api}`, ws: true },
        '/panel': forward(panel),
        '/m/': forward(guest),
        '/': forward(staff),
      },
    },
  });
  await front.listen();

  start('expo', ['start', '--port', `${staff}`, '--localhost'], { cwd: fromRoot('apps', 'staff') });
  for (const [app, appPort] of Object.entries({ panel, guest })) {
    start('vite', ['--port', `${appPort}`, '--strictPort', '--logLevel', 'warn'], { cwd: fromRoot('apps', app) });
  }
  await keepServerFresh(['demo', '--port', `${api}`, '--public-url', `http://localhost:${port}`]);
}

/** @param {string[]} args */
async function keepServerFresh(args) {
  /** @type {import('node:child_process').ChildProcess | undefined} */
  let server;
  async function restart() {
    await build(['server']);
    if (server?.kill()) await once(server, 'exit');
    const env = { GARSON_HOME: process.env.GARSON_HOME ?? root };
    server = start('node', [fromRoot('dist', 'server', 'main.js'), ...args], { env, output: 'stdout' });
  }

  let restarts = restart();
  await restarts;
  /** @type {NodeJS.Timeout | undefined} */
  let pending;
  const sources = parts.filter(({ name }) => name === 'server').flatMap((part) => part.sources);
  for (const folder of sources.map((path) => fromRoot(path)).filter((path) => statSync(path).isDirectory())) {
    watch(folder, { recursive: true }, () => {
      clearTimeout(pending);
      pending = setTimeout(() => {
        // esbuild has printed what is wrong; the last good server keeps running until it is mended.
        restarts = restarts.then(restart).catch(() => console.error('✗ The server was not restarted.'));
      }, settleMs);
    });
  }
}
