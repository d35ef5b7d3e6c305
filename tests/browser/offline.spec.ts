import { PINS } from '@garson/backend/testing';
import { FloorPage } from './pages/floor';
import { expect, signIn, test } from './support/fixtures';

const ORDERS = '**/api/orders.create';
const queued = (page) => page.getByText(/Mutfağa iletilmedi/).filter({ visible: true });
const sold = async ({ db }) =>
  (await db.selectFrom('orderLines').select('name').orderBy('name').execute()).map(({ name }) => name);

/** A waiter whose device has loaded the floor and the menu. */
async function waiter(device) {
  const page = await device('garson');
  const floor = new FloorPage(page);
  const table = await floor.open('T4');
  await expect(table.item('Adana')).toBeVisible();
  await table.back();
  return { page, floor };
}

test('check 4: an offline order arrives once, though the device reconnects twice', async ({ device, restaurant }) => {
  const { page, floor } = await waiter(device);
  await page.context().setOffline(true);
  await floor.order('T1', 'Adana');
  await expect(queued(page).first()).toBeVisible();

  for (const offline of [false, true, false]) await page.context().setOffline(offline);
  await expect(queued(page)).toHaveCount(0);
  expect(await sold(restaurant)).toEqual(['Adana']);
});

test('an order whose reply was lost is not doubled', async ({ device, restaurant }) => {
  const { page, floor } = await waiter(device);
  await page.route(ORDERS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const retried = page.waitForResponse(ORDERS, { timeout: 30_000 });
  await floor.order('T1', 'Adana');
  expect((await retried).status()).toBe(200);
  await expect(queued(page)).toHaveCount(0);
  expect(await sold(restaurant)).toEqual(['Adana']);
});

for (const [moment, reachesServer] of [
  ['between save and send', false],
  ['between send and dequeue', true],
]) {
  test(`an order survives its tab being killed ${moment}`, async ({ device, restaurant, server }) => {
    const { page, floor } = await waiter(device);
    let held = false;
    await page.route(ORDERS, async (route) => {
      if (reachesServer) await route.fetch();
      held = true;
    });
    await floor.order('T1', 'Adana');
    await expect.poll(() => held).toBe(true);
    await page.route(ORDERS, (route) => route.abort());
    await page.close();

    const reopened = await page.context().newPage();
    const resent = reopened.waitForResponse(ORDERS, { timeout: 30_000 });
    await reopened.goto(server.url);
    await resent;
    await expect(new FloorPage(reopened).tile('T1')).toHaveAccessibleName(/Dolu/);
    await expect(queued(reopened)).toHaveCount(0);
    expect(await sold(restaurant)).toEqual(['Adana']);
  });
}

test('while the server restarts, a refused order holds up neither of its neighbours', async ({
  device,
  restaurant,
  server,
}) => {
  const { page, floor } = await waiter(device);
  await server.stop();
  for (const item of ['Ayran', 'Künefe', 'Çay']) await floor.order('T1', item);
  await restaurant.mutfak.call('items.setSoldOut', { itemId: restaurant.item('Künefe').id, soldOut: true });
  await server.start();

  await expect.poll(async () => (await sold(restaurant)).sort(), { timeout: 40_000 }).toEqual(['Ayran', 'Çay']);
  await floor.open('T1');
  await expect(
    page
      .getByText(/Künefe tükendi/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('an order queued for a party that has since paid never lands on the next one', async ({
  device,
  restaurant,
  server,
}) => {
  const { billId } = await restaurant.order('T1', 'Çay');
  const { page, floor } = await waiter(device);
  await server.stop();
  await floor.order('T1', 'Adana');
  await restaurant.kasiyer.call('bills.pay', { billId, method: 'card', amount: 20_00 });
  await restaurant.order('T1', 'Su');
  await server.start();

  await floor.open('T1');
  await expect(
    page
      .getByText(/hesap kapandı/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible({ timeout: 40_000 });
  expect(await sold(restaurant)).not.toContain('Adana');
});

test('a deactivated waiter is signed out over the socket alone, and their order waits for them', async ({
  device,
  restaurant,
}) => {
  const { page, floor } = await waiter(device);
  const setActive = (active) => restaurant.mudur.call('users.update', { userId: restaurant.garson.id, active });
  await page.route('**/api/*', (route) => route.abort());
  await floor.order('T1', 'Adana');
  await setActive(false);
  await expect(page.getByText(/Hesabınız etkin değil/)).toBeVisible();

  await page.unroute('**/api/*');
  await page.reload();
  await expect(page.getByText('1 sipariş mutfağa iletilmedi')).toBeVisible();
  expect(await sold(restaurant)).toEqual([]);
  await setActive(true);
  await signIn(page, 'garson');
  await expect.poll(() => sold(restaurant)).toEqual(['Adana']);
});

test('two tabs show one queue, which blocks signing out and arrives once', async ({ device, restaurant, server }) => {
  const { page, floor } = await waiter(device);
  const second = await page.context().newPage();
  await second.goto(server.url);
  await new FloorPage(second).tab('Ayarlar').click();
  await server.stop();
  await floor.order('T1', 'Adana');
  const signOut = second.getByRole('button', { name: 'Çıkış yap' });
  await expect(signOut).toBeDisabled();

  await server.start();
  await expect(signOut).toBeEnabled();
  await expect(queued(page)).toHaveCount(0);
  expect(await sold(restaurant)).toEqual(['Adana']);
});

test('a device that is locked while offline takes orders, and sends them once the PIN is checked', async ({
  device,
  restaurant,
}) => {
  const { page, floor } = await waiter(device);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Kullanıcı değiştir' }).click();
  await page.getByRole('button', { name: /Ece/ }).click();
  await page.getByLabel('PIN', { exact: true }).fill(PINS.garson2);
  await page.getByRole('button', { name: 'Aç', exact: true }).click();
  await floor.order('T1', 'Adana');

  await page.context().setOffline(false);
  await expect(floor.tile('T1')).toHaveAccessibleName(/Dolu.*Ece/);
  expect(await sold(restaurant)).toEqual(['Adana']);
});
