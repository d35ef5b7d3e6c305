import { expect, type Locator, type Page } from '@playwright/test';
import { signIn } from '../support/fixtures';
import { PanelPage } from './panel';

/** The panel's Menü page. */
export class MenuPage extends PanelPage {
  static async openAs(page: Page, url: string, username: string): Promise<MenuPage> {
    await page.goto(`${url}/panel/menu`);
    await signIn(page, username);
    await expect(page.getByRole('heading', { name: 'Menü', level: 1 })).toBeVisible();
    return new MenuPage(page);
  }

  price(name: string): Locator {
    return this.page.getByRole('textbox', { name: `Fiyat: ${name}`, exact: true });
  }

  field(label: string): Locator {
    return this.page.getByRole('dialog').getByLabel(label, { exact: true });
  }

  async edit(name: string): Promise<void> {
    await this.button(`Düzenle: ${name}`).click();
  }

  /** An entry of the page's own drop-down, or of a category's. */
  async choose(entry: string, category?: string): Promise<void> {
    await this.button(category ? `Kategori işlemleri: ${category}` : 'Diğer').click();
    await this.page.getByRole('menuitem', { name: entry }).click();
  }

  async submit(label = 'Kaydet'): Promise<void> {
    await this.button(label).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}
