import { expect } from '@playwright/test';
import { PanelPage } from '../pages/panel';
import { signIn } from '../support/fixtures';
import type { Tour } from './tour';

/** Every page that the navigation lists, and the form behind each page's first "… ekle". */
export async function panelPages(tour: Tour): Promise<void> {
  const { page } = tour;
  const panel = new PanelPage(page);
  await tour.see('panel sign-in', tour.button('Giriş yap'));
  await signIn(page, 'patron');
  const links = (await panel.navigation()).locator('a[href^="/panel/"]');
  await tour.see('panel navigation', links);
  const titles = await links.allTextContents();
  expect(titles).toContain('Raporlar');
  await page.keyboard.press('Escape');

  for (const title of titles) {
    await panel.open(title);
    await tour.see(`panel: ${title}`, page.getByRole('heading', { level: 1 }));
    const add = page
      .getByRole('main')
      .getByRole('button', { name: / ekle$/, disabled: false })
      .first();
    if (await add.isVisible()) await tour.peek(`panel: ${title}, form`, add);
  }
  await page.goto(new URL('/panel/menu/aktar', page.url()).href);
  await tour.see('panel: menu import', page.getByRole('heading', { level: 1 }));
}
