import { randomUUID } from 'node:crypto';
import { operations } from '@garson/contract';
import { addDays, LIMITS } from '@garson/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SLOW } from '../command/testing/program';
import { INPUTS } from './testing/fields';
import { flawOfRefusal, serveRestaurant } from './testing/loopback';

const order = (r, lines, rest) => ['orders.create', { tableId: r.table('T1').id, lines, ...rest }];
const nested = (levels) => (levels === 0 ? 0 : [nested(levels - 1)]);
const nameOf = (_, index) => ({ name: `Seçenek ${index}`, priceDelta: 0 });
const editTea = (r, fields) => ['items.update', { itemId: r.item('Çay').id, ...fields }];

test.each([
  ['lines in an order', LIMITS.linesPerOrder, (r, count) => order(r, r.lines(...Array(count).fill('Çay')))],
  ['quantity', LIMITS.qty, (r, qty) => order(r, r.lines({ item: 'Çay', qty }))],
  ['a note', LIMITS.noteLength, (r, length) => order(r, r.lines({ item: 'Çay', note: 'ş'.repeat(length) }))],
  ['guests', LIMITS.guests, (r, guestCount) => order(r, r.lines('Çay'), { guestCount })],
  ['nesting', LIMITS.nesting, (r, levels) => order(r, r.lines('Çay'), { extra: nested(levels - 1) })],
  ['a name', LIMITS.nameLength, (r, length) => editTea(r, { name: 'ş'.repeat(length) })],
  ['a description', LIMITS.descriptionLength, (r, length) => editTea(r, { description: 'ş'.repeat(length) })],
  ['a price', LIMITS.price, (r, price) => editTea(r, { price })],
  [
    'options in a group',
    LIMITS.optionsPerLine,
    (r, length) =>
      editTea(r, { optionGroups: [{ name: 'Tür', min: 0, max: 1, options: Array.from({ length }, nameOf) }] }),
  ],
  ['an amount', LIMITS.amount, (r, openingFloat) => ['shifts.open', { branchId: r.branchId, openingFloat }]],
  [
    'days in a report',
    LIMITS.reportDays,
    (_, days) => ['reports.range', { from: '2027-01-01', to: addDays('2027-01-01', days - 1) }],
  ],
])('%s: %i is taken, and one more is refused', async (_, limit, callWith) => {
  const { r, call } = await serveRestaurant();
  const refusal = await call(r.mudur, ...callWith(r, limit + 1));
  expect([refusal.code, flawOfRefusal(refusal)]).toEqual(['invalidInput', undefined]);
  expect((await call(r.mudur, ...callWith(r, limit))).text).not.toContain('"message"');
});

test('an order’s total is limited, so that no sum outgrows a whole number', async () => {
  const { r, call } = await serveRestaurant();
  await r.mudur.call(...editTea(r, { price: LIMITS.price }));
  const most = { item: 'Çay', qty: LIMITS.amount / LIMITS.price };
  expect(await call(r.garson, ...order(r, r.lines(most, 'Su')))).toMatchObject({
    status: 400,
    message: 'Bir siparişin tutarı en çok ₺100.000.000,00 olabilir.',
  });
  await r.order('T1', most);
  await r.order('T1', most);
  expect((await r.onFloor('T1')).visit.total).toBe(2 * LIMITS.amount);
});

test('a party with more lines than a SQLite statement has parameters can still be moved', SLOW, async () => {
  const { r, call } = await serveRestaurant();
  const fullOrder = Array(LIMITS.linesPerOrder).fill('Çay');
  for (let lines = 0; lines < 2 ** 15; lines += fullOrder.length) await r.order('T1', ...fullOrder);
  const printer = { branchId: r.branchId, name: 'Bar', printsBills: false, stationIds: [r.station('Bar').id] };
  await r.mudur.call('printers.createPreview', printer);
  const move = { tableId: r.table('T1').id, toTableId: r.table('T2').id };
  expect(await call(r.garson, 'tables.move', move)).toMatchObject({ status: 200 });
});

test('a body is read up to its limit, whether or not it declares its length', async () => {
  const { r, post, request } = await serveRestaurant();
  const { token } = r.garson.signedIn;
  expect(await post('/api/session.get', '{}'.padEnd(LIMITS.bodyBytes), { token })).toMatchObject({ status: 200 });
  const over = '{}'.padEnd(LIMITS.bodyBytes + 1);
  const streamed = { method: 'POST', headers: { 'content-type': 'application/json' }, duplex: 'half' };
  expect(await post('/api/session.get', over, { token })).toMatchObject({ status: 413, code: 'tooLarge' });
  expect(await request('/auth/login', { ...streamed, body: new Blob([over]).stream() })).toMatchObject({ status: 413 });
});

test('a menu file is limited, and is not even read from someone who may not import one', async () => {
  const { r, call, raw } = await serveRestaurant();
  const content = Buffer.alloc(LIMITS.menuFileBytes + 1).toString('base64');
  expect(await call(r.mudur, 'menu.previewImport', { branchId: r.branchId, content })).toMatchObject({ status: 413 });

  const headersOnly = [
    'POST /api/menu.previewImport HTTP/1.1',
    'host: 127.0.0.1',
    'connection: close',
    'content-type: application/json',
    `content-length: ${LIMITS.menuFileBytes}`,
    `authorization: Bearer ${r.garson.signedIn.token}`,
  ];
  expect(await raw(`${headersOnly.join('\r\n')}\r\n\r\n`)).toMatchObject({ status: 403, code: 'forbidden' });
});

const askWater = ({ r, post }, label) =>
  post('/api/guest.request', { clientId: randomUUID(), tableToken: r.table(label).token, type: 'water' });

test.each([
  [
    'a token',
    LIMITS.requestsPerTenSeconds,
    ['garson', 'garson2'],
    ({ r, call }, who) => call(r[who], 'session.get', {}),
  ],
  ['a table', LIMITS.guestCommandsPerTenSeconds, ['T1', 'T2'], askWater],
])('%s gets %i calls in ten seconds, and its neighbour is not held up', async (_, limit, [eager, neighbour], ask) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const server = await serveRestaurant();
  for (let count = 0; count < limit; count++) expect((await ask(server, eager)).status).toBe(200);

  const refusal = await ask(server, eager);
  expect([refusal.code, refusal.headers.get('retry-after')]).toEqual(['tooManyRequests', '10']);
  expect((await ask(server, neighbour)).status).toBe(200);
  vi.setSystemTime(Date.now() + 10_001);
  expect((await ask(server, eager)).status).toBe(200);
});

test.each([
  ['NUL and line breaks', 'az\0\r\nacı\u2028lı', 'az acı lı'],
  ['half of a surrogate pair', 'acı\ud83d', 'acı'],
  ['a whole pair', 'acı 🌶️', 'acı 🌶️'],
  ['a control that reverses the line', 'Masa \u202e21', 'Masa 21'],
  ['decomposed letters', 'S\u0327is\u0327', 'Şiş'],
  ['a pile of accents', `x${'\u0301'.repeat(50_000)}${'\u0316'.repeat(50_000)}`, `x${'\u0301'.repeat(8)}`],
])('a note with %s is stored as one plain line', async (_, note, stored) => {
  const { r, call } = await serveRestaurant();
  const { billId } = await call(r.garson, ...order(r, r.lines({ item: 'Çay', note })));
  expect((await r.garson.call('bills.get', { billId })).lines[0].note).toBe(stored);
});

test('no text field takes a pile of accents as it comes, since normalising one would stall the server', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const pile = `x${'\u0301\u0316'.repeat(500)}`;
  const filled = ({ schema, children }) => {
    if (schema.type === 'array') return children.map(filled);
    return schema.type === 'object' ? Object.fromEntries(children.map((child) => [child.name, filled(child)])) : pile;
  };
  for (const [name, { input }] of Object.entries(operations)) {
    for (const field of INPUTS[name].children) input.shape[field.name].safeParse(filled(field));
  }
  expect(normalize).toHaveBeenCalled();
  expect(normalize.mock.contexts.filter((text) => text.length > 100)).toEqual([]);
});
