import type { Page } from '@playwright/test';

import {
  CART_ITEM_LABELS,
  recordVideo,
  tapCheckboxes,
  typeProblemNote,
} from '@/dev/browser/inspectionSteps';
import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButtons } from '@/dev/browser/tapButtons';
import type { Stop } from '@/domain/stops/types';

import { buildLoadScenarios } from '../buildLoadScenarios';
import { NEXT_STOP_ID } from '../routeSteps';
import type { ScreenshotScenario } from '../types';

async function openCheckIn(page: Page): Promise<void> {
  await tapButtons(page, 'Start Check In');
  await page.getByText('Drop-off · Check In').waitFor();
}

async function showPermissionBanner(page: Page): Promise<void> {
  await openCheckIn(page);
  await page.getByText('Review', { exact: true }).scrollIntoViewIfNeeded();
}

async function fillCheckIn(
  page: Page,
  itemLabels = CART_ITEM_LABELS
): Promise<void> {
  await openCheckIn(page);
  await tapCheckboxes(page, itemLabels);
  await recordVideo(page);
}

async function openCheckOut(page: Page): Promise<void> {
  await tapButtons(page, '88 Heron Point Drive', 'Start Check Out');
  await tapCheckboxes(page, CART_ITEM_LABELS.slice(0, 1));
}

async function reportDamage(page: Page): Promise<void> {
  await fillCheckIn(page);
  await typeProblemNote(
    page,
    'The rear fender is cracked on the driver’s side.'
  );
  await tapCheckboxes(page, ['Damage']);
}

async function updateStop(page: Page, fields: Partial<Stop>): Promise<void> {
  await page.evaluate(
    (stopFields) =>
      window.cartside.scenario?.server.database.runTransaction(
        async (transaction) =>
          transaction.update(
            'stops',
            'sample-214-sandpiper-lane-dropoff-1',
            stopFields
          )
      ),
    fields
  );
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'check-in-new', hasSmallVariant: true, prepareScreen: openCheckIn },
  {
    name: 'check-in-partial',
    hasSmallVariant: true,
    prepareScreen: (page) => fillCheckIn(page, CART_ITEM_LABELS.slice(0, 3)),
  },
  { name: 'problem-sheet', hasSmallVariant: true, prepareScreen: reportDamage },
  {
    name: 'review',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await reportDamage(page);
      await tapButtons(page, 'Done');
      await page.getByText('Discard answers').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'submitted-offline',
    async prepareScreen(page) {
      await fillCheckIn(page);
      await setSignal(page, false);
      await tapButtons(page, 'Submit Check In');
      await page.getByText('Check In done').waitFor();
    },
  },
  {
    name: 'cart-picker',
    prepareScreen: (page) => tapButtons(page, 'Start Check In', 'Change cart'),
  },
  {
    name: 'cart-no-results',
    async prepareScreen(page) {
      await tapButtons(page, 'Start Check In', 'Change cart');
      await page.getByRole('searchbox').fill('999');
    },
  },
  {
    name: 'cart-confirmation',
    async prepareScreen(page) {
      await tapButtons(page, 'Start Check In', 'Change cart');
      await page.getByRole('radio').nth(1).tap();
    },
  },
  {
    name: 'cart-changed-by-office',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await openCheckIn(page);
      await tapCheckboxes(page, CART_ITEM_LABELS.slice(0, 1));
      await updateStop(page, { cart_id: 'sample-cart-17' });
    },
  },
  {
    name: 'stop-canceled',
    async prepareScreen(page) {
      await fillCheckIn(page);
      await updateStop(page, { status: 'canceled' });
    },
  },
  ...Object.entries({
    'video-preview': 'Play video',
    retake: 'Retake',
    discard: 'Discard answers',
  }).map(([name, buttonName]) => ({
    name,
    async prepareScreen(page: Page) {
      await fillCheckIn(page);
      await tapButtons(page, buttonName);
    },
  })),
  {
    name: 'video-too-long',
    beforeLaunch: ({ services }) => {
      services.videoCapture.openSource = async () => ({
        uri: '',
        contentType: 'video/mp4',
        bytes: 1,
        durationMs: 222_000,
      });
    },
    prepareScreen: (page) => tapButtons(page, 'Start Check In', 'Choose video'),
  },
  {
    name: 'storage-full',
    async prepareScreen(page) {
      await openCheckIn(page);
      await page.evaluate(() => {
        window.cartside.services.keyValueStorage.setItem = () =>
          Promise.reject(new Error('simulated full disk'));
      });
      await tapCheckboxes(page, CART_ITEM_LABELS.slice(0, 1));
    },
  },
  {
    name: 'camera-denied',
    permissions: { camera: 'denied' },
    prepareScreen: showPermissionBanner,
  },
  {
    name: 'library-denied',
    permissions: { library: 'denied' },
    prepareScreen: showPermissionBanner,
  },
  {
    name: 'both-denied',
    permissions: { camera: 'denied', library: 'denied' },
    prepareScreen: showPermissionBanner,
  },
  { name: 'check-out', prepareScreen: openCheckOut },
  {
    name: 'check-out-before-dropoff',
    replaceDocuments: ({ bookings }) => ({
      bookings: bookings.map((booking) =>
        booking.id === 'sample-88-heron-point-drive'
          ? { ...booking, status: 'booked' }
          : booking
      ),
    }),
    prepareScreen: openCheckOut,
  },
  {
    name: 'already-done',
    async prepareScreen(page) {
      await openScreen(page, 'CartInspection', {
        stopId: 'sample-12-yaupon-way-pickup-1',
      });
      await page.getByText('This stop is already done').waitFor();
    },
  },
  ...buildLoadScenarios(async (page) => {
    await openScreen(page, 'CartInspection', { stopId: NEXT_STOP_ID });
    await page.getByRole('heading', { name: 'Stop', exact: true }).waitFor();
  }),
];
