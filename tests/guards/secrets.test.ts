import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { SLOW, scratch, start } from '../command/testing/program';

const TYPED = {
  first: 'ilk-gizli-parola',
  second: 'ikinci-gizli-parola',
  wrong: 'yanlis-gizli-parola',
  pin: '73914628',
};

function filesUnder(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'));
}

test('no password, PIN or token is logged, not even by a fault, and none is stored as it is', SLOW, async () => {
  const data = scratch();
  const server = await start('demo', '--no-sales', '--data', data);
  const signIn = (username, password) => server.post('/auth/login', { businessCode: 'demo', username, password });
  const { token, user } = await signIn('patron', 'demo1234');
  const [branchId] = user.branchIds;
  const command = (name, input) => server.command(name, input, token);
  const { areas } = await command('floor.list', { branchId });
  const { token: tableToken } = await command('tables.qr', { tableId: areas[0].tables[0].id });
  const { token: agentToken } = await command('printAgents.create', { branchId, name: 'Kasa' });
  const account = { name: 'Ayla', role: 'waiter', branchIds: [branchId], password: TYPED.first, pin: TYPED.pin };
  const { userId } = await command('users.create', { ...account, username: 'ayla' });

  const useEverySecret = () =>
    Promise.all([
      signIn('ayla', TYPED.wrong),
      // A password typed into the wrong field.
      signIn(TYPED.wrong, ''),
      command('users.update', { userId, password: TYPED.second }),
      command('session.switchUser', { branchId, userId, pin: TYPED.pin }),
      command('reports.daily', { branchId }),
      server.command('guest.request', { tableToken, type: 'water' }),
      server.post('/api/agent.poll', { journalId: 'journal', states: [] }, agentToken),
      ...[`/m/${tableToken}`, `/m/${tableToken}/%`, `/m/${tableToken}/x.js`].map((path) => fetch(server.url + path)),
    ]);
  await useEverySecret();

  const database = new Sqlite(join(data, 'garson.sqlite'), { timeout: 30_000 });
  database.exec('alter table businesses rename to gone').close();
  server.watch('guest.menu', { tableToken }, token);
  const failed = await useEverySecret();
  expect(failed.slice(0, 7).map(({ code }) => code)).toEqual(Array(7).fill('fault'));
  expect(JSON.stringify(failed)).not.toContain('businesses');

  await server.stop('SIGTERM');
  const log = `${server.stdout.join('')}${await server.stderr}`;
  expect(log).toContain('no such table: businesses');
  const secrets = [...Object.values(TYPED), token, agentToken];
  expect([...secrets, tableToken, 'scrypt$'].filter((secret) => log.includes(secret))).toEqual([]);
  // A table's token is the exception: its card must be printable again.
  const stored = filesUnder(data).join();
  expect([...secrets, tableToken].filter((secret) => stored.includes(secret))).toEqual([tableToken]);
});
