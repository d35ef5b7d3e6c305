import { PASSWORD } from '@garson/backend/testing';
import { connectLink } from '@garson/client';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press, renderApp, type } from '../testing/renderApp';

async function fillIn(username: string, password: string) {
  await type('İşletme kodu', 'lokanta');
  await type('Kullanıcı adı', username);
  await type('Şifre', password);
}

test('check 1: a fresh install shows only the sign-in form', async () => {
  await renderApp();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Şifreyi göster',
    'Giriş yap',
    'Sunucu adresini değiştir',
  ]);
});

test('sign-in names each failure, keeps what was typed, and can be retried', async () => {
  const app = await renderApp(undefined, {
    before: ({ db, garson2 }) => db.updateTable('users').set({ active: false }).where('id', '=', garson2.id).execute(),
  });
  await fillIn('garson', 'yanlış');
  await press('Giriş yap');
  await screen.findByText('Kullanıcı adı veya şifre hatalı');

  await fillIn('garson2', PASSWORD);
  await press('Giriş yap');
  await screen.findByText(/Hesabınız/);

  await fillIn('garson', PASSWORD);
  await app.goOffline();
  await press('Giriş yap');
  await screen.findByText('İnternet bağlantısı yok');

  app.network.state = 'silent';
  await press('Tekrar dene');
  await app.pass(15_000);
  await screen.findByText(/Sunucu yanıt vermedi/);

  await app.goOnline();
  await press('Tekrar dene');
  await screen.findByRole('heading', { name: 'Masalar' });
});

test('an owner changes branch, and signing out leaves no menu or floor on the device', async () => {
  const app = await renderApp('patron');
  await press('Ayarlar', 'tab');
  await press('Sahil', 'radio');
  await screen.findByRole('button', { name: /^S1, / });
  await press('Ayarlar', 'tab');
  await press('Çıkış yap');
  await app.device.values.set('written', true);
  await app.restart();
  await screen.findByRole('button', { name: 'Giriş yap' });
  expect(app.device.values.keys('copy:')).toEqual([]);
});

test('a waiter changes their own password and PIN, and a slip keeps what was typed', async () => {
  const { restaurant } = await renderApp('garson');
  await press('Ayarlar', 'tab');
  await press('Şifremi değiştir');
  await type('Şu anki şifre', 'yanlış');
  await type('Yeni şifre', 'yepyeni-şifre');
  await press('Kaydet');
  await screen.findByText('Yazdıklarınız aynı değil.');
  await type('Yeni şifre (tekrar)', 'yepyeni-şifre');
  await press('Kaydet');
  await screen.findByText('Şu anki şifrenizi yanlış yazdınız.');
  await type('Şu anki şifre', PASSWORD);
  await press('Kaydet');
  await screen.findByText('Şifreniz değişti');

  await press('PIN’imi değiştir');
  await type('Şu anki şifre', 'yepyeni-şifre');
  for (const label of ['Yeni PIN', 'Yeni PIN (tekrar)']) await type(label, '9753');
  await press('Kaydet');
  await screen.findByText('PIN’iniz değişti');
  const { branchId, garson, garson2 } = restaurant;
  const switched = await garson2.call('session.switchUser', { branchId, userId: garson.id, pin: '9753' });
  expect(switched.user.name).toBe('Ali');
});

test('a connect link changes the server only after asking', async () => {
  const app = await renderApp('garson');
  for (const [, onLink] of jest.mocked(Linking.addEventListener).mock.calls) {
    await act(async () => onLink({ url: connectLink('https://pos.lokanta.test') }));
  }
  expect(app.device.link.serverUrl).toBe('http://kasa.local');
  await press('Bağlan');
  await screen.findByText('Sunucu: https://pos.lokanta.test');
});
