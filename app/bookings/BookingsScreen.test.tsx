import { screen } from '@testing-library/react-native';

import { buildSearchTokens } from '@/domain/bookings/buildSearchTokens';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/useBookingSearch';
import { buildBooking, buildCart } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

const BOOKINGS = [
  buildBooking(),
  buildBooking({ id: 'active', guest_name: 'Luis Okafor', status: 'active' }),
  buildBooking({
    id: 'past',
    guest_name: 'José Álvarez',
    status: 'completed',
    cart_ids: ['cart-7'],
    start_date: '2025-06-07',
    end_date: '2025-06-14',
  }),
  buildBooking({
    id: 'deleted',
    guest_name: 'Priya Nair',
    status: 'canceled',
    deleted: true,
  }),
].map((booking) => ({ ...booking, search_tokens: buildSearchTokens(booking) }));

function renderBookings(bookings = BOOKINGS) {
  return renderApp({
    userId: 'owner-1',
    documents: { bookings, carts: [buildCart(), buildCart({ number: '7' })] },
  });
}

function listGuestNames() {
  return BOOKINGS.map((booking) => booking.guest_name).filter((name) =>
    screen.queryByText(name)
  );
}

async function searchBookings(app, text) {
  await enterText('Search', text);
  await app.advanceTime(SEARCH_DEBOUNCE_MS);
  await runInAct();
}

it.each([
  ['Upcoming', 'Dana Whitfield'],
  ['Active', 'Luis Okafor'],
  ['Past', 'José Álvarez'],
])('lists under %s only %s', async (segment, guestName) => {
  await renderBookings();

  await pressByRole('tab', segment);
  await screen.findByText(guestName);

  expect(listGuestNames()).toEqual([guestName]);
});

it.each(['jose', 'alvarez sandpiper', '#7', 'cart 7', '7'])(
  'finds a booking outside the synced range by %p',
  async (text) => {
    await searchBookings(await renderBookings(), text);

    expect(listGuestNames()).toEqual(['José Álvarez']);
  }
);

it('does not find a deleted booking', async () => {
  await searchBookings(await renderBookings(), 'priya');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it("searches the phone's bookings while offline, and says so", async () => {
  const app = await renderBookings();
  await app.setConnected(false);

  await searchBookings(app, 'dana');

  expect(listGuestNames()).toEqual(['Dana Whitfield']);
  expect(
    screen.getByText('Showing the bookings saved on this phone.')
  ).toBeOnTheScreen();
});

it('loads pages only until the list is longer than the viewport', async () => {
  // The mocked viewport holds more than one page of 50 rows, and fewer than two.
  await renderBookings(
    Array.from({ length: 200 }, (_, index) =>
      buildBooking({ id: `booking-${index}` })
    )
  );

  expect(await screen.findByText('0 active · 100+ upcoming')).toBeOnTheScreen();
});
