import { stripVTControlCharacters } from 'node:util';

import type {
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';

import { ScriptError } from '@/dev/cli/runScript';
import { SAMPLE_COMPANY } from '@/lib/demo/sample/sampleTeam';

/** The first load from Metro builds the bundle. */
const LOAD_TIMEOUT_MS = 180_000;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: SAMPLE_COMPANY.timezone,
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

/** Keeps Metro from reloading the pages of `context` when a file changes. */
export async function disableHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

/** Loads the preview, and throws its bundling or launch error if it has one. */
export async function loadPreview(page: Page, url: string): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: LOAD_TIMEOUT_MS }
    ),
    page.goto(url, { timeout: LOAD_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    // Chromium discards the body of a script that failed to load.
    const errorResponse = await page.request.get(bundleResponse.url());
    const { message } = await errorResponse.json();
    throw new ScriptError(
      `Metro could not bundle the preview:\n${stripVTControlCharacters(message)}`
    );
  }
  try {
    await page.locator('.phone').waitFor();
  } catch (timeoutError) {
    throw (await page.pageErrors()).at(-1) ?? timeoutError;
  }
}
