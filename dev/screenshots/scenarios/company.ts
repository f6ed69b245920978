import type { Page } from '@playwright/test';

import { openScreen } from '@/dev/browser/openScreen';
import { tapButtons } from '@/dev/browser/tapButtons';

import type { ScreenshotScenario } from '../types';

const OWNER_TABS = ['Bookings', 'Dispatch', 'Rentals', 'Fleet', 'Team'];

function openCompanySettings(page: Page): Promise<void> {
  return openScreen(page, 'CompanySettings');
}

async function openTimeZones(page: Page): Promise<void> {
  await openCompanySettings(page);
  await tapButtons(page, 'Time zone');
}

const ownerScenarios: ScreenshotScenario[] = [
  {
    name: 'settings',
    hasSmallVariant: true,
    prepareScreen: openCompanySettings,
  },
  {
    name: 'settings-notices',
    replaceDocuments: ({ companies }) => ({
      companies: companies.map((company) => ({
        ...company,
        yard_lat: null,
        yard_lng: null,
      })),
    }),
    async prepareScreen(page) {
      await openTimeZones(page);
      await page.getByRole('radio', { name: /Texas/ }).tap();
    },
  },
  { name: 'time-zones', hasSmallVariant: true, prepareScreen: openTimeZones },
  {
    name: 'time-zones-no-results',
    async prepareScreen(page) {
      await openTimeZones(page);
      await page.getByPlaceholder('Search time zones').fill('Sydney');
    },
  },
  ...OWNER_TABS.map((name): ScreenshotScenario => ({
    name: `setup-${name.toLowerCase()}`,
    company: 'empty',
    hasSmallVariant: name === 'Bookings',
    prepareScreen: (page) => page.getByRole('tab', { name }).tap(),
  })),
  {
    name: 'setup-in-progress',
    company: 'empty',
    replaceDocuments: ({ carts, trucks }) => ({ carts, trucks }),
    prepareScreen: (page) => page.getByText('2 of 4 done').waitFor(),
  },
  {
    name: 'settings-denied',
    user: 'office',
    prepareScreen: openCompanySettings,
  },
];

export const scenarios = ownerScenarios.map((scenario): ScreenshotScenario => ({
  user: 'owner',
  ...scenario,
}));
