import { notificationAsync } from 'expo-haptics';

import { screen } from '@testing-library/react-native';

import { CART_ITEM_LABELS } from '@/dev/browser/inspectionSteps';
import {
  NOW,
  TODAY,
  buildAssignedStop,
  buildBooking,
  buildPickupStop,
  buildStop,
} from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import {
  fillInspection,
  getSubmitButton,
  listDrafts,
  pressCheckboxes,
  renderCheckIn,
  submitInspection,
} from '@/test/ui/inspectionActions';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

describe('Check In', () => {
  it('takes seven taps from Route to submitted', async () => {
    const app = await renderApp({
      documents: { stops: [buildAssignedStop()] },
    });

    await pressByRole('button', 'Start Check In');
    await pressByRole('checkbox', 'Right cart');
    await pressByRole('checkbox', 'Unloaded');
    await pressByRole('checkbox', 'Cleaned');
    await pressByRole('checkbox', 'Plugged in');
    await pressByRole('button', 'Record video');
    await pressByRole('button', 'Submit Check In');

    expect(app.database.listDocuments('inspections')).toMatchObject([
      {
        kind: 'checkin',
        stop_id: 'stop-1',
        cart_id: 'cart-42',
        completed_at: NOW,
      },
    ]);
    expect(app.database.listDocuments('stops')).toMatchObject([
      { status: 'done' },
    ]);
  });

  it('confirms a submit with a haptic and a toast', async () => {
    await renderCheckIn();
    await fillInspection();
    notificationAsync.mockClear();

    await submitInspection();

    expect(notificationAsync.mock.calls).toEqual([['success']]);
    expect(screen.getByText('Check In done')).toBeOnTheScreen();
  });

  it('returns to Route with no draft after a submit', async () => {
    const app = await renderCheckIn();
    await fillInspection();

    await submitInspection();

    expect(screen.getByText(/1 of 1 done/)).toBeOnTheScreen();
    expect(listDrafts(app)).toEqual([]);
  });

  it("records the phone's recent position", async () => {
    const app = await renderCheckIn();
    jest
      .spyOn(app.phone.session.tracker, 'getRecentPosition')
      .mockReturnValue({ lat: 33.95, lng: -78.2 });
    await fillInspection();

    await submitInspection();

    expect(app.database.listDocuments('inspections')).toMatchObject([
      { lat: 33.95, lng: -78.2 },
    ]);
  });

  it('disables Submit without a video, and says so', async () => {
    await renderCheckIn();

    await pressCheckboxes(CART_ITEM_LABELS);

    expect(getSubmitButton()).toBeDisabled();
    expect(
      screen.getByText('Add the walk-around video to finish')
    ).toBeOnTheScreen();
  });

  it.each([
    ['done', 'This stop is already done'],
    ['canceled', 'This stop was canceled'],
  ])('cannot be started for a %s stop', async (status, expectedText) => {
    const app = await renderApp({
      documents: { stops: [buildAssignedStop({ status })] },
    });

    await app.openScreen('CartInspection', { stopId: 'stop-1' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('a different cart', () => {
  async function pickCart17() {
    await pressByRole('button', 'Change cart');
    await pressByRole('radio', /Cart 17/);
  }

  it('is recorded after the driver confirms it', async () => {
    const app = await renderCheckIn();
    await pickCart17();

    await pressByRole('button', 'Use cart 17');
    expect(screen.getByText('Instead of cart 42')).toBeOnTheScreen();
    await fillInspection();
    await submitInspection();

    expect(app.database.listDocuments('inspections')).toMatchObject([
      { cart_id: 'cart-17' },
    ]);
  });

  it('is not selected when the driver cancels the confirmation', async () => {
    await renderCheckIn();
    await pickCart17();

    await pressByRole('button', 'Cancel');

    expect(screen.getByRole('radio', { name: /Cart 42/ })).toBeChecked();
  });
});

describe('Report a problem', () => {
  it('sends the problems and the note to the office', async () => {
    const app = await renderCheckIn();
    await fillInspection();
    await pressByRole('button', /Report a problem/);
    await pressCheckboxes(['Damage', 'Missing key']);
    await enterText('Note', ' Cracked fender ');
    await pressByRole('button', 'Done');

    await submitInspection();

    expect(app.database.listDocuments('alerts')).toMatchObject([
      {
        details: {
          kind: 'cart_problem',
          problems: ['damage', 'missing_key'],
          note: 'Cracked fender',
        },
      },
    ]);
  });

  it('disables Submit while the note is over 2,000 characters', async () => {
    await renderCheckIn();
    await fillInspection();
    await pressByRole('button', /Report a problem/);

    await enterText('Note', 'x'.repeat(2001));
    expect(screen.getByText(/2,000 characters or fewer/)).toBeOnTheScreen();
    await pressByRole('button', 'Done');

    expect(getSubmitButton()).toBeDisabled();
  });
});

describe('Check Out', () => {
  const DROPOFF_WARNING = 'This cart’s drop-off isn’t checked in.';

  async function renderCheckOut(dropoffStatus, bookingStatus) {
    const app = await renderApp({
      documents: {
        bookings: [buildBooking({ status: bookingStatus })],
        stops: [
          buildStop({ status: dropoffStatus }),
          buildPickupStop({
            date: TODAY,
            status: 'assigned',
            driver_id: 'driver-1',
          }),
        ],
      },
    });
    await pressByRole('button', 'Start Check Out');
    return app;
  }

  it('explains what the items mean at a pickup', async () => {
    await renderCheckOut('done', 'active');

    expect(
      screen.getByText('The guest’s belongings are out')
    ).toBeOnTheScreen();
    expect(screen.queryByText(DROPOFF_WARNING)).toBeNull();
  });

  it('warns when the drop-off is not done, and still submits', async () => {
    const app = await renderCheckOut('open', 'booked');
    expect(screen.getByText(DROPOFF_WARNING)).toBeOnTheScreen();
    await fillInspection();

    await submitInspection();

    expect(app.database.listDocuments('inspections')).toMatchObject([
      { kind: 'checkout', stop_id: 'pickup-1' },
    ]);
  });
});
