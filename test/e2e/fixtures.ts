import { type Page, test as baseTest, expect } from '@playwright/test';

import {
  PHONE_CONTEXT_OPTIONS,
  disableHotReload,
  loadPreview,
} from '@/dev/browser/phoneContext';
import { TEST_PASSWORD } from '@/dev/logins';

interface Fixtures {
  /** Launches the app on a new phone, and signs in when given an `email`. */
  openPhone(email?: string): Promise<Page>;
}

export async function signIn(page: Page, email: string): Promise<void> {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
  await expect(passwordField).toBeHidden();
}

/** Fails a test during which a page throws an uncaught error. */
export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, provideFixture) {
    const pageErrors: Error[] = [];
    await provideFixture(async (email) => {
      const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
      await disableHotReload(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await loadPreview(page, '/');
      if (email) await signIn(page, email);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
