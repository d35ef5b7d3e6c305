import AxeBuilder from '@axe-core/playwright';
import { PASSWORD } from '@garson/backend/testing';
import { FloorPage } from './pages/floor';
import { PanelPage } from './pages/panel';
import { expect, signIn, test } from './support/fixtures';

async function openPanel(page, server, username, name) {
  await page.goto(`${server.url}/panel/`);
  await signIn(page, username);
  const panel = new PanelPage(page);
  await panel.open(name);
  return panel;
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test('a manager adds a waiter, signs their phone out, and closes their account', async ({ page, server, device }) => {
  const panel = await openPanel(page, server, 'mudur', 'Personel');
  await panel.button('Personel ekle').click();
  await expect(page.getByLabel('Görev').getByRole('option')).toHaveText(['Garson', 'Kasiyer', 'Mutfak']);
  await page.getByLabel('Ad soyad').fill('Ayşe Yılmaz');
  await expect(page.getByLabel('Kullanıcı adı')).toHaveValue('ayse');
  await panel.button('Kaydet').click();
  await expect(page.getByText('Şifre en az 8 karakter olmalı.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Şifre', { exact: true }).fill(PASSWORD);
  await panel.button('Kaydet').click();
  await expect(panel.button('Düzenle: Ayşe Yılmaz')).toBeVisible();
  await expect(panel.button('Düzenle: Nermin')).toBeHidden();

  const phone = await device('ayse');
  await expect(new FloorPage(phone).tile('T1')).toBeVisible();
  await panel.open('Cihazlar');
  await expect(page.getByText('garson-pos serve --lan')).toBeVisible();
  await page.getByRole('button', { name: /^Oturumu kapat: Ayşe Yılmaz/ }).click();
  await panel.button('Oturumu kapat').click();
  await expect(phone.getByText('Oturumunuz kapatıldı')).toBeVisible();

  await panel.open('Personel');
  await panel.button('Düzenle: Ayşe Yılmaz').click();
  await page.getByRole('switch', { name: 'Hesap açık' }).uncheck();
  await panel.button('Kaydet').click();
  await expect(page.getByRole('region', { name: 'Kapalı hesaplar' })).toContainText('Ayşe Yılmaz');
});

test('an owner changes their password, stays signed in, and gets the codes that connect a device', async ({
  page,
  server,
  restaurant,
}) => {
  restaurant.backend.core.env.publicUrl = () => 'http://kasa.test:3000';
  const panel = await openPanel(page, server, 'patron', 'Hesabım');
  await panel.button('Şifreyi değiştir').click();
  await page.getByLabel('Şu anki şifre').fill('yanlış');
  for (const label of ['Yeni şifre', 'Yeni şifre (tekrar)'])
    await page.getByLabel(label, { exact: true }).fill('yepyeni-şifre');
  await panel.button('Kaydet').click();
  await expect(page.getByText('Şu anki şifrenizi yanlış yazdınız.')).toBeVisible();
  await page.getByLabel('Şu anki şifre').fill(PASSWORD);
  await panel.button('Kaydet').click();
  await expect(page.getByText(/Şifreniz değişti/)).toBeVisible();
  expect((await restaurant.signIn('patron', 'yepyeni-şifre')).id).toBe(restaurant.patron.id);

  await panel.open('Cihazlar');
  await expect(page.getByText('http://kasa.test:3000')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Tarayıcı adresinin QR kodu' })).toBeVisible();
  await page.getByText('Uygulamayla').click();
  await expect(page.getByRole('img', { name: 'Uygulama bağlantısının QR kodu' })).toBeVisible();
  await expectAccessible(page);
});
