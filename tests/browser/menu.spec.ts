import { currentMenu } from '@garson/backend/testing';
import { FloorPage } from './pages/floor';
import { MenuPage } from './pages/menu';
import { expect, TABLET, test } from './support/fixtures';

test('an edit in the panel reaches an open staff screen, and leaves a sold line alone', async ({
  page,
  server,
  device,
  restaurant: r,
}) => {
  await r.order('T1', 'Adana');
  const table = await new FloorPage(await device('garson', TABLET)).open('T1');
  const menu = await MenuPage.openAs(page, server.url, 'mudur');

  await page.getByRole('searchbox', { name: 'Ürün ara' }).fill('ADANA');
  await expect(menu.price('Pilav')).toBeHidden();
  await menu.price('Adana').fill('2,500');
  await menu.price('Adana').press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: 'tutar olarak okunamadı' })).toBeVisible();
  await menu.price('Adana').fill('250,5');
  await menu.price('Adana').press('Enter');
  await expect(table.item('Adana')).toContainText('250,50');

  await menu.edit('Adana');
  await menu.field('Ürün adı').fill('Adana kebap');
  await menu.field('Servis sırası').selectOption('2. servis');
  await r.mutfak.call('items.setSoldOut', { itemId: r.item('Dürüm').id, soldOut: true });
  await r.patron.call('items.update', { itemId: r.item('Adana').id, description: 'Zırhta çekilmiş' });
  await menu.submit();
  await expect(table.line('Adana')).toContainText('200,00');

  await table.item('Adana kebap').click();
  await table.send();
  await expect
    .poll(async () => (await r.mutfak.call('kds.tickets', { stationId: r.station('Izgara').id })).tickets)
    .toMatchObject([{ lines: [{ name: 'Adana' }] }, { course: 2, lines: [{ name: 'Adana kebap' }] }]);
  expect((await currentMenu(r)).item('Adana kebap').description).toBe('Zırhta çekilmiş');

  await page.getByRole('checkbox', { name: 'Tükendi: Adana kebap' }).click();
  await expect(table.item('Adana kebap')).toContainText('Tükendi');
});

test("a new item takes a camera's photo, shrunk, and a group from another item", async ({
  page,
  server,
  restaurant: r,
}) => {
  const menu = await MenuPage.openAs(page, server.url, 'mudur');
  await menu.button('Ürün ekle: Yemekler').click();
  await menu.field('Ürün adı').fill('Beyti');
  await menu.field('Fiyat (KDV dahil)').fill('100');

  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>');
  await menu.field('Fotoğraf dosyası').setInputFiles({ name: 'beyti.png', mimeType: 'image/png', buffer: drawing });
  await expect(page.getByText('Bu dosya fotoğraf olarak açılamadı.')).toBeVisible();
  const photo = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    canvas.getContext('2d').fillRect(1000, 1000, 2000, 1000);
    return canvas.toDataURL('image/png').split(',')[1];
  });
  await menu
    .field('Fotoğraf dosyası')
    .setInputFiles({ name: 'beyti.png', mimeType: 'image/png', buffer: Buffer.from(photo, 'base64') });
  await expect(page.getByRole('img', { name: 'Ürünün fotoğrafı' })).toBeVisible();

  await page.getByPlaceholder('Başka üründen al').fill('iskender');
  await page.getByRole('option', { name: 'Porsiyon' }).click();
  await page.getByRole('radiogroup', { name: 'Alerjenler' }).getByLabel('İçermez').check();
  await menu.button('Kaydet').click();
  await expect(page.getByText('“Yarım” seçilince fiyat sıfırın altına düşüyor')).toBeVisible();
  await menu.field('Fiyat farkı: 2. seçenek').fill('-40');
  await menu.submit();

  const shown = menu.button('Düzenle: Beyti').locator('img');
  await shown.scrollIntoViewIfNeeded();
  await expect.poll(() => shown.evaluate((image) => [image.naturalWidth, image.naturalHeight])).toEqual([960, 720]);
  expect((await currentMenu(r)).item('Beyti')).toMatchObject({
    stationId: r.station('Izgara').id,
    allergens: [],
    pork: null,
    optionGroups: [
      { name: 'Porsiyon', min: 1, options: [{ name: 'Tam' }, { priceDelta: -40_00 }, { priceDelta: 200_00 }] },
    ],
  });
});

test('a price rise is previewed first, and counts once though its answer is lost', async ({
  page,
  server,
  restaurant: r,
}) => {
  const menu = await MenuPage.openAs(page, server.url, 'mudur');
  await menu.button('Toplu fiyat').click();
  await menu.field('Oran (%)').fill('12,5');
  await menu.field('Yuvarlama adımı').selectOption('₺5,00');
  await menu.field('Yuvarlama yönü').selectOption('Yukarı');
  await menu.button('Önizle').click();
  await expect(page.getByRole('row', { name: 'Pilav' })).toHaveText('Pilav₺60,00₺70,00');
  expect((await currentMenu(r)).item('Pilav').price).toBe(60_00);

  await page.route('**/menu.changePrices', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await menu.button('Fiyatları değiştir').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await menu.submit('Fiyatları değiştir');
  await expect(menu.price('Pilav')).toHaveValue('70,00');
  await expect(menu.price('Adana')).toHaveValue('225,00');
});

test('an owner copies a menu into another branch, and orders it from the keyboard', async ({
  page,
  server,
  restaurant: r,
}) => {
  const menu = await MenuPage.openAs(page, server.url, 'patron');
  await page.getByRole('combobox', { name: 'Şube' }).selectOption('Sahil');
  await expect(menu.price('Levrek')).toBeVisible();
  await menu.choose('Başka şubeden kopyala');
  await expect(page.getByText('13 yeni ürün, 0 değişen')).toBeVisible();
  await menu.submit('Kopyala');

  await menu.choose('Ürünleri sırala', 'İçecekler');
  await page.getByRole('radio', { name: 'Ayran' }).press('ArrowDown');
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter', 'Enter']) await page.keyboard.press(key);
  await menu.submit();
  const sahil = await currentMenu(r, r.otherBranchId);
  expect(sahil.namesIn(sahil.item('Çay').categoryId)).toEqual(['Ayran', 'Su', 'Rakı', 'Çay']);
});

test('a manager adds a category, puts a group on several items, and removes an item and a category', async ({
  page,
  server,
  restaurant: r,
}) => {
  const menu = await MenuPage.openAs(page, server.url, 'mudur');
  await menu.choose('Kategori ekle');
  await menu.field('Kategori adı').fill('Çorbalar');
  await menu.submit();
  await expect(page.getByRole('region', { name: 'Çorbalar' })).toContainText('Bu kategoride ürün yok.');

  await menu.choose('Seçenekleri ürünlere uygula');
  await page.getByRole('combobox', { name: 'Şu ürünler' }).fill('kunefe');
  await page.getByRole('option', { name: 'Künefe' }).click();
  await page.keyboard.press('Tab');
  await menu.submit('1 ürüne uygula');
  await expect(menu.button('Düzenle: Künefe')).toContainText('Porsiyon');

  await menu.edit('Pilav');
  await menu.button('Ürünü kaldır').click();
  await expect(page.getByText('Pilav menüden kaldırılacak')).toBeVisible();
  await menu.submit('Ürünü kaldır');
  await menu.choose('Kategoriyi kaldır', 'İçecekler');
  await expect(page.getByText('içindeki 4 ürünle birlikte')).toBeVisible();
  await menu.submit('Kategoriyi kaldır');
  expect((await currentMenu(r)).items).toHaveLength(8);
});
