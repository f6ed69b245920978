import { screen } from '@testing-library/react-native';

import { buildBooking, buildCart } from '@/test/builders';
import { buildBookedRental } from '@/test/builders/bookings';
import { pickDate, pickTime, pickValue } from '@/test/fakes/FakeDateTimePicker';
import {
  bookCart,
  fillBookingForm,
  fillGuestStep,
} from '@/test/ui/bookingForm';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

function renderOwnerApp(documents) {
  return renderApp({ userId: 'owner-1', documents });
}

async function saveWithCart() {
  await pressByRole('checkbox', 'Cart 42');
  await pressByRole('button', 'Review booking');
  await pressByRole('button', 'Save booking');
}

it('shows a saved booking in the list', async () => {
  await renderOwnerApp();

  await bookCart({ startDate: '2027-08-07' });

  expect(
    screen.getByRole('button', { name: 'Nina Calloway' })
  ).toHaveTextContent(/Aug 7–14.*Cart 42/);
});

it('shows an error under a field until it is corrected', async () => {
  await renderOwnerApp();
  await pressByRole('button', 'New booking');
  await pressByRole('button', 'Continue');
  expect(screen.getByText('Enter the guest’s name.')).toBeOnTheScreen();

  await enterText('Guest name', 'Nina');

  expect(screen.queryByText('Enter the guest’s name.')).toBeNull();
});

it('requires a cart only when leaving the second step', async () => {
  await renderOwnerApp();
  await fillGuestStep();
  await pickDate(/^Pickup date/, '2027-07-18');
  expect(screen.queryByText('Choose at least one cart.')).toBeNull();

  await pressByRole('button', 'Review booking');

  expect(screen.getByText('Choose at least one cart.')).toBeOnTheScreen();
});

it('refuses a pickup date beyond the limit at once', async () => {
  await renderOwnerApp();
  await fillGuestStep();

  await pickDate(/^Pickup date/, '2028-08-01');

  expect(
    screen.getByText('A booking can last up to 366 days.')
  ).toBeOnTheScreen();
});

it('fills the town from a suggestion', async () => {
  await renderOwnerApp(buildBookedRental());
  await pressByRole('button', 'New booking');

  await pressByRole('button', 'Oak Island');

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Oak Island');
});

it('saves the local date of a value picked at 11 PM', async () => {
  const { database } = await renderOwnerApp();
  await fillGuestStep();

  await pickValue(/^Drop-off date/, new Date(2027, 6, 12, 23));
  await saveWithCart();

  expect(database.listDocuments('bookings')).toMatchObject([
    { start_date: '2027-07-12' },
  ]);
});

it('saves a preset window and a custom one', async () => {
  const { database } = await renderOwnerApp();
  await fillGuestStep();

  await pressByRole('button', /^Drop-off window/);
  await pressByRole('checkbox', '4–6 PM');
  await pressByRole('button', /^Pickup window/);
  await pickTime(/^Until/, '10:30');
  await pressByRole('button', 'Done');
  await saveWithCart();

  expect(database.listDocuments('stops')).toMatchObject([
    { window_start: '16:00', window_end: '18:00' },
    { window_start: '09:00', window_end: '10:30' },
  ]);
});

it('refuses a window that ends before it starts', async () => {
  await renderOwnerApp();
  await fillGuestStep();
  await pressByRole('button', /^Pickup window/);

  await pickTime(/^Until/, '08:00');

  expect(
    screen.getByText('The window must end after it starts.')
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it.each([
  ['Booked Jul 10–17', { bookings: [buildBooking()] }],
  [
    'Overdue since Jun 20',
    {
      bookings: [
        buildBooking({
          status: 'active',
          start_date: '2027-06-13',
          end_date: '2027-06-20',
        }),
      ],
    },
  ],
  ['Maintenance', { carts: [buildCart({ status: 'maintenance' })] }],
])('marks a cart as "%s" in the picker', async (label, documents) => {
  await renderOwnerApp(documents);

  await fillGuestStep();

  expect(screen.getByRole('checkbox', { name: 'Cart 42' })).toHaveTextContent(
    label,
    { exact: false }
  );
});

it('lists the carts with the chosen seats, free ones first', async () => {
  await renderOwnerApp({
    bookings: [buildBooking()],
    carts: [
      buildCart(),
      buildCart({ number: '100' }),
      buildCart({ number: '51' }),
      buildCart({ number: '7', seats: 4 }),
      buildCart({ number: '8', retired: true }),
    ],
  });
  await fillGuestStep();

  await pressByRole('tab', '6 seats');

  expect(
    screen.getAllByText(/^Cart \d+$/).map((label) => label.props.children)
  ).toEqual(['Cart 51', 'Cart 100', 'Cart 42']);
});

it('offers to add a cart when the fleet is empty', async () => {
  await renderOwnerApp({ carts: [] });

  await fillGuestStep();

  expect(screen.getByRole('button', { name: 'Add a cart' })).toBeOnTheScreen();
});

it('books a same-day turnover from the conflict message', async () => {
  const { database } = await renderOwnerApp(buildBookedRental());
  await bookCart({ startDate: '2027-07-17' });

  await pressByRole('button', 'Book as same-day turnover');

  expect(database.listDocuments('bookings')[1]).toMatchObject({
    turnover_booking_ids: ['booking-1'],
  });
});

it('keeps the input while offline and saves it after reconnecting', async () => {
  const app = await renderOwnerApp();
  await app.setConnected(false);
  await bookCart();
  expect(screen.getByRole('alert')).toHaveTextContent(/No signal/);

  await app.setConnected(true);
  await pressByRole('button', 'Save booking');

  expect(app.database.listDocuments('bookings')).toMatchObject([
    { guest_name: 'Nina Calloway', guest_phone: '+19105550177' },
  ]);
});

it('leaves one booking and one set of stops after a lost response', async () => {
  const { database, services } = await renderOwnerApp();
  await fillBookingForm();
  services.server.setFault('lost_response');
  await pressByRole('button', 'Save booking');
  expect(screen.getByRole('alert')).toHaveTextContent(/reach the server/);

  services.server.setFault(null);
  await pressByRole('button', 'Save booking');

  expect(screen.getByText('Booking saved')).toBeOnTheScreen();
  expect(database.listDocuments('bookings')).toHaveLength(1);
  expect(database.listDocuments('stops')).toHaveLength(2);
});

it('asks before leaving with unsaved input', async () => {
  await renderOwnerApp();
  await fillGuestStep();

  await pressByRole('button', 'Back');
  await pressByRole('button', 'Back');
  await pressByRole('button', 'Keep editing');

  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue(
    'Nina Calloway'
  );
});
