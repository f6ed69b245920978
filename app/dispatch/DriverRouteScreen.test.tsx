import { screen } from '@testing-library/react-native';

import { compareStopsBySequence } from '@/domain/stops/routeOrder';
import { TODAY, buildAssignedStop, buildStop } from '@/test/builders';
import { buildBusyDay } from '@/test/builders/dispatch';
import { pickDate } from '@/test/fakes/FakeDateTimePicker';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

async function renderDriverRoute() {
  const documents = buildBusyDay(3);
  const stops = documents.stops.map(({ id, booking_id, cart_id }, index) =>
    buildAssignedStop({ id, booking_id, cart_id, sequence: index + 1 })
  );
  const app = await renderApp({
    userId: 'office-1',
    documents: { ...documents, stops },
  });
  await app.openScreen('DriverRoute', { userId: 'driver-1', date: TODAY });
  return app;
}

async function moveLastStopUp() {
  await pressByRole('button', 'Reorder');
  await pressByRole('button', /^Move up, 3 Beach Road/);
}

function getRouteIds({ database }) {
  return [...database.listDocuments('stops')]
    .sort(compareStopsBySequence)
    .map((stop) => stop.id);
}

it('saves a new order', async () => {
  const app = await renderDriverRoute();
  await moveLastStopUp();

  await pressByRole('button', 'Save order');

  expect(getRouteIds(app)).toEqual(['stop-1', 'stop-3', 'stop-2']);
});

it('moves a stop to any index from its sheet', async () => {
  const app = await renderDriverRoute();
  await pressByRole('button', 'Reorder');

  await pressByRole('button', /^1 Beach Road/);
  await pressByRole('radio', 'After 3 Beach Road');
  await pressByRole('button', 'Save order');

  expect(getRouteIds(app)).toEqual(['stop-2', 'stop-3', 'stop-1']);
});

it('keeps the new order after a failed save', async () => {
  const app = await renderDriverRoute();
  await moveLastStopUp();
  await app.setConnected(false);
  await pressByRole('button', 'Save order');

  await app.setConnected(true);
  await pressByRole('button', 'Save order');

  expect(getRouteIds(app)).toEqual(['stop-1', 'stop-3', 'stop-2']);
});

it('asks before discarding a new order', async () => {
  await renderDriverRoute();
  await moveLastStopUp();

  await pressByRole('button', 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('reassigns the whole route', async () => {
  const app = await renderDriverRoute();

  await pressByRole('button', 'Select all, To do');
  await pressByRole('button', 'Reassign 3');
  await pressByRole('button', /Kim Tran/);

  expect(
    app.database.listDocuments('stops').map((stop) => stop.driver_id)
  ).toEqual(['driver-2', 'driver-2', 'driver-2']);
  expect(screen.getByText('No stops on this route')).toBeOnTheScreen();
});

it('publishes a stop as open', async () => {
  const app = await renderDriverRoute();

  await pressByRole('checkbox', /2 Beach Road/);
  await pressByRole('button', 'Publish as open');
  await pressByRole('button', 'Publish');

  expect(await app.database.get('stops', 'stop-2')).toMatchObject({
    status: 'open',
  });
});

it('moves the booking with a rescheduled stop', async () => {
  const app = await renderDriverRoute();

  await pressByRole('checkbox', /2 Beach Road/);
  await pressByRole('button', 'Reschedule');
  await pickDate(/^Drop-off date/, '2027-07-12');
  await pressByRole('button', 'Reschedule');

  expect(await app.database.get('bookings', 'booking-2')).toMatchObject({
    start_date: '2027-07-12',
  });
});

it('assigns a stop from its detail screen', async () => {
  const app = await renderApp({
    userId: 'office-1',
    documents: { stops: [buildStop()] },
  });
  await app.openScreen('StopDetail', { stopId: 'stop-1' });

  await pressByRole('button', 'Assign to a driver');
  await pressByRole('button', /Marcus Reed/);

  expect(app.database.listDocuments('stops')).toEqual([buildAssignedStop()]);
});
