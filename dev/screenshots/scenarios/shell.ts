import type { Page } from '@playwright/test';

import type { ScreenshotScenario } from '../types';

async function openDemo(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Try the demo' }).tap();
  await page.getByRole('tab', { name: 'Route' }).waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'demo-driver',
    user: null,
    hasSmallVariant: true,
    prepareScreen: openDemo,
  },
  {
    name: 'demo-owner',
    user: null,
    hasSmallVariant: true,
    async prepareScreen(page) {
      await openDemo(page);
      await page.getByRole('button', { name: 'View as owner' }).tap();
      await page.getByRole('tab', { name: 'Bookings' }).waitFor();
    },
  },
  {
    name: 'crash',
    beforeLaunch: ({ services }) => {
      services.views.FleetMap = () => {
        throw new Error('simulated render error');
      };
    },
    async prepareScreen(page) {
      await page.getByRole('tab', { name: 'Fleet' }).tap();
      await page.getByText('Something went wrong').waitFor();
    },
  },
  {
    name: 'storage-error',
    user: null,
    hasSmallVariant: true,
    async prepareScreen(page) {
      await page.getByLabel('Email').waitFor();
      await page.evaluate(() =>
        window.cartside.sessionManager.store.setState(
          { status: 'storage_error' },
          true
        )
      );
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
