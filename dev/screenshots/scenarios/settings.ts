import type { Page } from '@playwright/test';

import { markNextStopArrived, saveRefusedStopEvents } from '../routeSteps';
import type { ScreenshotScenario } from '../types';

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).tap();
  await page.getByText('Appearance').waitFor();
}

async function openSignOutDialog(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'driver', hasSmallVariant: true, prepareScreen: openSettings },
  { name: 'owner', user: 'owner', prepareScreen: openSettings },
  {
    name: 'refused-record',
    replaceDocuments: markNextStopArrived,
    async prepareScreen(page) {
      await saveRefusedStopEvents(page);
      await openSettings(page);
    },
  },
  { name: 'sign-out', user: 'owner', prepareScreen: openSignOutDialog },
  { name: 'sign-out-clocked-in', prepareScreen: openSignOutDialog },
  {
    name: 'sign-out-pending-videos',
    hasSmallVariant: true,
    replaceDocuments: (sample) => ({
      shifts: [],
      videos: sample.videos.map((video) => ({
        ...video,
        state: 'queued',
        local_uri: 'pending.mp4',
      })),
    }),
    beforeLaunch: async ({ services }) => {
      const { createVideoStore, getSampleVideoUri, videoFiles } = services;
      await videoFiles.importFile(await getSampleVideoUri(), 'pending.mp4');
      services.createVideoStore = (backend) => ({
        ...createVideoStore(backend),
        upload: () => new Promise(() => {}),
      });
    },
    prepareScreen: openSignOutDialog,
  },
];
