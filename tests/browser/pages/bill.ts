import { expect, type Locator, type Page } from '@playwright/test';
import { startingWith } from './names';

type Units = Record<string, number>;

/** A bill and its keypad: two screens on a phone, and one on a tablet. */
export class BillPage {
  readonly page: Page;
  readonly amount: Locator;
  readonly approval: Locator;

  constructor(page: Page) {
    this.page = page;
    this.amount = page.getByRole('textbox', { name: /^(Alınan nakit|Çekilen tutar|Çek tutarı)$/ });
    this.approval = page.getByRole('dialog', { name: 'Müdür onayı' });
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A named amount, such as `Kalan ₺70,00`. */
  figure(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  async choose(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** From the keypad. With no amount, pays what is due. */
  async pay(method: string, amount?: string): Promise<void> {
    await this.choose(method);
    if (amount) await this.amount.fill(amount);
    await this.button('Ödemeyi onayla').click();
  }

  async giveChange(change: string): Promise<void> {
    await expect(this.page.getByRole('dialog').getByRole('group', { name: `Para üstü ${change}` })).toBeVisible();
    await this.button('Tamam').click();
  }

  async discount(percent: number): Promise<void> {
    await this.button('İndirim').click();
    await this.page.getByRole('textbox', { name: 'İndirim yüzdesi' }).fill(String(percent));
    await this.button('İndirimi uygula').click();
  }

  async approve(manager: string, pin: string): Promise<void> {
    await this.approval.getByRole('radio', { name: manager }).click();
    await this.approval.getByLabel('Müdür PIN’i').fill(pin);
    await this.button('Onayla').click();
  }

  async splitEqually(parts: number): Promise<void> {
    await this.button('Böl').click();
    for (let count = 2; count < parts; count++) await this.button('Kişi sayısı: artır').click();
    await this.button(`${parts} paya böl`).click();
  }

  async splitOff(units: Units): Promise<void> {
    await this.button('Böl').click();
    await this.choose('Ürüne göre');
    await this.pick(units);
    await this.button('Yeni adisyona ayır').click();
  }

  /** One unit of a line. */
  async giveAway(item: string): Promise<void> {
    await this.page.getByRole('button', { name: /^\d+×/ }).filter({ hasText: item }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'İkram' }).click();
    await this.button('İkram et').click();
  }

  async mergeInto(label: string): Promise<void> {
    await this.more('Adisyon birleştir');
    await this.page
      .getByRole('dialog')
      .getByRole('radio', { name: startingWith(`${label} `) })
      .click();
    await this.button(`${label} ile birleştir`).click();
  }

  async more(action: string): Promise<void> {
    await this.button('Diğer').click();
    await this.button(action).click();
  }

  private async pick(units: Units): Promise<void> {
    for (const [name, qty] of Object.entries(units)) await this.button(`${name}: artır`).click({ clickCount: qty });
  }
}
