import { expect, type Locator, type Page } from '@playwright/test';
import { startingWith } from './names';
import { OrderEntryPage } from './order-entry';

export class TablePage {
  readonly page: Page;
  readonly sheet: Locator;

  constructor(page: Page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Only what is on this screen: those beneath it stay in the document. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A line that the kitchen has, with its quantity, options, amount and status as its text. */
  line(name: string): Locator {
    return this.page.getByRole('button', { name: /^\d+×/ }).filter({ has: this.page.getByText(name, { exact: true }) });
  }

  /** A best seller on a phone, or an item of the menu's open page on a tablet. */
  item(name: string): Locator {
    return new OrderEntryPage(this.page).tile(name);
  }

  /** Opens the menu, unless it is already beside the table. */
  async menu(): Promise<OrderEntryPage> {
    const menu = new OrderEntryPage(this.page);
    await expect(menu.search.or(this.button('Sipariş ekle'))).toBeVisible();
    if (await this.button('Sipariş ekle').isVisible()) await this.button('Sipariş ekle').click();
    return menu;
  }

  /** From the table or its menu. It returns once the order has left the cart, whether sent or queued. */
  async send(): Promise<void> {
    await this.button('Gönder').click();
    await expect(this.button('Masa işlemleri')).toBeVisible();
    await expect(this.page.getByRole('heading', { name: 'Sepet, henüz gönderilmedi' })).toBeHidden();
  }

  async back(): Promise<void> {
    await this.button('Geri').click();
  }

  /** A row of the table's actions, such as `Masa taşı`. */
  async act(name: string): Promise<void> {
    await this.button('Masa işlemleri').click();
    await this.sheet.getByRole('button', { name }).click();
  }

  async moveTo(label: string): Promise<void> {
    await this.act('Masa taşı');
    await this.confirmTable(label);
  }

  async joinWith(label: string): Promise<void> {
    await this.act('Masa birleştir');
    await this.confirmTable(label);
  }

  /** Units by item name. */
  async moveLines(units: Record<string, number>, label: string): Promise<void> {
    await this.act('Ürün taşı');
    for (const [name, qty] of Object.entries(units)) {
      await this.sheet.getByRole('button', { name: `${name}: artır` }).click({ clickCount: qty });
    }
    await this.button('Masa seç').click();
    await this.confirmTable(label);
  }

  async fire(course: number): Promise<void> {
    await this.button(`Marş: ${course}. servis`).click();
  }

  private async confirmTable(label: string): Promise<void> {
    const occupied = this.sheet.getByRole('radio', { name: startingWith(`${label}, ₺`) });
    await this.sheet.getByRole('radio', { name: label, exact: true }).or(occupied).click();
    await this.sheet.getByRole('button', { name: startingWith(`${label} `) }).click();
    await expect(this.sheet).toBeHidden();
  }
}
