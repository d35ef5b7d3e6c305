import { expect, type Locator, type Page } from '@playwright/test';
import { startingWith } from './names';

/** The menu on a guest's own phone. */
export class GuestPage {
  readonly page: Page;
  readonly sheet: Locator;
  /** Each order in the open sheet of orders, newest first, with its stage, reason and lines as its text. */
  readonly orders: Locator;
  /** At the foot of the menu. Its text ends in the newest order's stage. */
  readonly latest: Locator;

  constructor(page: Page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
    this.orders = this.sheet.getByRole('article');
    this.latest = this.button('Siparişleriniz');
  }

  /** By the beginning of its name: `Garson çağır`, `Su iste`, `Hesap iste`, `Siparişi gönder`. */
  button(name: string): Locator {
    return this.page.getByRole('button', { name: startingWith(name) });
  }

  /** A row of the menu. Tapping it opens the item. */
  item(name: string): Locator {
    return this.page.getByRole('listitem').getByRole('button', { name: startingWith(`${name} `) });
  }

  /** One of each plain item. */
  async add(...items: string[]): Promise<void> {
    for (const name of items) await this.button(`Ekle: ${name}`).click();
  }

  async openCart(): Promise<void> {
    await this.button('Sepet (').click();
  }

  /** From the open cart. It leaves the sheet of orders open. */
  async send(): Promise<void> {
    await this.button('Siparişi gönder').click();
    await expect(this.sheet).toHaveAccessibleName('Siparişleriniz');
  }

  /** Sends one of each plain item, and comes back to the menu. */
  async order(...items: string[]): Promise<void> {
    await this.add(...items);
    await this.openCart();
    await this.send();
    await this.button('Menüye dön').click();
  }
}
