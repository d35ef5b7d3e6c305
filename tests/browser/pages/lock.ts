import { expect, type Page } from '@playwright/test';

/** Hands a shared device over, from the floor or the till. */
export async function switchByPin(page: Page, name: string, pin: string): Promise<void> {
  await page.getByRole('button', { name: 'Kullanıcı değiştir' }).click();
  await page.getByRole('button', { name }).click();
  const pad = page.getByRole('dialog', { name });
  for (const key of [...pin, 'Aç']) await pad.getByRole('button', { name: key, exact: true }).click();
  await expect(page.getByText(`Merkez · ${name}`)).toBeVisible();
}
