import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { NOW, buildBooking, buildInspection } from '@/test/builders';
import {
  buildDeliveredRental,
  buildLeftBehindRental,
} from '@/test/builders/rentals';
import { pickDate } from '@/test/fakes/FakeDateTimePicker';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { renderScreen } from '@/test/ui/renderScreen';

function renderRental(documents = buildDeliveredRental(), userId = 'owner-1') {
  return renderScreen(
    'RentalDetail',
    { bookingId: 'booking-1' },
    { documents, userId }
  );
}

async function chooseCartAction(name) {
  await pressByRole('button', 'Manage cart 42');
  await pressByRole('button', name);
}

describe('evidence', () => {
  it('lists who did what and when', async () => {
    await renderRental();

    const [booked, arrived, checkedIn] = screen.getAllByRole('listitem');

    expect(booked).toHaveTextContent(/Booked.*Jun 1, 11:00 AM · June Avery/);
    expect(arrived).toHaveTextContent(/Arrived.*9:02 AM · Kim Tran/);
    expect(checkedIn).toHaveTextContent(
      /Checked in · Cart 42.*9:10 AM · Kim Tran/
    );
  });

  it.each([
    ['uploaded', /0:34/],
    ['queued', /Video pending/],
    ['discarded', /Video discarded/],
  ])('shows the state of a video that is %s', async (state, expectedText) => {
    await renderRental(buildDeliveredRental({ state }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lists a second Check In of a done stop as extra evidence', async () => {
    const documents = buildDeliveredRental();
    documents.inspections.push(
      buildInspection({
        id: 'inspection-2',
        problems: ['damage'],
        applied_at: NOW,
      })
    );

    await renderRental(documents);

    expect(screen.getByText('Extra evidence')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /Check In · Cart 42/ })
    ).toHaveTextContent(/Damage/);
  });

  it('does not report an unloaded video as absent without signal', async () => {
    const app = await renderApp({ documents: buildDeliveredRental() });
    await app.setConnected(false);

    await app.openScreen('RentalDetail', { bookingId: 'booking-1' });

    expect(screen.getAllByText('Not loaded')).toHaveLength(2);
  });

  it('hides a deleted booking', async () => {
    await renderRental({
      bookings: [buildBooking({ status: 'canceled', deleted: true })],
    });

    expect(screen.getByText('This rental is gone')).toBeOnTheScreen();
  });

  it('shows a deleted booking whose cart was delivered anyway', async () => {
    await renderRental({
      ...buildDeliveredRental(),
      bookings: [buildBooking({ status: 'canceled', deleted: true })],
    });

    expect(screen.getByLabelText('Manage cart 42')).toBeOnTheScreen();
  });
});

describe('Edit booking', () => {
  function listStackRouteNames() {
    return navigationRef.getRootState().routes.map(({ name }) => name);
  }

  it('returns to the rental that opened it', async () => {
    await renderRental();

    await pressByRole('button', 'Edit booking');
    await pressByRole('button', 'Timeline and videos');

    expect(listStackRouteNames()).toEqual(['Tabs', 'RentalDetail']);
  });

  it.each([
    ['reuses the open form of the same', 'booking-1', []],
    [
      'keeps the open form of another',
      'booking-2',
      ['RentalDetail', 'BookingForm'],
    ],
  ])('%s booking', async (_name, bookingId, expectedNames) => {
    const app = await renderScreen(
      'BookingForm',
      { bookingId },
      {
        documents: {
          bookings: [buildBooking(), buildBooking({ id: 'booking-2' })],
        },
      }
    );
    await app.openScreen('RentalDetail', { bookingId: 'booking-1' });

    await pressByRole('button', 'Edit booking');

    expect(listStackRouteNames()).toEqual([
      'Tabs',
      'BookingForm',
      ...expectedNames,
    ]);
  });
});

describe('office actions', () => {
  it('offers none to a driver', async () => {
    await renderRental(buildDeliveredRental(), 'driver-1');

    expect(screen.getByText('Timeline')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Edit booking|Manage cart/)).toBeNull();
  });

  it('closes a pickup with a reason and shows No video', async () => {
    const { database } = await renderRental();
    await chooseCartAction(/^Close pickup/);

    await enterText('Reason', 'Guest brought it back');
    await pressByRole('button', 'Close stop');

    expect(
      screen.getByRole('button', { name: /^Pickup video/ })
    ).toHaveTextContent(/No video.*Guest brought it back/);
    expect(database.listDocuments('bookings')).toMatchObject([
      { status: 'completed' },
    ]);
  });

  it('requires a reason to close a stop', async () => {
    await renderRental();
    await chooseCartAction(/^Close pickup/);

    await pressByRole('button', 'Close stop');

    expect(
      screen.getByText('Say why this stop has no video.')
    ).toBeOnTheScreen();
  });

  it('keeps the evidence of a replaced cart', async () => {
    await renderRental();
    await chooseCartAction(/^Replace cart/);

    await pressByRole('radio', /Cart 51/);
    await pressByRole('button', /cart 51/);

    expect(screen.getByText('Replaced')).toBeOnTheScreen();
    expect(screen.getAllByText('Drop-off video')).toHaveLength(2);
  });

  it('reschedules a pickup', async () => {
    await renderRental();
    await chooseCartAction(/^Reschedule pickup/);

    await pickDate(/^Pickup date/, '2027-07-19');
    await pressByRole('button', 'Reschedule');

    expect(screen.getByText('Jul 10–19')).toBeOnTheScreen();
  });

  it('completes the rental when a cart left behind is recovered', async () => {
    await renderRental(buildLeftBehindRental());

    await pressByRole('button', 'Mark recovered');
    await pressByRole('button', 'Mark recovered');

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });
});
