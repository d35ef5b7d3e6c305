import { MINUTE_MS } from '@garson/domain';
import type { LineByName, Restaurant } from '../../testing';

export const FRIDAY = '2027-01-08';
export const SATURDAY = '2027-01-09';

const linesOf = async (r: Restaurant, billId: string) => (await r.kasiyer.call('bills.get', { billId })).lines;

export async function payByCard(r: Restaurant, billId: string) {
  const { remaining } = await r.kasiyer.call('bills.get', { billId });
  return r.kasiyer.call('bills.pay', { billId, method: 'card', amount: remaining });
}

export async function sell(r: Restaurant, ...lines: LineByName[]) {
  return payByCard(r, (await r.order('T1', ...lines)).billId);
}

export async function unitsOf(r: Restaurant, billId: string, name: string, qty: number) {
  const line = (await linesOf(r, billId)).find((entry) => entry.name === name && entry.total > 0);
  return { billId, lines: [{ lineId: line?.id ?? '', qty }], approval: r.approval };
}

/** One of everything: a discount, an ikram, both kinds of void, an ödenmez, a reversal and a bill left open. */
export async function busyEvening(r: Restaurant) {
  const { approval } = r;
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });

  const first = (await r.order('T1', { item: 'Adana', qty: 2 }, { item: 'Çay', qty: 3 })).billId;
  await r.kasiyer.call('bills.complimentary', { ...(await unitsOf(r, first, 'Çay', 2)), reason: 'Bekledi' });
  await r.kasiyer.call('bills.discount', { billId: first, type: 'pct', value: 10 });
  await r.kasiyer.call('bills.pay', { billId: first, method: 'mealCard', amount: 100_00, reference: 'Multinet' });
  await r.kasiyer.call('bills.pay', { billId: first, method: 'cash', amount: 300_00 });

  r.clock.advance(120 * MINUTE_MS);
  const second = await r.garson2.call('orders.create', {
    tableId: r.table('T2').id,
    lines: r.lines({ item: 'Pilav', qty: 4 }),
  });
  await r.order('T2', 'Künefe');
  await r.garson.call('bills.void', {
    ...(await unitsOf(r, second.billId, 'Pilav', 2)),
    kind: 'cancelled',
    reason: 'Vazgeçti',
  });
  await r.garson.call('bills.void', {
    ...(await unitsOf(r, second.billId, 'Künefe', 1)),
    kind: 'wasted',
    reason: 'Yandı',
  });
  const { paymentId } = await payByCard(r, second.billId);
  await r.kasiyer.call('payments.reverse', { paymentId, reason: 'Çekle ödedi', approval });
  await r.kasiyer.call('bills.pay', { billId: second.billId, method: 'voucher', amount: 120_00, reference: 'A-17' });

  const third = (await r.order('T3', 'Dürüm')).billId;
  await r.mudur.call('bills.writeOff', { billId: third, name: 'Personel', reason: 'Yemek' });

  const open = (await r.order('T4', 'Adana')).billId;
  await r.kasiyer.call('bills.pay', { billId: open, method: 'card', amount: 50_00 });
  await r.kasiyer.call('shifts.close', { shiftId, countedCash: 768_00 });
}
