import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { slipsOf } from '../printing/testing/printing';
import { addPrinter } from '../testing';
import { restaurant } from '../testing/vitest';

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const between = (r, from, to) => ({ tableId: r.table(from).id, toTableId: r.table(to).id });
const cards = async (r) => (await r.mutfak.call('kds.pass', { branchId: r.branchId })).tickets;
const billOf = (r, billId) => r.kasiyer.call('bills.get', { billId });
const pay = (r, billId, amount) => r.kasiyer.call('bills.pay', { billId, method: 'card', amount });

async function unitsOf(r, billId, name, qty = 1) {
  return [{ lineId: (await billOf(r, billId)).lines.find((line) => line.name === name).id, qty }];
}

async function moveUnits(r, { visitId, billId }, name, qty, to) {
  const lines = await unitsOf(r, billId, name, qty);
  return r.garson.call('tables.moveLines', { visitId, toTableId: r.table(to).id, lines });
}

async function splitOff(r, billId, name) {
  return (await r.kasiyer.call('bills.split', { billId, lines: await unitsOf(r, billId, name) })).newBill;
}

test('a moved party keeps its bill, waiter, guests, time seated and bill request', async () => {
  const r = await restaurant();
  const { visitId, billId } = await r.order('B1', 'Adana');
  await r.garson.call('visits.update', { visitId, guestCount: 4, billRequested: true });
  const { visit } = await r.onFloor('B1');
  r.clock.advance(30 * MINUTE_MS);

  await r.garson2.call('tables.move', between(r, 'B1', 'T1'));

  expect(await r.onFloor('T1')).toMatchObject({ state: 'billRequested', openBillIds: [billId], visit });
  expect(await r.onFloor('B1')).toMatchObject({ state: 'free', visit: null });
  expect((await billOf(r, billId)).tableLabel).toBe('T1');
});

test('a move needs the party that the waiter saw, and a free table', async () => {
  const r = await restaurant();
  const gone = await r.order('T1', 'Çay');
  await pay(r, gone.billId, 20_00);
  await r.order('T1', 'Adana');
  await r.order('T2', 'Pilav');

  await refused(r.garson.call('tables.move', between(r, 'T1', 'T2')), 'tableOccupied');
  await refused(r.garson.call('tables.move', between(r, 'T3', 'T4')), 'tableFree');
  await refused(r.garson.call('tables.move', between(r, 'T1', 'T1')), 'invalidMove');
  await refused(r.garson.call('tables.join', between(r, 'T1', 'T3')), 'tableFree');
  await refused(r.garson.call('tables.move', { ...between(r, 'T1', 'T3'), visitId: gone.visitId }), 'visitClosed');
});

test('of two parties moved to one free table at once, one gets it', async () => {
  const r = await restaurant();
  await r.order('B1', 'Adana');
  await r.order('B2', 'Pilav');
  const moves = ['B1', 'B2'].map((from) => r.garson.call('tables.move', between(r, from, 'T1')));
  expect((await Promise.allSettled(moves)).map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await r.onFloor('T1')).openBillIds).toHaveLength(1);
});

test('joined tables have one bill, with both discounts, the payments and all the guests', async () => {
  const r = await restaurant();
  const first = await r.order('T1', 'Adana');
  const seatedAt = r.clock.now;
  r.clock.advance(MINUTE_MS);
  const second = await r.order('T2', 'Dürüm');
  await r.garson.call('visits.update', { visitId: first.visitId, guestCount: 2 });
  await r.garson.call('visits.update', { visitId: second.visitId, guestCount: 3 });
  await r.kasiyer.call('bills.discount', { billId: first.billId, type: 'pct', value: 10 });
  await r.kasiyer.call('bills.discount', { billId: second.billId, type: 'pct', value: 5 });
  await pay(r, first.billId, 50_00);
  const before = await cards(r);

  await r.garson.call('tables.join', between(r, 'T1', 'T2'));

  expect((await r.onFloor('T1')).state).toBe('free');
  expect(await r.onFloor('T2')).toMatchObject({
    openBillIds: [second.billId],
    visit: { guestCount: 5, openedAt: seatedAt, total: 180_00 + 95_00, remaining: 225_00 },
  });
  expect(await cards(r)).toEqual([{ ...before[0], tableLabel: 'T2', movedFrom: 'T1' }, before[1]]);
});

test('a party that had split its bill keeps the second one when it joins another, and the kitchen is told once', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const { billId } = await r.order('T1', { item: 'Adana', qty: 3 });
  await splitOff(r, billId, 'Adana');
  await r.order('T2', 'Su');

  await r.garson.call('tables.join', between(r, 'T1', 'T2'));

  const bills = await Promise.all((await r.onFloor('T2')).openBillIds.map((id) => billOf(r, id)));
  expect(bills.map(({ total }) => total)).toEqual([200_00, 410_00]);
  expect(await cards(r)).toMatchObject([{ tableLabel: 'T2', lines: [{ qty: 3 }] }]);
  expect(await slipsOf(r, 'move')).toHaveLength(1);
});

test('one of three Adana moves to a free table with its share of the discount, and stays on its card', async () => {
  const r = await restaurant();
  const order = await r.order('T1', { item: 'Adana', qty: 3, note: 'acısız' });
  await r.mudur.call('bills.discount', { billId: order.billId, type: 'amount', value: 100_00 });
  const [card] = await cards(r);
  await r.mutfak.call('kds.setStatus', { lineIds: [card.lines[0].id], status: 'preparing' });
  r.clock.advance(MINUTE_MS);

  await moveUnits(r, order, 'Adana', 1, 'T2');

  expect((await r.onFloor('T1')).visit.total).toBe(333_33);
  expect((await r.onFloor('T2')).visit).toMatchObject({ total: 166_67, waiter: { name: 'Ali' } });
  const line = { note: 'acısız', kitchenStatus: 'preparing' };
  expect(await cards(r)).toMatchObject([
    {
      id: card.id,
      firedAt: card.firedAt,
      tableLabel: 'T1',
      lines: [
        { ...line, qty: 2, movedTo: null },
        { ...line, qty: 1, movedTo: 'T2' },
      ],
    },
  ]);
});

test('moving every line frees the table', async () => {
  const r = await restaurant();
  await r.order('T2', 'Su');
  await moveUnits(r, await r.order('T1', { item: 'Pilav', qty: 2 }), 'Pilav', 2, 'T2');
  expect((await r.onFloor('T1')).state).toBe('free');
  expect((await r.onFloor('T2')).visit.total).toBe(130_00);
  expect(await cards(r)).toMatchObject([{ tableLabel: 'T2', movedFrom: 'T1' }]);
});

test('a refused move of lines seats nobody at the other table', async () => {
  const r = await restaurant();
  const order = await r.order('T1', { item: 'Adana', qty: 2 });
  await pay(r, order.billId, 300_00);
  await refused(moveUnits(r, order, 'Adana', 3, 'T2'), 'tooFewUnits');
  await refused(moveUnits(r, order, 'Adana', 1, 'T2'), 'belowPaid');
  await refused(moveUnits(r, order, 'Adana', 1, 'T1'), 'invalidMove');
  expect((await r.onFloor('T2')).state).toBe('free');
  expect(await cards(r)).toMatchObject([{ lines: [{ qty: 2, movedTo: null }] }]);
});

const WAYS_TO_ANOTHER_PARTY = {
  'is paid for before its table joins another': async (r, bill) => {
    await pay(r, bill.id, bill.total);
    return (await r.garson.call('tables.join', between(r, 'T1', 'T2'))).visitId;
  },
  'is on a split bill that is merged into another table’s': async (r, bill) => {
    const [intoBillId] = (await r.onFloor('T2')).openBillIds;
    return (await r.kasiyer.call('bills.merge', { billId: bill.id, intoBillId })).bill.visitId;
  },
  'is on a bill that reopens after its table was seated again': async (r, bill) => {
    for (const id of (await r.onFloor('T1')).openBillIds) await pay(r, id, (await billOf(r, id)).total);
    await r.order('T1', 'Su');
    return (await r.mudur.call('bills.reopen', { billId: bill.id, reason: 'Eksik ürün' })).bill.visitId;
  },
};

test.each(Object.entries(WAYS_TO_ANOTHER_PARTY))('food that %s can be served from its bill’s party', async (_, go) => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Su', 'Adana');
  await r.order('T2', 'Su');
  const visitId = await go(r, await splitOff(r, billId, 'Adana'));
  await r.mutfak.call('kds.setStatus', { lineIds: [(await cards(r))[0].lines[0].id], status: 'ready' });

  const readyOnFloor = async () => {
    const { areas, takeaways } = await r.garson.call('floor.list', { branchId: r.branchId });
    const visits = [...areas.flatMap(({ tables }) => tables), ...takeaways].map(({ visit }) => visit);
    return visits.filter((visit) => visit?.readyCount).map(({ id }) => id);
  };
  const adana = async () => {
    const { orders } = await r.garson.call('visits.get', { visitId });
    return orders.flatMap(({ lines }) => lines).find(({ name }) => name === 'Adana');
  };
  expect(await readyOnFloor()).toEqual([visitId]);
  await r.garson.call('orders.markServed', { visitId, orderLineIds: [(await adana()).orderLineId] });
  expect(await adana()).toMatchObject({ served: true });
  expect(await readyOnFloor()).toEqual([]);
});
