import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time/durations';

import type { ScreenshotScenario } from './types';

/** Returns the loading, error and never-synced states of the screen that `openScreen` opens. */
export function buildLoadScenarios(
  openScreen: (page: Page) => Promise<unknown>
): ScreenshotScenario[] {
  return [
    { name: 'loading', fault: 'stalled', prepareScreen: openScreen },
    {
      name: 'error',
      fault: 'stalled',
      hasFakeTimers: true,
      async prepareScreen(page) {
        await openScreen(page);
        await page
          .getByRole('progressbar', { name: 'Loading' })
          .first()
          .waitFor();
        await page.clock.fastForward(MINUTE_MS);
        await page.getByRole('button', { name: 'Retry' }).waitFor();
      },
    },
    { name: 'never-synced', isConnected: false, prepareScreen: openScreen },
  ];
}
