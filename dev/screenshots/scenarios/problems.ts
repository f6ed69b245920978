import type { Page } from '@playwright/test';

import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButtons } from '@/dev/browser/tapButtons';
import { createAlert } from '@/domain/alerts/createAlert';
import type { AlertDetails } from '@/domain/alerts/types';
import {
  SAMPLE_COMPANY_ID,
  SAMPLE_USER_IDS,
  getSampleCartId,
  getSampleTruckId,
} from '@/lib/demo/sample/sampleIds';

import { BLOCKED_STOP_ID } from '../addDispatchExceptions';
import { buildLoadScenarios } from '../buildLoadScenarios';
import type { ScreenshotScenario } from '../types';

const ALERT_SOURCE = {
  id: 'record',
  company_id: SAMPLE_COMPANY_ID,
  user_id: SAMPLE_USER_IDS.driver,
};
const LEFT_BEHIND_BOOKING_ID = 'sample-12-yaupon-way';
const LEFT_BEHIND_CART_ID = getSampleCartId(9);
const RENTAL_REFERENCES = {
  inspection_id: 'record',
  booking_id: 'sample-66-womble-street',
  cart_id: getSampleCartId(26),
};

const BLOCKED_STOP: AlertDetails = {
  kind: 'stop_blocked',
  stop_id: BLOCKED_STOP_ID,
  booking_id: 'sample-46-palmetto-circle',
  cart_id: getSampleCartId(5),
  reason: 'no_access',
  note: 'The gate code doesn’t work and nobody answers.',
};
const DELIVERED_ELSEWHERE: AlertDetails = {
  kind: 'cart_delivered_elsewhere',
  inspection_id: 'record',
  booking_id: 'sample-1301-dune-walk',
  other_booking_id: 'sample-73-live-oak-drive',
  cart_id: getSampleCartId(7),
};

function replaceAlerts(
  ...detailsList: AlertDetails[]
): ScreenshotScenario['replaceDocuments'] {
  return ({ bookings }) => ({
    alerts: detailsList.map((details) =>
      createAlert(ALERT_SOURCE, details, '2027-07-10T13:12:00.000Z')
    ),
    bookings: bookings.map((booking) =>
      booking.id === LEFT_BEHIND_BOOKING_ID
        ? { ...booking, uncollected_cart_ids: [LEFT_BEHIND_CART_ID] }
        : booking
    ),
  });
}

async function openProblems(
  page: Page,
  ...buttonNames: string[]
): Promise<void> {
  await openScreen(page, 'Problems');
  await tapButtons(page, ...buttonNames);
}

const officeScenarios: ScreenshotScenario[] = [
  { name: 'damage', prepareScreen: openProblems },
  {
    name: 'maintenance',
    prepareScreen: (page) => openProblems(page, 'Take cart out of service'),
  },
  {
    name: 'blocked',
    hasSmallVariant: true,
    replaceDocuments: replaceAlerts(BLOCKED_STOP, DELIVERED_ELSEWHERE),
    prepareScreen: openProblems,
  },
  {
    name: 'reschedule',
    replaceDocuments: replaceAlerts(BLOCKED_STOP),
    prepareScreen: (page) => openProblems(page, 'Reschedule'),
  },
  {
    name: 'replace-cart',
    replaceDocuments: replaceAlerts(DELIVERED_ELSEWHERE),
    prepareScreen: (page) => openProblems(page, 'Choose another cart'),
  },
  {
    name: 'wrong-pickup',
    replaceDocuments: replaceAlerts(
      {
        ...RENTAL_REFERENCES,
        kind: 'cart_left_behind',
        booking_id: LEFT_BEHIND_BOOKING_ID,
        planned_cart_id: LEFT_BEHIND_CART_ID,
      },
      {
        ...RENTAL_REFERENCES,
        kind: 'cart_collected_elsewhere',
        other_booking_id: LEFT_BEHIND_BOOKING_ID,
      }
    ),
    prepareScreen: openProblems,
  },
  {
    name: 'early-dropoff',
    replaceDocuments: replaceAlerts({
      ...RENTAL_REFERENCES,
      kind: 'delivered_early',
    }),
    prepareScreen: openProblems,
  },
  {
    name: 'other-kinds',
    replaceDocuments: replaceAlerts(
      {
        kind: 'truck_problem',
        inspection_id: 'record',
        truck_id: getSampleTruckId(2),
        failed_items: ['lights'],
        note: 'Left brake light is out.',
      },
      { kind: 'shift_flagged', shift_id: 'record', reason: 'too_long' },
      { ...RENTAL_REFERENCES, kind: 'delivered_after_cancel' }
    ),
    prepareScreen: openProblems,
  },
  {
    name: 'empty',
    replaceDocuments: replaceAlerts(),
    prepareScreen: openProblems,
  },
  {
    name: 'offline',
    async prepareScreen(page) {
      await tapButtons(page, '1 Problems');
      await setSignal(page, false);
    },
  },
  ...buildLoadScenarios(openProblems),
];

export const scenarios = officeScenarios.map(
  (scenario): ScreenshotScenario => ({ user: 'office', ...scenario })
);
