import { describe, expect, test } from 'vitest';
import type { Restaurant } from '../testing';
import { record, restaurant } from '../testing/vitest';

const pending = async (r: Restaurant) => (await r.garson.call('approvals.pending', { branchId: r.branchId })).orders;
const cards = async (r: Restaurant, station: string) =>
  (await r.mutfak.call('kds.tickets', { stationId: r.station(station).id })).tickets;
const between = (r: Restaurant, from: string, to: string) => ({ tableId: r.table(from).id, toTableId: r.table(to).id });

describe('a pending order', () => {
  test('has no bill, no kitchen card and does not occupy the table', async () => {
    const r = await restaurant();
    await r.guestOrder('T2', 'Adana');

    expect(await r.onFloor('T2')).toMatchObject({ state: 'free', openBillIds: [], pendingApprovals: 1 });
    expect(await cards(r, 'Izgara')).toEqual([]);
  });

  test('is listed oldest first, with its table, lines and total', async () => {
    const r = await restaurant();
    await r.guestOrder('T3', {
      item: 'İskender',
      qty: 2,
      optionIds: [r.option('İskender', 'Yarım')],
      note: 'az yağlı',
    });
    r.clock.advance(1000);
    await r.guestOrder('T1', 'Çay');

    expect(await pending(r)).toMatchObject([
      {
        tableLabel: 'T3',
        total: 500_00,
        lines: [{ name: 'İskender', qty: 2, options: [{ name: 'Yarım' }], note: 'az yağlı' }],
      },
      { tableLabel: 'T1', total: 20_00 },
    ]);
  });

  test('expires after 15 minutes, and the guest is told', async () => {
    const r = await restaurant();
    const { clientId } = await r.guestOrder('T2', 'Adana');
    const seen = record(r.nobody, 'guest.progress', { tableToken: r.table('T2').token, clientIds: [clientId] });
    r.clock.advance(15 * 60_000 - 1);
    await r.guestOrder('T3', 'Çay');
    await r.backend.sweep();
    expect(await pending(r)).toHaveLength(2);

    r.clock.advance(1);
    await r.backend.sweep();
    expect(await pending(r)).toMatchObject([{ tableLabel: 'T3' }]);
    await expect
      .poll(() => seen.latest?.orders)
      .toMatchObject([{ stage: 'rejected', reason: 'Zamanında yanıtlanamadı' }]);
  });

  test('cannot be approved once it is overdue, though no sweep has run', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', 'Adana');
    r.clock.advance(15 * 60_000);

    await expect(r.garson.call('orders.approve', { orderId })).rejects.toMatchObject({ code: 'orderDecided' });
  });
});

describe('approval', () => {
  test('check 5: clears the badge, seats the party and sends the lines to the kitchen', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', { item: 'Adana', qty: 2, note: 'acısız' }, 'Ayran');
    r.clock.advance(5 * 60_000);
    const { status, visitId } = await r.garson2.call('orders.approve', { orderId });

    expect(status).toBe('sent');
    expect(await r.onFloor('T2')).toMatchObject({ state: 'occupied', pendingApprovals: 0, visit: { total: 440_00 } });
    expect(await cards(r, 'Izgara')).toMatchObject([
      {
        tableLabel: 'T2',
        firedAt: r.clock.now,
        lateByMinutes: null,
        lines: [{ name: 'Adana', qty: 2, note: 'acısız' }],
      },
    ]);
    expect((await r.garson.call('visits.get', { visitId })).orders).toMatchObject([
      { source: 'qr', status: 'sent', takenBy: 'Ece' },
    ]);
  });

  test('joins the bill of a seated party, which is then no longer waiting to pay', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T2', 'Adana');
    await r.guestRequest('T2', 'bill');
    const { orderId } = await r.guestOrder('T2', 'Çay');
    expect((await r.onFloor('T2')).state).toBe('billRequested');
    await r.garson2.call('orders.approve', { orderId });

    expect(await r.onFloor('T2')).toMatchObject({
      state: 'occupied',
      openBillIds: [billId],
      visit: { total: 220_00, waiter: { name: 'Ali' } },
    });
  });

  test('checks sold-out again, and leaves the order to be rejected', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', 'Çay', 'Künefe');
    await r.mutfak.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });

    await expect(r.garson.call('orders.approve', { orderId })).rejects.toMatchObject({ message: 'Künefe tükendi.' });
    expect(await r.onFloor('T2')).toMatchObject({ state: 'free', pendingApprovals: 1 });
    expect(await pending(r)).toMatchObject([{ lines: [{ unavailable: false }, { unavailable: true }] }]);
  });

  test('keeps the price that the guest saw, and uses the station that makes the item now', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', 'Adana');
    await r.mudur.call('items.update', { itemId: r.item('Adana').id, price: 250_00, stationId: r.station('Soğuk').id });
    const { billId } = await r.garson.call('orders.approve', { orderId });

    expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(200_00);
    expect(await cards(r, 'Soğuk')).toHaveLength(1);
  });

  test('by two waiters at once sends it once, and tells the second who was first', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', 'Adana');
    const [ali, ece] = await Promise.allSettled(
      [r.garson, r.garson2].map((w) => w.call('orders.approve', { orderId })),
    );
    const [first, second] = ali.status === 'fulfilled' ? ['Ali', ece] : ['Ece', ali];

    expect(second).toMatchObject({
      reason: { code: 'orderDecided', message: `Bu sipariş ${first} tarafından daha önce onaylandı.` },
    });
    expect(await cards(r, 'Izgara')).toHaveLength(1);
    await expect(r.garson.call('orders.reject', { orderId, reasonId: 'soldOut' })).rejects.toMatchObject({
      code: 'orderDecided',
    });
  });
});

describe('rejection', () => {
  test('check 6: needs a reason from the list', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', 'Adana');
    for (const reasonId of [undefined, '', 'expired', 'canım istemedi']) {
      await expect(r.garson.call('orders.reject', { orderId, reasonId })).rejects.toMatchObject({
        message: 'Listeden bir ret nedeni seçin.',
      });
    }

    const { rejectReasons } = await r.garson.call('approvals.pending', { branchId: r.branchId });
    expect(await r.garson.call('orders.reject', { orderId, reasonId: rejectReasons[0].id })).toEqual({
      status: 'rejected',
    });
    expect(await r.onFloor('T2')).toMatchObject({ state: 'free', pendingApprovals: 0 });
    await expect(r.garson2.call('orders.approve', { orderId })).rejects.toMatchObject({
      message: 'Bu sipariş Ali tarafından daha önce reddedildi: Ürün tükendi.',
    });
  });
});

describe("a party's pending orders and requests", () => {
  test('follow it to another table', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T1', 'Adana');
    const { orderId } = await r.guestOrder('T1', 'Çay');
    await r.guestRequest('T1', 'water');
    await r.garson.call('tables.move', between(r, 'T1', 'B1'));

    expect(await r.onFloor('T1')).toMatchObject({ pendingApprovals: 0, openRequests: 0 });
    expect(await r.onFloor('B1')).toMatchObject({ pendingApprovals: 1, openRequests: 1 });
    expect(await r.garson.call('orders.approve', { orderId })).toMatchObject({ billId });
    expect((await r.onFloor('T1')).state).toBe('free');
  });

  test.each(['tables.join', 'bills.merge'])('follow it through %s, with one request of each type', async (way) => {
    const r = await restaurant();
    const source = await r.order('T1', 'Adana');
    const target = await r.order('T2', 'Pilav');
    const { orderId } = await r.guestOrder('T1', 'Çay');
    await r.guestRequest('T1', 'water');
    await r.guestRequest('T1', 'waiter');
    await r.guestRequest('T2', 'water');
    if (way === 'tables.join') await r.garson.call(way, between(r, 'T1', 'T2'));
    else await r.kasiyer.call('bills.merge', { billId: source.billId, intoBillId: target.billId });

    expect(await r.onFloor('T1')).toMatchObject({ state: 'free', pendingApprovals: 0, openRequests: 0 });
    expect(await r.onFloor('T2')).toMatchObject({ pendingApprovals: 1, openRequests: 2 });
    expect(await r.garson.call('orders.approve', { orderId })).toMatchObject({ billId: target.billId });
  });

  test('end when its last bill closes, and not before', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T1', 'Adana', 'Pilav');
    const { lines } = await r.kasiyer.call('bills.get', { billId });
    const { newBill } = await r.kasiyer.call('bills.split', { billId, lines: [{ lineId: lines[1].id, qty: 1 }] });
    const { orderId, clientId } = await r.guestOrder('T1', 'Çay');
    await r.guestRequest('T1', 'bill');

    await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 200_00 });
    expect(await r.onFloor('T1')).toMatchObject({ pendingApprovals: 1, openRequests: 1 });
    await r.kasiyer.call('bills.pay', { billId: newBill.id, method: 'card', amount: 60_00 });

    expect(await r.onFloor('T1')).toMatchObject({ state: 'free', pendingApprovals: 0, openRequests: 0 });
    await expect(r.garson.call('orders.approve', { orderId })).rejects.toMatchObject({ code: 'orderDecided' });
    expect(
      await r.nobody.call('guest.progress', { tableToken: r.table('T1').token, clientIds: [clientId] }),
    ).toMatchObject({ orders: [{ stage: 'rejected', reason: 'Masanın hesabı kapandı' }], openRequests: [] });
  });
});
