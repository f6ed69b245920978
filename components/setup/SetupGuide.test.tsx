import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildBooking, buildUser } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const GUIDE_TITLE = 'Set up your company';
const OWNER = buildUser({ id: 'owner-1', role: 'owner' });

function renderEmptyCompany(options = {}) {
  return renderApp({
    userId: 'owner-1',
    documents: { users: [OWNER], carts: [] },
    ...options,
  });
}

it.each(['Bookings', 'Dispatch', 'Rentals', 'Fleet', 'Team'])(
  'appears on the %s tab of an empty company',
  async (tabName) => {
    await renderEmptyCompany();

    await pressByRole('tab', tabName);

    expect(screen.getByText(GUIDE_TITLE)).toBeOnTheScreen();
  }
);

it.each([
  [/Add a truck/, 'Trucks'],
  [/Add your drivers/, 'MemberForm'],
  [/Book your first rental/, 'BookingForm'],
])('links the step %s to %s', async (stepName, screenName) => {
  await renderEmptyCompany();

  await pressByRole('button', stepName);

  expect(navigationRef.getCurrentRoute().name).toBe(screenName);
});

it('marks a step as done after its form is saved', async () => {
  await renderEmptyCompany();

  await pressByRole('button', /Add your carts/);
  await enterText('Cart numbers', '101-103');
  await pressByRole('button', 'Add 3 carts');

  expect(
    screen.getByRole('button', { name: 'Add your carts, done' })
  ).toBeOnTheScreen();
  expect(screen.getByText(/1 of 4 done/)).toBeOnTheScreen();
});

it('is hidden when the only booking and driver are from a past season', async () => {
  await renderApp({
    userId: 'owner-1',
    documents: {
      users: [OWNER, buildUser({ active: false })],
      bookings: [
        buildBooking({
          status: 'completed',
          start_date: '2026-08-01',
          end_date: '2026-08-08',
        }),
      ],
    },
  });

  expect(screen.queryByText(GUIDE_TITLE)).toBeNull();
});

it('is hidden before the first sync', async () => {
  await renderEmptyCompany({
    beforeLaunch: (services) => services.server.setFault('stalled'),
  });

  expect(screen.queryByText(GUIDE_TITLE)).toBeNull();
});

it.each(['office-1', 'driver-1'])('is hidden from %s', async (userId) => {
  await renderApp({ userId, documents: { carts: [] } });

  await pressByRole('tab', 'Fleet');

  expect(screen.queryByText(GUIDE_TITLE)).toBeNull();
});
