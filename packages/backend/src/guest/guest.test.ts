import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Restaurant } from '../testing';
import { record, restaurant } from '../testing/vitest';

function follow(r: Restaurant, label: string, ...orders: { clientId: string }[]) {
  const clientIds = orders.map(({ clientId }) => clientId);
  return r.nobody.call('guest.progress', { tableToken: r.table(label).token, clientIds });
}

describe('the guest menu', () => {
  test('declares what is entered, leaves the rest null, and says nothing of the kitchen', async () => {
    const r = await restaurant();
    const menu = await r.nobody.call('guest.menu', { tableToken: r.table('T2').token });
    const items = menu.categories.flatMap((category) => category.items);
    const named = (name: string) => items.find((item) => item.name === name);

    expect(menu).toMatchObject({ businessName: 'Deneme Lokantası', tableLabel: 'T2', qrOrdering: true });
    expect(named('İskender')?.allergens).toEqual(['gluten', 'milk']);
    expect(named('Çay')?.allergens).toEqual([]);
    expect(named('Pilav')).toMatchObject({ allergens: null, pork: null, ingredients: null, calories: null });
    expect(named('Rakı')?.alcohol).toBe(true);
    expect(named('Levrek')).toBeUndefined();
    expect(JSON.stringify(menu)).not.toMatch(/station|vatRate/i);
  });

  test('shows an item selling out by itself', async () => {
    const r = await restaurant();
    const seen = record(r.nobody, 'guest.menu', { tableToken: r.table('T2').token });
    const soldOut = () => seen.latest?.categories.flatMap(({ items }) => items.filter((item) => item.soldOut));
    await expect.poll(soldOut).toEqual([]);

    await r.mutfak.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });
    await expect.poll(soldOut).toMatchObject([{ name: 'Künefe' }]);
  });

  test('stays readable, and calls still work, while orders are paused', async () => {
    const r = await restaurant();
    await r.mudur.call('branches.update', { branchId: r.branchId, qrOrdering: false });

    const menu = await r.nobody.call('guest.menu', { tableToken: r.table('T2').token });
    expect(menu.qrOrdering).toBe(false);
    expect(menu.categories).toHaveLength(3);
    await expect(r.guestOrder('T2', 'Çay')).rejects.toMatchObject({ code: 'orderingPaused' });
    await r.guestRequest('T2', 'waiter');
    expect(await r.onFloor('T2')).toMatchObject({ pendingApprovals: 0, openRequests: 1 });

    await r.mudur.call('branches.update', { branchId: r.branchId, qrOrdering: true });
    expect(await r.guestOrder('T2', 'Çay')).toMatchObject({ status: 'pending' });
  });
});

describe("a guest's order", () => {
  test('sent ten times at once is one order, and a late copy still finds it after the item has sold out', async () => {
    const r = await restaurant();
    const input = { tableToken: r.table('T2').token, lines: r.lines('Künefe'), clientId: randomUUID() };
    const results = await Promise.all(Array.from({ length: 10 }, () => r.nobody.call('guest.order', input)));
    await r.mutfak.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });
    results.push(await r.nobody.call('guest.order', input));

    expect(new Set(results.map(({ orderId }) => orderId)).size).toBe(1);
    expect((await r.onFloor('T2')).pendingApprovals).toBe(1);
  });

  test('is refused by the line that has gone, changed price or lacks a choice', async () => {
    const r = await restaurant();
    await r.mutfak.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });

    await expect(r.guestOrder('T2', 'Çay', 'Künefe')).rejects.toMatchObject({
      code: 'soldOut',
      message: 'Künefe tükendi.',
      lineIndex: 1,
    });
    await expect(r.guestOrder('T2', 'Çay', { item: 'Adana', shownPrice: 180_00 })).rejects.toMatchObject({
      code: 'priceChanged',
      message: 'Adana için fiyat değişti: şimdi ₺200,00.',
      lineIndex: 1,
    });
    await expect(r.guestOrder('T2', 'İskender')).rejects.toMatchObject({ code: 'invalidOptions', lineIndex: 0 });
    expect((await r.onFloor('T2')).pendingApprovals).toBe(0);
  });

  test("cannot hold another branch's item", async () => {
    const r = await restaurant();
    const { items } = await r.patron.call('menu.get', { branchId: r.otherBranchId });
    const lines = items.map(({ id }) => ({ itemId: id, qty: 1 }));

    await expect(r.nobody.call('guest.order', { tableToken: r.table('T2').token, lines })).rejects.toMatchObject({
      message: 'Ürün artık menüde yok.',
    });
  });

  test('holds no alcohol until the business turns that on', async () => {
    const r = await restaurant();
    await expect(r.guestOrder('T2', 'Su', 'Rakı')).rejects.toMatchObject({ code: 'waiterOnly', lineIndex: 1 });

    await r.patron.call('branches.update', { branchId: r.branchId, qrAlcohol: true });
    expect(await r.guestOrder('T2', 'Su', 'Rakı')).toMatchObject({ status: 'pending' });
  });
});

describe("an order's progress", () => {
  test('runs from awaiting approval to ready, and arrives by itself', async () => {
    const r = await restaurant();
    const { orderId, clientId } = await r.guestOrder('T2', 'Adana', 'Pilav', 'Su');
    const seen = record(r.nobody, 'guest.progress', { tableToken: r.table('T2').token, clientIds: [clientId] });
    const stage = () => seen.latest?.orders[0]?.stage;
    await expect.poll(stage).toBe('pending');

    await r.garson.call('orders.approve', { orderId });
    await expect.poll(stage).toBe('accepted');

    const { tickets } = await r.mutfak.call('kds.tickets', { stationId: r.station('Izgara').id });
    const lineIds = tickets.flatMap(({ lines }) => lines.map(({ id }) => id));
    await r.mutfak.call('kds.setStatus', { lineIds: lineIds.slice(0, 1), status: 'ready' });
    await expect.poll(stage).toBe('preparing');
    await r.mutfak.call('kds.setStatus', { lineIds, status: 'ready' });
    await expect.poll(stage).toBe('ready');
  });

  test('never says ready of food that no kitchen screen reports on', async () => {
    const r = await restaurant();
    const order = await r.guestOrder('T2', 'Lahmacun');
    await r.garson.call('orders.approve', { orderId: order.orderId });

    expect((await follow(r, 'T2', order)).orders).toMatchObject([{ stage: 'accepted' }]);
  });

  test('gives the reason for a rejection', async () => {
    const r = await restaurant();
    const order = await r.guestOrder('T2', 'Adana');
    await r.garson.call('orders.reject', { orderId: order.orderId, reasonId: 'kitchenClosed' });

    expect((await follow(r, 'T2', order)).orders).toMatchObject([{ stage: 'rejected', reason: 'Mutfak kapandı' }]);
  });

  test('is shown only to the browser that placed it, with nothing of the bill or the staff', async () => {
    const r = await restaurant();
    const waiters = { clientId: randomUUID() };
    const { billId } = await r.garson.call('orders.create', {
      ...waiters,
      tableId: r.table('T2').id,
      lines: r.lines('Rakı'),
    });
    const mine = await r.guestOrder('T2', { item: 'Çay', qty: 2, note: 'açık' });
    const neighbours = await r.guestOrder('T2', 'Künefe');
    await r.garson.call('orders.approve', { orderId: mine.orderId });
    await r.mudur.call('bills.discount', { billId, type: 'pct', value: 50 });

    expect((await follow(r, 'T2', mine, waiters, { clientId: neighbours.orderId })).orders).toEqual([
      {
        id: mine.orderId,
        clientId: mine.clientId,
        stage: 'accepted',
        reason: null,
        movedTo: null,
        createdAt: r.clock.now,
        lines: [{ name: 'Çay', qty: 2, options: [], note: 'açık', total: 40_00 }],
        total: 40_00,
      },
    ]);
    expect((await follow(r, 'T2')).orders).toEqual([]);
  });

  test("cannot be followed with another branch's token", async () => {
    const r = await restaurant();
    const { clientId } = await r.guestOrder('T2', 'Çay');
    const { cards } = await r.patron.call('tables.qrCards', { branchId: r.otherBranchId });
    const { token } = await r.patron.call('tables.qr', { tableId: cards[0].tableId });

    expect((await r.nobody.call('guest.progress', { tableToken: token, clientIds: [clientId] })).orders).toEqual([]);
  });

  test('names the table that the party has moved to', async () => {
    const r = await restaurant();
    const sent = await r.guestOrder('T2', 'Adana');
    const { billId } = await r.garson.call('orders.approve', { orderId: sent.orderId });
    const pending = await r.guestOrder('T2', 'Çay');
    await r.garson.call('tables.move', { tableId: r.table('T2').id, toTableId: r.table('B1').id });
    const movedTo = async (label: string) => (await follow(r, label, sent, pending)).orders.map((o) => o.movedTo);

    expect(await movedTo('T2')).toEqual(['B1', 'B1']);
    expect(await movedTo('B1')).toEqual([null, null]);
    await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 200_00 });
    expect(await movedTo('T2')).toEqual([null, null]);
  });
});
