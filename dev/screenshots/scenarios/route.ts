import type { Page } from '@playwright/test';

import { SCENARIO_NOW } from '@/dev/browser/openScenario';
import { setSignal } from '@/dev/browser/setSignal';
import { swipeLeft } from '@/dev/browser/swipeLeft';
import { tapButton } from '@/dev/browser/tapButtons';
import { setPageTime } from '@/dev/preview/setPageTime';
import { createBlankDraft } from '@/domain/inspections/drafts';
import type { Stop } from '@/domain/stops/types';
import { SAMPLE_USER_IDS, getSampleCartId } from '@/lib/demo/sample/sampleIds';

import { buildLoadScenarios } from '../buildLoadScenarios';
import {
  NEXT_STOP_ID,
  PICKUP_STOP_ID,
  changeStops,
  goOffline,
  markNextStopArrived,
  saveOfflineStopEvents,
  saveRefusedStopEvents,
  waitForText,
} from '../routeSteps';
import type { ScreenshotScenario } from '../types';

const NEXT_MORNING = '2027-07-11T11:05:00.000Z';

const EXCEPTION_FIELDS: Record<string, Partial<Stop>> = {
  [NEXT_STOP_ID]: { window_start: '08:30', window_end: '09:30' },
  [PICKUP_STOP_ID]: {
    date: '2027-07-09',
    cart_id: getSampleCartId(42),
    blocked_reason: 'no_access',
  },
};

const DRAFT = createBlankDraft('draft-1', {
  kind: 'checkout',
  stop_id: PICKUP_STOP_ID,
  booking_id: 'sample-88-heron-point-drive',
  cart_id: getSampleCartId(17),
  truck_id: null,
});

const completeTodayStops = changeStops(
  (stop) =>
    stop.date === '2027-07-10' && {
      status: 'done',
      completed_at: stop.completed_at ?? SCENARIO_NOW,
    }
);

function showOpenStops(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /^Open/ }).tap();
}

async function stayOfflineOvernight(page: Page): Promise<void> {
  await goOffline(page);
  await page.evaluate(setPageTime, NEXT_MORNING);
  // A change of device status makes the app read the clock.
  await setSignal(page, false);
  await waitForText(page, 'Last updated');
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'filled',
    hasSmallVariant: true,
    prepareScreen: (page) => waitForText(page, 'Start Check In'),
  },
  {
    name: 'morning-check',
    hasSmallVariant: true,
    replaceDocuments: (sample) => ({
      ...changeStops(
        (stop) =>
          stop.date === '2027-07-10' &&
          stop.driver_id !== null && { status: 'assigned' }
      )(sample),
      inspections: [],
    }),
    prepareScreen: (page) => waitForText(page, 'Morning truck check'),
  },
  {
    name: 'end-of-day-check',
    replaceDocuments: completeTodayStops,
    prepareScreen: (page) => waitForText(page, 'End-of-day truck check'),
  },
  {
    name: 'clock-out',
    replaceDocuments: completeTodayStops,
    prepareScreen: (page) => tapButton(page, 'Not now'),
  },
  {
    name: 'done-stops',
    replaceDocuments: (sample) => ({
      ...completeTodayStops(sample),
      trucks: [],
      shifts: [],
    }),
    prepareScreen: (page) => tapButton(page, /^Done ·/),
  },
  {
    name: 'overdue',
    replaceDocuments: changeStops((stop) => EXCEPTION_FIELDS[stop.id]),
    prepareScreen: (page) => waitForText(page, 'Cart not picked up yet'),
  },
  {
    name: 'draft',
    storedValues: {
      [`users/${SAMPLE_USER_IDS.driver}`]: { [`drafts/${DRAFT.id}`]: DRAFT },
    },
    prepareScreen: (page) => waitForText(page, 'Resume'),
  },
  {
    name: 'swipe-to-give-back',
    prepareScreen: (page) =>
      swipeLeft(page.getByRole('button', { name: /Heron Point/ })),
  },
  {
    name: 'swipe-to-take',
    user: 'idleDriver',
    async prepareScreen(page) {
      await showOpenStops(page);
      await swipeLeft(page.getByRole('button', { name: /Pelican Way/ }));
    },
  },
  {
    name: 'open-stops',
    user: 'idleDriver',
    hasSmallVariant: true,
    prepareScreen: showOpenStops,
  },
  { name: 'no-open-stops', company: 'empty', prepareScreen: showOpenStops },
  {
    name: 'empty',
    user: 'idleDriver',
    prepareScreen: (page) => waitForText(page, 'No stops today'),
  },
  {
    name: 'offline',
    replaceDocuments: markNextStopArrived,
    prepareScreen: saveOfflineStopEvents,
  },
  {
    name: 'needs-attention',
    replaceDocuments: markNextStopArrived,
    prepareScreen: saveRefusedStopEvents,
  },
  {
    name: 'stale',
    user: 'idleDriver',
    replaceDocuments: changeStops(
      (stop) =>
        stop.date === '2027-07-11' && {
          status: 'assigned',
          driver_id: SAMPLE_USER_IDS.idleDriver,
        }
    ),
    prepareScreen: stayOfflineOvernight,
  },
  {
    name: 'stale-empty',
    user: 'idleDriver',
    prepareScreen: stayOfflineOvernight,
  },
  ...buildLoadScenarios((page) =>
    page.getByRole('heading', { name: 'Route' }).waitFor()
  ),
];
