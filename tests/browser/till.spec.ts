import { PINS } from '@garson/backend/testing';
import { DAY_MS } from '@garson/domain';
import type { Page } from '@playwright/test';
import { BillPage } from './pages/bill';
import { FloorPage } from './pages/floor';
import { KitchenPage } from './pages/kitchen';
import { TillPage } from './pages/till';
import { expect, TABLET, test } from './support/fixtures';

async function fromFloor(page: Page, label: string, button: 'Adisyonu aç' | 'Ödeme al') {
  const table = await new FloorPage(page).open(label);
  await table.button(button).click();
  return new BillPage(page);
}

test('check 9: a table is served, paid by card and cash, and free on every device', async ({ restaurant, device }) => {
  const waiter = new FloorPage(await device('garson'));
  const kitchen = new KitchenPage(await device('mutfak', TABLET));
  const cashier = new FloorPage(await device('kasiyer', TABLET));
  await kitchen.choose('Izgara');

  await waiter.order('T1', 'Pilav', 'Pilav');
  await expect(kitchen.line('T1', 'Pilav')).toHaveAccessibleName('2× Pilav, Yeni');
  await kitchen.ready('T1');
  await expect(waiter.tile('T1')).toHaveAccessibleName(/Dolu, ₺120,00.*2 ürün hazır/);

  const bill = await fromFloor(cashier.page, 'T1', 'Ödeme al');
  await bill.pay('Kredi kartı', '50');
  await expect(bill.figure('Kalan ₺70,00')).toBeVisible();
  await bill.pay('Nakit', '100');
  await cashier.page.getByRole('textbox', { name: 'Açılış nakdi' }).fill('500');
  await cashier.page.keyboard.press('Enter');
  await bill.giveChange('₺30,00');

  for (const floor of [cashier, waiter]) await expect(floor.tile('T1')).toHaveAccessibleName(/^T1, Boş/);
  const { own } = await restaurant.kasiyer.call('shifts.list', { branchId: restaurant.branchId });
  expect(own?.expectedCash).toBe(570_00);
});

test('check 8: ₺100,01 splits into ₺50,01 and ₺50,00, which are paid in turn', async ({ restaurant, device }) => {
  const { billId } = await restaurant.order('T1', 'Çiğ köfte');
  await restaurant.mudur.call('bills.discount', { billId, type: 'amount', value: 19_99 });
  const bill = await fromFloor(await device('kasiyer', TABLET), 'T1', 'Adisyonu aç');
  await expect(bill.figure('Toplam ₺100,01')).toBeVisible();

  await bill.splitEqually(2);
  await expect(bill.page.getByRole('dialog')).toBeHidden();
  await expect(bill.figure('1. pay ₺50,01')).toBeVisible();
  await expect(bill.figure('2. pay ₺50,00')).toBeVisible();
  await bill.pay('Kredi kartı');
  await expect(bill.figure('1. pay · Ödendi ₺50,01')).toBeVisible();
  await expect(bill.amount).toHaveValue('50,00');
  await bill.pay('Kredi kartı');
  await expect(new FloorPage(bill.page).tile('T1')).toHaveAccessibleName(/^T1, Boş/);
});

test('check 10: 20% off by a cashier limited to 10% asks for a manager', async ({ restaurant, device }) => {
  const { billId } = await restaurant.order('T1', 'Adana');
  const bill = await fromFloor(await device('kasiyer'), 'T1', 'Adisyonu aç');

  await bill.discount(20);
  await expect(bill.approval).toContainText('%10 üzerindeki indirim için müdür onayı gerekiyor.');
  await bill.approve('Murat', PINS.kasiyer);
  await expect(bill.approval).toContainText('PIN hatalı.');
  expect((await restaurant.mudur.call('bills.get', { billId })).discount).toBe(0);

  await bill.approve('Murat', PINS.mudur);
  await expect(bill.figure('Kalan ₺160,00')).toBeVisible();
});

test('check 11: a float of 500 and sales of 300, counted at 790, are 10 short', async ({ restaurant, device }) => {
  const till = new TillPage(await device('kasiyer'));
  await till.open();
  await till.openShift('500');
  const { billId } = await restaurant.order('T1', 'Adana', 'Dürüm');
  await restaurant.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 300_00 });

  await till.closeShift('');
  await expect(till.sheet).toContainText('Bir tutar girin.');
  await till.button('Kapat').click();
  await till.closeShift('790');
  const result = till.page.getByRole('dialog', { name: 'Vardiya kapandı' });
  await expect(result.getByRole('group')).toHaveText(['Beklenen₺800,00', 'Sayılan₺790,00', 'Kasa açığı−₺10,00']);
});

test('a payment whose reply is lost blocks the next, and is settled once after a reload', async ({
  restaurant,
  device,
}) => {
  const { billId } = await restaurant.order('T1', 'Adana');
  const page = await device('kasiyer');
  await page.route('**/api/bills.pay', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const bill = await fromFloor(page, 'T1', 'Ödeme al');
  await bill.pay('Kredi kartı', '50');
  await expect(page.getByText('Ödemenin sonucu bekleniyor')).toBeVisible();
  await expect(bill.button('Ödemeyi onayla')).toBeHidden();

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goBack();
  const outcome = page.getByRole('dialog', { name: 'Ödeme kaydedildi' });
  await expect(outcome).toContainText('T1 · Kredi kartı ₺50,00');
  await page.reload();
  await expect(outcome).toBeVisible();
  expect((await restaurant.mudur.call('bills.get', { billId })).payments).toMatchObject([{ amount: 50_00 }]);
});

test('a manager voids, gives, splits, merges and writes off, and every total follows', async ({
  restaurant,
  device,
}) => {
  await restaurant.order('T1', { item: 'Pilav', qty: 4 }, 'Adana');
  await restaurant.order('T2', 'Ayran');
  const floor = new FloorPage(await device('mudur', TABLET));
  const bill = new BillPage(floor.page);

  const table = await floor.open('T1');
  await table.line('Pilav').click();
  await bill.button('İptal / zayi').click();
  await bill.choose('Yanlış girildi');
  await bill.button('İptal et').click();
  await table.button('Adisyonu aç').click();
  await bill.giveAway('Adana');
  await expect(bill.figure('Toplam ₺180,00')).toBeVisible();

  await bill.splitOff({ Pilav: 1 });
  await expect(bill.figure('Kalan ₺60,00')).toBeVisible();
  await bill.pay('Hediye çeki');
  await expect(bill.figure('Kalan ₺120,00')).toBeVisible();
  await bill.mergeInto('T2');
  await expect(bill.figure('Kalan ₺160,00')).toBeVisible();

  await bill.more('Ödenmez');
  await floor.page.getByLabel('Kimin adına').fill('Mutfak ekibi');
  await bill.choose('Personel yemeği');
  await bill.button('Ödenmez olarak kapat').click();
  for (const label of ['T1', 'T2']) await expect(floor.tile(label)).toHaveAccessibleName(/Boş/);
});

test('today’s payment is reversed, and yesterday’s is refunded out of a named drawer', async ({
  restaurant,
  device,
}) => {
  const { kasiyer, branchId } = restaurant;
  await kasiyer.call('shifts.open', { branchId, openingFloat: 0 });
  await kasiyer.call('bills.pay', {
    billId: (await restaurant.order('B1', 'Adana')).billId,
    method: 'cash',
    amount: 200_00,
  });
  restaurant.clock.advance(DAY_MS);
  await kasiyer.call('bills.pay', {
    billId: (await restaurant.order('T1', 'Pilav')).billId,
    method: 'card',
    amount: 60_00,
  });
  const till = new TillPage(await device('mudur'));
  await till.open();
  await till.button('Kapanan adisyonlar').click();

  const bill = await till.findBill('T1');
  await bill.button('Geri al: Kredi kartı ₺60,00').click();
  await bill.choose('Yanlış masa');
  await bill.button('Ödemeyi geri al').click();
  await expect(bill.figure('Kalan ₺60,00')).toBeVisible();

  await till.button('Geri').click();
  await till.button('Önceki gün').click();
  await till.findBill('B1');
  await bill.button('İade: Nakit ₺200,00').click();
  await bill.choose('Selin');
  await bill.choose('Fazla alındı');
  await till.page.getByLabel('İade tutarı').fill('50');
  await bill.button('İade yap').click();
  await expect(till.page.getByText('İade · Nakit')).toBeVisible();
  expect((await kasiyer.call('shifts.list', { branchId })).own?.expectedCash).toBe(150_00);
});
