import type { Page } from '@playwright/test';

import {
  TRUCK_ITEM_LABELS,
  tapCheckboxes,
  typeProblemNote,
} from '@/dev/browser/inspectionSteps';
import { openScreen } from '@/dev/browser/openScreen';
import { tapButtons } from '@/dev/browser/tapButtons';

import { buildLoadScenarios } from '../buildLoadScenarios';
import type { ScreenshotScenario } from '../types';

async function openTruckCheck(page: Page): Promise<void> {
  await openScreen(page, 'TruckCheck', { kind: 'truck_eod' });
  await page
    .getByRole('heading', { name: 'Truck Check', exact: true })
    .waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'new', hasSmallVariant: true, prepareScreen: openTruckCheck },
  {
    name: 'truck-not-chosen',
    user: 'idleDriver',
    prepareScreen: openTruckCheck,
  },
  {
    name: 'truck-picker',
    async prepareScreen(page) {
      await openTruckCheck(page);
      await tapButtons(page, 'Change truck');
    },
  },
  {
    name: 'failed-item',
    async prepareScreen(page) {
      await openTruckCheck(page);
      await tapCheckboxes(page, TRUCK_ITEM_LABELS.slice(0, 4));
      await typeProblemNote(page, 'The ramp’s left hinge is bent.');
    },
  },
  { name: 'no-trucks', company: 'empty', prepareScreen: openTruckCheck },
  ...buildLoadScenarios(openTruckCheck),
];
