import type { Page } from '@playwright/test';

import { setSignal } from '@/dev/browser/setSignal';
import { tapButton } from '@/dev/browser/tapButtons';

import {
  markNextStopArrived,
  saveOfflineStopEvents,
  saveRefusedStopEvents,
  waitForText,
} from '../routeSteps';
import type { ScreenshotScenario } from '../types';

async function openWaitingRecords(page: Page): Promise<void> {
  await saveOfflineStopEvents(page);
  await tapButton(page, /saved on this phone/);
}

async function openRefusedRecords(page: Page): Promise<void> {
  await saveRefusedStopEvents(page);
  await page.getByText('2 records need attention').tap();
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'waiting',
    replaceDocuments: markNextStopArrived,
    prepareScreen: openWaitingRecords,
  },
  {
    name: 'refused',
    replaceDocuments: markNextStopArrived,
    hasSmallVariant: true,
    prepareScreen: openRefusedRecords,
  },
  {
    name: 'discard',
    replaceDocuments: markNextStopArrived,
    async prepareScreen(page) {
      await openRefusedRecords(page);
      await tapButton(page, /^Discard .*complete/);
    },
  },
  {
    name: 'empty',
    replaceDocuments: markNextStopArrived,
    async prepareScreen(page) {
      await openWaitingRecords(page);
      await setSignal(page, true);
      await waitForText(page, 'All records sent');
    },
  },
];
