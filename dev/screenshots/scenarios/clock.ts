import type { Page } from '@playwright/test';

import { SCENARIO_NOW } from '@/dev/browser/openScenario';
import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import type { DocumentLists } from '@/domain/database/collections';
import { HOUR_MS } from '@/domain/time/durations';
import {
  SAMPLE_COMPANY_ID,
  SAMPLE_USER_IDS,
} from '@/lib/demo/sample/sampleIds';

import { addShiftExceptions } from '../addShiftExceptions';
import { buildLoadScenarios } from '../buildLoadScenarios';
import { goOffline } from '../routeSteps';
import type { ScreenshotScenario } from '../types';

async function openClock(
  page: Page,
  expectedText: string | RegExp = 'Truck checks'
): Promise<void> {
  await page.getByRole('tab', { name: 'Clock' }).tap();
  await page.getByText(expectedText).last().waitFor();
}

async function openShift(page: Page, name: RegExp): Promise<void> {
  await openClock(page);
  await page.getByRole('button', { name }).tap();
  await page.getByText('Path driven').waitFor();
}

function setOpenShiftHours(
  hours: number
): (sample: Required<DocumentLists>) => DocumentLists {
  const clock_in = new Date(
    Date.parse(SCENARIO_NOW) - hours * HOUR_MS
  ).toISOString();
  return ({ shifts }) => ({
    shifts: shifts.map((shift) =>
      shift.open ? { ...shift, clock_in } : shift
    ),
  });
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'clocked-in',
    hasSmallVariant: true,
    prepareScreen: (page) => openClock(page),
  },
  {
    name: 'clocked-out',
    async prepareScreen(page) {
      await openClock(page);
      await page.getByRole('button', { name: 'Clock Out' }).tap();
      await page.getByRole('button', { name: 'Clock In' }).waitFor();
    },
  },
  {
    name: 'empty',
    company: 'empty',
    prepareScreen: (page) => openClock(page, 'No shifts yet'),
  },
  ...buildLoadScenarios((page) => openClock(page, 'Time Clock')),
  {
    name: 'offline',
    async prepareScreen(page) {
      await goOffline(page);
      await openClock(page);
    },
  },
  {
    name: 'shift-missing',
    async prepareScreen(page) {
      await openScreen(page, 'ShiftDetail', { shiftId: 'unknown' });
      await page.getByText('Shift not found').waitFor();
    },
  },
  {
    name: 'exceptions',
    hasSmallVariant: true,
    replaceDocuments: addShiftExceptions,
    async prepareScreen(page) {
      await openClock(page);
      await page.getByText('Wednesday, July 7').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'explanation',
    user: 'idleDriver',
    hasSmallVariant: true,
    permissions: { location: 'undetermined' },
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Clock In' }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  ...(['denied', 'approximate', 'services_off', 'undetermined'] as const).map(
    (location): ScreenshotScenario => ({
      name: `location-${location.replace('_', '-')}`,
      permissions: { location },
      prepareScreen: (page) =>
        openClock(page, 'Location isn’t being recorded.'),
    })
  ),
  {
    name: 'other-phone',
    user: 'idleDriver',
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Clock In' }).tap();
      await page.getByText('Clocked in').waitFor();
      await page.evaluate(
        (owner) =>
          window.cartside.scenario?.server.database.runTransaction(
            async (transaction) =>
              transaction.set('shifts', {
                ...owner,
                id: 'other-shift',
                clock_in: new Date().toISOString(),
                clock_out: null,
              })
          ),
        { company_id: SAMPLE_COMPANY_ID, user_id: SAMPLE_USER_IDS.idleDriver }
      );
      await page.getByText('Use this phone').waitFor();
    },
  },
  {
    name: 'twelve-hours',
    replaceDocuments: setOpenShiftHours(12.2),
    prepareScreen: (page) => openClock(page),
  },
  {
    name: 'sixteen-hours',
    replaceDocuments: setOpenShiftHours(16.5),
    prepareScreen: (page) => openClock(page),
  },
  {
    name: 'draft-in-progress',
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Start Check In' }).tap();
      await page.getByRole('checkbox', { name: 'Right cart' }).tap();
      await page.getByRole('button', { name: 'Back', exact: true }).tap();
      await openClock(page);
      await page.getByRole('button', { name: 'Clock Out' }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'arrived',
    async prepareScreen(page) {
      await page.getByText('Clocked in').waitFor();

      await page.evaluate(() => window.cartside.driveToNextStop());
      await page
        .getByText(/Arrived/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'shift',
    hasSmallVariant: true,
    prepareScreen: (page) => openShift(page, /^Friday, July 9/),
  },
  {
    name: 'shift-open',
    prepareScreen: (page) => openShift(page, /hours today/),
  },
  {
    name: 'shift-flagged',
    replaceDocuments: addShiftExceptions,
    prepareScreen: (page) => openShift(page, /^Friday, July 9/),
  },
  {
    name: 'shift-untracked',
    replaceDocuments: addShiftExceptions,
    prepareScreen: (page) => openShift(page, /^Thursday, July 8/),
  },
  {
    name: 'shift-corrected',
    user: 'secondDriver',
    prepareScreen: (page) => openShift(page, /^Tuesday, July 6/),
  },
  {
    name: 'shift-offline',
    async prepareScreen(page) {
      await openClock(page);
      await setSignal(page, false);
      await openShift(page, /^Friday, July 9/);
    },
  },
];
