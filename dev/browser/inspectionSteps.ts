import type { Page } from '@playwright/test';

import { tapButtons } from './tapButtons';

export const CART_ITEM_LABELS = [
  'Right cart',
  'Unloaded',
  'Cleaned',
  'Plugged in',
];
export const TRUCK_ITEM_LABELS = [
  'Tires',
  'Lights',
  'Fuel or charge',
  'Straps',
  'Ramp',
];

export async function tapCheckboxes(
  page: Page,
  names: string[]
): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name }).tap();
}

export async function recordVideo(page: Page): Promise<void> {
  await tapButtons(page, 'Record video');
  await page.getByRole('button', { name: 'Retake' }).waitFor();
}

export async function typeProblemNote(page: Page, note: string): Promise<void> {
  await tapButtons(page, 'Report a problem');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially(note);
}
