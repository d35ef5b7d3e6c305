import { openSqlite } from '@garson/backend';
import { localApi, openRestaurant, withClientIds } from '@garson/backend/testing';
import { DAY_MS } from '@garson/domain';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { blueprintOf, USUAL } from '../bench/rig/stage';
import { TOURS } from '../bench/tours';
import { payOff } from '../bench/tours/tour';

/** The tables that grow by hundreds of rows a night, and their aliases. */
const HISTORY = /^(visits|orders|tickets|orderLines|line|bills|billLines|charge|payments|audit|commands|requests)$/;

test('no operation reads through a branch’s whole history', async () => {
  const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
  onTestFinished(() => prepare.mockRestore());
  const r = await openRestaurant({ database: openSqlite(':memory:'), blueprint: blueprintOf('lokanta', USUAL) });
  onTestFinished(r.close);
  const { branchId, otherBranchId } = r;
  const { call } = r.patron;
  const menu = await call('menu.get', { branchId });
  const lines = menu.items.slice(0, 3).map(({ id }) => ({ itemId: id, qty: 2 }));
  const tableIds = [1, 2, 3].map((number) => r.table(`Masa ${number}`).id);
  await payOff(call, (await call('orders.create', { tableId: tableIds[0], lines })).billId);
  r.clock.advance(DAY_MS);

  const callAs = (token) => withClientIds(localApi(r.backend, token)).call;
  for (const tour of TOURS)
    await tour({ code: 'lokanta', branchId, otherBranchId, call, callAs, menu, lines, tableIds, lap: 0 });
  await r.backend.sweep();

  const connection = prepare.mock.contexts.at(-1);
  const statements = new Set(
    prepare.mock.calls.map(([sql]) => sql).filter((sql) => /^(select|update|delete)/.test(sql)),
  );
  // These hold only what is open or voided.
  const partial = connection
    .prepare("select name from sqlite_master where sql like '% where %' and sql not like '%is not null'")
    .pluck()
    .all();
  const readsAll = ({ detail }) => {
    const [, table, index, terms = ''] =
      /^(?:SCAN|SEARCH) (\w+)(?: USING .*?INDEX (\w+))?.*?(\(.*\))?(?: LEFT-JOIN)?$/.exec(detail) ?? [];
    return HISTORY.test(table) && /^(\((branchId|tableId|userId)=\?\))?$/.test(terms) && !partial.includes(index);
  };
  // Given a long list of ids, SQLite may prefer the branch's index to the primary key.
  const withLongLists = (sql) => sql.replace(/(?<!branchId") in \([?, ]+\)/g, ` in (${Array(100).fill('?')})`);
  const offenders = [...statements].map(withLongLists).flatMap((sql) =>
    connection
      .prepare(`explain query plan ${sql}`)
      .all(sql.match(/\?/g)?.map(() => null) ?? [])
      .filter(readsAll)
      .map(({ detail }) => `${detail} in ${sql.replace(/\?(,\?)+/g, '?…')}`),
  );
  expect(statements.size).toBeGreaterThan(150);
  expect(offenders).toEqual([]);
});
