import { expect, type Page } from '@playwright/test';

export class PanelPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** The list of pages: a rail on a laptop, and behind a button on a phone. */
  async navigation() {
    const { page } = this;
    await expect(page.getByRole('banner')).toBeVisible();
    const opener = page.getByRole('button', { name: 'Sayfalar' });
    if (await opener.isVisible()) await opener.click();
    return page.getByRole('navigation', { name: 'Sayfalar' });
  }

  async open(name) {
    await (await this.navigation()).getByRole('link', { name, exact: true }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
    await expect(this.page).toHaveTitle(`${name} · Garson POS`);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  dialog(name) {
    return this.page.getByRole('dialog', { name });
  }
}
