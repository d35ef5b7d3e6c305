import { Backend, migrate, openSqlite, systemEnvironment } from '@garson/backend';
import { addDays } from '@garson/domain';
import { expect, onTestFinished, test } from 'vitest';
import { fillDemo } from '.';

test('the demo is a full restaurant in mid-service, with sales behind it', { timeout: 120_000 }, async () => {
  const database = openSqlite(':memory:');
  onTestFinished(database.close);
  await migrate(database, 'demo');
  await fillDemo(database, { sales: true });
  const backend = new Backend(database, systemEnvironment());
  const { token, user } = await backend.call(
    'session.signIn',
    { businessCode: 'demo', username: 'patron', password: 'demo1234' },
    {},
  );
  const call = (name, input) => backend.call(name, { branchId: user.branchIds[0], ...input }, { token });

  const tables = (await call('floor.list')).areas.flatMap((area) => area.tables);
  expect(user.branchIds).toHaveLength(2);
  expect(tables).toHaveLength(40);
  expect(new Set(tables.map(({ state }) => state))).toEqual(new Set(['free', 'occupied', 'billRequested']));
  expect((await call('menu.get')).items.length).toBeGreaterThanOrEqual(100);
  expect((await call('kds.pass')).tickets.length).toBeGreaterThan(5);
  expect((await call('approvals.pending')).orders).toHaveLength(1);
  expect((await call('requests.open')).requests).toHaveLength(2);
  const { date } = await call('session.today');
  expect((await call('reports.daily', { date: addDays(date, -7) })).orderCount).toBeGreaterThan(20);
});
