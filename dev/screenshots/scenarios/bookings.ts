import type { Page } from '@playwright/test';

import {
  bookCart,
  fillBookingForm,
  fillGuestStep,
} from '@/dev/browser/bookCart';
import { openScreen } from '@/dev/browser/openScreen';
import { pickDate } from '@/dev/browser/pickDateTime';
import { setSignal } from '@/dev/browser/setSignal';
import { tapButton } from '@/dev/browser/tapButtons';

import { buildLoadScenarios } from '../buildLoadScenarios';
import { waitForText } from '../routeSteps';
import { buildScreenLoadScenarios, tapTabs } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

const DANA_BOOKING_ID = 'sample-214-sandpiper-lane';

async function searchBookings(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

async function openBooking(page: Page, guestName: string): Promise<void> {
  await searchBookings(page, guestName);
  await tapButton(page, new RegExp(guestName));
  await waitForText(page, 'Timeline and videos');
}

async function saveBookedCart(page: Page, startDate: string): Promise<void> {
  await fillBookingForm(page, { cartNumber: '42', startDate });
  await tapButton(page, 'Save booking');
  await waitForText(page, 'is already booked');
}

const listScenarios: ScreenshotScenario[] = [
  {
    name: 'upcoming',
    hasSmallVariant: true,
    prepareScreen: (page) => waitForText(page, 'Today'),
  },
  { name: 'active', prepareScreen: (page) => tapTabs(page, 'Active') },
  { name: 'past', prepareScreen: (page) => tapTabs(page, 'Past') },
  { name: 'search', prepareScreen: (page) => searchBookings(page, '#42') },
  {
    name: 'no-results',
    prepareScreen: (page) => searchBookings(page, 'zebra'),
  },
  {
    name: 'empty',
    replaceDocuments: ({ bookings }) => ({
      stops: [],
      bookings: bookings.filter(({ status }) => status !== 'booked'),
    }),
    prepareScreen: (page) => waitForText(page, 'No upcoming bookings'),
  },
  ...buildLoadScenarios((page) => tapTabs(page, 'Bookings')),
  {
    name: 'offline',
    async prepareScreen(page) {
      await waitForText(page, 'Today');
      await setSignal(page, false);
      await tapTabs(page, 'Past');
    },
  },
];

const newBookingScenarios: ScreenshotScenario[] = [
  {
    name: 'form-guest',
    hasSmallVariant: true,
    prepareScreen: (page) => tapButton(page, 'New booking'),
  },
  {
    name: 'form-errors',
    async prepareScreen(page) {
      await tapButton(page, 'New booking');
      await tapButton(page, 'Continue');
    },
  },
  {
    name: 'form-schedule',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await fillGuestStep(page);
      await pickDate(page, /^Drop-off date/, '2027-07-17');
      await tapTabs(page, '6 seats');
      await page.getByRole('checkbox', { name: 'Cart 51' }).tap();
    },
  },
  {
    name: 'form-unavailable-carts',
    hasSmallVariant: true,
    replaceDocuments: ({ bookings, carts }) => ({
      carts: carts.filter(({ number }) =>
        ['17', '26', '37', '42', '51'].includes(number)
      ),
      bookings: bookings.map((booking) =>
        booking.guest_name === 'Faye Quinlan'
          ? { ...booking, end_date: '2027-07-08' }
          : booking
      ),
    }),
    async prepareScreen(page) {
      await fillGuestStep(page);
      await tapButton(page, 'Review booking');
      await page.getByText('Maintenance').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'form-date',
    async prepareScreen(page) {
      await fillGuestStep(page);
      await tapButton(page, /^Pickup date/);
    },
  },
  {
    name: 'form-window',
    hasSmallVariant: true,
    async prepareScreen(page) {
      await fillGuestStep(page);
      await tapButton(page, /^Pickup window/);
    },
  },
  {
    name: 'form-time',
    async prepareScreen(page) {
      await fillGuestStep(page);
      await tapButton(page, /^Pickup window/);
      await tapButton(page, /^From/);
    },
  },
  {
    name: 'form-no-carts',
    company: 'empty',
    prepareScreen: (page) => fillGuestStep(page),
  },
  {
    name: 'form-summary',
    prepareScreen: (page) => fillBookingForm(page, { cartNumber: '51' }),
  },
  {
    name: 'form-conflict',
    prepareScreen: (page) => saveBookedCart(page, '2027-07-14'),
  },
  {
    name: 'form-turnover',
    hasSmallVariant: true,
    prepareScreen: (page) => saveBookedCart(page, '2027-07-17'),
  },
  {
    name: 'form-offline',
    async prepareScreen(page) {
      await fillBookingForm(page, { cartNumber: '51' });
      await setSignal(page, false);
      await tapButton(page, 'Save booking');
    },
  },
  {
    name: 'form-geocode-warning',
    prepareScreen: (page) =>
      bookCart(page, { cartNumber: '51', town: 'Shallotte' }),
  },
];

const editScenarios: ScreenshotScenario[] = [
  {
    name: 'edit',
    hasSmallVariant: true,
    prepareScreen: (page) => openBooking(page, 'Dana Whitfield'),
  },
  {
    name: 'edit-active',
    async prepareScreen(page) {
      await openBooking(page, 'Evan Rhodes');
      await tapButton(page, /^Pickup/);
    },
  },
  {
    name: 'edit-cancel',
    async prepareScreen(page) {
      await openBooking(page, 'Dana Whitfield');
      await tapButton(page, 'Cancel booking');
    },
  },
  {
    name: 'edit-canceled',
    replaceDocuments: ({ bookings }) => ({
      bookings: bookings.map((booking) =>
        booking.id === DANA_BOOKING_ID
          ? { ...booking, status: 'canceled' }
          : booking
      ),
    }),
    prepareScreen: (page) => openBooking(page, 'Dana Whitfield'),
  },
  {
    name: 'edit-newer',
    async prepareScreen(page) {
      await openBooking(page, 'Dana Whitfield');
      await tapButton(page, /^Notes/);
      await page.getByRole('textbox', { name: 'Notes' }).fill('Call first.');
      await tapButton(page, 'Review booking');
      await page.evaluate(
        (id) =>
          window.cartside.scenario?.server.database.runTransaction(
            async (transaction) =>
              transaction.update('bookings', id, {
                revision: 2,
                end_date: '2027-07-18',
              })
          ),
        DANA_BOOKING_ID
      );
      await tapButton(page, 'Save changes');
      await waitForText(page, 'This booking just changed');
    },
  },
  ...buildScreenLoadScenarios('edit', 'BookingForm', {
    bookingId: DANA_BOOKING_ID,
  }),
  {
    name: 'edit-missing',
    async prepareScreen(page) {
      await openScreen(page, 'BookingForm', { bookingId: 'unknown' });
      await waitForText(page, 'This booking is gone');
    },
  },
];

export const scenarios: ScreenshotScenario[] = [
  ...listScenarios,
  ...newBookingScenarios,
  ...editScenarios,
].map((scenario) => ({ ...scenario, user: 'owner' }));
