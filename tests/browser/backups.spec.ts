import AxeBuilder from '@axe-core/playwright';
import { PanelPage } from './pages/panel';
import { expect, signIn, test } from './support/fixtures';

const HOUR = 3_600_000;

test('the panel shows the last backup, and warns on every page when backups fail or stop', async ({
  page,
  server,
  restaurant: r,
}) => {
  const takenAt = r.clock.now - HOUR / 2;
  const log = { startedAt: takenAt, newestFirst: [{ takenAt, reason: 'hourly', bytes: 4_200_000 }] };
  r.backend.core.env.backupLog = () => log;
  const panel = new PanelPage(page);
  await page.goto(`${server.url}/panel/`);
  await signIn(page, 'mudur');
  await panel.open('Yedekler');
  await expect(page.getByRole('status', { name: 'Yedekler düzenli alınıyor' })).toContainText('08.01.2027 19:30');
  await expect(page.getByRole('row').last()).toHaveText(/Saatlik\s*4,2\sMB/);

  r.clock.advance(2 * HOUR);
  await page.goto(`${server.url}/panel/`);
  await expect(page.getByRole('alert', { name: 'Yedekler gecikti' })).toBeVisible();

  log.lastFailure = { at: r.clock.now, fault: 'diskFull' };
  await page.reload();
  await page.getByRole('alert', { name: 'Yedek alınamıyor' }).getByRole('link').click();
  await expect(page.getByRole('status', { name: 'Yedek alınamıyor' })).toContainText('diskinde yer kalmadı');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
