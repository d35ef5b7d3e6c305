import { PASSWORD, PINS } from '@garson/backend/testing';
import { newUuid } from '@garson/client';
import { screen, waitFor } from '@testing-library/react-native';
import { addToCart, drained, onServer, queue, send } from '../testing/orders';
import { press, renderApp, type } from '../testing/renderApp';

async function atTable(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('garson', options);
  await press(/^T1, /);
  await waitFor(() => expect(app.device.values.keys('copy:menu.get')).toHaveLength(1));
  return app;
}

async function signIn(username: string) {
  await type('İşletme kodu', 'lokanta');
  await type('Kullanıcı adı', username);
  await type('Şifre', PASSWORD);
  await press('Giriş yap');
}

test('check 4: an offline order arrives once, through two quick reconnects', async () => {
  const app = await atTable();
  await app.goOffline();
  await send('Ayran');
  await screen.findByText('Mutfağa iletilmedi');
  await press('Geri');
  await screen.findByText(/1 sipariş sırada · son güncelleme 20:00/);
  await press('Yeni gel-al');
  await type('Müşterinin adı', 'Veli');
  await press('Siparişe geç');
  await send('Su');
  await send('Çay');
  await press('Geri');
  await screen.findByText('Gel-al (1)');
  await press('Yeni gel-al');
  await type('Müşterinin adı', 'veli');
  await press('Siparişe geç');
  await screen.findByText(/^Bu adla açık bir gel-al var/);

  await app.goOnline();
  await app.goOffline();
  await app.goOnline();
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali']);
  const { garson, branchId, item } = app.restaurant;
  expect((await garson.call('floor.list', { branchId })).takeaways).toMatchObject([
    { name: 'Gel-al: Veli', visit: { total: item('Su').price + item('Çay').price } },
  ]);
});

test('a reply lost after the commit makes one order, though the item has since sold out', async () => {
  const app = await atTable();
  app.network.state = 'deaf';
  await send('Ayran');
  await waitFor(async () => expect(await onServer(app)).toHaveLength(1));
  await app.restaurant.mudur.call('items.setSoldOut', { itemId: app.restaurant.item('Ayran').id, soldOut: true });

  app.network.state = 'up';
  await app.pass(15_000);
  await app.pass(2_000);
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali']);
});

test.each([
  ['between saving and sending', 'silent', 0],
  ['between sending and dequeuing', 'deaf', 1],
])('an app killed %s delivers the order once', async (_, state, arrived) => {
  const app = await atTable();
  app.network.state = state;
  await send('Ayran');
  await waitFor(async () => expect(await onServer(app)).toHaveLength(arrived));

  await app.restart();
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali']);
  expect(app.device.values.keys('cart:')).toEqual([]);
});

test('a server that restarts between a commit and its reply gets each order once, in turn', async () => {
  const app = await atTable();
  app.network.state = 'deaf';
  for (const item of ['Ayran', 'Çay']) await send(item);
  await waitFor(async () => expect(await onServer(app)).toEqual(['Ayran by Ali']));

  app.network.state = 'up';
  app.network.restartServer();
  await app.pass(1_000);
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali', 'Çay by Ali']);
});

test('the app starts offline with its floor, menu and half-built cart, and sends when the server is back', async () => {
  const app = await atTable();
  await addToCart('Çay');
  await app.device.values.set('written', true);
  await app.restart('down');

  await screen.findByText(/son güncelleme/);
  await press(/^T1, .*Gönderilmedi/);
  await send('Ayran');
  await app.goOnline();
  await drained(app);
  expect(await onServer(app)).toEqual(['Çay,Ayran by Ali']);
});

test('a refused order between two good ones is flagged, and goes in once edited', async () => {
  const app = await atTable();
  const kunefe = (soldOut) =>
    app.restaurant.mudur.call('items.setSoldOut', { itemId: app.restaurant.item('Künefe').id, soldOut });
  await app.goOffline();
  for (const item of ['Ayran', 'Künefe', 'Çay']) await send(item);
  await kunefe(true);
  await app.goOnline();
  await waitFor(() => expect(queue(app)).toEqual(['refused']));
  await screen.findByText(/Künefe.*tükendi/);
  expect(await onServer(app)).toEqual(['Ayran by Ali', 'Çay by Ali']);

  await kunefe(false);
  await app.pass(3_000);
  await press('Düzenle');
  await drained(app);
  await press('Gönder');
  await waitFor(async () => expect(await onServer(app)).toEqual(['Ayran by Ali', 'Çay by Ali', 'Künefe by Ali']));
});

test("an order for a table that has closed never lands on the next party's bill", async () => {
  const app = await atTable({ before: (restaurant) => restaurant.order('T1', 'Adana') });
  const { restaurant } = app;
  await app.goOffline();
  await send('Ayran');
  const [billId] = (await restaurant.onFloor('T1')).openBillIds;
  await restaurant.kasiyer.call('bills.pay', { billId, method: 'card', amount: 200_00, clientId: newUuid() });
  await restaurant.order('T1', 'Pilav');

  await app.goOnline();
  await screen.findByText('Mutfağa iletilmedi: sipariş reddedildi');
  expect(await onServer(app)).toEqual(['Pilav by Ali']);
});

test('a device that cannot save says so, sends nothing and keeps the cart', async () => {
  const app = await atTable();
  await addToCart('Ayran');
  app.diskFull = true;
  await press('Gönder');
  await screen.findByText(/kaydedilemedi/);
  expect(await onServer(app)).toEqual([]);

  app.diskFull = false;
  await press('Gönder');
  await waitFor(async () => expect(await onServer(app)).toEqual(['Ayran by Ali']));
});

test("a forced sign-out keeps the queue, and a manager sends it in its author's name", async () => {
  const app = await atTable();
  await app.goOffline();
  await send('Ayran');
  await app.restaurant.mudur.call('users.update', { userId: app.restaurant.garson.id, active: false });
  await app.goOnline();
  await screen.findByText('Oturumunuz kapatıldı');
  await screen.findByText('1 sipariş mutfağa iletilmedi');

  await signIn('mudur');
  await press('Ayarlar', 'tab');
  expect(await screen.findByRole('button', { name: 'Çıkış yap' })).toBeDisabled();
  expect(await onServer(app)).toEqual([]);
  await press(/Bekleyen siparişler/);
  await press('Gönder: T1');
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali']);
});

test('an order queued before a change of user by PIN stays with whoever took it', async () => {
  const app = await atTable();
  app.network.state = 'silent';
  await send('Ayran');
  app.network.state = 'up';
  await press('Geri');
  await press('Kullanıcı değiştir');
  await press(/Ece/);
  await type('PIN', '9999');
  await press('Aç');
  await screen.findByText('PIN hatalı.');
  await type('PIN', PINS.garson2);
  await press('Aç');

  await press(/^T1, /);
  await send('Çay');
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali', 'Çay by Ece']);
});
