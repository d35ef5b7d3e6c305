import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startFakePrinter } from '@garson/print-agent/testing';
import { expect, onTestFinished, test } from 'vitest';
import { run, SLOW, scratch, start } from './testing/program';
import { restaurantInFolder } from './testing/service';

test('every data file is private to its owner, even a database that was copied in by hand', SLOW, async () => {
  const r = await restaurantInFolder();
  chmodSync(r.file, 0o666);
  const server = await start('serve', '--data', r.data, '--print-agent', 'unknown');
  await server.post('/api/orders.create', r.takeaway(), r.token);
  await expect.poll(() => server.post('/api/backups.status', {}, r.token)).toMatchObject({ state: 'ok' });

  const names = readdirSync(r.data, { recursive: true });
  expect(names).toEqual(expect.arrayContaining(['garson.sqlite', 'garson.sqlite-wal', 'backups', 'print-agent']));
  expect(names.filter((name) => statSync(join(r.data, name)).mode & 0o077)).toEqual([]);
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
  await fails('virgülle ayrılmış', 'serve', '--data', data, '--trust-proxy', '10.0.0.0/33');
  await server.stop('SIGTERM');
  await fails('gerçek bir işletmeye ait', 'demo', '--data', data);
});

test('a business created beside a running server can sign in at once, and its code is then taken', SLOW, async () => {
  const data = scratch();
  const server = await start('serve', '--data', data);
  const create = () => run('business', 'create', '--code', 'Deniz', '--name', 'Deniz Lokantası', '--data', data);
  const [, password] = /Şifre: (\S+)/.exec((await create()).stdout);

  const { token, user } = await server.post('/auth/login', { businessCode: 'DENİZ', username: 'patron', password });
  expect(user.role).toBe('owner');
  expect(await server.post('/api/setup.progress', { branchId: user.branchIds[0] }, token)).toEqual({
    hasTables: false,
    hasMenu: false,
    hasStaff: false,
  });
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
  const command = (server, name, input) => server.command(name, input, token);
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
