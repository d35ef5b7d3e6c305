import { addPrinter, type Restaurant } from '@garson/backend/testing';
import { DAY_MS, MINUTE_MS } from '@garson/domain';

export const LONG_NAME = 'Közlenmiş patlıcan yatağında ağır ateşte pişmiş kuzu incik';

/** A service with one of everything that a screen can show, and names and amounts as long as they get. */
export async function setScene(r: Restaurant): Promise<void> {
  const { branchId } = r;
  const { categoryId, stationId } = r.item('Adana');
  const { itemId } = await r.mudur.call('items.create', { categoryId, stationId, name: LONG_NAME, price: 1250_50 });
  const linesOf = async (billId) => (await r.mudur.call('bills.get', { billId })).lines;
  const one = (line) => [{ lineId: line.id, qty: 1 }];

  const yesterday = await r.order('T3', 'Su');
  await r.kasiyer.call('bills.pay', { billId: yesterday.billId, method: 'card', amount: 10_00 });
  r.clock.advance(DAY_MS);
  await r.kasiyer.call('shifts.open', { branchId, openingFloat: 1500_00 });
  const paid = await r.order('T4', { item: 'Su', qty: 6 });
  await r.kasiyer.call('bills.discount', { billId: paid.billId, type: 'pct', value: 10, reason: 'Müdavim' });
  await r.kasiyer.call('bills.pay', { billId: paid.billId, method: 'cash', amount: 100_00 });

  const { billId } = await r.garson.call('orders.create', {
    tableId: r.table('T1').id,
    guestCount: 12,
    heldCourses: [2],
    lines: [
      { itemId, qty: 12, note: 'biri tuzsuz, ikisi az pişmiş, soslar ayrı gelsin' },
      ...r.lines({ item: 'Adana', qty: 2 }, 'Pilav', 'Ayran', 'Mercimek', { item: 'Künefe', course: 2 }),
    ],
  });
  const [, adana, pilav, ayran] = await linesOf(billId);
  await r.mutfak.call('kds.setStatus', { lineIds: [adana.id], status: 'preparing' });
  await r.mutfak.call('kds.setStatus', { lineIds: [ayran.id], status: 'ready' });
  await r.mudur.call('bills.void', { billId, lines: one(pilav), kind: 'cancelled', reason: 'Müşteri vazgeçti' });
  await r.mudur.call('bills.complimentary', { billId, lines: one(ayran), reason: 'Gecikme' });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 1000_00 });

  r.clock.advance(12 * MINUTE_MS);
  const moved = await r.order('B2', 'Dürüm', 'Çay');
  await r.garson.call('tables.move', { tableId: r.table('B2').id, toTableId: r.table('T2').id });
  await r.kasiyer.call('bills.split', { billId: moved.billId, lines: one((await linesOf(moved.billId))[1]) });
  await r.garson.call('visits.update', { visitId: moved.visitId, billRequested: true });

  r.clock.advance(11 * MINUTE_MS);
  await r.garson.call('orders.create', {
    branchId,
    takeawayName: 'Abdurrahman Karaosmanoğlu',
    lines: r.lines('Dürüm'),
  });
  await r.guestOrder('T2', 'Adana', { item: 'Çay', qty: 2, note: 'açık olsun' });
  await r.guestRequest('T2', 'water');
  await r.mutfak.call('items.setSoldOut', { itemId: r.item('Çiğ köfte').id, soldOut: true });
}

/** Two printers, of which the kitchen's fails T3's ticket. */
export async function runOutOfPaper(r: Restaurant): Promise<void> {
  const kitchen = await addPrinter(r, { name: 'Ocakbaşının arkasındaki yazıcı' });
  const till = await addPrinter(r, {
    name: 'Kasanın yanındaki yazıcı',
    address: 'tcp://127.0.0.1:9101',
    stationIds: [],
  });
  await r.order('T3', 'Adana');
  await till.poll('ready');
  await kitchen.runOutOfPaper();
}
