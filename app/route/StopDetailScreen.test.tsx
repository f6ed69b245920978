import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import {
  NOW,
  buildAssignedStop,
  buildCart,
  buildInspection,
  buildStop,
} from '@/test/builders';
import { buildRouteDocuments } from '@/test/builders/route';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const ARRIVED_AT = '2027-07-10T13:38:00.000Z';
const ARRIVED_STOP = buildAssignedStop({
  status: 'arrived',
  arrived_at: ARRIVED_AT,
  last_event_at: ARRIVED_AT,
});
const DONE_STOP = buildAssignedStop({
  status: 'done',
  completed_at: NOW,
  inspection_id: 'inspection-1',
});
const DRIVER_ACTIONS = /^(Start Check|Take this stop|Give back|Can’t complete)/;

async function renderStop(stop, userId = 'driver-1') {
  const app = await renderApp({
    documents: buildRouteDocuments([stop]),
    userId,
  });
  await app.openScreen('StopDetail', { stopId: 'stop-1' });
  return app;
}

describe('own stop', () => {
  it('shows its position, arrival, guest, gate code and notes', async () => {
    await renderStop(ARRIVED_STOP);

    for (const text of [
      'Stop 1 of 1',
      'Arrived 9:38 AM',
      'Dana Whitfield · (910) 555-0142',
      '4417#',
      'Waiver not signed',
      'Park under the house.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['Directions', 'openDirections', ['214 Sandpiper Lane, Oak Island']],
    ['Call', 'openCall', ['+19105550142']],
    [
      'Text',
      'openText',
      [
        '+19105550142',
        'Hi, this is Marcus from Coastal Carts. I’m on my way with your golf cart.',
      ],
    ],
  ])('opens %s in one tap', async (label, method, expectedArguments) => {
    const app = await renderStop(buildAssignedStop());

    await pressByRole('button', label);

    expect(app.services.links[method]).toHaveBeenCalledWith(
      ...expectedArguments
    );
  });

  it('shows the number when the call does not open', async () => {
    const app = await renderStop(buildAssignedStop());
    app.services.links.openCall.mockResolvedValue(false);

    await pressByRole('button', 'Call');

    expect(screen.getByText('The number is (910) 555-0142.')).toBeOnTheScreen();
  });

  it('undoes an arrival while offline', async () => {
    const app = await renderStop(ARRIVED_STOP);
    await app.setConnected(false);

    await pressByRole('button', 'Not here yet');

    expect(screen.queryByText('Arrived 9:38 AM')).toBeNull();
  });

  it('gives back an arrived stop after "Not here yet"', async () => {
    const app = await renderStop(ARRIVED_STOP);
    app.services.server.setFault('unreachable');
    await pressByRole('button', 'Not here yet');
    app.services.server.setFault(null);

    await pressByRole('button', 'Give back');
    await pressByRole('button', 'Give it back');

    expect(app.database.listDocuments('stops')).toEqual([buildStop()]);
  });
});

describe('other states', () => {
  it('takes an open stop', async () => {
    await renderStop(buildStop({ type: 'pickup' }));

    await pressByRole('button', 'Take this stop');

    expect(
      screen.getByRole('button', { name: 'Start Check Out' })
    ).toBeOnTheScreen();
  });

  it.each([
    ['Another driver has this stop.', { driver_id: 'driver-2' }],
    ['This stop was canceled.', { status: 'canceled' }],
    [
      'Guest returned it',
      { status: 'done', completed_at: NOW, close_reason: 'Guest returned it' },
    ],
  ])('shows "%s" and no driver action', async (text, fields) => {
    await renderStop(buildAssignedStop(fields));

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: DRIVER_ACTIONS })).toBeNull();
  });

  it('names the cart that was picked up instead of the planned one', async () => {
    const app = await renderApp({
      documents: {
        carts: [buildCart(), buildCart({ number: '17' })],
        inspections: [buildInspection({ cart_id: 'cart-17', applied_at: NOW })],
        stops: [{ ...DONE_STOP, type: 'pickup' }],
      },
    });

    await app.openScreen('StopDetail', { stopId: 'stop-1' });

    expect(
      screen.getByText('Cart 17 was picked up instead.')
    ).toBeOnTheScreen();
  });

  it('opens the inspection of a done stop', async () => {
    await renderStop(DONE_STOP);

    await pressByRole('button', 'View Check In');

    expect(navigationRef.getCurrentRoute().params).toEqual({
      inspectionId: 'inspection-1',
    });
  });
});

describe('office user', () => {
  it('sees the driver and no driver action', async () => {
    await renderStop(buildAssignedStop(), 'office-1');

    expect(screen.getByText('Marcus Reed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: DRIVER_ACTIONS })).toBeNull();
  });

  it('texts the guest without "on my way"', async () => {
    const app = await renderStop(buildAssignedStop(), 'office-1');

    await pressByRole('button', 'Text');

    expect(app.services.links.openText).toHaveBeenCalledWith(
      '+19105550142',
      'Hi, this is Rosa from Coastal Carts.'
    );
  });

  it('is offered the assignment of an open stop', async () => {
    await renderStop(buildStop(), 'owner-1');

    expect(
      screen.getByRole('button', { name: 'Assign to a driver' })
    ).toBeOnTheScreen();
  });
});

describe('outside the synced range', () => {
  const FUTURE_STOP = buildAssignedStop({ date: '2027-08-20' });

  it('loads the stop from the server', async () => {
    await renderStop(FUTURE_STOP);

    expect(
      screen.getByText('Oak Island · Fri, Aug 20, 10–11 AM')
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: DRIVER_ACTIONS })
    ).toHaveAccessibleName('Give back');
  });

  it('shows "No signal" until the phone reconnects', async () => {
    const app = await renderApp({ documents: { stops: [FUTURE_STOP] } });
    await app.setConnected(false);
    await app.openScreen('StopDetail', { stopId: 'stop-1' });
    expect(screen.getByText('No signal')).toBeOnTheScreen();

    await app.setConnected(true);

    expect(await screen.findByText('214 Sandpiper Lane')).toBeOnTheScreen();
  });

  it('explains a stop that does not exist', async () => {
    await renderStop(buildStop({ id: 'stop-2' }));

    expect(screen.getByText('This stop isn’t here')).toBeOnTheScreen();
  });
});
