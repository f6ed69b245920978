import { openScreen } from '@/dev/browser/openScreen';
import { tapButtons } from '@/dev/browser/tapButtons';
import { buildSearchTokens } from '@/domain/bookings/buildSearchTokens';
import {
  buildAssignedStop,
  buildBooking,
  buildInspection,
  buildShift,
  buildTruck,
  buildVideo,
} from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';

import { expect, test } from './fixtures';

/** Outside the synced range, so each screen runs its own queries against the rules. */
const PAST_DATE = '2027-06-12';
const PAST_INSTANT = `${PAST_DATE}T14:30:00.000Z`;

function createCompanyWithHistory() {
  const booking = buildBooking({
    status: 'completed',
    start_date: PAST_DATE,
    end_date: '2027-06-19',
    held_cart_ids: [],
  });
  const inspectionFields = {
    user_id: 'driver-2',
    completed_at: PAST_INSTANT,
    applied_at: PAST_INSTANT,
  };
  return createEmulatorCompany({
    bookings: [{ ...booking, search_tokens: buildSearchTokens(booking) }],
    stops: [
      buildAssignedStop({
        date: PAST_DATE,
        status: 'done',
        driver_id: 'driver-2',
        completed_at: PAST_INSTANT,
        completed_by: 'driver-2',
        inspection_id: 'inspection-1',
      }),
    ],
    trucks: [buildTruck()],
    inspections: [
      buildInspection(inspectionFields),
      buildInspection({
        ...inspectionFields,
        id: 'truck-check-1',
        kind: 'truck_morning',
        truck_id: 'truck-1',
        stop_id: null,
        booking_id: null,
        cart_id: null,
      }),
    ],
    videos: [
      buildVideo({
        user_id: 'driver-2',
        state: 'discarded',
        created_at: PAST_INSTANT,
        captured_at: PAST_INSTANT,
      }),
    ],
    shifts: [
      buildShift({
        user_id: 'driver-2',
        clock_in: `${PAST_DATE}T12:00:00.000Z`,
        clock_out: PAST_INSTANT,
      }),
    ],
  });
}

async function tapTabs(page, ...names) {
  for (const name of names) await page.getByRole('tab', { name }).tap();
}

async function expectText(page, text) {
  await expect(
    page.getByText(text).filter({ visible: true }).first()
  ).toBeVisible();
}

test("a driver follows a cart's history to another driver's inspection", async ({
  openPhone,
}) => {
  const company = await createCompanyWithHistory();
  const page = await openPhone(company.getEmail('driver-1'));

  await tapTabs(page, 'Fleet', 'List');
  await tapButtons(page, '6 seats');
  await expectText(page, 'No upcoming bookings');
  await tapButtons(page, 'Dana Whitfield', 'Video discarded');

  await expectText(page, 'Recorded in the app');
});

test('a driver opens an earlier week of rentals', async ({ openPhone }) => {
  const company = await createCompanyWithHistory();
  const page = await openPhone(company.getEmail('driver-1'));

  await tapTabs(page, 'Rentals', 'Week');
  await tapButtons(page, ...Array(4).fill('Previous week'));

  await expect(
    page.getByRole('button', { name: /^In, Oak Island/ })
  ).toBeVisible();
});

test('the office reads past bookings, routes, truck checks and shifts', async ({
  openPhone,
}) => {
  const company = await createCompanyWithHistory();
  const page = await openPhone(company.getEmail('office-1'));
  const userId = company.getId('driver-2');
  const date = company.getDate(PAST_DATE);

  await test.step('the Past list', async () => {
    await tapTabs(page, 'Bookings', 'Past');
    await expectText(page, 'Dana Whitfield');
  });

  for (const searchText of ['  WHITF ', '#42']) {
    await test.step(`a search for "${searchText}"`, async () => {
      await page.getByRole('searchbox').fill('zebra');
      await expectText(page, 'No matches');
      await page.getByRole('searchbox').fill(searchText);
      await expectText(page, 'Dana Whitfield');
    });
  }

  await test.step('a route', async () => {
    await openScreen(page, 'DriverRoute', { userId, date });
    await expectText(page, '1 of 1 done');
  });

  await test.step('the checks of a truck', async () => {
    await openScreen(page, 'Trucks');
    await tapButtons(page, 'View its checks');
    await expectText(page, 'Morning truck check');
  });

  await test.step('a shift', async () => {
    await openScreen(page, 'DriverTimesheet', { userId, weekStart: date });
    await tapButtons(page, '2 h 30 min');
    await expectText(page, 'Correct times');
  });
});
