import { expect, type Locator } from '@playwright/test';
import { PanelPage } from './panel';

/** The set-up guide, and the Masalar page that shares its second step. */
export class GuidePage extends PanelPage {
  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true });
  }

  heading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  /** Presses the open dialog's button. */
  async press(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async submit(name = 'Kaydet'): Promise<void> {
    await this.press(name);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async addArea(name: string, lastNumber: number): Promise<void> {
    await this.button('Bölge ekle').click();
    await this.fill({ 'Bölge adı': name, 'Son numara': String(lastNumber) });
    await this.submit('Bölge ekle');
  }

  async addStaff(name: string, role: string, password: string): Promise<void> {
    await this.button('Personel ekle').click();
    await this.fill({ 'Ad soyad': name, Şifre: password });
    await this.field('Görev').selectOption({ label: role });
    await this.submit();
  }

  async next(): Promise<void> {
    await this.page.getByRole('link', { name: 'Devam', exact: true }).click();
  }
}
