import { DAY_MS, MINUTE_MS } from '@garson/domain';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { addRestaurant, type LineByName, type Restaurant, TEST_BUSINESS } from '../testing';
import { restaurant } from '../testing/vitest';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

const daily = (r: Restaurant, date?: string) => r.mudur.call('reports.daily', { branchId: r.branchId, date });
const linesOf = async (r: Restaurant, billId: string) => (await r.kasiyer.call('bills.get', { billId })).lines;

async function payByCard(r: Restaurant, billId: string) {
  const { remaining } = await r.kasiyer.call('bills.get', { billId });
  return r.kasiyer.call('bills.pay', { billId, method: 'card', amount: remaining });
}

async function sell(r: Restaurant, ...lines: LineByName[]) {
  return payByCard(r, (await r.order('T1', ...lines)).billId);
}

async function unitsOf(r: Restaurant, billId: string, name: string, qty: number) {
  const line = (await linesOf(r, billId)).find((entry) => entry.name === name && entry.total > 0);
  return { billId, lines: [{ lineId: line?.id ?? '', qty }], approval: r.approval };
}

/** One of everything: a discount, an ikram, both kinds of void, an ödenmez, a reversal and a bill left open. */
async function busyEvening(r: Restaurant) {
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
    const { agentId } = await r.mudur.call('printAgents.create', { branchId: r.branchId, name: 'Kasa' });
    await r.mudur.call('printers.create', {
      agentId,
      name: 'Kasa',
      address: '/dev/usb/lp0',
      printsBills: true,
      stationIds: [],
    });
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

  test('shows guest orders apart until they are approved', async () => {
    const r = await restaurant();
    const place = (label: string) =>
      r.nobody.call('guest.order', { tableToken: r.table(label).token, lines: r.lines('Çay') });
    const [approved, rejected] = [await place('T1'), await place('T2'), await place('T3')];
    const { rejectReasons } = await r.garson.call('approvals.pending', { branchId: r.branchId });
    await r.garson2.call('orders.approve', { orderId: approved.orderId });
    await r.garson.call('orders.reject', { orderId: rejected.orderId, reasonId: rejectReasons[0].id });
    await payByCard(r, (await r.onFloor('T1')).openBillIds[0]);

    expect(await daily(r)).toMatchObject({
      orderCount: 1,
      rejectedCount: 1,
      cancelledCount: 0,
      byWaiter: [{ name: 'Ece' }],
    });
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

describe('a range', () => {
  async function sellAtSahil(r: Restaurant) {
    const branchId = r.otherBranchId;
    const { items } = await r.patron.call('menu.get', { branchId });
    const { areas } = await r.patron.call('floor.list', { branchId });
    const { billId } = await r.patron.call('orders.create', {
      tableId: areas[0].tables[0].id,
      lines: [{ itemId: items[0].id, qty: 1 }],
    });
    await r.patron.call('bills.pay', { billId, method: 'card', amount: 500_00 });
  }

  test("covers one branch or all of the caller's, and never another business", async () => {
    const r = await restaurant();
    const rival = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' });
    await sell({ ...r, ...rival }, 'Rakı');
    await sell(r, 'Adana');
    r.clock.advance(2 * DAY_MS);
    await sellAtSahil(r);
    const range = { from: FRIDAY, to: '2027-01-10' };

    expect(await r.patron.call('reports.range', range)).toMatchObject({
      net: 700_00,
      byDay: [{ net: 200_00 }, { date: SATURDAY, net: 0 }, { net: 500_00 }],
      byBranch: [
        { name: 'Merkez', net: 200_00 },
        { name: 'Sahil', net: 500_00 },
      ],
    });
    expect((await r.patron.call('reports.range', { ...range, branchId: r.otherBranchId })).net).toBe(500_00);
    expect((await r.mudur.call('reports.range', range)).net).toBe(200_00);
    await expect(r.mudur.call('reports.range', { ...range, branchId: r.otherBranchId })).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(r.kasiyer.call('reports.range', range)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('is refused backwards, or past three years', async () => {
    const r = await restaurant();
    await expect(r.mudur.call('reports.range', { from: SATURDAY, to: FRIDAY })).rejects.toThrow('başlangıçtan önce');
    await expect(r.mudur.call('reports.range', { from: '2020-01-01', to: FRIDAY })).rejects.toThrow('1096 gün');
  });

  test('reads the same once its days are sealed, and notices a bill closed on a sealed day', async () => {
    const r = await restaurant();
    const range = () => r.mudur.call('reports.range', { from: FRIDAY, to: '2027-01-20' });
    await busyEvening(r);
    r.clock.advance(DAY_MS);
    await sell(r, 'Rakı');
    r.clock.advance(5 * DAY_MS);
    await sell(r, 'Su');
    const unsealed = await range();

    await r.backend.sweep();
    const seals = await r.db.selectFrom('sealedDays').select('businessDate').orderBy('businessDate').execute();
    expect(seals).toEqual([{ businessDate: FRIDAY }, { businessDate: SATURDAY }]);
    expect(await range()).toEqual(unsealed);

    // As when the computer starts with its clock set back.
    r.clock.advance(-5 * DAY_MS);
    await sell(r, 'Çay');
    expect((await range()).net).toBe(unsealed.net + 20_00);
  });
});

describe('the audit trail', () => {
  test('filters by action and by who asked or approved', async () => {
    const r = await restaurant();
    await busyEvening(r);
    const actionsOf = async (filter: object) =>
      (await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY, ...filter })).entries
        .map(({ action }) => action)
        .sort();

    expect(await actionsOf({ actions: ['shiftClosed', 'wasted'] })).toEqual(['shiftClosed', 'wasted']);
    expect(await actionsOf({ userId: r.mudur.id })).toEqual([
      'cancelled',
      'complimentary',
      'reversal',
      'wasted',
      'writeOff',
    ]);
    expect(await actionsOf({ from: SATURDAY, to: SATURDAY })).toEqual([]);
  });

  test("offers the business's own staff to filter by", async () => {
    const r = await restaurant();
    await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' });
    const { people } = await r.mudur.call('audit.people', {});
    expect(people.map(({ name }) => name)).toEqual(['Ali', 'Ece', 'Hasan', 'Kerem', 'Murat', 'Nermin', 'Selin']);
  });

  test('pages through entries of the same instant without losing or repeating one', async () => {
    const r = await restaurant();
    const { billId } = await r.order('T1', 'Adana');
    for (let value = 1; value <= 101; value++) await r.mudur.call('bills.discount', { billId, type: 'amount', value });

    const first = await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY });
    const second = await r.mudur.call('audit.list', { from: FRIDAY, to: FRIDAY, after: first.next ?? undefined });
    expect([first.entries.length, second.entries.length, second.next]).toEqual([100, 1, null]);
    expect(new Set([...first.entries, ...second.entries].map(({ amount }) => amount)).size).toBe(101);
  });
});

test("the accountant's workbook holds numbers as numbers, and a name beginning with = as text", async () => {
  const r = await restaurant();
  const { categoryId } = r.item('Su');
  const { itemId } = await r.mudur.call('items.create', { categoryId, name: '=1+1', price: 110_55, stationId: null });
  await payByCard(
    r,
    (await r.garson.call('orders.create', { tableId: r.table('B1').id, lines: [{ itemId, qty: 1 }] })).billId,
  );
  await busyEvening(r);

  const { fileName, content } = await r.mudur.call('reports.export', { from: FRIDAY, to: SATURDAY });
  const sheets = Object.fromEntries(
    (await readExcelFile(Buffer.from(content, 'base64'))).map(({ sheet, data }) => [sheet, data]),
  );
  expect(fileName).toBe('satis-raporu-2027-01-08-2027-01-09.xlsx');
  expect(sheets.Özet).toContainEqual(['Net ciro', 608.55]);
  expect(sheets.Özet).toContainEqual(['KDV %10', 55.32]);
  expect(sheets.Günler[1].slice(0, 3)).toEqual([new Date(FRIDAY), 'Merkez', 790.55]);
  expect(sheets.Ürünler).toContainEqual(['=1+1', 1, 0, 110.55]);
  expect(sheets.Vardiyalar[1].slice(4)).toEqual([500, 778, 768, -10]);
  expect(sheets['İndirim ve iptaller']).toHaveLength(7);
});
