// `npm run fixture` stores a small database in today's format, with what today's program answers from it, so that
// every later release can be held to the same answers. Run it for a format before releasing it, and never afterwards.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { FORMAT_VERSION, openSqlite } from '@garson/backend';
import { openRestaurant, type Restaurant } from '@garson/backend/testing';
import { DAY_MS, MINUTE_MS } from '@garson/domain';

async function serveEarlierEvening(r: Restaurant) {
  const { branchId, kasiyer, mudur } = r;
  const { shiftId } = await kasiyer.call('shifts.open', { branchId, openingFloat: 500_00 });
  const half = { item: 'İskender', optionIds: [r.option('İskender', 'Yarım')], note: 'Soğansız' };
  const { billId } = await r.order('T1', half, 'Rakı', { item: 'Pilav', qty: 4 }, 'Künefe');
  const { lines } = await kasiyer.call('bills.get', { billId });
  await mudur.call('bills.void', {
    billId,
    lines: [{ lineId: lines[2].id, qty: 2 }],
    kind: 'wasted',
    reason: 'Döküldü',
  });
  await mudur.call('bills.complimentary', { billId, lines: [{ lineId: lines[3].id, qty: 1 }] });
  await kasiyer.call('bills.discount', { billId, type: 'pct', value: 10 });
  const { paymentId } = await kasiyer.call('bills.pay', { billId, method: 'card', amount: 1000_00 });
  await kasiyer.call('bills.pay', { billId, method: 'cash', amount: 500_00 });

  const first = await r.order('T2', 'Dürüm');
  const second = await r.order('T3', 'Çiğ köfte');
  await kasiyer.call('bills.merge', { billId: first.billId, intoBillId: second.billId });
  await kasiyer.call('bills.pay', { billId: second.billId, method: 'mealCard', amount: 220_00 });
  await kasiyer.call('shifts.moveCash', { shiftId, direction: 'out', amount: 50_00, reason: 'Ekmek' });
  await kasiyer.call('shifts.close', { shiftId, countedCash: 860_00 });
  return paymentId;
}

/** Leaves a shift, two tables and a takeaway open, and one bill paid in part. */
async function serveTonight(r: Restaurant, earlierPaymentId: string) {
  const { branchId, kasiyer, mudur } = r;
  await kasiyer.call('shifts.open', { branchId, openingFloat: 300_00 });
  await mudur.call('payments.refund', { paymentId: earlierPaymentId, amount: 100_00, reason: 'Şikâyet' });
  await mudur.call('printers.createPreview', { branchId, name: 'Kasa', printsBills: true, stationIds: [] });
  const paid = await r.order('T1', 'Mercimek', 'Su');
  await kasiyer.call('bills.pay', { billId: paid.billId, method: 'cash', amount: 100_00 });
  await r.garson.call('orders.create', { branchId, takeawayName: 'Ayşe', lines: r.lines('Lahmacun') });
  await r.order('B1', { item: 'Çay', qty: 3 });

  const order = { clientId: randomUUID(), tableId: r.table('T4').id, lines: r.lines('Adana', 'Ayran') };
  const { billId, visitId } = await r.garson.call('orders.create', order);
  await kasiyer.call('bills.split', { billId, parts: 2 });
  const payment = { clientId: randomUUID(), billId, method: 'card', amount: 120_00 };
  await kasiyer.call('bills.pay', payment);
  await kasiyer.call('printJobs.enqueue', { billId });
  return { order, payment, billId, visitId };
}

const folder = mkdtempSync(join(tmpdir(), 'garson-'));
const file = join(folder, 'garson.sqlite');
const r = await openRestaurant({ database: openSqlite(file) });
const { branchId } = r;
const today = async () => (await r.mudur.call('session.today', { branchId })).date;

const from = await today();
const earlierPaymentId = await serveEarlierEvening(r);
r.clock.advance(5 * DAY_MS);
await r.backend.sweep();
const { order, payment, billId, visitId } = await serveTonight(r, earlierPaymentId);
r.clock.advance(MINUTE_MS);
const to = await today();

const questions = [
  ['patron', 'session.get', {}],
  ['garson', 'menu.get', { branchId }],
  ['garson', 'floor.list', { branchId }],
  ['garson', 'visits.get', { visitId }],
  ['mutfak', 'kds.tickets', { stationId: r.station('Izgara').id }],
  ['kasiyer', 'bills.open', { branchId }],
  ['kasiyer', 'bills.get', { billId }],
  ['kasiyer', 'shifts.list', { branchId }],
  ['mudur', 'printJobs.list', { branchId }],
  ['mudur', 'reports.daily', { branchId, date: from }],
  ['mudur', 'reports.daily', { branchId, date: to }],
  ['patron', 'reports.range', { from, to }],
  ['patron', 'audit.list', { from, to }],
  // A device may send a command again after the upgrade, having missed the answer before it.
  ['garson', 'orders.create', order],
  ['kasiyer', 'bills.pay', payment],
];
const answers = [];
for (const [username, name, input] of questions) {
  answers.push({ name, input, token: r[username].signedIn.token, result: await r[username].call(name, input) });
}
await r.close();

const target = (extension: string) => new URL(`fixtures/format-${FORMAT_VERSION}.${extension}.gz`, import.meta.url);
writeFileSync(target('sqlite'), gzipSync(readFileSync(file)));
writeFileSync(target('json'), gzipSync(JSON.stringify({ now: r.clock.now, openBillId: billId, answers })));
rmSync(folder, { recursive: true });
console.error(`Wrote the fixture of format ${FORMAT_VERSION}.`);
