import { expect, type Locator, type Page } from '@playwright/test';

/** Walks through screens, and calls `look` on each once it is drawn. */
export class Tour {
  readonly page: Page;
  readonly sheet: Locator;
  private readonly look: (name: string) => Promise<void>;

  constructor(page: Page, look: (name: string) => Promise<void>) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
    this.look = look;
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async tap(...targets: (string | RegExp | Locator)[]): Promise<void> {
    for (const target of targets) {
      await (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).click();
    }
  }

  /** `sign` is something that shows only once the screen has its data. */
  async see(name: string, sign: string | RegExp | Locator): Promise<void> {
    const shown = typeof sign === 'string' || sign instanceof RegExp ? this.page.getByText(sign) : sign;
    await expect(shown.filter({ visible: true }).first(), name).toBeVisible();
    await this.look(name);
  }

  /** Opens a sheet by some taps, looks at it, and closes it. */
  async peek(name: string, ...taps: (string | RegExp | Locator)[]): Promise<void> {
    await this.tap(...taps);
    await this.see(name, this.sheet);
    await this.tap('Kapat');
  }
}
