import { expect, type Locator, type Page } from '@playwright/test';
import { BillPage } from './bill';
import { startingWith } from './names';

/** The Kasa tab. */
export class TillPage {
  readonly page: Page;
  readonly sheet: Locator;

  constructor(page: Page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async open(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Kasa' }).click();
  }

  async openShift(float: string): Promise<void> {
    await this.button('Vardiya aç').click();
    await this.sheet.getByRole('textbox', { name: 'Açılış nakdi' }).fill(float);
    await this.button('Vardiyayı aç').click();
    await expect(this.sheet).toBeHidden();
  }

  /** One's own, or a colleague's by name. The result stays up until `Tamam`. */
  async closeShift(counted: string, colleague?: string): Promise<void> {
    await this.button(colleague ? `Vardiya kapat: ${colleague}` : 'Vardiya kapat').click();
    await this.sheet.getByRole('textbox', { name: 'Sayılan nakit' }).fill(counted);
    await this.button('Vardiyayı kapat').click();
  }

  /** From the list of closed bills. */
  async findBill(label: string): Promise<BillPage> {
    await this.page.getByRole('textbox', { name: 'Masa, numara ya da tutar ara' }).fill(label);
    await this.page.getByRole('button', { name: startingWith(`${label} Adisyon`) }).click();
    return new BillPage(this.page);
  }
}
