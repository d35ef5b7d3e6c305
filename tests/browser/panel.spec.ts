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
