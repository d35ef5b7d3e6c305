// Takes the README's pictures from a fresh demo: npm run screenshots
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { CLI, startProgram } from '../bench/programs';
import { findChromium } from './test/chromium.js';

const data = mkdtempSync(join(tmpdir(), 'garson-'));
const server = await startProgram([CLI, 'demo', '--port', '0', '--data', data]);
const browser = await chromium.launch({ executablePath: findChromium() });

async function signIn(username: string): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 1280, height: 800 }, serviceWorkers: 'block' });
  await page.goto(server.url);
  await page.getByLabel('İşletme kodu').fill('demo');
  await page.getByLabel('Kullanıcı adı').fill(username);
  await page.getByLabel('Şifre', { exact: true }).fill('demo1234');
  await page.getByRole('button', { name: 'Giriş yap' }).click();
  return page;
}

try {
  const cashier = await signIn('kasiyer');
  await cashier.getByRole('button', { name: /^Salon 1, / }).waitFor();
  await cashier.screenshot({ path: 'docs/images/floor.png' });

  const cook = await signIn('mutfak');
  await cook.getByRole('radio', { name: 'Izgara', exact: true }).click();
  await cook.getByTestId('card-header').first().waitFor();
  await cook.screenshot({ path: 'docs/images/kitchen.png' });
} finally {
  await browser.close();
  await server.stop();
  rmSync(data, { recursive: true });
}
