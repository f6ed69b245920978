import type { Page } from '@playwright/test';

/** Taps one button. A string `name` matches the whole accessible name. */
export async function tapButton(
  page: Page,
  name: string | RegExp
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Taps each button in turn. A name matches as a substring. */
export async function tapButtons(
  page: Page,
  ...names: string[]
): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).tap();
}
