import type { Locator, Page } from '@playwright/test';
import { startingWith } from './names';
import { TablePage } from './table';

export class FloorPage {
  readonly page: Page;
  readonly heading: Locator;

  constructor(page: Page) {
    this.page = page;
    this.heading = page.getByRole('heading', { name: 'Masalar' });
  }

  /** Its accessible name says all that it shows: `T1, Dolu, ₺100,00, 3 dk, Ayşe, 1 onay bekliyor, 2 ürün hazır`. */
  tile(label: string): Locator {
    return this.page.getByRole('button', { name: startingWith(`${label}, `) });
  }

  tab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  async open(label: string): Promise<TablePage> {
    await this.tile(label).click();
    return new TablePage(this.page);
  }

  /** `Tümü`, `Masalarım` or an area. */
  async filter(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async startTakeaway(name: string): Promise<TablePage> {
    await this.page.getByRole('button', { name: 'Yeni gel-al' }).click();
    await this.page.getByLabel('Müşterinin adı').fill(name);
    await this.page.getByRole('button', { name: 'Siparişe geç' }).click();
    return new TablePage(this.page);
  }

  /** Sends one of each plain item to a table, and comes back. */
  async order(label: string, ...items: string[]): Promise<void> {
    const table = await this.open(label);
    const menu = await table.menu();
    await menu.add(...items);
    await table.send();
    await table.back();
  }
}
