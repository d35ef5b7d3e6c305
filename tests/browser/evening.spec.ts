import { PINS } from '@garson/backend/testing';
import { ApprovalsPage } from './pages/approvals';
import { BillPage } from './pages/bill';
import { FloorPage } from './pages/floor';
import { KitchenPage } from './pages/kitchen';
import { switchByPin } from './pages/lock';
import { TillPage } from './pages/till';
import { expect, TABLET, test } from './support/fixtures';

// The evening's books in kuruş, from the menu's prices alone. Nothing of the product's works them out or formats them.
const PRICE = {
  adana: 200_00,
  durum: 100_00,
  pilav: 60_00,
  soup: 50_00,
  lahmacun: 80_00,
  ayran: 40_00,
  tea: 20_00,
  raki: 1200_00,
};
const FLOAT = 500_00;
const IKRAM = PRICE.soup;
const T1_GROSS = 2 * PRICE.soup + 2 * PRICE.adana + PRICE.raki + 2 * PRICE.pilav;
const DISCOUNT = ((T1_GROSS - IKRAM) * 15) / 100;
const T1_HALF = (T1_GROSS - IKRAM - DISCOUNT) / 2;
const T2 = 2 * PRICE.durum + 2 * PRICE.ayran + PRICE.tea + PRICE.soup + PRICE.adana;
const GEL_AL = 2 * PRICE.lahmacun + PRICE.pilav;
const CASH = T1_HALF + GEL_AL;
const NET = CASH + T1_HALF + T2;
const COUNTED = 1470_00;

const lira = (kurus) => `₺${(kurus / 100).toLocaleString('tr-TR', { minimumFractionDigits: 2 })}`;

const REPORT = {
  'Brüt satış': lira(T1_GROSS + T2 + GEL_AL),
  İkram: `−${lira(IKRAM)}`,
  İndirim: `−${lira(DISCOUNT)}`,
  'Net ciro': lira(NET),
  Nakit: lira(CASH),
  'Kredi kartı': lira(T1_HALF),
  'Yemek kartı': lira(T2),
  Multinet: lira(T2),
  'Sipariş sayısı': 5,
  'Ödenen adisyon': 3,
  'Ortalama adisyon': lira(Math.round(NET / 3)),
  'İptal edilen sipariş': 0,
  'Kısmen iptal edilen sipariş': 1,
  'Reddedilen QR siparişi': 1,
  'İptal tutarı': lira(PRICE.durum),
};

test('a Friday night on five devices ends in a report that matches the books', async ({
  device,
  guest,
  restaurant,
}) => {
  test.slow();
  const [phone, pass, tablet, office, diner] = await Promise.all([
    device('garson'),
    device('mutfak', TABLET),
    device('kasiyer', TABLET),
    device('mudur'),
    guest('T2'),
  ]);
  const [ali, shared, murat] = [phone, tablet, office].map((page) => new FloorPage(page));
  const kitchen = new KitchenPage(pass);
  const till = new TillPage(tablet);
  const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

  await test.step('Selin opens her shift, and Ece takes a table and a gel-al on the same tablet', async () => {
    await kitchen.choose('Tüm istasyonlar');
    await till.open();
    await till.openShift('500');
    await switchByPin(tablet, 'Ece', PINS.garson2);
    await expect(shared.tab('Kasa')).toBeHidden();
    await shared.order('T2', 'Dürüm', 'Dürüm', 'Dürüm', 'Ayran', 'Ayran');
    const takeaway = await shared.startTakeaway('Ayşe');
    await (await takeaway.menu()).add('Lahmacun', 'Lahmacun', 'Pilav');
    await takeaway.send();
    await takeaway.back();
    await expect(kitchen.card('Gel-al: Ayşe')).toContainText('Ece');
  });

  await test.step('Ali holds the garden’s main course, and is told when its soup is ready', async () => {
    const table = await ali.open('B1');
    await tap(phone, 'Kişi sayısı');
    await table.sheet.getByRole('radio', { name: '4', exact: true }).click();
    const menu = await table.menu();
    await menu.add('Mercimek', 'Mercimek', 'Rakı');
    await menu.addWith('Adana', { qty: 3, options: ['Acısız'], course: 2, hold: true });
    await table.send();
    await table.back();
    await expect(kitchen.card('B1, 2. servis')).toContainText(/BEKLET.*Acısız/);
    await expect(kitchen.totals).not.toContainText('Adana');

    await Promise.all([phone.getByText('B1: servise hazır').waitFor(), kitchen.ready('B1, 1. servis, Soğuk')]);
    await expect(ali.tile('B1')).toHaveAccessibleName(/2 ürün hazır, Marş bekliyor/);
  });

  await test.step('it rains: the garden moves in, fires its course, and is joined by friends', async () => {
    await ali.order('T3', 'Pilav', 'Pilav');
    const table = await ali.open('B1');
    await tap(phone, 'Servis edildi');
    await table.moveTo('T1');
    await table.fire(2);
    await expect(table.text(/4 kişi/)).toBeVisible();
    await expect(kitchen.card('T1, 2. servis')).toContainText('Masa değişti, önceki: B1');
    await expect(kitchen.totals).toContainText('3 Adana');

    await table.moveLines({ Adana: 1 }, 'T2');
    await expect(kitchen.card('T1, 2. servis')).toContainText('→ T2');
    await table.back();
    await (await ali.open('T3')).joinWith('T1');
    await table.act('Masayı devret');
    await table.sheet.getByRole('radio', { name: 'Ece' }).click();
    await table.back();
    await shared.filter('Masalarım');
    await expect(shared.tile('T1')).toHaveAccessibleName(new RegExp(`${lira(T1_GROSS)}, .*Ece`));
    await expect(shared.tile('T3')).toBeHidden();
    await expect(kitchen.card('T1, 1. servis, Izgara')).toContainText('önceki: T3');
  });

  await test.step('the cook recalls a card and runs out of Künefe', async () => {
    const order = await kitchen.tables.allTextContents();
    await kitchen.ready('T2, 1. servis, Izgara');
    await tap(pass, 'Geri çağır');
    await pass.getByRole('dialog').getByRole('button', { name: 'Dürüm' }).click();
    await expect(kitchen.tables).toHaveText(order);

    await tap(pass, 'Tükenenler');
    await pass.getByRole('switch', { name: 'Künefe' }).click();
    await tap(pass, 'Geri');
    await expect(diner.item('Künefe')).toContainText('Tükendi');
  });

  await test.step('a guest orders by QR, once too often, and asks for the bill', async () => {
    const approvals = new ApprovalsPage(phone);
    await diner.order('Çay', 'Mercimek');
    await ali.tab('Onaylar').click();
    await approvals.approve('T2');
    await kitchen.ready('T2, 1. servis, Soğuk');
    await diner.order('Çiğ köfte');
    await approvals.reject('T2', 'Mutfak kapandı');
    await expect(diner.latest).toContainText('Reddedildi');
    await diner.button('Hesap iste').click();
    await ali.tab('Çağrılar').click();
    await approvals.handle('T2', 'Hesap');
    await expect(murat.tile('T2')).toHaveAccessibleName(/Hesap istendi/);
  });

  await test.step('Murat voids a Dürüm, which the cook acknowledges', async () => {
    const table = await murat.open('T2');
    await table.line('Dürüm').click();
    await tap(office, 'İptal / zayi');
    await table.sheet.getByRole('radio', { name: 'Müşteri vazgeçti' }).click();
    await tap(office, 'İptal et');
    await table.back();
    await tap(pass, '1 iptal');
    await tap(pass, '1× Dürüm, İPTAL: Gördüm');
    await expect(kitchen.totals).toContainText('2 Dürüm');
  });

  await test.step('Selin takes the tablet back, settles every bill and counts her drawer', async () => {
    const bill = new BillPage(tablet);
    await switchByPin(tablet, 'Selin', PINS.kasiyer);
    await (await shared.open('T1')).button('Ödeme al').click();
    await bill.giveAway('Mercimek');
    await bill.approve('Murat', PINS.mudur);
    await bill.discount(15);
    await bill.approve('Murat', PINS.mudur);
    await bill.splitEqually(2);
    await bill.pay('Kredi kartı');
    await expect(bill.figure(`Kalan ${lira(T1_HALF)}`)).toBeVisible();
    await bill.pay('Nakit', '800');
    await bill.giveChange(lira(800_00 - T1_HALF));

    await (await shared.open('T2')).button('Ödeme al').click();
    await bill.choose('Yemek kartı');
    await bill.pay('Multinet');
    await (await shared.open('Gel-al: Ayşe')).button('Ödeme al').click();
    await bill.pay('Nakit');
    await expect(murat.tile('Gel-al: Ayşe')).toHaveAccessibleName(/Ödendi/);
    for (const label of ['T1', 'T2', 'T3', 'B1']) await expect(murat.tile(label)).toHaveAccessibleName(/, Boş/);

    await till.open();
    await till.closeShift(String(COUNTED / 100));
    await expect(till.sheet).toContainText('Vardiya kapandı');
  });

  await test.step('Murat reads the day’s report', async () => {
    await murat.tab('Kasa').click();
    await tap(office, 'Raporlar');
    for (const [label, value] of Object.entries(REPORT)) {
      await expect(office.getByRole('group', { name: `${label}: ${value}`, exact: true })).toBeVisible();
    }
    await expect(office.getByText(`Beklenen ${lira(FLOAT + CASH)} · Sayılan ${lira(COUNTED)}`)).toBeVisible();

    const { byWaiter } = await restaurant.mudur.call('reports.daily', { branchId: restaurant.branchId });
    const ece = 2 * PRICE.durum + 2 * PRICE.ayran + GEL_AL;
    expect(byWaiter).toMatchObject([
      { name: 'Ali', gross: T1_GROSS + T2 + GEL_AL - ece },
      { name: 'Ece', gross: ece },
    ]);
  });
});
