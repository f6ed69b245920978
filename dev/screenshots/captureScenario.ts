import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { openScenario } from '@/dev/browser/openScenario';
import { PHONE_CONTEXT_OPTIONS } from '@/dev/browser/phoneContext';
import { ROOT_DIRECTORY } from '@/dev/cli/paths';

import type { ScreenshotScenario } from './types';

const ACTION_TIMEOUT_MS = 20_000;
/** Covers list layout and the transitions that ignore reduced motion. */
const SETTLE_DELAY_MS = 400;

const REGULAR_VARIANT = {
  viewport: PHONE_CONTEXT_OPTIONS.viewport,
  hasLongNames: false,
  schemesBySuffix: { light: 'light', dark: 'dark' },
} as const;
const SMALL_VARIANT = {
  viewport: { width: 320, height: 568 },
  hasLongNames: true,
  schemesBySuffix: { small: 'light' },
} as const;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`),
  });
}

/**
 * Writes `screenshots/<scenario.name>-<light|dark|small>.png`. Throws when a
 * step fails or the page throws, after writing `<scenario.name>-failed.png`.
 */
export async function captureScenario(
  browser: Browser,
  previewUrl: string,
  scenario: ScreenshotScenario
): Promise<void> {
  const variants = scenario.hasSmallVariant
    ? [REGULAR_VARIANT, SMALL_VARIANT]
    : [REGULAR_VARIANT];
  for (const { viewport, hasLongNames, schemesBySuffix } of variants) {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      viewport,
      deviceScaleFactor: 2,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('console', (message) => {
      if (message.type() !== 'error') return;
      console.warn(`${scenario.name} logged: ${message.text().slice(0, 400)}`);
    });
    try {
      await openScenario(page, previewUrl, { hasLongNames, ...scenario });
      await scenario.prepareScreen(page);
      for (const [suffix, colorScheme] of Object.entries(schemesBySuffix)) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `${scenario.name}-${suffix}`);
      }
      const [pageError] = await page.pageErrors();
      if (pageError) throw pageError;
    } catch (error) {
      await saveScreenshot(page, `${scenario.name}-failed`);
      const [pageError] = await page.pageErrors();
      throw pageError ?? error;
    } finally {
      await page.close();
    }
  }
}
