import type { Page } from '@playwright/test';

import { tapButton } from './tapButtons';

/** Fills in and submits the open Add member form, whose default role is driver. */
export async function submitMemberForm(
  page: Page,
  fullName: string,
  email: string
): Promise<void> {
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Add and send email');
}
