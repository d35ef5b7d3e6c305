import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { addPrinter } from '../testing';
import { restaurant } from '../testing/vitest';
import { jobsOf, printoutOf, slipsOf } from './testing/printing';

test('a ticket has the table, the waiter, and each dish in large type with its options and note', async () => {
  const r = await restaurant();
  await addPrinter(r);
  await r.order(
    'T1',
    { item: 'Adana', qty: 2 },
    { item: 'İskender', optionIds: [r.option('İskender', 'Bir buçuk')], note: 'Yoğurdu ayrı, tereyağı çok az olsun' },
  );

  expect(await slipsOf(r, 'ticket')).toMatchInlineSnapshot(`
    [
      "
           T1
    IZGARA - Ali               20:00
    --------------------------------
    2 Adana
    1 İskender
        + Bir buçuk
        ! Yoğurdu ayrı, tereyağı çok
          az olsun
    --------------------------------
    ",
    ]
  `);
  const { lines, cuts } = await printoutOf(r, (await jobsOf(r))[0]?.id);
  expect(lines.find(({ text }) => text === '2 Adana')).toMatchObject({ width: 2, height: 2, bold: true });
  expect(cuts).toBe(1);
});

test("each printer gets its own stations' lines, and a second order only the new ones", async () => {
  const r = await restaurant();
  await addPrinter(r, { name: 'Ocak', stationIds: [r.station('Izgara').id] });
  await addPrinter(r, { name: 'Tezgâh', stationIds: [r.station('Bar').id] });
  await r.order('T1', 'Adana', 'Ayran', 'Künefe', 'Su');
  await r.order('T1', 'Pilav');

  expect((await jobsOf(r)).map(({ printerName, title }) => [printerName, title])).toEqual([
    ['Ocak', 'T1 · Izgara'],
    ['Tezgâh', 'T1 · Bar'],
    ['Ocak', 'T1 · Izgara'],
  ]);
  expect((await slipsOf(r, 'ticket')).map((slip) => slip.match(/^1 .+$/gm))).toEqual([
    ['1 Adana'],
    ['1 Ayran'],
    ['1 Pilav'],
  ]);
});

test('an order that arrives twice prints once, and a refused one not at all', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const order = { clientId: crypto.randomUUID(), tableId: r.table('T1').id, lines: r.lines('Adana') };
  await Promise.all([r.garson.call('orders.create', order), r.garson.call('orders.create', order)]);
  await expect(r.order('T2', 'Adana', 'İskender')).rejects.toMatchObject({ code: 'invalidOptions' });
  expect(await jobsOf(r)).toHaveLength(1);
});

test('a held course says so, and gets a slip of its own at Marş', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const lines = r.lines('Pilav', { item: 'Adana', course: 2 });
  const { visitId } = await r.garson.call('orders.create', { tableId: r.table('T1').id, lines, heldCourses: [2] });
  r.clock.advance(12 * MINUTE_MS);
  await r.garson.call('orders.fire', { visitId, course: 2 });
  await r.garson.call('orders.fire', { visitId, course: 2 });

  expect([...(await slipsOf(r, 'ticket')), ...(await slipsOf(r, 'fire'))]).toMatchInlineSnapshot(`
    [
      "
           T1
    IZGARA - Ali               20:00
    --------------------------------
               1. SERVİS
    1 Pilav
    --------------------------------
    2. SERVİS BEKLET
    1 Adana
    --------------------------------
    ",
      "
          MARŞ

           T1
    IZGARA - Ali               20:12
    --------------------------------
               2. SERVİS
    1 Adana
    --------------------------------
    ",
    ]
  `);
});

test('a void slip has only the voided units, with their note and the reason', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const { billId } = await r.order('T1', 'Dürüm', { item: 'Dürüm', qty: 3, note: 'soğansız' });
  const { lines } = await r.mudur.call('bills.get', { billId });
  await r.mudur.call('bills.void', {
    billId,
    lines: [{ lineId: lines[1]?.id ?? '', qty: 2 }],
    kind: 'cancelled',
    reason: 'Misafir vazgeçti',
  });

  expect(await slipsOf(r, 'void')).toMatchInlineSnapshot(`
    [
      "
         İPTAL

           T1
            Misafir vazgeçti
    IZGARA - Ali               20:00
    --------------------------------
    2 Dürüm
        ! soğansız
    --------------------------------
    ",
    ]
  `);
});

test('a table move is printed only where food is still on its way', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const { visitId } = await r.order('B1', 'Lahmacun', 'Ayran');
  const { tickets } = await r.mutfak.call('kds.tickets', { stationId: r.station('Bar').id });
  await r.mutfak.call('kds.setStatus', {
    lineIds: tickets.flatMap(({ lines }) => lines.map(({ id }) => id)),
    status: 'ready',
  });
  await r.garson.call('orders.markServed', { visitId });
  await r.garson.call('tables.move', { tableId: r.table('B1').id, toTableId: r.table('T3').id });
  expect(await slipsOf(r, 'move')).toMatchInlineSnapshot(`
    [
      "
      MASA DEĞİŞTİ

           T3
            Önceki masa: B1
    FIRIN - Ali                20:00
    --------------------------------
    1 Lahmacun
    --------------------------------
    ",
    ]
  `);

  r.clock.advance(60 * MINUTE_MS);
  await r.garson.call('tables.move', { tableId: r.table('T3').id, toTableId: r.table('T4').id });
  expect(await jobsOf(r, 'move')).toHaveLength(1);
});

test('a takeaway and an order that waited on a phone are told apart on paper', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const takenAt = r.clock.now - 7 * MINUTE_MS;
  await r.garson.call('orders.create', {
    branchId: r.branchId,
    takeawayName: 'İpek',
    lines: r.lines('Dürüm'),
    takenAt,
  });
  expect((await slipsOf(r, 'ticket'))[0]).toMatch(/GEL-AL: İPEK\n +7 dk önce alındı/);
});

test('a note cannot open the drawer or cut the paper', async () => {
  const r = await restaurant();
  await addPrinter(r);
  await r.order('T1', { item: 'Adana', note: '←p022 ↔V0 \u001bp022 \u001dV0' });
  const printout = await printoutOf(r, (await jobsOf(r))[0]?.id);
  expect(printout).toMatchObject({ cuts: 1, drawerPulses: 0, text: expect.stringContaining('! ?p022 ?V0 p022 V0') });
});

test('with no printer set up, service queues nothing', async () => {
  const r = await restaurant();
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 0 });
  const { billId } = await r.order('T1', 'Adana');
  await expect(r.garson.call('printJobs.enqueue', { billId })).rejects.toMatchObject({ code: 'noPrinter' });
  await r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 200_00 });
  await r.kasiyer.call('shifts.close', { shiftId, countedCash: 200_00 });
  expect(await r.db.selectFrom('printJobs').select('id').execute()).toEqual([]);
});
