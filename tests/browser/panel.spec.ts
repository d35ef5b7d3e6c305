import { expect, signIn, test } from './support/fixtures';

test('a manager sees the day’s sales in the panel, and can open every page', async ({
  page,
  server,
  restaurant: r,
}) => {
  const { billId } = await r.order('T1', 'Çiğ köfte');
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 120_00 });
  await page.clock.setFixedTime(r.clock.now);
  await page.goto(`${server.url}/panel/`);
  await signIn(page, 'mudur');
  await expect(page.getByText('₺120,00').first()).toBeVisible();

  for (const name of ['İşlem geçmişi', 'Menü aktarımı', 'Yazıcılar']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});

test('a meal card added in the panel reaches the cashier', async ({ page, server, restaurant: r }) => {
  await page.goto(`${server.url}/panel/`);
  await signIn(page, 'mudur');
  await page.getByRole('tab', { name: 'Şube ayarları' }).click();
  const brands = page.getByLabel('Yemek kartları').and(page.locator('input'));
  await brands.fill('Paye');
  await brands.press('Enter');
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await expect(page.getByText('Ayarlar kaydedildi.')).toBeVisible();
  expect((await r.kasiyer.call('session.get', {})).branches[0].mealCardBrands).toContain('Paye');
});
