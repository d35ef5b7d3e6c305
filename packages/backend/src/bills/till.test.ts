import { DAY_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { restaurant } from '../testing/vitest';

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const card = (r, billId, amount) => r.kasiyer.call('bills.pay', { billId, method: 'card', amount });
const billOf = async (r, ...lines) => r.kasiyer.call('bills.get', { billId: (await r.order('T1', ...lines)).billId });
const priced = async (r, price) => {
  await r.mudur.call('items.update', { itemId: r.item('Su').id, price });
  return billOf(r, 'Su');
};

test('10% off ₺58,95 leaves ₺53,05, and more needs a manager’s PIN', async () => {
  const r = await restaurant();
  const billId = (await priced(r, 58_95)).id;
  const discount = (type, value, approval) => r.kasiyer.call('bills.discount', { billId, type, value, approval });
  expect((await discount('pct', 10)).bill.total).toBe(53_05);
  await refused(discount('amount', 6_00), 'approvalRequired');
  await refused(discount('pct', 20, { ...r.approval, pin: '0000' }), 'wrongPin');
  expect((await discount('pct', 20, r.approval)).bill.total).toBe(47_16);
});

test('a split shares the discount, and the table is freed by its last bill', async () => {
  const r = await restaurant();
  const { id: billId, lines } = await billOf(r, 'Adana', 'Dürüm');
  await r.mudur.call('bills.discount', { billId, type: 'amount', value: 100_00 });
  const { bill, newBill } = await r.kasiyer.call('bills.split', { billId, lines: [{ lineId: lines[1].id, qty: 1 }] });
  expect([bill.total, newBill.total]).toEqual([133_33, 66_67]);
  expect((await r.order('T1', 'Su')).billId).toBe(billId);
  await card(r, newBill.id, 66_67);
  expect((await r.onFloor('T1')).state).toBe('occupied');
  await card(r, billId, 143_33);
  expect((await r.onFloor('T1')).state).toBe('free');
});

test('₺2,99 in three is 1,01, 0,99 and 0,99, and unpaid parts follow the total', async () => {
  const r = await restaurant();
  const billId = (await priced(r, 2_99)).id;
  expect((await r.kasiyer.call('bills.split', { billId, parts: 3 })).bill.parts).toEqual([1_01, 99, 99]);
  await card(r, billId, 1_01);
  expect((await billOf(r, 'Çay')).parts).toEqual([1_01, 10_99, 10_99]);
});

test('with ₺50,00 of ₺200,00 paid, the total splits into two of ₺100,00 and the remainder into two of ₺75,00', async () => {
  const r = await restaurant();
  const billId = (await billOf(r, 'Adana')).id;
  await card(r, billId, 50_00);
  const partsOf = async (of) => (await r.kasiyer.call('bills.split', { billId, parts: 2, of })).bill.parts;
  expect(await partsOf(undefined)).toEqual([100_00, 100_00]);
  expect(await partsOf('remaining')).toEqual([50_00, 75_00, 75_00]);
});

test('voiding 2 of 4 Pilav leaves ₺120,00', async () => {
  const r = await restaurant();
  const { id: billId, lines } = await billOf(r, { item: 'Pilav', qty: 4 });
  const input = { billId, lines: [{ lineId: lines[0].id, qty: 2 }], kind: 'wasted', reason: 'Döküldü' };
  await refused(r.garson.call('bills.void', input), 'approvalRequired');
  expect((await r.garson.call('bills.void', { ...input, approval: r.approval })).bill.total).toBe(120_00);
});

test('no total falls below what is paid', async () => {
  const r = await restaurant();
  const billId = (await billOf(r, 'Adana')).id;
  const { bill } = await card(r, billId, 150_00);
  await refused(r.mudur.call('bills.discount', { billId, type: 'pct', value: 50 }), 'belowPaid');
  expect(await r.kasiyer.call('bills.get', { billId })).toEqual(bill);
  await r.mudur.call('bills.discount', { billId, type: 'pct', value: 25 });
  expect((await r.kasiyer.call('bills.close', { billId })).bill.status).toBe('closed');
});

test('cash needs a shift, gives change, and only what the bill took is expected', async () => {
  const r = await restaurant();
  const billId = (await billOf(r, 'Çiğ köfte')).id;
  const cash = () => r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 100_00 });
  await card(r, billId, 50_00);
  await refused(cash(), 'shiftRequired');
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });
  expect(await cash()).toMatchObject({ change: 30_00, bill: { status: 'closed' } });
  await refused(r.kasiyer2.call('shifts.close', { shiftId, countedCash: 0 }), 'forbidden');
  expect(await r.mudur.call('shifts.close', { shiftId, countedCash: 0 })).toEqual({
    expectedCash: 570_00,
    difference: -570_00,
  });
});

test('two cashiers and a waiter at once never overpay a bill', async () => {
  const r = await restaurant();
  const billId = (await billOf(r, 'Adana')).id;
  const pay = (cashier) => cashier.call('bills.pay', { billId, method: 'card', amount: 200_00 });
  const [first, , second] = await Promise.allSettled([pay(r.kasiyer), r.order('T1', 'Çay'), pay(r.kasiyer2)]);
  expect([first.status, second.status].sort()).toEqual(['fulfilled', 'rejected']);
  expect((await r.kasiyer.call('bills.get', { billId })).paid).toBe(200_00);
  const later = await billOf(r, 'Su');
  await refused(
    r.kasiyer.call('bills.pay', { billId: later.id, method: 'card', amount: 1_00, shownRemaining: 1_00 }),
    'balanceChanged',
  );
});

test('a reversal reopens the bill without a table that was seated again; later it is a refund', async () => {
  const r = await restaurant();
  const billId = (await billOf(r, 'Adana')).id;
  const mistaken = await card(r, billId, 200_00);
  const next = await r.order('T1', 'Çay');
  const { bill } = await r.mudur.call('payments.reverse', { paymentId: mistaken.paymentId, reason: 'Yanlış masa' });
  expect(bill).toMatchObject({ status: 'open', tableId: null, remaining: 200_00 });
  expect((await r.onFloor('T1')).openBillIds).toEqual([next.billId]);

  const { paymentId } = await card(r, billId, 200_00);
  r.clock.advance(DAY_MS);
  await refused(r.mudur.call('payments.reverse', { paymentId, reason: 'Şikâyet' }), 'wrongDay');
  await r.mudur.call('payments.refund', { paymentId, amount: 150_00, reason: 'Şikâyet' });
  await refused(r.mudur.call('payments.refund', { paymentId, amount: 50_01, reason: 'Şikâyet' }), 'alreadyReturned');
});

test('KDV is extracted once per rate, after the discount is shared', async () => {
  const r = await restaurant();
  const billId = (await billOf(r, { item: 'Dürüm', qty: 11 }, 'Rakı')).id;
  const { bill } = await r.kasiyer.call('bills.discount', { billId, type: 'pct', value: 10 });
  expect(bill).toMatchObject({
    total: 2070_00,
    vat: [
      { rate: 10, vat: 90_00 },
      { rate: 20, vat: 180_00 },
    ],
  });
});
