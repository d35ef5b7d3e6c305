import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { startFakePrinter } from '@garson/print-agent/testing';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

const SLOW = { timeout: 120_000 };

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'garson-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function launch(args) {
  const child = spawn(process.execPath, ['dist/server/main.js', ...args], {
    env: { ...process.env, DATABASE_URL: '' },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function run(...args) {
  const child = launch(args);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, code };
}

async function start(...args) {
  const child = launch([...args, '--port', '0']);
  const [printed] = await once(child.stdout, 'data');
  const [url] = /http:\S+/.exec(String(printed));
  const post = async (path, body, token) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    return (await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) })).json();
  };
  const stop = async (signal) => {
    child.kill(signal);
    return (await once(child, 'exit'))[0];
  };
  return { url, post, stop };
}

test('a confirmed order survives SIGKILL, and is in a backup taken while serving', SLOW, async () => {
  const data = scratch();
  const first = await start('demo', '--no-sales', '--data', data);
  const { token, user } = await first.post('/auth/login', {
    businessCode: 'demo',
    username: 'mudur',
    password: 'demo1234',
  });
  const branch = { branchId: user.branchIds[0] };
  const { items } = await first.post('/api/menu.get', branch, token);
  const { areas } = await first.post('/api/floor.list', branch, token);
  const itemId = items.find(({ optionGroups }) => optionGroups.length === 0).id;
  const order = { clientId: randomUUID(), tableId: areas[0].tables[0].id, lines: [{ itemId, qty: 1 }] };
  const sent = await first.post('/api/orders.create', order, token);
  await first.stop('SIGKILL');

  const second = await start('demo', '--data', data);
  expect(await second.post('/api/orders.create', order, token)).toEqual({ ...sent, status: 'sent' });
  expect(await second.post('/api/reports.daily', branch, token)).toMatchObject({ orderCount: 1 });

  const path = (await run('backup', '--data', data)).stdout.trim();
  const backup = new Sqlite(path, { readonly: true });
  expect(backup.prepare('select id from orders').all()).toEqual([{ id: sent.orderId }]);
  backup.close();
  expect(statSync(path).mode & 0o077).toBe(0);
  expect(await second.stop('SIGTERM')).toBe(0);
});

test('each way of failing to start gets one clear line', SLOW, async () => {
  const data = scratch();
  const server = await start('serve', '--data', data);
  const file = join(scratch(), 'file');
  writeFileSync(file, '');
  const fails = async (line, ...args) => {
    const { code, stderr } = await run(...args);
    expect({ code, last: stderr.trim().split('\n').at(-1) }).toEqual({ code: 1, last: expect.stringContaining(line) });
  };

  await fails('başka bir Garson POS sunucusu', 'serve', '--data', data, '--port', '0');
  await fails('numaralı port', 'serve', '--data', scratch(), '--port', new URL(server.url).port);
  await fails('klasörüne yazılamıyor', 'serve', '--data', join(file, 'data'));
  await server.stop('SIGTERM');
  await fails('gerçek bir işletmeye ait', 'demo', '--data', data);
});

test('a business created beside a running server can sign in at once, and its code is then taken', SLOW, async () => {
  const data = scratch();
  const server = await start('serve', '--data', data);
  const create = () =>
    run('business', 'create', '--code', 'Deniz', '--name', 'Deniz Lokantası', '--tables', '3', '--data', data);
  const [, password] = /garson +şifre: (\S+)/.exec((await create()).stdout);

  const { token, user } = await server.post('/auth/login', { businessCode: 'DENİZ', username: 'garson', password });
  const { areas } = await server.post('/api/floor.list', { branchId: user.branchIds[0] }, token);
  expect(areas[0].tables.map(({ label }) => label)).toEqual(['Masa 1', 'Masa 2', 'Masa 3']);
  expect(await create()).toMatchObject({ code: 1, stdout: '', stderr: expect.stringContaining('kullanılıyor') });
});

test('with --print-agent the server prints by itself', SLOW, async () => {
  const data = scratch();
  const printer = await startFakePrinter();
  onTestFinished(() => printer.switchOff());
  const first = await start('demo', '--no-sales', '--data', data);
  const { token, user } = await first.post('/auth/login', {
    businessCode: 'demo',
    username: 'mudur',
    password: 'demo1234',
  });
  const command = (server, name, input) => server.post(`/api/${name}`, { clientId: randomUUID(), ...input }, token);
  const agent = await command(first, 'printAgents.create', { branchId: user.branchIds[0], name: 'Kasa' });
  const { printerId } = await command(first, 'printers.create', {
    agentId: agent.agentId,
    name: 'Kasa',
    address: printer.address,
    printsBills: true,
    stationIds: [],
  });
  await command(first, 'printers.test', { printerId });
  await first.stop('SIGTERM');

  const printed = new Promise((resolve) => {
    printer.onJob = resolve;
  });
  const second = await start('demo', '--data', data, `--print-agent=${agent.token}`);
  await printed;
  expect(await second.stop('SIGTERM')).toBe(0);
});
