import { FloorPage } from './pages/floor';
import { GuidePage } from './pages/guide';
import { expect, signIn, test } from './support/fixtures';

async function openPanel(page, server, path, username) {
  await page.goto(`${server.url}/panel/${path}`);
  await signIn(page, username);
  return new GuidePage(page);
}

test('a waiter’s open floor follows the tables as a manager edits them', async ({
  page,
  server,
  device,
  restaurant: r,
}) => {
  const floor = new FloorPage(await device('garson'));
  const panel = await openPanel(page, server, 'masalar', 'mudur');
  const tiles = floor.page.getByRole('button', { name: /, (Boş|Dolu)/ });

  await panel.button('Masa ekle: Bahçe').click();
  await panel.fill({ 'Son numara': '4' });
  await page.goBack();
  await expect(page.getByText('Yazdıklarınız kaydedilmedi.')).toBeVisible();
  await panel.press('Düzenlemeye dön');
  await expect(page.getByText('2 masa eklenecek: B3, B4')).toBeVisible();
  await panel.submit('Masa ekle');
  await expect(floor.tile('B4')).toBeVisible();

  await r.order('T1', 'Adana');
  await panel.button('T1 Dolu').click();
  await panel.fill({ 'Masa adı': 'Köşe' });
  await panel.field('Bölge').selectOption({ label: 'Bahçe' });
  await panel.field('Sırası').selectOption({ label: 'B1 masasından sonra' });
  await panel.submit();
  await expect(floor.tile('Köşe')).toHaveAccessibleName(/Dolu, ₺200,00/);
  await expect(tiles).toContainText(['T2', 'T3', 'T4', 'B1', 'Köşe', 'B2', 'B3', 'B4']);

  await panel.button('Bölgeyi kaldır: Bahçe').click();
  await panel.press('Bölgeyi kaldır');
  await expect(page.getByText('Köşe kaldırılamaz: açık adisyonu var.')).toBeVisible();
  await panel.submit('Vazgeç');

  await panel.button('T3').click();
  await panel.press('Masayı kaldır');
  await panel.submit('Masayı kaldır');
  await panel.button('Yukarı taşı: Bahçe').click();
  await expect(tiles).toHaveCount(7);
  await expect(tiles).toContainText(['B1', 'Köşe', 'B2', 'B3', 'B4', 'T2', 'T4']);
});

test('an owner opens a branch, fills it from the guide, and folds its bar into its kitchen', async ({
  page,
  server,
}) => {
  const panel = await openPanel(page, server, 'subeler', 'patron');
  await panel.button('Şube ekle').click();
  await panel.fill({ 'Şube adı': 'Çarşı' });
  await panel.submit();
  await panel.field('Şube').selectOption({ label: 'Çarşı' });
  await page.getByRole('link', { name: 'Kuruluma devam et' }).click();
  await panel.addArea('Salon', 4);

  await page.goto(`${server.url}/panel/istasyonlar`);
  await expect(page.getByText('Bu şubenin menüsü henüz boş.')).toBeVisible();
  await page.getByRole('link', { name: 'Kuruluma devam et' }).click();
  await page.getByRole('radio', { name: 'Örnek menüyle başla' }).click();
  await panel.button('Örnek menüyü ekle').click();
  const [itemCount] = /\d+/.exec(await page.getByText(/Menünüzde \d+ ürün var/).innerText());
  expect(Number(itemCount)).toBeGreaterThan(50);

  await page.goto(`${server.url}/panel/istasyonlar`);
  await panel.button('İstasyonu kaldır: Bar').click();
  await panel.press('İstasyonu kaldır');
  await expect(page.getByText('Bunlar için başka bir istasyon seçin.')).toBeVisible();
  await page.getByLabel('nerede hazırlansın').selectOption({ label: 'Mutfak' });
  await panel.submit('İstasyonu kaldır');
  await expect(panel.button('İstasyonu kaldır: Bar')).toBeHidden();
});

test('saving the settings does not undo what a colleague changed meanwhile', async ({
  page,
  server,
  restaurant: r,
}) => {
  const panel = await openPanel(page, server, 'ayarlar', 'patron');
  await panel.field('İş günü başlangıcı').selectOption({ label: '06:30' });
  await panel.fill({ 'İşletme adı': 'Yeni Lokanta' });
  await panel.open('Masalar');
  await panel.open('Ayarlar');
  await r.mudur.call('branches.update', { branchId: r.branchId, qrOrdering: false });
  await panel.button('Kaydet').click();

  await expect(page.getByText('Ayarlar kaydedildi.')).toBeVisible();
  await expect(page.getByRole('banner')).toContainText('Yeni Lokanta');
  expect((await r.mudur.call('branches.list', {})).branches).toMatchObject([
    { dayStartMinutes: 390, qrOrdering: false },
  ]);
});
