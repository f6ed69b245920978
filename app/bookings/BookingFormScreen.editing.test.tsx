import { screen } from '@testing-library/react-native';

import { cancelBooking } from '@/domain/commands/cancelBooking';
import { saveBooking } from '@/domain/commands/saveBooking';
import { buildCart } from '@/test/builders';
import {
  buildActiveRental,
  buildBookedRental,
  buildEditInput,
} from '@/test/builders/bookings';
import { pickDate } from '@/test/fakes/FakeDateTimePicker';
import { switchCaller } from '@/test/harness/createTestContext';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { renderScreen } from '@/test/ui/renderScreen';
import { runInAct } from '@/test/ui/runInAct';

function openBooking(documents = buildBookedRental(), params = {}) {
  return renderScreen(
    'BookingForm',
    { bookingId: 'booking-1', ...params },
    { documents }
  );
}

async function editGuestField(label, text) {
  await pressByRole('button', 'Guest');
  await enterText(label, text);
  await pressByRole('button', 'Review booking');
}

function editAsOffice({ phone }, fields = { end_date: '2027-07-19' }) {
  return runInAct(() =>
    saveBooking(switchCaller(phone.server, 'office-1'), buildEditInput(fields))
  );
}

it('extends an active rental', async () => {
  const { database } = await openBooking(buildActiveRental(), {
    step: 'schedule',
  });

  await pickDate(/^Pickup date/, '2027-07-19');
  await pressByRole('button', 'Review booking');
  await pressByRole('button', 'Save changes');

  expect(await database.get('stops', 'pickup-1')).toMatchObject({
    date: '2027-07-19',
  });
});

it('locks the drop-off and the cart after Check In', async () => {
  await openBooking(buildActiveRental(), { step: 'schedule' });

  expect(screen.getByRole('button', { name: /^Drop-off date/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Cart 42' })).toBeDisabled();
});

it('warns and clears the coordinates when the new address is not found', async () => {
  const { database } = await openBooking();
  await editGuestField('Town', 'Shallotte');

  await pressByRole('button', 'Save changes');

  expect(
    screen.getByText(/arrival won’t be marked automatically/)
  ).toBeOnTheScreen();
  expect(database.listDocuments('bookings')).toMatchObject([
    { town: 'Shallotte', lat: null, lng: null },
  ]);
});

it("shows another user's edit while the form is unchanged", async () => {
  await editAsOffice(await openBooking());

  expect(screen.getByText('Mon, Jul 19 · 9–11 AM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('refuses to save over a newer edit, then keeps both changes', async () => {
  const app = await openBooking();
  await editGuestField('Notes', 'Side gate');
  await editAsOffice(app);

  await pressByRole('button', 'Save changes');
  expect(screen.getByText('Changed: Pickup date')).toBeOnTheScreen();
  await pressByRole('button', 'Review with my changes');
  await pressByRole('button', 'Save changes');

  expect(app.database.listDocuments('bookings')).toMatchObject([
    { notes: 'Side gate', end_date: '2027-07-19' },
  ]);
});

it('keeps the cart that a newer edit added', async () => {
  const documents = buildBookedRental();
  documents.carts.push(buildCart({ number: '7' }));
  const app = await openBooking(documents, { step: 'schedule' });
  await pressByRole('checkbox', 'Cart 7');
  await pressByRole('button', 'Review booking');
  await editAsOffice(app, { cart_ids: ['cart-42', 'cart-51'] });

  await pressByRole('button', 'Save changes');
  await pressByRole('button', 'Review with my changes');
  await pressByRole('button', 'Save changes');

  expect(app.database.listDocuments('bookings')).toMatchObject([
    { cart_ids: ['cart-42', 'cart-51', 'cart-7'] },
  ]);
});

it.each([
  ['Cancel booking', 1],
  ['Delete booking', 0],
])(
  '"%s" asks first, and leaves %i under Past',
  async (label, expectedCount) => {
    const { database } = await openBooking();

    await pressByRole('button', label);
    expect(database.listDocuments('bookings')).toMatchObject([
      { status: 'booked' },
    ]);
    await pressByRole('button', label);
    expect(screen.getByText('No upcoming bookings')).toBeOnTheScreen();
    await pressByRole('tab', 'Past');

    expect(screen.queryAllByText('Dana Whitfield')).toHaveLength(expectedCount);
  }
);

it('offers neither Cancel nor Delete after Check In', async () => {
  await openBooking(buildActiveRental());

  expect(screen.getByText('Timeline and videos')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /(Cancel|Delete) booking/ })
  ).toBeNull();
});

it("removes a canceled stop from a driver's open Route at once", async () => {
  const { phone } = await renderApp({ documents: buildBookedRental() });
  expect(screen.getAllByText(/Sandpiper/)).not.toHaveLength(0);

  await runInAct(() =>
    cancelBooking(switchCaller(phone.server, 'owner-1'), {
      booking_id: 'booking-1',
    })
  );

  expect(screen.queryByText(/Sandpiper/)).toBeNull();
});

it('says so when the booking does not exist', async () => {
  await openBooking({});

  expect(screen.getByText('This booking is gone')).toBeOnTheScreen();
});
