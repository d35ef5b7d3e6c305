import { FloorPage } from './pages/floor';
import { expect, signIn, test } from './support/fixtures';

test('check 1: a fresh install shows the sign-in form and no way to register', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(page.getByRole('button', { name: 'Giriş yap' })).toBeVisible();
  await expect(page.getByText(/kayıt ol|kaydol|üye ol|hesap oluştur/i)).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('wrong credentials, an inactive user and no network each get their message', async ({
  page,
  server,
  restaurant,
}) => {
  await restaurant.db.updateTable('users').set({ active: false }).where('username', '=', 'garson2').execute();
  await page.goto(server.url);
  await signIn(page, 'garson', 'yanlış');
  await expect(page.getByText('Kullanıcı adı veya şifre hatalı')).toBeVisible();
  await signIn(page, 'garson2');
  await expect(page.getByText(/etkin değil/)).toBeVisible();

  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await signIn(page, 'garson');
  await expect(page.getByText('İnternet bağlantısı yok')).toBeVisible();
  await page.getByLabel('Şifre', { exact: true }).press('Enter');
  await expect(new FloorPage(page).heading).toBeVisible();
});
