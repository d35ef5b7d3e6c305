import { MINUTE_MS } from '@garson/domain';
import { FloorPage } from './pages/floor';
import { KitchenPage } from './pages/kitchen';
import { expect, TABLET, test } from './support/fixtures';

test('check 2: a cook gets the station picker, then the display, and never the floor', async ({ device }) => {
  const page = await device('mutfak', TABLET);
  const floor = new FloorPage(page);
  await expect(page.getByRole('heading', { name: 'İstasyon seçin' })).toBeVisible();
  await new KitchenPage(page).choose('Izgara');
  await expect(page.getByText('Bekleyen sipariş yok')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Izgara' })).toBeVisible();
  await page.getByRole('button', { name: 'Ayarlar' }).click();
  await expect(page.getByRole('button', { name: 'Çıkış yap' })).toBeVisible();
  await expect(floor.heading.or(page.getByRole('tab'))).toHaveCount(0);
});

test('check 7: a card of 21 minutes is red, and leaves when each line is tapped twice', async ({
  restaurant,
  device,
}) => {
  await restaurant.order('T1', 'Adana', 'Pilav');
  restaurant.clock.advance(21 * MINUTE_MS);
  await restaurant.order('T2', 'Adana');
  const kitchen = new KitchenPage(await device('mutfak', TABLET));
  await kitchen.choose('Izgara');

  const header = kitchen.card('T1').getByTestId('card-header');
  await expect(header).toContainText('21 dk');
  await expect(header).toHaveCSS('background-color', 'rgb(194, 42, 34)');
  await expect(kitchen.tables).toHaveText(['T1', 'T2']);
  await expect(kitchen.totals).toHaveText('2 Adana1 Pilav');

  await kitchen.line('T1', 'Adana').dblclick();
  await kitchen.line('T1', 'Pilav').dblclick();
  await expect(kitchen.tables).toHaveText(['T2']);
  await expect.poll(async () => (await restaurant.onFloor('T1')).visit?.readyCount).toBe(2);
});
