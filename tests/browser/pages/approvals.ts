import { expect, type Locator, type Page } from '@playwright/test';

/** Guests' orders and requests, on the Onaylar and Çağrılar tabs or on their table's screen. */
export class ApprovalsPage {
  readonly page: Page;
  readonly sheet: Locator;

  constructor(page: Page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
  }

  /** A table's oldest pending order. */
  order(label: string): Locator {
    return this.page.getByRole('group', { name: `${label}, onay bekleyen sipariş`, exact: true }).first();
  }

  async approve(label: string): Promise<void> {
    await this.order(label).getByRole('button', { name: 'Onayla' }).click();
  }

  async reject(label: string, reason: string): Promise<void> {
    await this.order(label).getByRole('button', { name: 'Reddet' }).click();
    await this.sheet.getByRole('radio', { name: reason }).click();
    await this.sheet.getByRole('button', { name: 'Siparişi reddet' }).click();
    await expect(this.sheet).toBeHidden();
  }

  async handle(label: string, request: 'Garson' | 'Su' | 'Hesap'): Promise<void> {
    await this.page.getByRole('button', { name: `İlgilenildi: ${label}, ${request}` }).click();
  }
}
