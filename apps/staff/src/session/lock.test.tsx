import { PASSWORD, PINS } from '@garson/backend/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { drained, onServer, queue, send } from '../testing/orders';
import { press, renderApp, type } from '../testing/renderApp';

const lockScreen = () => screen.findByRole('heading', { name: 'Kim kullanıyor?' });

async function unlock(name: string, secret: string, label = 'PIN') {
  await press(new RegExp(name));
  await type(label, secret);
  await press('Aç');
}

async function order(table: string, item: string) {
  await press(new RegExp(`^${table}, `));
  await send(item);
  await press('Geri');
}

/** A device that has all it needs for working offline, has lost the signal, and is locked. */
async function lockedOffline(username) {
  const app = await renderApp(username);
  await waitFor(() => expect(app.device.values.keys('copy:').join()).toMatch(/(?=.*menu)(?=.*floor)(?=.*colleagues)/));
  await app.goOffline();
  await press('Kullanıcı değiştir');
  return app;
}

test('an idle device locks, offline too, and a restart does not open it', async () => {
  const app = await renderApp('garson', {
    before: ({ db }) => db.updateTable('branches').set({ idleLockSeconds: 60 }).execute(),
  });
  await app.pass(57_000);
  await screen.findByRole('heading', { name: 'Masalar' });
  await app.goOffline();
  await app.pass(3_000);
  await lockScreen();

  await app.goOnline();
  await unlock('Ali', PINS.garson);
  await screen.findByRole('heading', { name: 'Masalar' });
  await app.restart();
  await lockScreen();
});

test('two waiters share a device offline, and each one’s orders go by themselves once their PIN is checked', async () => {
  const app = await lockedOffline('garson');
  await unlock('Ece', PINS.garson2);
  await order('T1', 'Ayran');
  await press('Kullanıcı değiştir');
  await unlock('Ali', PINS.garson);
  await order('T1', 'Çay');
  const { storage } = app.device.services;
  const onDisk = JSON.stringify([await storage.read('values'), await storage.read('queue')]);
  expect(onDisk).not.toMatch(new RegExp(`"(${PINS.garson}|${PINS.garson2})"`));

  await app.goOnline();
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ece', 'Çay by Ali']);
  await press('Ayarlar', 'tab');
  await screen.findByText('Garson · garson');
});

test('a made-up password on a manager’s locked device opens only order taking, and sends nothing', async () => {
  const app = await lockedOffline('mudur');
  await unlock('Murat', 'uydurma', 'Şifre');
  await press('Ayarlar', 'tab');
  expect(await screen.findByRole('button', { name: 'Çıkış yap' })).toBeDisabled();
  await press('Masalar', 'tab');
  await order('T1', 'Rakı');
  expect(screen.queryByRole('tab', { name: 'Kasa' })).toBeNull();

  await app.goOnline();
  await screen.findByText('Murat için giriş doğrulanamadı');
  expect(app.alerts).toEqual([{ title: 'Murat için giriş doğrulanamadı', body: 'Şifre hatalı.' }]);
  await unlock('Murat', PASSWORD, 'Şifre');
  await screen.findByRole('tab', { name: 'Kasa' });
  await app.pass(6_000);
  expect(queue(app)).toEqual(['waiting']);
  expect(await onServer(app)).toEqual([]);
});

test('after a kill, an order whose PIN was never checked is kept for its author to send', async () => {
  const app = await lockedOffline('garson');
  await unlock('Ali', PINS.garson);
  await order('T1', 'Ayran');
  await app.restart();
  await screen.findByText('1 sipariş mutfağa iletilmedi');

  await unlock('Ece', PINS.garson2);
  await press('Ayarlar', 'tab');
  await press(/Bekleyen siparişler/);
  await screen.findByText(/PIN doğrulanmadı/);
  expect(screen.queryByRole('button', { name: 'Gönder: T1' })).toBeNull();
  await press('Geri');
  await press(/Kullanıcı değiştir/);

  await unlock('Ali', PINS.garson);
  await press('Ayarlar', 'tab');
  await press(/Bekleyen siparişler/);
  await press('Gönder: T1');
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ali']);
});

test('a PIN that the server does not answer is taken on trust, and asked about again', async () => {
  const app = await lockedOffline('garson');
  await app.goOnline();
  app.network.state = 'down';
  await unlock('Ece', PINS.garson2);
  await order('T1', 'Ayran');
  app.network.state = 'up';
  await app.pass(3_000);
  await drained(app);
  expect(await onServer(app)).toEqual(['Ayran by Ece']);
});
