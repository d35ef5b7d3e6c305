import type { Locator, Page } from '@playwright/test';
import { startingWith } from './names';

interface Choices {
  options?: string[];
  qty?: number;
  note?: string;
  course?: number;
  hold?: boolean;
}

/** The menu: a screen of its own on a phone, and a pane of the table on a tablet. */
export class OrderEntryPage {
  readonly page: Page;
  readonly search: Locator;

  constructor(page: Page) {
    this.page = page;
    this.search = page.getByRole('textbox', { name: 'Ürün ara' });
  }

  tile(name: string): Locator {
    return this.page.getByRole('button', { name: startingWith(`${name}, `) });
  }

  /** Items that have no required option, from any category. */
  async add(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.search.fill(name);
      await this.tile(name).click();
    }
  }

  async addWith(name: string, { options = [], qty = 1, note, course, hold }: Choices): Promise<void> {
    await this.search.fill(name);
    await this.page.getByRole('button', { name: `Alerjenler ve seçenekler: ${name}`, exact: true }).click();
    const sheet = this.page.getByRole('dialog', { name });
    for (const option of options) await sheet.getByLabel(startingWith(option)).first().click();
    for (let count = 1; count < qty; count++) await sheet.getByRole('button', { name: 'Adet: artır' }).click();
    if (note) await sheet.getByRole('textbox', { name: 'Not' }).fill(note);
    if (course) await sheet.getByRole('radio', { name: `${course}.`, exact: true }).click();
    if (hold !== undefined) await sheet.getByRole('checkbox', { name: 'Marş verilene kadar beklet' }).setChecked(hold);
    await sheet.getByRole('button', { name: 'Sepete ekle' }).click();
  }
}
