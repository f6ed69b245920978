import type { Page } from '@playwright/test';

import { openScreen } from '@/dev/browser/openScreen';
import { pickTime } from '@/dev/browser/pickDateTime';
import { setSignal } from '@/dev/browser/setSignal';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';

import { addShiftExceptions } from '../addShiftExceptions';
import { buildLoadScenarios } from '../buildLoadScenarios';
import { buildScreenLoadScenarios } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

const SHIFT_STEPS = [/Marcus Reed/, /^Friday, July 9/];
const CORRECTION_STEPS = [...SHIFT_STEPS, /Correct times/];

/** Opens Timesheets, then taps the button with each of `buttonNames`. */
async function openTimesheets(
  page: Page,
  buttonNames: RegExp[] = []
): Promise<void> {
  await page.getByRole('tab', { name: 'Team' }).tap();
  await page.getByRole('button', { name: /Timesheets/ }).tap();
  await page.getByRole('button', { name: 'Previous week' }).waitFor();
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).tap();
  }
}

const ownerScenarios: ScreenshotScenario[] = [
  { name: 'week', prepareScreen: (page) => openTimesheets(page) },
  {
    name: 'exceptions',
    hasSmallVariant: true,
    replaceDocuments: addShiftExceptions,
    prepareScreen: (page) => openTimesheets(page),
  },
  {
    name: 'empty',
    replaceDocuments: () => ({ shifts: [] }),
    prepareScreen: (page) => openTimesheets(page),
  },
  {
    name: 'offline',
    async prepareScreen(page) {
      await openTimesheets(page);
      await page.getByText('Export CSV').waitFor();
      await setSignal(page, false);
    },
  },
  {
    name: 'driver',
    hasSmallVariant: true,
    replaceDocuments: addShiftExceptions,
    prepareScreen: (page) => openTimesheets(page, [/Marcus Reed/]),
  },
  {
    name: 'shift',
    replaceDocuments: addShiftExceptions,
    prepareScreen: (page) => openTimesheets(page, SHIFT_STEPS),
  },
  {
    name: 'correction',
    hasSmallVariant: true,
    prepareScreen: (page) => openTimesheets(page, CORRECTION_STEPS),
  },
  {
    name: 'correction-no-reason',
    hasSmallVariant: true,
    prepareScreen: (page) =>
      openTimesheets(page, [...CORRECTION_STEPS, /Save correction/]),
  },
  {
    name: 'correction-errors',
    async prepareScreen(page) {
      await openTimesheets(page, [...CORRECTION_STEPS, /Save correction/]);
      await pickTime(page, /^Clock out,/, '06:00');
    },
  },
  ...buildLoadScenarios((page) => openScreen(page, 'Timesheets')),
  ...buildScreenLoadScenarios('driver', 'DriverTimesheet', {
    userId: SAMPLE_USER_IDS.driver,
  }),
  {
    name: 'driver-empty',
    replaceDocuments: () => ({ shifts: [] }),
    prepareScreen: (page) =>
      openScreen(page, 'DriverTimesheet', { userId: SAMPLE_USER_IDS.driver }),
  },
  ...buildScreenLoadScenarios('correction', 'ShiftCorrection', {
    shiftId: 'unknown',
  }),
];

export const scenarios = ownerScenarios.map((scenario): ScreenshotScenario => ({
  ...scenario,
  user: 'owner',
}));
