// Takes the README's pictures from a fresh demo: npm run screenshots
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi, createAuthClient, standardPlatform } from '@garson/client';
import { chromium, type Locator, type Page, type ViewportSize } from '@playwright/test';
import { CLI, startProgram } from '../bench/programs';
import { findChromium } from './test/chromium.js';

const TABLET = { width: 1280, height: 800 };
const PHONE = { width: 390, height: 844 };
const ACCOUNT = { businessCode: 'demo', password: 'demo1234' };

const data = mkdtempSync(join(tmpdir(), 'garson-'));
const server = await startProgram([CLI, 'demo', '--port', '0', '--data', data]);
const browser = await chromium.launch({ executablePath: findChromium() });

async function open(address: string, viewport: ViewportSize): Promise<Page> {
  const page = await browser.newPage({ viewport, locale: 'tr-TR', reducedMotion: 'reduce', serviceWorkers: 'block' });
  await page.goto(new URL(address, server.url).href);
  return page;
}

async function signIn(username: string, viewport: ViewportSize, address = '/'): Promise<Page> {
  const page = await open(address, viewport);
  await page.getByLabel('İşletme kodu').fill(ACCOUNT.businessCode);
  await page.getByLabel('Kullanıcı adı').fill(username);
  await page.getByLabel('Şifre', { exact: true }).fill(ACCOUNT.password);
  await page.getByRole('button', { name: 'Giriş yap' }).click();
  return page;
}

/** `sign` shows once the screen has its data. */
async function shoot(name: string, sign: Locator): Promise<void> {
  await sign.first().waitFor();
  await sign.page().evaluate(() => document.fonts.ready);
  await sign.page().screenshot({ path: `docs/images/${name}.png` });
}

async function guestMenuAddress(): Promise<string> {
  const connection = { baseUrl: server.url, platform: standardPlatform() };
  const { token, user } = await createAuthClient(connection).signIn({ ...ACCOUNT, username: 'mudur' });
  const api = createApi({ ...connection, token });
  const { areas } = await api.call('floor.list', { branchId: user.branchIds[0] ?? '' });
  const card = await api.call('tables.qr', { tableId: areas[0]?.tables[2]?.id ?? '' });
  api.close();
  return `/m/${card.token}`;
}

const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });

try {
  const cashier = await signIn('kasiyer', TABLET);
  await shoot('floor', button(cashier, /^Salon 1, /));
  await button(cashier, /^Salon 1, /).click();
  await button(cashier, 'Ödeme al').click();
  await shoot('till', cashier.getByRole('button', { name: 'Ödemeyi onayla', disabled: false }));

  const waiter = await signIn('garson', PHONE);
  await button(waiter, /^Salon 13, /).click();
  await shoot('table', button(waiter, /^Marş: /));

  const cook = await signIn('mutfak', TABLET);
  await cook.getByRole('radio', { name: 'Izgara', exact: true }).click();
  await shoot('kitchen', cook.getByTestId('card-header'));

  const guest = await open(await guestMenuAddress(), PHONE);
  await shoot('guest', button(guest, /^Ekle: /));

  const owner = await signIn('patron', TABLET, '/panel/');
  await shoot('panel', owner.getByText('Net ciro'));
} finally {
  await browser.close();
  await server.stop();
  rmSync(data, { recursive: true });
}
