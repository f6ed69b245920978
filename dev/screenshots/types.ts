import type { Page } from '@playwright/test';

import type { ScenarioOptions } from '@/dev/browser/openScenario';

export interface ScreenshotScenario extends ScenarioOptions {
  name: string;
  /** Navigates to the screen, and waits until it shows the intended state. */
  prepareScreen(page: Page): Promise<unknown>;
  /** Adds a screenshot at 320×568 with very long names. */
  hasSmallVariant?: boolean;
}

/** The exports of a file in `scenarios/`. */
export interface ScenarioModule {
  scenarios: ScreenshotScenario[];
}
