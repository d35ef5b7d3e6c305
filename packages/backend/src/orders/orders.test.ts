import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

const cards = async (r, station = 'Izgara') =>
  (await r.mutfak.call('kds.tickets', { stationId: r.station(station).id })).tickets;
const cart = (r, ...lines) => ({ clientId: randomUUID(), tableId: r.table('T1').id, lines: r.lines(...lines) });
const soldOut = (r, name, value = true) =>
  r.mutfak.call('items.setSoldOut', { itemId: r.item(name).id, soldOut: value });
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('ten copies make one order and one card, even once the item is sold out', async () => {
  const r = await restaurant();
  const order = cart(r, 'Adana');
  const replies = await Promise.all(Array.from({ length: 10 }, () => r.garson.call('orders.create', order)));
  await soldOut(r, 'Adana');
  replies.push(await r.garson.call('orders.create', order));
  expect(new Set(replies.map(({ orderId }) => orderId)).size).toBe(1);
  expect(await cards(r)).toHaveLength(1);
  await refused(r.garson.call('orders.create', { ...order, lines: r.lines('Çay') }), 'clientIdConflict');
});

test('a refusal changes nothing, and a delayed copy is refused too', async () => {
  const r = await restaurant();
  const order = cart(r, 'Künefe');
  await soldOut(r, 'Künefe');
  await refused(r.garson.call('orders.create', order), 'soldOut');
  await soldOut(r, 'Künefe', false);
  await refused(r.garson.call('orders.create', order), 'soldOut');
  expect((await r.onFloor('T1')).state).toBe('free');
});

test('two waiters on one free table get one bill, and a new order ends "bill requested"', async () => {
  const r = await restaurant();
  const [a, b] = await Promise.all([r.order('T1', 'Adana'), r.garson2.call('orders.create', cart(r, 'Adana'))]);
  expect(b).toMatchObject({ visitId: a.visitId, billId: a.billId });
  await r.garson.call('visits.update', { visitId: a.visitId, billRequested: true });
  expect((await r.onFloor('T1')).state).toBe('billRequested');
  await r.order('T1', 'Çay');
  expect(await r.onFloor('T1')).toMatchObject({ state: 'occupied', visit: { total: 420_00 } });
});

test('a queued order follows its party, and never reaches the next one', async () => {
  const r = await restaurant();
  const { visitId, billId } = await r.order('T1', 'Çay');
  await r.garson.call('tables.move', { tableId: r.table('T1').id, toTableId: r.table('B1').id });
  expect(await r.garson.call('orders.create', { ...cart(r, 'Çay'), visitId })).toMatchObject({ billId });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 40_00 });
  await refused(r.garson.call('orders.create', { ...cart(r, 'Çay'), visitId }), 'visitClosed');
  await refused(r.garson.call('orders.create', { ...cart(r, 'Çay'), seenTurn: 0 }), 'visitClosed');
});

test('the server checks options and prices them', async () => {
  const r = await restaurant();
  const meze = (...names) =>
    r.order('T1', { item: 'Meze tabağı', optionIds: names.map((name) => r.option('Meze tabağı', name)) });
  for (const names of [['Ezme'], ['Ezme', 'Ezme'], ['Ezme', 'Fava', 'Humus', 'Haydari']])
    await refused(meze(...names), 'invalidOptions');
  await meze('Ezme', 'Fava');
  await r.order('T1', { item: 'İskender', optionIds: [r.option('İskender', 'Yarım')] });
  expect((await r.onFloor('T1')).visit.total).toBe(200_00 + 250_00);
});

test('there is one card per station and course, and a held one ages from its Marş', async () => {
  const r = await restaurant();
  const order = {
    ...cart(r, 'Adana', 'Pilav', { item: 'Dürüm', course: 2 }, 'Su', 'Lahmacun'),
    heldCourses: [2],
    takenAt: r.clock.now - 3 * MINUTE_MS,
  };
  const { visitId } = await r.garson.call('orders.create', order);
  expect(await cards(r)).toMatchObject([
    { course: 1, lateByMinutes: 3, lines: [{ name: 'Adana' }, { name: 'Pilav' }] },
    { course: 2, firedAt: null },
  ]);
  expect(await cards(r, 'Fırın')).toEqual([]);
  r.clock.advance(MINUTE_MS);
  await r.garson.call('orders.fire', { visitId, course: 2 });
  expect((await cards(r))[1].firedAt).toBe(r.clock.now);
});

test('splitting, moving and paying leave a card as it was, under its table’s new name', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', { item: 'Adana', qty: 3 });
  const [card] = await cards(r);
  r.clock.advance(MINUTE_MS);
  await r.kasiyer.call('bills.split', { billId, lines: [{ lineId: card.lines[0].id, qty: 1 }] });
  await r.garson.call('tables.move', { tableId: r.table('T1').id, toTableId: r.table('B1').id });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 400_00 });
  expect(await cards(r)).toEqual([{ ...card, tableLabel: 'B1', movedFrom: 'T1' }]);
});

test('a void strikes only its own line, and stays until a cook has seen it', async () => {
  const r = await restaurant();
  const { billId } = await r.order(
    'T1',
    'Dürüm',
    { item: 'Dürüm', note: 'soğansız' },
    { item: 'Dürüm', note: 'bol acı' },
  );
  const lineIds = (await cards(r))[0].lines.map(({ id }) => id);
  await r.mudur.call('bills.void', {
    billId,
    lines: [{ lineId: lineIds[1], qty: 1 }],
    kind: 'cancelled',
    reason: 'Vazgeçti',
  });
  for (const _ of ['tap', 'retry']) await r.mutfak.call('kds.setStatus', { lineIds, status: 'ready' });
  expect((await cards(r))[0].lines).toMatchObject([
    { voidedQty: 0 },
    { qty: 0, voidedQty: 1, note: 'soğansız' },
    { voidedQty: 0 },
  ]);
  await r.mutfak.call('kds.acknowledgeVoid', { lineIds: [lineIds[1]] });
  expect(await cards(r)).toEqual([]);
});

test('roles and branches are enforced, and signing out ends a live query', async () => {
  const r = await restaurant();
  const floor = record(r.garson, 'floor.list', { branchId: r.branchId });
  const { billId } = await r.order('T1', 'Çay');
  await expect.poll(() => floor.latest?.areas[0].tables[0].state).toBe('occupied');
  await refused(r.garson.call('bills.pay', { billId, method: 'card', amount: 20_00 }), 'forbidden');
  await refused(r.mutfak.call('floor.list', { branchId: r.branchId }), 'forbidden');
  await refused(r.mudur.call('floor.list', { branchId: r.otherBranchId }), 'forbidden');
  await r.garson.call('session.signOut', {});
  await expect.poll(() => floor.refusal?.code).toBe('signedOut');
});
