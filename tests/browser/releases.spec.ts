import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@garson/server';
import { FloorPage } from './pages/floor';
import { test as base, expect, signIn } from './support/fixtures';

/** A server on a copy of the build, to which a test can publish a new release. */
const test = base.extend({
  site: async ({ restaurant }, use) => {
    const webRoot = mkdtempSync(join(tmpdir(), 'garson-release-'));
    const staff = join(webRoot, 'staff');
    cpSync('dist/web/staff', staff, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const server = await startServer({ backend: restaurant.backend, webRoot });

    function publish() {
      const html = readFileSync(join(staff, 'index.html'), 'utf8');
      const [entry] = /[\w/]+\/index-\w+\.js/.exec(html);
      const renamed = entry.replace(/\w+\.js$/, 'next.js');
      renameSync(join(staff, entry), join(staff, renamed));
      writeFileSync(join(staff, 'index.html'), html.replace(entry, renamed));
      execFileSync(process.execPath, ['apps/staff/web/add-service-worker.mjs', staff]);
    }
    await use({ ...server, publish });
    await server.close();
    rmSync(webRoot, { recursive: true });
  },
});

const banner = (page) => page.getByText('Yeni sürüm hazır');
const newRelease = (page) => page.locator('script[src$="index-next.js"]');
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function signedIn(page, url) {
  await page.goto(url);
  await signIn(page, 'garson');
  await expect(new FloorPage(page).tile('T1')).toBeVisible();
}

test('the app is installable, reloads offline, and offers a new release without interrupting', async ({
  page,
  site,
}) => {
  await signedIn(page, site.url);
  await installed(page);
  const devTools = await page.context().newCDPSession(page);
  expect((await devTools.send('Page.getAppManifest')).errors).toEqual([]);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/son güncelleme/)).toBeVisible();
  await new FloorPage(page).order('T1', 'Adana');
  site.publish();
  await page.context().setOffline(false);

  await expect(new FloorPage(page).tile('T1')).toHaveAccessibleName(/Dolu/);
  await page.getByRole('button', { name: 'Yenile' }).click();
  await expect(newRelease(page)).toBeAttached();
  await expect(new FloorPage(page).tile('T1')).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('a release that takes over while the app is still starting is noticed', async ({ page, site }) => {
  await signedIn(page, site.url);
  await installed(page);
  site.publish();
  // The app starts once it has its token, which a slow device gives it only after the new worker has taken over.
  await page.addInitScript(() => {
    if (sessionStorage.startedSlowly) return;
    sessionStorage.startedSlowly = true;
    const token = localStorage.getItem('garson.token');
    const takeover = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
    Storage.prototype.getItem = () => takeover.then(() => token);
    void navigator.serviceWorker.ready.then((registration) => registration.update());
  });
  await page.reload({ waitUntil: 'commit' });
  await expect(banner(page).or(newRelease(page))).toBeAttached();
});

test('on plain http an order is queued and sent, and a new release is offered', async ({
  playwright,
  launchOptions,
  site,
}) => {
  const args = ['--host-resolver-rules=MAP kasa.test 127.0.0.1', '--no-proxy-server'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await signedIn(page, `http://kasa.test:${site.port}`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await page.context().setOffline(true);
  await expect(page.getByText(/son güncelleme/)).toBeVisible();
  await new FloorPage(page).order('T1', 'Adana');
  site.publish();
  await page.context().setOffline(false);
  await expect(new FloorPage(page).tile('T1')).toHaveAccessibleName(/Dolu/);
  await expect(banner(page)).toBeVisible();
  await browser.close();
});
