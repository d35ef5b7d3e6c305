import { expect, test } from './support/fixtures';

test('check 12: the day’s report shows 50 by card and 70 in cash', async ({ device, restaurant: r }) => {
  const { billId } = await r.order('T1', 'Çiğ köfte');
  await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 50_00 });
  await r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 100_00 });

  const page = await device('mudur');
  await page.getByRole('tab', { name: 'Kasa' }).click();
  await page.getByRole('button', { name: /Raporlar/ }).click();
  await expect(page.locator('body')).toContainText(/Kredi kartı\s*₺50,00/);
  await expect(page.locator('body')).toContainText(/Nakit\s*₺70,00/);
});
