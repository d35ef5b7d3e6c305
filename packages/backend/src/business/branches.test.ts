import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

const namesIn = (result) => result?.branches.map(({ name }) => name);

test('a new branch is the owner’s at once, and no manager’s', async () => {
  const r = await restaurant();
  const session = record(r.patron, 'session.get', {});
  await expect(r.patron.call('branches.create', { name: 'SAHİL' })).rejects.toThrow('şube zaten var');
  const { branchId } = await r.patron.call('branches.create', { name: 'Çarşı' });
  await expect.poll(() => namesIn(session.latest)).toEqual(['Merkez', 'Sahil', 'Çarşı']);
  await r.patron.call('branches.update', { branchId, name: 'Çarşı içi' });
  await expect.poll(() => namesIn(session.latest)).toEqual(['Merkez', 'Sahil', 'Çarşı içi']);

  expect(namesIn(await r.mudur.call('branches.list', {}))).toEqual(['Merkez']);
  await expect(r.mudur.call('branches.update', { branchId, qrOrdering: false })).rejects.toThrow('yetkiniz yok');
  await expect(r.mudur.call('branches.update', { branchId: r.branchId, name: 'X' })).rejects.toThrow('işletme sahibi');
});

test('a branch closes only when nothing and nobody depends on it', async () => {
  const r = await restaurant();
  const close = (branchId) => r.patron.call('branches.archive', { branchId });
  const { billId } = await r.order('T1', 'Su');
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 0 });
  await expect(close(r.branchId)).rejects.toThrow('Merkez kapatılamaz: 1 açık adisyon var.');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 10_00 });
  await expect(close(r.branchId)).rejects.toThrow('1 açık vardiya var');
  await r.kasiyer.call('shifts.close', { shiftId, countedCash: 0 });
  await expect(close(r.branchId)).rejects.toThrow('Ali, Ece, Hasan, Kerem, Murat ve 1 tane daha yalnızca burada');

  await close(r.otherBranchId);
  await expect(close(r.branchId)).rejects.toThrow('açık olan tek şubeniz bu');
});

test('a closed branch keeps its sales in the reports, and opens again as it was', async () => {
  const r = await restaurant();
  const branch = { branchId: r.otherBranchId };
  const { items } = await r.patron.call('menu.get', branch);
  const tableId = (await r.patron.call('floor.list', branch)).areas[0].tables[0].id;
  const order = () => r.patron.call('orders.create', { tableId, lines: [{ itemId: items[0].id, qty: 1 }] });
  await r.patron.call('bills.pay', { billId: (await order()).billId, method: 'card', amount: 500_00 });

  await r.patron.call('branches.archive', branch);
  await expect(order()).rejects.toMatchObject({ code: 'forbidden' });
  expect(namesIn(await r.patron.call('session.get', {}))).toEqual(['Merkez']);
  expect(await r.patron.call('reports.range', { from: '2027-01-08', to: '2027-01-08' })).toMatchObject({ net: 500_00 });
  expect((await r.patron.call('branches.list', {})).branches).toMatchObject([{ archived: false }, { archived: true }]);

  await r.patron.call('branches.restore', branch);
  expect(await order()).toMatchObject({ status: 'sent' });
});

test('the sample fills only an empty menu, and declares no allergens for the restaurant', async () => {
  const r = await restaurant();
  await expect(r.mudur.call('menu.addSample', { branchId: r.branchId })).rejects.toThrow('yalnızca boş bir menüye');
  const branch = await r.patron.call('branches.create', { name: 'Çarşı' });
  const { itemCount } = await r.patron.call('menu.addSample', branch);

  const { items, stations } = await r.patron.call('menu.get', branch);
  const stationOf = (name) => stations.find(({ id }) => id === items.find((item) => item.name === name).stationId).name;
  expect(items).toHaveLength(itemCount);
  expect([stationOf('Haydari'), stationOf('Çay')]).toEqual(['Mutfak', 'Bar']);
  expect(items.filter((item) => item.alcohol || (item.allergens ?? item.calories ?? item.pork) !== null)).toEqual([]);
});
