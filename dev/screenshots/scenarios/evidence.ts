import { setSignal } from '@/dev/browser/setSignal';
import type { Video } from '@/domain/videos/types';

import { PICKUP_STOP_ID, changeStops, waitForText } from '../routeSteps';
import { buildScreenLoadScenarios, createScreenStep } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

const ACTIVE_RENTAL = { bookingId: 'sample-88-heron-point-drive' };
const FINISHED_RENTAL = { bookingId: 'sample-27-starfish-lane' };
const CHECK_OUT = {
  inspectionId: `${FINISHED_RENTAL.bookingId}-pickup-1-inspection`,
};
const openFinishedRental = createScreenStep(
  'RentalDetail',
  FINISHED_RENTAL,
  'Checked in'
);

const openVideo = createScreenStep(
  'InspectionDetail',
  CHECK_OUT,
  'Recorded in the app'
);

function changeVideos(
  getFields: (video: Video) => Partial<Video>
): ScreenshotScenario['replaceDocuments'] {
  return ({ videos }) => ({
    videos: videos.map((video) => ({ ...video, ...getFields(video) })),
  });
}

function buildActionScenario(
  name: string,
  expectedText: string,
  ...buttonNames: RegExp[]
): ScreenshotScenario {
  return {
    name,
    prepareScreen: createScreenStep(
      'RentalDetail',
      ACTIVE_RENTAL,
      expectedText,
      'Manage cart 17',
      ...buttonNames
    ),
  };
}

const ownerScenarios: ScreenshotScenario[] = [
  {
    name: 'rental-finished',
    hasSmallVariant: true,
    prepareScreen: openFinishedRental,
  },
  {
    name: 'rental-driver',
    user: 'driver',
    prepareScreen: createScreenStep(
      'RentalDetail',
      ACTIVE_RENTAL,
      'Checked in'
    ),
  },
  {
    name: 'rental-booked',
    prepareScreen: createScreenStep(
      'RentalDetail',
      { bookingId: 'sample-214-sandpiper-lane' },
      'Not done yet'
    ),
  },
  {
    name: 'rental-pending',
    replaceDocuments: changeVideos(({ kind }) => ({
      state: kind === 'checkin' ? 'discarded' : 'queued',
    })),
    prepareScreen: openFinishedRental,
  },
  {
    name: 'rental-timeline',
    hasSmallVariant: true,
    replaceDocuments: changeStops(
      (stop) =>
        stop.inspection_id === CHECK_OUT.inspectionId && {
          inspection_id: null,
          completed_by: 'sample-rosa',
          close_reason: 'The guest brought it back to the yard.',
        }
    ),
    async prepareScreen(page) {
      await openFinishedRental(page);
      await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'rental-left-behind',
    replaceDocuments: ({ bookings }) => ({
      bookings: bookings.map((booking) => ({
        ...booking,
        status: 'active',
        uncollected_cart_ids: booking.cart_ids,
      })),
    }),
    prepareScreen: openFinishedRental,
  },
  {
    name: 'rental-offline',
    async prepareScreen(page) {
      await waitForText(page, 'Dana Whitfield');
      await setSignal(page, false);
      await createScreenStep('RentalDetail', ACTIVE_RENTAL, 'Not loaded')(page);
    },
  },
  {
    name: 'rental-missing',
    prepareScreen: createScreenStep(
      'RentalDetail',
      { bookingId: 'unknown' },
      'This rental is gone'
    ),
  },
  buildActionScenario('rental-actions', 'Close pickup'),
  buildActionScenario('rental-close', 'Close stop', /^Close pickup/),
  buildActionScenario('rental-replace', 'Replace cart 17', /^Replace cart/),
  buildActionScenario('rental-reschedule', 'Window', /^Reschedule pickup/),
  {
    name: 'video',
    hasSmallVariant: true,
    prepareScreen: openVideo,
  },
  {
    name: 'video-pending',
    replaceDocuments: changeVideos(() => ({
      state: 'queued',
      source: 'library',
      captured_at: '2027-07-10T13:40:00.000Z',
    })),
    prepareScreen: createScreenStep(
      'InspectionDetail',
      CHECK_OUT,
      'Video pending'
    ),
  },
  {
    name: 'video-discarded',
    replaceDocuments: changeVideos(() => ({ state: 'discarded' })),
    prepareScreen: createScreenStep(
      'InspectionDetail',
      CHECK_OUT,
      'Video discarded'
    ),
  },
  {
    name: 'video-error',
    async prepareScreen(page) {
      await openVideo(page);
      await page.locator('video').dispatchEvent('error', { bubbles: false });
      await waitForText(page, 'Couldn’t play');
    },
  },
  {
    name: 'video-offline',
    async prepareScreen(page) {
      await openVideo(page);
      await page.locator('video').waitFor();
      await setSignal(page, false);
      await page.locator('video').dispatchEvent('error', { bubbles: false });
      await waitForText(page, 'No signal');
    },
  },
  {
    name: 'pickup-link',
    user: 'driver',
    prepareScreen: createScreenStep(
      'StopDetail',
      { stopId: PICKUP_STOP_ID },
      'Watch the drop-off video'
    ),
  },
  {
    name: 'truck-checks',
    hasSmallVariant: true,
    prepareScreen: createScreenStep('TruckChecks', undefined, 'Morning'),
  },
  {
    name: 'truck-checks-empty',
    company: 'empty',
    prepareScreen: createScreenStep(
      'TruckChecks',
      undefined,
      'No truck checks yet'
    ),
  },
  ...buildScreenLoadScenarios('truck-checks', 'TruckChecks'),
  ...buildScreenLoadScenarios('rental', 'RentalDetail', ACTIVE_RENTAL),
  ...buildScreenLoadScenarios('inspection', 'InspectionDetail', CHECK_OUT),
  {
    name: 'inspection-missing',
    prepareScreen: createScreenStep(
      'InspectionDetail',
      { inspectionId: 'unknown' },
      'This video isn’t here'
    ),
  },
];

export const scenarios = ownerScenarios.map((scenario): ScreenshotScenario => ({
  user: 'owner',
  ...scenario,
}));
