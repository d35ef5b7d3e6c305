import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import type { Restaurant } from '../testing';
import { addPrinter } from '../testing';
import { restaurant } from '../testing/vitest';
import { jobsOf, printoutOf, slipsOf } from './testing/printing';

/** ₺1.100 of food and ₺1.200 of rakı less 10%, beside an ikram and a void. */
async function fullBill(r: Restaurant) {
  const iskender = { item: 'İskender', optionIds: [r.option('İskender', 'Bir buçuk')] };
  await r.order('T1', { item: 'Adana', note: 'acısız' }, iskender, 'Dürüm', 'Rakı');
  const { billId } = await r.order('T1', 'Adana', { item: 'Çay', qty: 2 }, 'Pilav');
  const { lines } = await r.mudur.call('bills.get', { billId });
  const unitsOf = (name: string) =>
    lines.filter((line) => line.name === name).map(({ id, qty }) => ({ lineId: id, qty }));
  await r.mudur.call('bills.complimentary', { billId, lines: unitsOf('Çay') });
  await r.mudur.call('bills.void', { billId, lines: unitsOf('Pilav'), kind: 'wasted', reason: 'Döküldü' });
  await r.mudur.call('bills.discount', { billId, type: 'pct', value: 10 });
  return billId;
}

async function previewPrinter(r: Restaurant) {
  return r.mudur.call('printers.createPreview', {
    branchId: r.branchId,
    name: 'Önizleme',
    printsBills: true,
    stationIds: [],
  });
}

test('a bill on 58 mm has its lines, ikram, discount, KDV, payments and equal parts', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const billId = await fullBill(r);
  await r.kasiyer.call('bills.split', { billId, parts: 3 });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 690_00 });
  await r.garson.call('printJobs.enqueue', { billId });
  expect(await slipsOf(r, 'bill')).toMatchInlineSnapshot(`
    [
      "
            Deneme Lokantası
                 Merkez

              HESAP DÖKÜMÜ

    T1                     Adisyon 1
    --------------------------------
    2 Adana                   400,00
        2 x 200,00
    1 İskender                600,00
        Bir buçuk
    1 Dürüm                   100,00
    1 Rakı                  1.200,00
    2 Çay                      İKRAM
        2 x 20,00
    ================================
    Ara toplam              2.300,00
    İndirim %10              -230,00
    TOPLAM               2.070,00 TL
    KDV %10 (dahil)            90,00
    KDV %20 (dahil)           180,00
    İkram edilen               40,00
    --------------------------------
    ÖDEMELER
    Kredi kartı               690,00
    KALAN                1.380,00 TL
    --------------------------------
    EŞİT BÖLÜNDÜ: 3 PAY
    1. pay (ödendi)           690,00
    2. pay                    690,00
    3. pay                    690,00
    --------------------------------
           MALİ DEĞERİ YOKTUR
            08.01.2027 20:00
    ",
    ]
  `);
});

test('a paid bill on 80 mm shows the change, and the summaries agree with it', async () => {
  const r = await restaurant();
  await addPrinter(r, { columns: 48 });
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });
  const billId = await fullBill(r);
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 1000_00 });
  await r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 1100_00 });
  await r.kasiyer.call('printJobs.enqueue', { billId });
  await r.kasiyer.call('shifts.moveCash', { shiftId, direction: 'out', amount: 70_00, reason: 'Ekmek' });
  r.clock.advance(90 * MINUTE_MS);
  await r.order('T2', 'Ayran');
  await r.kasiyer.call('shifts.close', { shiftId, countedCash: 1490_00 });
  await r.mudur.call('printJobs.enqueueDay', { branchId: r.branchId });

  expect((await slipsOf(r, 'bill'))[0]).toMatch(
    /Kredi kartı +1\.000,00\nNakit +1\.100,00\nPara üstü +30,00\nKALAN +0,00 TL/,
  );
  expect([...(await slipsOf(r, 'shift')), ...(await slipsOf(r, 'day'))]).toMatchInlineSnapshot(`
    [
      "
                    Deneme Lokantası
                         Merkez

                     VARDİYA ÖZETİ

    Selin
    Açılış                          08.01.2027 20:00
    Kapanış                         08.01.2027 21:30
    ------------------------------------------------
    Açılış nakdi                              500,00
    Nakit satış                             1.070,00
    Kasa girişi                                 0,00
    Kasa çıkışı                               -70,00
    Nakit iade                                  0,00
    ================================================
    Beklenen                                1.500,00
    Sayılan                                 1.490,00
    KASA AÇIĞI                             -10,00 TL
    ------------------------------------------------
    KASA HAREKETLERİ
    Ekmek                                     -70,00
    ------------------------------------------------
                   MALİ DEĞERİ YOKTUR
                    08.01.2027 21:30
    ",
      "
                    Deneme Lokantası
                         Merkez

               GÜN SONU ÖZETİ 08.01.2027

    Brüt satış                              2.340,00
    İkram                                     -40,00
    İndirim                                  -230,00
    Ödenmez                                     0,00
    İade                                        0,00
    ================================================
    NET CİRO                             2.070,00 TL
    KDV %10 (dahil)                            90,00
    KDV %20 (dahil)                           180,00
    ------------------------------------------------
    ÖDEMELER
    Nakit                                   1.070,00
    Kredi kartı                             1.000,00
    Yemek kartı                                 0,00
    Hediye çeki                                 0,00
    ------------------------------------------------
    SİPARİŞLER
    Sipariş                                        3
    İptal edilen sipariş                           0
    Kapanan adisyon                                1
    Ortalama adisyon                        2.070,00
    İptal tutarı                                0,00
    Zayi tutarı                                60,00
    ------------------------------------------------
    VARDİYA KASA FARKLARI
    Selin                                     -10,00
    ------------------------------------------------
    AÇIK ADİSYONLAR (ciro dışı)
    1 adisyon                                  40,00
    Ödenen                                      0,00
    ------------------------------------------------
                   MALİ DEĞERİ YOKTUR
                    08.01.2027 21:30
    ",
    ]
  `);
});

test('the drawer opens for cash only, as a job of its own that is never printed again', async () => {
  const r = await restaurant();
  await addPrinter(r, { stationIds: [] });
  await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 0 });
  const { billId } = await r.order('T1', 'Adana');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 50_00 });
  expect(await jobsOf(r)).toEqual([]);

  await r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 200_00 });
  const jobId = (await jobsOf(r, 'drawer'))[0]?.id ?? '';
  expect(await printoutOf(r, jobId)).toMatchObject({ drawerPulses: 1, text: '', cuts: 0 });
  const receipt = await r.kasiyer.call('printJobs.enqueue', { billId });
  expect(await printoutOf(r, receipt.jobId)).toMatchObject({ drawerPulses: 0 });

  r.clock.advance(15_000);
  expect(await jobsOf(r, 'drawer')).toMatchObject([{ status: 'failed', error: 'expired' }]);
  await expect(r.mudur.call('printJobs.retry', { jobId })).rejects.toMatchObject({ code: 'printJobSettled' });
  await expect(r.mudur.call('printJobs.reprint', { jobId })).rejects.toMatchObject({ code: 'printJobSettled' });
  expect((await r.garson.call('printJobs.unprinted', { branchId: r.branchId })).jobs).toMatchObject([{ kind: 'bill' }]);
});

test('a bill printed again is a KOPYA only if it has not changed', async () => {
  const r = await restaurant();
  await previewPrinter(r);
  const { billId } = await r.order('T1', 'Adana');
  await r.garson.call('printJobs.enqueue', { billId });
  expect((await r.garson.call('bills.get', { billId })).printedAt).toBe(r.clock.now);
  r.clock.advance(5 * MINUTE_MS);
  await r.garson.call('printJobs.enqueue', { billId });
  await r.order('T1', 'Çay');
  await r.garson.call('printJobs.enqueue', { billId });
  expect((await slipsOf(r, 'bill')).map((slip) => slip.includes('KOPYA'))).toEqual([false, true, false]);
});

test('tapping Print at a printer that is down leaves one bill waiting, the latest', async () => {
  const r = await restaurant();
  await addPrinter(r, { stationIds: [] });
  const { billId } = await r.order('T1', 'Adana');
  const first = await r.garson.call('printJobs.enqueue', { billId });
  expect(await r.garson.call('printJobs.enqueue', { billId })).toEqual(first);
  await r.order('T1', 'Çay');
  await r.garson.call('printJobs.enqueue', { billId });
  expect((await jobsOf(r)).map(({ status, isCopy }) => [status, isCopy])).toEqual([
    ['dismissed', false],
    ['queued', false],
  ]);
});

test('a bill goes to a real printer before a preview, and to a working one before a silent one', async () => {
  const r = await restaurant();
  await previewPrinter(r);
  await addPrinter(r, { name: 'Eski', stationIds: [] });
  const { agent } = await addPrinter(r, { name: 'Yeni', stationIds: [] });
  await agent.call('agent.poll', { journalId: 'a', states: [] });
  await r.garson.call('printJobs.enqueue', await r.order('T1', 'Adana'));
  expect(await jobsOf(r)).toMatchObject([{ printerName: 'Yeni' }]);
});

test("on the test slip, only the row of the printer's own code page reads right", async () => {
  const r = await restaurant();
  const { printerId } = await addPrinter(r, { codePage: 61 });
  const { text } = await printoutOf(r, (await r.mudur.call('printers.test', { printerId })).jobId);
  expect(text.match(/\d+(?=: ğĞşŞıİçÇöÖüÜ)/g)).toEqual(['13']);
  expect(text.match(/^ *\d+:/gm)).toHaveLength(5);
  expect(text).toContain('|..............32..............|');
});

test('a bill whose every line is voided prints with a total of 0', async () => {
  const r = await restaurant();
  await addPrinter(r);
  const { billId } = await r.order('T1', 'Adana');
  const { lines } = await r.mudur.call('bills.get', { billId });
  const everything = lines.map(({ id, qty }) => ({ lineId: id, qty }));
  await r.mudur.call('bills.void', { billId, lines: everything, kind: 'cancelled', reason: 'Vazgeçti' });
  await r.garson.call('printJobs.enqueue', { billId });

  const [slip] = await slipsOf(r, 'bill');
  expect(slip).toMatch(/TOPLAM +0,00 TL/);
  expect(slip).not.toContain('Adana');
});
