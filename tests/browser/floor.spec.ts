import { FloorPage } from './pages/floor';
import { KitchenPage } from './pages/kitchen';
import { expect, TABLET, test } from './support/fixtures';

test('check 3: two of a ₺50,00 item make T1 occupied, and the kitchen sees them', async ({ device }) => {
  const kitchen = new KitchenPage(await device('mutfak', TABLET));
  await kitchen.choose('Soğuk');
  const floor = new FloorPage(await device('garson'));
  await expect(floor.tile('T1')).toHaveAccessibleName(/Boş/);

  const table = await floor.open('T1');
  await (await table.menu()).add('Mercimek', 'Mercimek');
  await table.send();
  await expect(table.text(/Gönderildi/)).toBeVisible();
  await expect(kitchen.line('T1', 'Mercimek')).toHaveAccessibleName(/^2×/);
  await table.back();
  await expect(floor.tile('T1')).toHaveAccessibleName(/Dolu, ₺100,00/);
});
