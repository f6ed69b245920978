import { NOW, TODAY, buildBooking } from '@/test/builders';
import {
  buildBlockedAlert,
  buildLeftBehindDocuments,
} from '@/test/builders/dispatch';
import { createTestContext } from '@/test/harness/createTestContext';

import { closeStop } from './closeStop';
import { reopenPickup } from './reopenPickup';

const INPUT = { alert_id: 'alert-1' };

function createOfficeContext(documents = {}) {
  return createTestContext(
    { ...buildLeftBehindDocuments(), ...documents },
    'office-1'
  );
}

function listOpenStops({ database }) {
  return database
    .listDocuments('stops')
    .filter((stop) => stop.status === 'open');
}

it('adds one open pickup for today, also when it is repeated', async () => {
  const context = createOfficeContext();
  await reopenPickup(context, INPUT);

  expect(await reopenPickup(context, INPUT)).toEqual({ ok: true });
  expect(listOpenStops(context)).toMatchObject([
    { type: 'pickup', cart_id: 'cart-42', date: TODAY, window_start: '09:00' },
  ]);
});

it('resolves the alert', async () => {
  const context = createOfficeContext();

  await reopenPickup(context, INPUT);

  expect(context.database.listDocuments('alerts')).toMatchObject([
    { resolved_at: NOW },
  ]);
});

it('lets the booking complete when the new pickup is done', async () => {
  const context = createOfficeContext();
  await reopenPickup(context, INPUT);

  await closeStop(context, {
    stop_id: listOpenStops(context)[0].id,
    reason: 'Returned',
  });

  expect(context.database.listDocuments('bookings')).toMatchObject([
    { status: 'completed', held_cart_ids: [] },
  ]);
});

it('returns cart_already_collected after the cart was recovered', async () => {
  const context = createOfficeContext({
    bookings: [buildBooking({ status: 'completed', held_cart_ids: [] })],
  });

  expect(await reopenPickup(context, INPUT)).toEqual({
    ok: false,
    code: 'cart_already_collected',
  });
});

it.each([
  ['kind', buildBlockedAlert()],
  [
    'company',
    { ...buildLeftBehindDocuments().alerts[0], company_id: 'company-2' },
  ],
])('returns not_found for an alert of another %s', async (_, alert) => {
  expect(
    await reopenPickup(createOfficeContext({ alerts: [alert] }), INPUT)
  ).toEqual({ ok: false, code: 'not_found' });
});
