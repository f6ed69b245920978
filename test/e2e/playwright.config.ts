import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '@/dev/browser/launchBrowser';
import { PREVIEW_URL } from '@/dev/config/servers';

export default defineConfig({
  outputDir: '../../test-results',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  // The emulators and one browser already occupy two cores.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? PREVIEW_URL,
    actionTimeout: 45_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
