import { PanelPage } from './pages/panel';
import { expect, signIn, test } from './support/fixtures';

test('a manager sees the day’s sales in the panel, and keeps the sign-in and the period over a reload', async ({
  page,
  server,
  restaurant: r,
}) => {
  const { billId } = await r.order('T1', 'Çiğ köfte');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 120_00 });
  await page.goto(`${server.url}/panel/`);
  await signIn(page, 'mudur');
  await expect(page.getByText('₺120,00').first()).toBeVisible();

  const panel = new PanelPage(page);
  await page.getByLabel('Dönem').selectOption('yesterday');
  await panel.open('İşlem geçmişi');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'İşlem geçmişi', level: 1 })).toBeVisible();
  await expect(page.getByLabel('Dönem')).toHaveValue('yesterday');

  await (await panel.navigation()).getByRole('button', { name: 'Çıkış yap' }).click();
  await page.reload();
  await signIn(page, 'kasiyer');
  await expect(page.getByText('Panele yalnızca müdürler ve işletme sahipleri girebilir.')).toBeVisible();
});

test('a meal card added in the panel reaches the cashier', async ({ page, server, restaurant: r }) => {
  await page.goto(`${server.url}/panel/`);
  await signIn(page, 'mudur');
  await new PanelPage(page).open('Ayarlar');
  const brands = page.getByLabel('Yemek kartları').and(page.locator('input'));
  await brands.fill('Paye');
  await brands.press('Enter');
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await expect(page.getByText('Ayarlar kaydedildi.')).toBeVisible();
  expect((await r.kasiyer.call('session.get', {})).branches[0].mealCardBrands).toContain('Paye');
});
