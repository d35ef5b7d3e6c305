import { expect, type Locator, type Page } from '@playwright/test';
import { startingWith } from './names';

export class KitchenPage {
  readonly page: Page;
  readonly totals: Locator;
  /** Every card's table, in the order shown. */
  readonly tables: Locator;

  constructor(page: Page) {
    this.page = page;
    this.totals = page.getByRole('group', { name: 'Hazırlanacak toplamlar' });
    this.tables = page.getByTestId('card-header').getByRole('heading');
  }

  /** From the station picker. The pass is `Tüm istasyonlar`. */
  async choose(station: string): Promise<void> {
    await this.page.getByRole('radio', { name: station, exact: true }).click();
    await expect(this.page.getByText(/^\d+ açık fiş$/)).toBeVisible();
  }

  /** Its name is `T1, 1. servis`, and at the pass `T1, 1. servis, Izgara`. Any beginning up to a comma will do. */
  card(name: string): Locator {
    return this.page.getByRole('group', { name: new RegExp(`${startingWith(name).source}(,|$)`) });
  }

  /** Its name is `2× Adana`, then any options and note, then its status. */
  line(card: string, item: string): Locator {
    return this.card(card).getByRole('button', { name: `× ${item}, ` });
  }

  async ready(card: string): Promise<void> {
    await this.card(card).getByRole('button', { name: 'Hepsi hazır' }).click();
    await expect(this.card(card)).toBeHidden();
  }
}
