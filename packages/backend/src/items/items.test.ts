import { expect, test } from 'vitest';
import { currentMenu, history } from '../testing/menu';
import { record, restaurant } from '../testing/vitest';

test('a new item can be ordered at once, and an edit reaches open screens but leaves sold lines alone', async () => {
  const r = await restaurant();
  const screen = record(r.garson, 'menu.get', { branchId: r.branchId });
  const { itemId } = await r.mudur.call('items.create', {
    categoryId: r.item('Adana').categoryId,
    name: 'Urfa',
    price: 100_01,
    stationId: r.station('Izgara').id,
  });
  const order = { tableId: r.table('T1').id, lines: [{ itemId, qty: 1, shownPrice: 100_01 }] };
  const { billId } = await r.garson.call('orders.create', order);
  const bill = await r.kasiyer.call('bills.get', { billId });

  await r.mudur.call('items.update', { itemId, name: 'Urfa kebap', price: 150_00, vatRate: 20, stationId: null });
  await expect.poll(() => screen.latest?.items.find(({ id }) => id === itemId)?.price).toBe(150_00);
  expect(await r.kasiyer.call('bills.get', { billId })).toEqual({ ...bill, total: 100_01 });
  expect((await r.mutfak.call('kds.tickets', { stationId: r.station('Izgara').id })).tickets).toMatchObject([
    { lines: [{ name: 'Urfa' }] },
  ]);
  await expect(r.garson.call('orders.create', order)).rejects.toMatchObject({ code: 'priceChanged' });
  expect((await history(r))[0]).toMatchObject({
    action: 'priceChanged',
    detail: 'Urfa: ₺100,01 → ₺150,00; KDV %10 → %20; adı Urfa → Urfa kebap',
  });
});

test('a declaration that was not entered differs from none, and can be taken back', async () => {
  const r = await restaurant();
  const { categoryId } = r.item('Rakı');
  const { itemId } = await r.mudur.call('items.create', { categoryId, name: 'Bira', price: 180_00, alcohol: true });
  const beer = async () => (await currentMenu(r)).item('Bira');
  const notEntered = { allergens: null, pork: null, ingredients: null, calories: null };
  expect(await beer()).toMatchObject({ ...notEntered, vatRate: 20 });

  const declared = { allergens: [], pork: false, ingredients: 'Arpa, su', calories: 0 };
  await r.mudur.call('items.update', { itemId, ...declared });
  await r.mudur.call('items.update', { itemId, description: 'Fıçı' });
  expect(await beer()).toMatchObject({ ...declared, description: 'Fıçı' });

  await r.mudur.call('items.update', { itemId, allergens: ['milk', 'gluten', 'milk'] });
  expect((await beer()).allergens).toEqual(['gluten', 'milk']);
  await r.mudur.call('items.update', { itemId, ...notEntered, ingredients: ' ' });
  expect(await beer()).toMatchObject(notEntered);
});

test("a line takes its item's usual course unless it names one", async () => {
  const r = await restaurant();
  await r.mudur.call('items.update', { itemId: r.item('Künefe').id, course: 3 });
  await r.order('T1', 'Künefe', { item: 'Künefe', course: 2 });

  const { tickets } = await r.mutfak.call('kds.tickets', { stationId: r.station('Soğuk').id });
  expect(tickets.map(({ course }) => course).sort()).toEqual([2, 3]);
});

test('a removed item stays on its bill, and a queued order for it is refused by name', async () => {
  const r = await restaurant();
  const half = { item: 'İskender', optionIds: [r.option('İskender', 'Yarım')] };
  const { billId } = await r.order('T1', half);
  const bill = await r.kasiyer.call('bills.get', { billId });
  const itemId = r.item('İskender').id;
  await r.mudur.call('items.remove', { itemId });

  expect((await currentMenu(r)).item('İskender')).toBeUndefined();
  expect(await r.kasiyer.call('bills.get', { billId })).toEqual(bill);
  await expect(r.order('T2', half)).rejects.toMatchObject({
    code: 'itemRemoved',
    message: 'İskender artık menüde yok.',
  });
  await expect(r.mudur.call('items.update', { itemId, price: 1 })).rejects.toMatchObject({ code: 'notFound' });
});

test('items take a new order, with those left out and those moved in at the end', async () => {
  const r = await restaurant();
  const { categoryId } = r.item('Çay');
  await r.mudur.call('items.reorder', { categoryId, itemIds: [r.item('Su').id, r.item('Çay').id] });
  await r.mudur.call('items.update', { itemId: r.item('Adana').id, categoryId });

  expect((await currentMenu(r)).namesIn(categoryId)).toEqual(['Su', 'Çay', 'Ayran', 'Rakı', 'Adana']);
  await expect(r.mudur.call('items.reorder', { categoryId, itemIds: [r.item('Pilav').id] })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test("a waiter, and another branch's station or category, are refused", async () => {
  const r = await restaurant();
  const itemId = r.item('Adana').id;
  const { stations, categories } = await currentMenu(r, r.otherBranchId);

  await expect(r.garson.call('items.update', { itemId, price: 1 })).rejects.toMatchObject({ code: 'forbidden' });
  for (const change of [{ stationId: stations[0].id }, { categoryId: categories[0].id }]) {
    await expect(r.patron.call('items.update', { itemId, ...change })).rejects.toMatchObject({ code: 'notFound' });
  }
});
