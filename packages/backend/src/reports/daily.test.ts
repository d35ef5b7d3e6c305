import { DAY_MS, MINUTE_MS } from '@garson/domain';
import { describe, expect, test } from 'vitest';
import type { Restaurant } from '../testing';
import { addPrinter } from '../testing';
import { restaurant } from '../testing/vitest';
import { busyEvening, FRIDAY, payByCard, SATURDAY, sell, unitsOf } from './testing/trade';

const daily = (r: Restaurant, date?: string) => r.mudur.call('reports.daily', { branchId: r.branchId, date });

describe("a day's report", () => {
  test('is all zeros before the first sale', async () => {
    expect(await daily(await restaurant())).toMatchObject({
      date: FRIDAY,
      net: 0,
      averageBill: 0,
      byHour: [],
      byItem: [],
    });
  });

  test('accounts for every kuruş of a busy evening', async () => {
    const r = await restaurant();
    await busyEvening(r);

    expect(await daily(r)).toMatchObject({
      gross: 680_00,
      complimentary: 40_00,
      discounts: 42_00,
      writeOffs: 100_00,
      refunds: 0,
      net: 498_00,
      payments: { cash: 278_00, card: 0, mealCard: 100_00, voucher: 120_00 },
      mealCards: [{ brand: 'Multinet', amount: 100_00 }],
      billCount: 2,
      averageBill: 249_00,
      orderCount: 4,
      cancelledCount: 1,
      partlyVoidedCount: 1,
      voided: { cancelled: 120_00, wasted: 150_00 },
      byVatRate: [{ rate: 10, amount: 498_00, base: 452_73, vat: 45_27 }],
      byHour: [
        { hour: 20, net: 378_00, billCount: 1 },
        { hour: 21, net: 0, billCount: 0 },
        { hour: 22, net: 120_00, billCount: 1 },
      ],
      byItem: [
        { name: 'Adana', qty: 2, gross: 400_00 },
        { name: 'Pilav', qty: 2, gross: 120_00 },
        { name: 'Dürüm', qty: 1, gross: 100_00 },
        { name: 'Çay', qty: 3, complimentaryQty: 2, gross: 60_00 },
      ],
      byWaiter: [
        { name: 'Ali', gross: 560_00 },
        { name: 'Ece', gross: 120_00 },
      ],
      shifts: [{ userName: 'Selin', expectedCash: 778_00, countedCash: 768_00, difference: -10_00 }],
      openBills: [{ tableLabel: 'T4', total: 200_00, paid: 50_00 }],
      openTotal: 200_00,
      openPaid: 50_00,
    });
  });

  test('lists each correction with who asked, who approved and why', async () => {
    const r = await restaurant();
    await busyEvening(r);

    const { corrections } = await daily(r);
    expect(corrections.map((c) => [c.action, c.amount, c.askedBy, c.approvedBy, c.reason]).sort()).toEqual([
      ['cancelled', 120_00, 'Ali', 'Murat', 'Vazgeçti'],
      ['complimentary', 40_00, 'Selin', 'Murat', 'Bekledi'],
      ['discount', 42_00, 'Selin', null, null],
      ['reversal', 120_00, 'Selin', 'Murat', 'Çekle ödedi'],
      ['wasted', 150_00, 'Ali', 'Murat', 'Yandı'],
      ['writeOff', 100_00, 'Murat', null, 'Yemek'],
    ]);
  });

  test('flags a void made after the bill was printed', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T1', 'Adana', 'Çay', 'Su');
    await r.garson.call('bills.void', { ...(await unitsOf(r, billId, 'Çay', 1)), kind: 'cancelled', reason: 'Önce' });
    await addPrinter(r, { stationIds: [] });
    await r.garson.call('printJobs.enqueue', { billId });
    r.clock.advance(MINUTE_MS);
    await r.garson.call('bills.void', {
      ...(await unitsOf(r, billId, 'Adana', 1)),
      kind: 'cancelled',
      reason: 'Sonra',
    });

    expect((await daily(r)).corrections).toMatchObject([
      { reason: 'Sonra', afterPrint: true },
      { reason: 'Önce', afterPrint: false },
    ]);
    const flagged = await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY, afterPrintOnly: true });
    expect(flagged.entries).toMatchObject([{ reason: 'Sonra' }]);
  });

  test('shares a discount over the KDV rates', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T1', { item: 'Dürüm', qty: 11 }, 'Rakı');
    await r.kasiyer.call('bills.discount', { billId, type: 'pct', value: 10 });
    await payByCard(r, billId);

    expect(await daily(r)).toMatchObject({
      net: 2070_00,
      byVatRate: [
        { rate: 10, amount: 990_00, base: 900_00, vat: 90_00 },
        { rate: 20, amount: 1080_00, base: 900_00, vat: 180_00 },
      ],
    });
  });

  test('counts a merged bill and its payments once', async () => {
    const r = await restaurant();
    const [source, target] = [await r.order('T1', 'Adana'), await r.order('T2', 'Dürüm')];
    await r.kasiyer.call('bills.pay', { billId: source.billId, method: 'voucher', amount: 50_00 });
    await r.kasiyer.call('bills.merge', { billId: source.billId, intoBillId: target.billId });
    await payByCard(r, target.billId);

    expect(await daily(r)).toMatchObject({ net: 300_00, billCount: 1, payments: { card: 250_00, voucher: 50_00 } });
  });

  test('counts rejected orders apart, and pending ones not at all', async () => {
    const r = await restaurant();
    const { orderId } = await r.guestOrder('T2', 'Adana');
    await r.garson.call('orders.reject', { orderId, reasonId: 'nobodyThere' });
    await r.guestOrder('T2', 'Pilav');
    await r.order('T1', 'Çay');

    expect(await daily(r)).toMatchObject({ orderCount: 1, rejectedCount: 1, cancelledCount: 0 });
  });
});

describe('the business day', () => {
  test('runs until 05:00 in Istanbul, and a bill belongs to the day it closed in', async () => {
    const r = await restaurant();
    const straddling = await r.order('T2', 'Adana');
    await r.kasiyer.call('bills.pay', { billId: straddling.billId, method: 'voucher', amount: 50_00 });
    r.clock.now = Date.parse('2027-01-08T23:30:00+03:00');
    await sell(r, 'Su');
    r.clock.now = Date.parse('2027-01-09T04:59:59+03:00');
    await sell(r, 'Çay');
    expect((await daily(r)).date).toBe(FRIDAY);
    r.clock.advance(1000);
    await payByCard(r, straddling.billId);
    await r.order('T3', 'Ayran');

    const friday = await daily(r, FRIDAY);
    expect(friday).toMatchObject({ net: 30_00, payments: { voucher: 0 }, orderCount: 3, openBills: [] });
    expect(friday.byHour.map(({ hour }) => hour)).toEqual([23, 0, 1, 2, 3, 4]);
    expect(await daily(r)).toMatchObject({ date: SATURDAY, net: 200_00, payments: { card: 150_00, voucher: 50_00 } });
  });

  test("a refund comes off today, and the earlier day's report stays as it was", async () => {
    const r = await restaurant();
    const { paymentId } = await sell(r, { item: 'Dürüm', qty: 11 }, 'Rakı');
    const before = await daily(r);
    r.clock.advance(DAY_MS);
    await r.mudur.call('payments.refund', { paymentId, amount: 230_00, reason: 'Şikâyet' });

    expect(await daily(r, FRIDAY)).toEqual(before);
    expect(await daily(r)).toMatchObject({
      gross: 0,
      refunds: 230_00,
      net: -230_00,
      payments: { card: -230_00 },
      averageBill: 0,
      byHour: [{ hour: 20, net: -230_00 }],
      byVatRate: [
        { rate: 10, amount: -110_00, vat: -10_00 },
        { rate: 20, amount: -120_00, vat: -20_00 },
      ],
    });
  });
});
