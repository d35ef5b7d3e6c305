import { FloorPage } from './pages/floor';
import { GuidePage } from './pages/guide';
import { KitchenPage } from './pages/kitchen';
import { serveEmptyFolder } from './support/empty-install';
import { test as base, expect, signIn, TABLET } from './support/fixtures';
import { faultsOn } from './sweep/inspect';

const PASSWORD = 'yeşil-çınar';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  install: async ({}, use) => {
    const install = await serveEmptyFolder();
    await use(install);
    await install.stop();
  },
});

test.use({ viewport: { width: 360, height: 740 }, serviceWorkers: 'block' });

/** Ten categories of twenty. The last item is Pide 20, at ₺299,50. */
function menuOf200(): Buffer {
  const dishes = ['Çorba', 'Meze', 'Salata', 'Kebap', 'Köfte', 'Balık', 'Börek', 'Tatlı', 'Şerbet', 'Pide'];
  const rows = dishes.flatMap((dish, at) =>
    Array.from({ length: 20 }, (_, index) => `${dish} çeşitleri;${dish} ${index + 1};${100 + at * 20 + index},50 TL`),
  );
  return Buffer.from(['Kategori;Ürün adı;Fiyat', ...rows].join('\r\n'));
}

test('an owner goes from an empty folder to a waiter’s first order, by the screens alone', async ({
  page,
  browser,
  install,
}) => {
  test.slow();
  const guide = new GuidePage(page);
  const inspect = async () => expect.soft(await faultsOn(page), page.url()).toEqual([]);

  await page.goto(`${install.url}/panel/`);
  await expect(guide.heading('Kurulum bağlantısı gerekli')).toBeVisible();
  await page.goto(install.link);
  await guide.fill({ 'İşletme adı': 'Çınaraltı Lokantası', Adınız: 'Nermin', 'Kullanıcı adı': 'nermin' });
  await expect(guide.field('İşletme kodu')).toHaveValue('cinaralti');
  await guide.fill({ Şifre: PASSWORD, 'Şifre (tekrar)': 'yesil-cinar' });
  await guide.button('İşletmeyi kur').click();
  await expect(page.getByText('İki şifre aynı değil.')).toBeVisible();
  await inspect();
  await guide.fill({ 'Şifre (tekrar)': PASSWORD });
  await guide.button('İşletmeyi kur').click();

  await guide.addArea('Salon', 12);
  await guide.addArea('Bahçe', 20);
  await expect(page).toHaveURL(`${install.url}/panel/kurulum/masalar`);
  await inspect();
  await guide.next();

  await page.reload();
  await guide.field('Menü dosyası').setInputFiles({ name: 'menü.csv', mimeType: 'text/csv', buffer: menuOf200() });
  await guide.button('İçe aktar').click();
  await expect(page.getByText('Menünüzde 200 ürün var.')).toBeVisible();
  await inspect();
  await guide.next();

  await guide.addStaff('Emre', 'Garson', PASSWORD);
  await guide.addStaff('Hasan', 'Mutfak', PASSWORD);
  await guide.next();
  await page.getByRole('link', { name: 'Kurulumu bitir' }).click();
  await expect(guide.heading('Raporlar')).toBeVisible();

  const tablet = await browser.newPage({ ...TABLET, serviceWorkers: 'block' });
  await tablet.goto(install.link);
  await expect(tablet.getByText('İşletme kuruldu. Devam etmek için giriş yapın.')).toBeVisible();
  await tablet.goto(install.url);
  await signIn(tablet, 'hasan', PASSWORD, 'cinaralti');
  const kitchen = new KitchenPage(tablet);
  await kitchen.choose('Mutfak');

  await page.goto(install.url);
  await signIn(page, 'emre', PASSWORD, 'cinaralti');
  const floor = new FloorPage(page);
  await floor.order('Bahçe 20', 'Pide 20');
  await expect(floor.tile('Bahçe 20')).toHaveAccessibleName(/Dolu, ₺299,50/);
  await expect(kitchen.line('Bahçe 20', 'Pide 20')).toBeVisible();
  await tablet.close();
});
