import { chromium, expect } from '@playwright/test';
import { onTestFinished } from 'vitest';
import { findChromium } from '../../../scripts/test/chromium.js';
import { FloorPage } from '../../browser/pages/floor';
import { signIn } from '../../browser/support/fixtures';

const PHONE = { width: 390, height: 844 };
export const shows = (locator) => expect(locator.first()).toBeVisible({ timeout: 60_000 });

/** Gives each address a phone of its own. */
export async function openBrowser() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  return async (url) => {
    const page = await browser.newPage({ viewport: PHONE, ignoreHTTPSErrors: true, serviceWorkers: 'block' });
    page.setDefaultTimeout(60_000);
    await page.goto(url);
    return page;
  };
}

export async function signInToDemo(server) {
  const credentials = { businessCode: 'demo', username: 'mudur', password: 'demo1234' };
  const { token, user } = await server.post('/auth/login', credentials);
  const call = (name, input) => server.post(`/api/${name}`, input, token);
  const branch = { branchId: user.branchIds[0] };
  const table = async () => (await call('floor.list', branch)).areas[0].tables[0];
  return { token, call, branch, table };
}

/** On a demo with no sales: a waiter sends an order, a second phone sees it live, and the panel and guest menu open. */
export async function useEveryFrontEnd(server, url = server.url) {
  const open = await openBrowser();
  const { call, branch, table } = await signInToDemo(server);
  const { id: tableId, label } = await table();
  const dish = (await call('menu.get', branch)).items.find(({ optionGroups }) => optionGroups.length === 0).name;

  const floorOf = async (username) => {
    const page = await open(url);
    await signIn(page, username, 'demo1234', 'demo');
    return new FloorPage(page);
  };
  const watching = await floorOf('kasiyer');
  await shows(watching.tile(label));
  await (await floorOf('garson')).order(label, dish);
  await shows(watching.tile(`${label}, Dolu`));

  const panel = await open(`${url}/panel/`);
  await signIn(panel, 'patron', 'demo1234', 'demo');
  await shows(panel.getByRole('heading', { name: 'Raporlar', level: 1 }));
  await shows(panel.getByRole('region', { name: 'Satışlar' }));

  const guest = await open(`${url}/m/${(await call('tables.qr', { tableId })).token}`);
  await shows(guest.getByText(dish));
}
