import { MINUTE_MS, ticketAge } from '@garson/domain';
import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

const pass = async (r) => (await r.mutfak.call('kds.pass', { branchId: r.branchId })).tickets;
const finished = async (r) => (await r.mutfak.call('kds.finished', { branchId: r.branchId })).tickets;
const bring = (r, { lines }, status) => r.mutfak.call('kds.setStatus', { lineIds: lines.map(({ id }) => id), status });
const namesOn = ({ lines }) => lines.map(({ name }) => name).join(', ');
const voidUnits = (r, billId, lineId, qty) =>
  r.mudur.call('bills.void', { billId, lines: [{ lineId, qty }], kind: 'cancelled', reason: 'Vazgeçti' });
const dinner = (r, rest) =>
  r.garson.call('orders.create', {
    tableId: r.table('T1').id,
    lines: r.lines('Mercimek', { item: 'Adana', course: 2 }, { item: 'Künefe', course: 3 }),
    ...rest,
  });
const heldCourses = async (r) => (await pass(r)).filter(({ firedAt }) => firedAt === null).map(({ course }) => course);

test('each order has its own cards, and the pass sees those of every station with a screen', async () => {
  const r = await restaurant();
  await r.order('T1', 'Adana', 'Ayran', 'Su', 'Lahmacun', 'Pilav');
  await r.order('T1', 'Adana');
  expect((await pass(r)).map(namesOn)).toEqual(['Adana, Pilav', 'Ayran', 'Adana']);
  const { tickets } = await r.mutfak.call('kds.tickets', { stationId: r.station('Izgara').id });
  expect(tickets.map(namesOn)).toEqual(['Adana, Pilav', 'Adana']);
});

test('a repeated tap does not skip a step', async () => {
  const r = await restaurant();
  await r.order('T1', 'Adana');
  const [card] = await pass(r);
  for (const _ of ['tap', 'retry']) await bring(r, card, 'preparing');
  expect(await pass(r)).toMatchObject([{ lines: [{ kitchenStatus: 'preparing' }] }]);
});

test('a card is green below 10:00, amber through 20:00 and red after', () => {
  const ages = [599, 600, 1200, 1201].map((seconds) => ticketAge(seconds * 1000));
  expect(ages).toEqual(['green', 'amber', 'amber', 'red']);
});

test('every course is fired on sending, unless the branch holds the later ones and the waiter lets it', async () => {
  const r = await restaurant();
  await dinner(r);
  await r.mudur.call('branches.update', { branchId: r.branchId, holdLaterCourses: true });
  await dinner(r, { heldCourses: [] });
  await r.order('T2', { item: 'Künefe', course: 3 });
  expect(await heldCourses(r)).toEqual([]);
  await dinner(r);
  expect(await heldCourses(r)).toEqual([2, 3]);
});

test('Marş fires one course of one party, behind the cards already waiting, and only once', async () => {
  const r = await restaurant();
  const { visitId } = await dinner(r, { heldCourses: [2, 3] });
  r.clock.advance(MINUTE_MS);
  await dinner(r, { tableId: r.table('T2').id, heldCourses: [2, 3] });
  r.clock.advance(15 * MINUTE_MS);
  const firedAt = r.clock.now;
  await r.garson.call('orders.fire', { visitId, course: 2 });
  r.clock.advance(MINUTE_MS);
  await r.garson2.call('orders.fire', { visitId, course: 2 });

  const cards = await pass(r);
  expect(cards.map(({ tableLabel, course }) => `${tableLabel}/${course}`).join(' ')).toBe(
    'T1/1 T2/1 T1/2 T1/3 T2/2 T2/3',
  );
  expect(cards[2].firedAt).toBe(firedAt);
  expect((await r.onFloor('T1')).visit.holding).toBe(true);
  await r.garson.call('orders.fire', { visitId, course: 3 });
  expect((await r.onFloor('T1')).visit.holding).toBe(false);
});

test('a held course stays held through a join, and is fired from the new table or by a cook', async () => {
  const r = await restaurant();
  await dinner(r, { heldCourses: [2, 3] });
  const { visitId } = await r.order('T2', 'Su');
  await r.garson.call('tables.join', { tableId: r.table('T1').id, toTableId: r.table('T2').id });
  expect(await heldCourses(r)).toEqual([2, 3]);
  await r.garson.call('orders.fire', { visitId, course: 2 });
  expect(await heldCourses(r)).toEqual([3]);
  await bring(r, (await pass(r))[2], 'preparing');
  expect(await heldCourses(r)).toEqual([]);
});

test('a recalled card returns to its old place, and its food is no longer ready or served', async () => {
  const r = await restaurant();
  for (const label of ['T1', 'T2', 'T3']) {
    await r.order(label, 'Adana');
    r.clock.advance(MINUTE_MS);
  }
  const cards = await pass(r);
  for (const card of [cards[1], cards[0]]) {
    await bring(r, card, 'ready');
    r.clock.advance(MINUTE_MS);
  }
  await r.garson.call('orders.markServed', { visitId: (await r.onFloor('T2')).visit.id });
  expect((await finished(r)).map(({ tableLabel }) => tableLabel)).toEqual(['T1', 'T2']);

  await bring(r, cards[1], 'preparing');
  expect(await pass(r)).toMatchObject([{ id: cards[1].id, firedAt: cards[1].firedAt }, { id: cards[2].id }]);
  expect((await finished(r)).map(({ tableLabel }) => tableLabel)).toEqual(['T1']);
  await bring(r, cards[1], 'ready');
  expect((await r.onFloor('T2')).visit.readyCount).toBe(1);
});

test('a void of part of a quantity brings a finished card back until a cook has seen it', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', { item: 'Pilav', qty: 4 });
  const [card] = await pass(r);
  const lineId = card.lines[0].id;
  await bring(r, card, 'ready');

  await voidUnits(r, billId, lineId, 3);
  expect(await pass(r)).toMatchObject([{ id: card.id, lines: [{ qty: 1, voidedQty: 3 }] }]);
  expect((await r.onFloor('T1')).visit.readyCount).toBe(1);
  await r.mutfak.call('kds.acknowledgeVoid', { lineIds: [lineId] });
  expect(await pass(r)).toEqual([]);
});

test('a void of food that is already on the table troubles no cook', async () => {
  const r = await restaurant();
  const { billId, visitId } = await r.order('T1', 'Adana');
  const [card] = await pass(r);
  await bring(r, card, 'ready');
  await r.garson.call('orders.markServed', { visitId });
  await voidUnits(r, billId, card.lines[0].id, 1);
  expect(await pass(r)).toEqual([]);
});

test('an item that a cook marks sold out leaves every menu at once, and comes back', async () => {
  const r = await restaurant();
  const itemId = r.item('Künefe').id;
  const menu = record(r.garson, 'menu.get', { branchId: r.branchId });
  const soldOut = () => menu.latest?.items.find(({ id }) => id === itemId).soldOut;
  await expect(r.garson.call('items.setSoldOut', { itemId, soldOut: true })).rejects.toMatchObject({
    code: 'forbidden',
  });

  await r.mutfak.call('items.setSoldOut', { itemId, soldOut: true });
  await expect.poll(soldOut).toBe(true);
  await expect(r.order('T1', 'Künefe')).rejects.toMatchObject({ code: 'soldOut' });
  await r.mudur.call('items.setSoldOut', { itemId, soldOut: false });
  await expect.poll(soldOut).toBe(false);
  expect((await r.order('T1', 'Künefe')).status).toBe('sent');
});
