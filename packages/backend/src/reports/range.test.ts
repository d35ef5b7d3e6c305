import { DAY_MS } from '@garson/domain';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { addRestaurant, type Restaurant, TEST_BUSINESS } from '../testing';
import { restaurant } from '../testing/vitest';
import { busyEvening, FRIDAY, SATURDAY, sell } from './testing/trade';

describe('a range', () => {
  async function sellAtSahil(r: Restaurant) {
    const branchId = r.otherBranchId;
    const { items } = await r.patron.call('menu.get', { branchId });
    const { areas } = await r.patron.call('floor.list', { branchId });
    const { billId } = await r.patron.call('orders.create', {
      tableId: areas[0].tables[0].id,
      lines: [{ itemId: items[0].id, qty: 1 }],
    });
    await r.patron.call('bills.pay', { billId, method: 'card', amount: 500_00 });
  }

  test("covers one branch or all of the caller's, and never another business", async () => {
    const r = await restaurant();
    const rival = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' });
    await sell({ ...r, ...rival }, 'Rakı');
    await sell(r, 'Adana');
    r.clock.advance(2 * DAY_MS);
    await sellAtSahil(r);
    const range = { from: FRIDAY, to: '2027-01-10' };

    expect(await r.patron.call('reports.range', range)).toMatchObject({
      net: 700_00,
      byDay: [{ net: 200_00 }, { date: SATURDAY, net: 0 }, { net: 500_00 }],
      byBranch: [
        { name: 'Merkez', net: 200_00 },
        { name: 'Sahil', net: 500_00 },
      ],
    });
    expect((await r.patron.call('reports.range', { ...range, branchId: r.otherBranchId })).net).toBe(500_00);
    expect((await r.mudur.call('reports.range', range)).net).toBe(200_00);
    await expect(r.mudur.call('reports.range', { ...range, branchId: r.otherBranchId })).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(r.kasiyer.call('reports.range', range)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is refused backwards, or past three years', async () => {
    const r = await restaurant();
    await expect(r.mudur.call('reports.range', { from: SATURDAY, to: FRIDAY })).rejects.toThrow('başlangıçtan önce');
    await expect(r.mudur.call('reports.range', { from: '2020-01-01', to: FRIDAY })).rejects.toThrow('1096 gün');
  });

  test('reads the same once its days are sealed, and notices a bill closed on a sealed day', async () => {
    const r = await restaurant();
    const range = () => r.mudur.call('reports.range', { from: FRIDAY, to: '2027-01-20' });
    await busyEvening(r);
    r.clock.advance(DAY_MS);
    await sell(r, 'Rakı');
    r.clock.advance(5 * DAY_MS);
    await sell(r, 'Su');
    const unsealed = await range();

    await r.backend.sweep();
    const seals = await r.db.selectFrom('sealedDays').select('businessDate').orderBy('businessDate').execute();
    expect(seals).toEqual([{ businessDate: FRIDAY }, { businessDate: SATURDAY }]);
    expect(await range()).toEqual(unsealed);

    // As when the computer starts with its clock set back.
    r.clock.advance(-5 * DAY_MS);
    await sell(r, 'Çay');
    expect((await range()).net).toBe(unsealed.net + 20_00);
  });
});

describe('the audit trail', () => {
  test('filters by action and by who asked or approved', async () => {
    const r = await restaurant();
    await busyEvening(r);
    const actionsOf = async (filter: object) =>
      (await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY, ...filter })).entries
        .map(({ action }) => action)
        .sort();

    expect(await actionsOf({ actions: ['shiftClosed', 'wasted'] })).toEqual(['shiftClosed', 'wasted']);
    expect(await actionsOf({ userId: r.mudur.id })).toEqual([
      'cancelled',
      'complimentary',
      'reversal',
      'wasted',
      'writeOff',
    ]);
    expect(await actionsOf({ from: SATURDAY, to: SATURDAY })).toEqual([]);
  });

  test("offers the business's own staff to filter by", async () => {
    const r = await restaurant();
    await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' });
    const { people } = await r.mudur.call('audit.people', {});
    expect(people.map(({ name }) => name)).toEqual(['Ali', 'Ece', 'Hasan', 'Kerem', 'Murat', 'Nermin', 'Selin']);
  });

  test('pages through entries of the same instant without losing or repeating one', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T1', 'Adana');
    for (let value = 1; value <= 101; value++) await r.mudur.call('bills.discount', { billId, type: 'amount', value });

    const first = await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY });
    const second = await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY, after: first.next ?? undefined });
    expect([first.entries.length, second.entries.length, second.next]).toEqual([100, 1, null]);
    expect(new Set([...first.entries, ...second.entries].map(({ amount }) => amount)).size).toBe(101);
  });
});

test("the accountant's workbook holds numbers as numbers, and a name beginning with = as text", async () => {
  const blueprint = structuredClone(TEST_BUSINESS);
  blueprint.branches[0].categories.push({ name: 'Diğer', items: [{ name: '=1+1', price: 110_55 }] });
  const r = await restaurant({ blueprint });
  await sell(r, '=1+1');
  await busyEvening(r);

  const { fileName, content } = await r.mudur.call('reports.export', { from: FRIDAY, to: SATURDAY });
  const sheets = Object.fromEntries(
    (await readExcelFile(Buffer.from(content, 'base64'))).map(({ sheet, data }) => [sheet, data]),
  );
  expect(fileName).toBe('satis-raporu-2027-01-08-2027-01-09.xlsx');
  expect(sheets.Özet).toContainEqual(['Net ciro', 608.55]);
  expect(sheets.Özet).toContainEqual(['KDV %10', 55.32]);
  expect(sheets.Günler[1].slice(0, 3)).toEqual([new Date(FRIDAY), 'Merkez', 790.55]);
  expect(sheets.Ürünler).toContainEqual(['=1+1', 1, 0, 110.55]);
  expect(sheets.Vardiyalar[1].slice(4)).toEqual([500, 778, 768, -10]);
  expect(sheets['İndirim ve iptaller']).toHaveLength(7);
});
