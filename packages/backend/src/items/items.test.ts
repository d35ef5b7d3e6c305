import { expect, test } from 'vitest';
import { restaurant } from '../testing/vitest';

test('a new item can be ordered at once, and a new price leaves sold lines alone', async () => {
  const r = await restaurant();
  const { itemId } = await r.mudur.call('items.create', {
    categoryId: r.item('Adana').categoryId,
    name: 'Urfa',
    price: 100_01,
    stationId: r.station('Izgara').id,
  });
  const order = { tableId: r.table('T1').id, lines: [{ itemId, qty: 1, shownPrice: 100_01 }] };
  const { billId } = await r.garson.call('orders.create', order);

  await r.mudur.call('items.update', { itemId, price: 150_00 });
  expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(100_01);
  await expect(r.garson.call('orders.create', order)).rejects.toMatchObject({ code: 'priceChanged' });
});

test('an option that stays keeps its id', async () => {
  const r = await restaurant();
  const options = [{ name: 'Yarım', priceDelta: -100_00 }];
  await r.mudur.call('items.update', {
    itemId: r.item('İskender').id,
    optionGroups: [{ name: 'Porsiyon', min: 1, max: 1, options }],
  });
  const { billId } = await r.order('T1', { item: 'İskender', optionIds: [r.option('İskender', 'Yarım')] });
  expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(300_00);
});

test("a waiter, another branch's station and an impossible group are refused", async () => {
  const r = await restaurant();
  const itemId = r.item('Adana').id;
  const { stations } = await r.patron.call('menu.get', { branchId: r.otherBranchId });
  const optionGroups = [{ name: 'Sos', min: 2, max: 2, options: [{ name: 'Acı', priceDelta: 0 }] }];

  await expect(r.garson.call('items.update', { itemId, price: 1 })).rejects.toMatchObject({ code: 'forbidden' });
  await expect(r.patron.call('items.update', { itemId, stationId: stations[0].id })).rejects.toMatchObject({
    code: 'notFound',
  });
  await expect(r.mudur.call('items.update', { itemId, optionGroups })).rejects.toMatchObject({ code: 'invalidInput' });
});
