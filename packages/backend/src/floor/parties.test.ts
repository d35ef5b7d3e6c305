import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

const takeaways = async (r) => (await r.garson.call('floor.list', { branchId: r.branchId })).takeaways;

async function readyAll(r) {
  const { tickets } = await r.mutfak.call('kds.pass', { branchId: r.branchId });
  const lineIds = tickets.flatMap(({ lines }) => lines.map(({ id }) => id));
  await r.mutfak.call('kds.setStatus', { lineIds, status: 'ready' });
  return lineIds;
}

test('a table is its first waiter’s until it is handed over, and its orders stay with whoever took them', async () => {
  const r = await restaurant();
  const { visitId } = await r.order('T1', 'Adana');
  await r.garson2.call('orders.create', { visitId, lines: r.lines('Çay') });
  expect((await r.onFloor('T1')).visit.waiter.name).toBe('Ali');

  await r.garson.call('visits.update', { visitId, waiterId: r.garson2.id });

  const visit = await r.garson.call('visits.get', { visitId });
  expect(visit.waiter.name).toBe('Ece');
  expect(visit.orders.map(({ takenBy }) => takenBy)).toEqual(['Ali', 'Ece']);
  await expect(r.garson.call('visits.update', { visitId, waiterId: r.mutfak.id })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('a guest count comes with the first order, outlasts the next, and can be changed or cleared', async () => {
  const r = await restaurant();
  const guests = async () => (await r.onFloor('T1')).visit.guestCount;
  const first = { tableId: r.table('T1').id, guestCount: 4, lines: r.lines('Su') };
  const { visitId } = await r.garson.call('orders.create', first);
  await r.order('T1', 'Çay');
  expect(await guests()).toBe(4);
  for (const guestCount of [6, null]) {
    await r.garson.call('visits.update', { visitId, guestCount });
    expect(await guests()).toBe(guestCount);
  }
});

test('a table that pays first is free, and is still badged when its food is ready', async () => {
  const r = await restaurant();
  async function payFirst(label) {
    const { visitId, billId } = await r.order(label, 'Adana');
    await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: r.item('Adana').price });
    return visitId;
  }
  const [served, replaced] = [await payFirst('T1'), await payFirst('T2'), await payFirst('T3')];
  await readyAll(r);
  expect(await r.onFloor('T1')).toMatchObject({ state: 'free', visit: null, paidVisit: { id: served, readyCount: 1 } });

  await r.garson.call('orders.markServed', { visitId: served });
  expect((await r.onFloor('T1')).paidVisit).toBeNull();
  const next = await r.order('T2', 'Pilav');
  expect(next.visitId).not.toBe(replaced);
  expect(await r.onFloor('T2')).toMatchObject({ visit: { id: next.visitId, readyCount: 0 }, paidVisit: null });
  r.clock.advance(45 * 60_000);
  expect((await r.onFloor('T3')).paidVisit).toBeNull();
});

test('a table that has eaten leaves no badge behind, even if nobody marked its food served', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  await readyAll(r);
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: r.item('Adana').price });
  expect((await r.onFloor('T1')).paidVisit).toBeNull();
});

test('a table is badged with its ready units until each line is marked served', async () => {
  const r = await restaurant();
  const { visitId } = await r.order('T1', { item: 'Adana', qty: 2 }, 'Pilav', 'Su', 'Lahmacun');
  const floor = record(r.garson, 'floor.list', { branchId: r.branchId });
  const badge = () => floor.latest?.areas[0].tables[0].visit.readyCount;
  await r.garson.call('orders.markServed', { visitId });
  await expect.poll(badge).toBe(0);

  const [adana] = await readyAll(r);
  await expect.poll(badge).toBe(3);
  await r.garson.call('orders.markServed', { visitId, orderLineIds: [adana] });
  await expect.poll(badge).toBe(1);
  await r.garson.call('orders.markServed', { visitId });
  await expect.poll(badge).toBe(0);
});

test('a gel-al takes no table, and stays on the floor until it is both paid and handed over', async () => {
  const r = await restaurant();
  const order = { branchId: r.branchId, takeawayName: 'Ayşe', lines: r.lines('Dürüm') };
  const { visitId, billId } = await r.garson.call('orders.create', order);
  expect((await r.mutfak.call('kds.pass', { branchId: r.branchId })).tickets).toMatchObject([
    { tableLabel: 'Gel-al: Ayşe', movedFrom: null },
  ]);

  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 100_00 });
  await readyAll(r);
  expect(await takeaways(r)).toMatchObject([{ name: 'Gel-al: Ayşe', openBillIds: [], visit: { readyCount: 1 } }]);
  await r.garson.call('orders.markServed', { visitId });
  expect(await takeaways(r)).toEqual([]);
});

test('an order that follows a gel-al’s first joins it, unless that has paid or never arrived', async () => {
  const r = await restaurant();
  const order = { branchId: r.branchId, takeawayName: 'Ayşe', lines: r.lines('Dürüm') };
  const follows = crypto.randomUUID();
  const early = await r.garson.call('orders.create', { ...order, follows });
  const { billId } = await r.garson.call('orders.create', { ...order, clientId: follows });
  expect(early.billId).not.toBe(billId);

  expect(await r.garson.call('orders.create', { ...order, follows })).toMatchObject({ billId });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 200_00 });
  expect((await r.garson.call('orders.create', { ...order, follows })).billId).not.toBe(billId);
});

test('a gel-al customer who stays takes the order to a table', async () => {
  const r = await restaurant();
  const order = { branchId: r.branchId, takeawayName: 'Ayşe', lines: r.lines('Dürüm') };
  const { visitId, billId } = await r.garson.call('orders.create', order);
  const lineId = (await r.garson.call('bills.get', { billId })).lines[0].id;
  await r.garson.call('tables.moveLines', { visitId, toTableId: r.table('T1').id, lines: [{ lineId, qty: 1 }] });
  expect(await takeaways(r)).toEqual([]);
  expect((await r.onFloor('T1')).visit.total).toBe(100_00);
});

test('best sellers go by units sold, less what was voided', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', { item: 'Pilav', qty: 5 }, { item: 'Çay', qty: 3 }, { item: 'Adana', qty: 2 });
  const lines = [{ lineId: (await r.garson.call('bills.get', { billId })).lines[0].id, qty: 4 }];
  await r.mudur.call('bills.void', { billId, lines, kind: 'cancelled', reason: 'Yanlış girildi' });
  expect((await r.garson.call('menu.bestSellers', { branchId: r.branchId })).itemIds).toEqual(
    ['Çay', 'Adana', 'Pilav'].map((name) => r.item(name).id),
  );
});
