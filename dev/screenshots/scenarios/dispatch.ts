import type { Page } from '@playwright/test';

import { tapCheckboxes } from '@/dev/browser/inspectionSteps';
import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButtons } from '@/dev/browser/tapButtons';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';

import { addDispatchExceptions, unassignStops } from '../addDispatchExceptions';
import { buildLoadScenarios } from '../buildLoadScenarios';
import { buildScreenLoadScenarios, tapTabs } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

function waitForTiles(page: Page): Promise<void> {
  return page.getByText('Video pending').waitFor();
}

async function openAssignSheet(page: Page): Promise<void> {
  await tapButtons(page, 'Select all, Oak Island', 'Assign 2');
}

function openRoute(
  page: Page,
  userId: string = SAMPLE_USER_IDS.driver
): Promise<void> {
  return openScreen(page, 'DriverRoute', { userId, date: '2027-07-10' });
}

async function chooseDay(page: Page, name: string): Promise<void> {
  await tapButtons(page, 'Change day');
  await page.getByRole('radio', { name }).tap();
}

const officeScenarios: ScreenshotScenario[] = [
  {
    name: 'today',
    hasSmallVariant: true,
    prepareScreen: (page) => tapCheckboxes(page, ['19 Pelican Way']),
  },
  {
    name: 'exceptions',
    replaceDocuments: addDispatchExceptions,
    prepareScreen: waitForTiles,
  },
  {
    name: 'drivers',
    hasSmallVariant: true,
    replaceDocuments: (sample) =>
      addDispatchExceptions({
        ...sample,
        stops: sample.stops.filter((stop) => stop.status !== 'open'),
      }),
    prepareScreen: waitForTiles,
  },
  {
    name: 'scrolled',
    replaceDocuments: unassignStops,
    async prepareScreen(page) {
      await tapButtons(
        page,
        'Select all, Holden Beach',
        'Select all, Oak Island'
      );
      await page
        .getByText('Oak Island · ')
        .evaluate((element) => element.scrollIntoView());
    },
  },
  { name: 'assign', hasSmallVariant: true, prepareScreen: openAssignSheet },
  {
    name: 'assign-offline',
    async prepareScreen(page) {
      await openAssignSheet(page);
      await setSignal(page, false);
      await tapButtons(page, 'Sam Ortiz');
    },
  },
  {
    name: 'assign-no-drivers',
    replaceDocuments: ({ users }) => ({
      users: users.filter((user) => user.role !== 'driver'),
    }),
    prepareScreen: openAssignSheet,
  },
  {
    name: 'choose-day',
    prepareScreen: (page) => tapButtons(page, 'Change day'),
  },
  {
    name: 'other-day',
    hasSmallVariant: true,
    prepareScreen: (page) => chooseDay(page, 'Jul 15'),
  },
  {
    name: 'empty',
    replaceDocuments: () => ({ stops: [], alerts: [] }),
    prepareScreen: waitForTiles,
  },
  {
    name: 'offline',
    async prepareScreen(page) {
      await waitForTiles(page);
      await setSignal(page, false);
    },
  },
  {
    name: 'other-day-offline',
    async prepareScreen(page) {
      await waitForTiles(page);
      await setSignal(page, false);
      await chooseDay(page, 'Jul 15');
    },
  },
  {
    name: 'open-list',
    prepareScreen: (page) =>
      tapButtons(page, '3 Open', 'Select all, Southport'),
  },
  {
    name: 'late-list',
    hasSmallVariant: true,
    replaceDocuments: addDispatchExceptions,
    prepareScreen: (page) => tapButtons(page, '3 Late'),
  },
  {
    name: 'late-list-empty',
    prepareScreen: (page) => tapButtons(page, '0 Late'),
  },
  {
    name: 'video-list',
    hasSmallVariant: true,
    replaceDocuments: addDispatchExceptions,
    prepareScreen: (page) => tapButtons(page, 'Video pending'),
  },
  {
    name: 'route',
    hasSmallVariant: true,
    replaceDocuments: addDispatchExceptions,
    prepareScreen: (page) => openRoute(page),
  },
  {
    name: 'route-selected',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await openRoute(page);
      await tapCheckboxes(page, ['88 Heron Point Drive']);
    },
  },
  {
    name: 'route-publish',
    async prepareScreen(page) {
      await openRoute(page);
      await tapButtons(page, 'Select all, To do', 'Publish as open');
    },
  },
  {
    name: 'route-reorder',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await openRoute(page);
      await tapButtons(page, 'Reorder', 'Move up, 88 Heron');
    },
  },
  {
    name: 'route-move',
    async prepareScreen(page) {
      await openRoute(page);
      await tapButtons(page, 'Reorder');
      await page.getByText('310 Bay Street').tap();
    },
  },
  {
    name: 'route-empty',
    prepareScreen: (page) => openRoute(page, SAMPLE_USER_IDS.idleDriver),
  },
  {
    name: 'stop-detail',
    prepareScreen: (page) =>
      openScreen(page, 'StopDetail', {
        stopId: 'sample-88-heron-point-drive-pickup-1',
      }),
  },
  ...buildLoadScenarios((page) => tapTabs(page, 'Dispatch')),
  ...buildScreenLoadScenarios('open-list', 'DispatchStops', {
    date: '2027-07-10',
    filter: 'open',
  }),
  ...buildScreenLoadScenarios('route', 'DriverRoute', {
    date: '2027-07-10',
    userId: SAMPLE_USER_IDS.driver,
  }),
];

export const scenarios = officeScenarios.map(
  (scenario): ScreenshotScenario => ({ user: 'office', ...scenario })
);
