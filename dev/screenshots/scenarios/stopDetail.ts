import type { Page } from '@playwright/test';

import { SCENARIO_NOW } from '@/dev/browser/openScenario';
import { openScreen } from '@/dev/browser/openScreen';
import { tapButton } from '@/dev/browser/tapButtons';
import type { Stop } from '@/domain/stops/types';

import { buildLoadScenarios } from '../buildLoadScenarios';
import {
  NEXT_STOP_ID,
  PICKUP_STOP_ID,
  changeStops,
  markNextStopArrived,
  waitForText,
} from '../routeSteps';
import type { ScreenshotScenario } from '../types';

const markCartsRented: ScreenshotScenario['replaceDocuments'] = ({
  carts,
}) => ({
  carts: carts.map((cart) => ({ ...cart, status: 'rented' })),
});

async function openStop(page: Page, stopId = NEXT_STOP_ID): Promise<void> {
  await openScreen(page, 'StopDetail', { stopId });
  await page.getByRole('button', { name: 'Call' }).waitFor();
}

function buildChangedStopScenario(
  name: string,
  fields: Partial<Stop>
): ScreenshotScenario {
  return {
    name,
    replaceDocuments: changeStops((stop) => stop.id === NEXT_STOP_ID && fields),
    prepareScreen: openStop,
  };
}

async function openUnknownStop(page: Page): Promise<void> {
  await openScreen(page, 'StopDetail', { stopId: 'unknown' });
  await page.getByRole('heading', { name: 'Stop', exact: true }).waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'arrived',
    hasSmallVariant: true,
    replaceDocuments: markNextStopArrived,
    prepareScreen: openStop,
  },
  {
    name: 'office',
    user: 'office',
    prepareScreen: (page) => openStop(page, PICKUP_STOP_ID),
  },
  { name: 'other-driver', user: 'secondDriver', prepareScreen: openStop },
  {
    name: 'done',
    prepareScreen: (page) => openStop(page, 'sample-12-yaupon-way-pickup-1'),
  },
  {
    name: 'cannot-complete',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await openStop(page);
      await tapButton(page, 'Can’t complete');
      await page.getByRole('radio', { name: 'Something else' }).tap();
      await tapButton(page, 'Tell the office');
    },
  },
  {
    name: 'give-back',
    async prepareScreen(page) {
      await openStop(page);
      await tapButton(page, 'Give back');
    },
  },
  {
    name: 'cart-rented',
    hasSmallVariant: true,
    replaceDocuments: markCartsRented,
    prepareScreen: openStop,
  },
  {
    name: 'cart-rented-route',
    hasSmallVariant: true,
    replaceDocuments: markCartsRented,
    prepareScreen: (page) => waitForText(page, 'Cart is with another guest'),
  },
  buildChangedStopScenario('open', { status: 'open', driver_id: null }),
  buildChangedStopScenario('blocked', { blocked_reason: 'guest_absent' }),
  buildChangedStopScenario('canceled', { status: 'canceled' }),
  buildChangedStopScenario('future', { date: '2027-07-14' }),
  buildChangedStopScenario('closed', {
    status: 'done',
    completed_at: SCENARIO_NOW,
    close_reason: 'The guest collected the cart at the yard.',
  }),
  {
    name: 'missing',
    async prepareScreen(page) {
      await openUnknownStop(page);
      await waitForText(page, 'This stop isn’t here');
    },
  },
  ...buildLoadScenarios(openUnknownStop),
];
