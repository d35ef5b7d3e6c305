import { resolve } from 'node:path';
import { Backend } from '@garson/backend';
import { openRestaurant, PASSWORD } from '@garson/backend/testing';
import { startServer } from '@garson/server';
import { test as base } from '@playwright/test';
import { GuestPage } from '../pages/guest';

export { expect } from '@playwright/test';
export const TABLET = { viewport: { width: 1280, height: 800 } };
const PHONE = { viewport: { width: 390, height: 844 } };

export async function signIn(page, username, password = PASSWORD, businessCode = 'lokanta') {
  await page.getByLabel('İşletme kodu').fill(businessCode);
  await page.getByLabel('Kullanıcı adı').fill(username);
  await page.getByLabel('Şifre', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Giriş yap' }).click();
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  restaurant: async ({}, use) => {
    const restaurant = await openRestaurant();
    await use(restaurant);
    await restaurant.close();
  },

  /** The real server. Started again, it is a new backend on the same database and port. */
  server: async ({ restaurant }, use) => {
    const webRoot = resolve('dist/web');
    let running = await startServer({ backend: restaurant.backend, webRoot });
    const { url, port } = running;
    const { database, env } = restaurant.backend.core;
    const start = async () => {
      running = await startServer({ backend: new Backend(database, env), webRoot, port });
    };
    await use({ url, start, stop: () => running.close() });
    await running.close();
  },

  /** Signs a person in on a device of their own. */
  device: async ({ server, browser }, use) => {
    const contexts = [];
    await use(async (username, options) => {
      const context = await browser.newContext({ ...PHONE, serviceWorkers: 'block', ...options });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(server.url);
      await signIn(page, username);
      return page;
    });
    for (const context of contexts) await context.close();
  },

  /** Scans a table's code on a guest's own phone. */
  guest: async ({ restaurant, server, browser }, use) => {
    const contexts = [];
    await use(async (label, options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(`${server.url}/m/${restaurant.table(label).token}`);
      return new GuestPage(page);
    });
    for (const context of contexts) await context.close();
  },
});
