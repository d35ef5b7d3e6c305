import AxeBuilder from '@axe-core/playwright';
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

test('two plain items take four taps, and the table can then be moved', async ({ device, restaurant }) => {
  const floor = new FloorPage(await device('garson'));
  const table = await floor.open('T1');
  await table.item('Adana').click();
  await table.item('Pilav').click();
  await table.send();
  await expect(table.line('Pilav')).toBeVisible();

  await table.moveTo('B1');
  await expect.poll(async () => (await restaurant.onFloor('B1')).visit?.total).toBe(260_00);
});

test('the floor and a table have no serious accessibility fault', async ({ device, restaurant }) => {
  await restaurant.order('T1', 'Adana');
  const page = await device('kasiyer');
  const faults = async () =>
    (await new AxeBuilder({ page }).analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id }) => id);
  const floor = new FloorPage(page);
  await expect(floor.tile('T1')).toBeVisible();
  await expect.poll(faults).toEqual([]);
  await expect((await floor.open('T1')).line('Adana')).toBeVisible();
  await expect.poll(faults).toEqual([]);
});
