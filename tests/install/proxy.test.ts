import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { request } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/checkout/free-port.js';
import { scratch, start } from '../command/testing/program';
import { openBrowser, shows, signInToDemo, useEveryFrontEnd } from './testing/demo-in-browser';

const STAFF_NETWORK = '192.168.10.0/24';

/** The block from the operator's page, with only its addresses and certificate changed. */
async function behindNginx(server, staffNetwork) {
  const folder = scratch();
  // Started by root, nginx does its work as another user.
  chmodSync(folder, 0o755);
  const certificate = '-x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', ['req', ...certificate.split(' ')], { cwd: folder, stdio: 'ignore' });
  const port = await freePort();
  const site = /```nginx\n(.*?)```/s
    .exec(readFileSync('docs/operating.md', 'utf8'))[1]
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:3000', new URL(server.url).host)
    .replace(STAFF_NETWORK, staffNetwork)
    .replaceAll('/etc/ssl/garson', folder);
  const scratchPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  const config = `daemon off; pid pid; events {} http { access_log access.log; ${scratchPaths.join(' ')} ${site} }`;
  writeFileSync(join(folder, 'nginx.conf'), config);

  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  const exited = once(nginx, 'exit');
  const url = `https://127.0.0.1:${port}`;
  const http = await request.newContext({ baseURL: url, ignoreHTTPSErrors: true });
  onTestFinished(async () => {
    await http.dispose();
    nginx.kill('SIGTERM');
    await exited;
  });
  await expect.poll(() => http.get('/healthz')).toBeDefined();
  return { url, http, log: () => readFileSync(join(folder, 'access.log'), 'utf8') };
}

const startDemo = () => start('demo', '--no-sales', '--data', scratch());

test('staff work through the documented proxy, over HTTPS and its WebSocket', async () => {
  const server = await startDemo();
  const { url, http, log } = await behindNginx(server, '127.0.0.1');
  await useEveryFrontEnd(server, url);
  expect(log()).toContain('POST /api/orders.create');
  expect(log()).not.toContain('/m/');

  // The largest body that the server takes gets past the proxy, to be answered in our own words.
  const { token, branch } = await signInToDemo(server);
  const data = { ...branch, content: Buffer.alloc(5 * 1024 * 1024).toString('base64') };
  const answer = await http.post('/api/menu.previewImport', { data, headers: { authorization: `Bearer ${token}` } });
  expect(await answer.json()).toMatchObject({ code: 'unreadableFile' });
});

test('from outside the staff network, the documented proxy serves the guest menu and no sign-in', async () => {
  const server = await startDemo();
  const { url, http } = await behindNginx(server, STAFF_NETWORK);
  const { call, table, branch } = await signInToDemo(server);
  const { token: tableToken } = await call('tables.qr', { tableId: (await table()).id });
  const dish = (await call('menu.get', branch)).items[0];

  const guest = await (await openBrowser())(`${url}/m/${tableToken}`);
  await shows(guest.getByText(dish.name));
  const data = { clientId: crypto.randomUUID(), tableToken, type: 'water' };
  expect((await http.post('/api/guest.request', { data })).status()).toBe(200);

  for (const path of ['/', '/panel/', '/openapi.json']) expect((await http.get(path)).status()).toBe(403);
  for (const path of ['/auth/login', '/api/session.signIn']) expect((await http.post(path)).status()).toBe(403);
});
