import {
  buildAssignedStop,
  buildBooking,
  buildPickupStop,
} from '@/test/builders';
import {
  buildActiveRental,
  buildBookedRental,
  buildNextBooking,
  createOwnerContext,
  listNotifications,
} from '@/test/builders/bookings';

import { rescheduleStop } from './rescheduleStop';

function buildInput(stopId, date, fields = {}) {
  return {
    stop_id: stopId,
    date,
    window_start: '09:00',
    window_end: '11:00',
    ...fields,
  };
}

it("moves the booking's end date and every cart's pickup", async () => {
  const context = createOwnerContext({
    ...buildBookedRental(),
    bookings: [buildBooking({ cart_ids: ['cart-42', 'cart-51'] })],
    stops: [
      buildPickupStop(),
      buildPickupStop({ id: 'pickup-2', cart_id: 'cart-51' }),
    ],
  });

  await rescheduleStop(context, buildInput('pickup-1', '2027-07-19'));

  expect(context.database.listDocuments('bookings')).toMatchObject([
    { end_date: '2027-07-19', revision: 2 },
  ]);
  expect(context.database.listDocuments('stops')).toMatchObject([
    { date: '2027-07-19' },
    { date: '2027-07-19' },
  ]);
});

it('tells the driver once when repeated', async () => {
  const context = createOwnerContext(buildBookedRental());
  const input = buildInput('stop-1', '2027-07-13');
  await rescheduleStop(context, input);

  expect(await rescheduleStop(context, input)).toEqual({ ok: true });
  expect(listNotifications(context)).toEqual(['moved driver-1']);
});

it('clears blocked_reason for a new window on the same day', async () => {
  const context = createOwnerContext({
    stops: [buildAssignedStop({ blocked_reason: 'guest_absent' })],
  });

  await rescheduleStop(
    context,
    buildInput('stop-1', '2027-07-10', { window_end: '17:00' })
  );

  expect(context.database.listDocuments('stops')).toMatchObject([
    { blocked_reason: null, driver_id: 'driver-1' },
  ]);
});

it('moves a pickup onto the next drop-off day only as an accepted turnover', async () => {
  const context = createOwnerContext(buildActiveRental([buildNextBooking()]));
  const input = buildInput('pickup-1', '2027-07-20');

  expect(await rescheduleStop(context, input)).toMatchObject({
    conflicts: [{ cart_number: '42', allows_turnover: true }],
  });
  expect(
    await rescheduleStop(context, {
      ...input,
      turnover_booking_ids: ['booking-2'],
    })
  ).toEqual({ ok: true });
});

it('returns cart_conflict when the pickup of a replaced cart moves into its next booking', async () => {
  const context = createOwnerContext({
    ...buildActiveRental(),
    bookings: [
      buildBooking({ status: 'active', cart_ids: ['cart-51'] }),
      buildNextBooking(),
    ],
  });

  expect(
    await rescheduleStop(context, buildInput('pickup-1', '2027-07-22'))
  ).toMatchObject({
    code: 'cart_conflict',
    conflicts: [{ cart_number: '42' }],
  });
});

it('keeps the start date when another cart is already checked in', async () => {
  const documents = buildActiveRental();
  const context = createOwnerContext({
    ...documents,
    bookings: [
      buildBooking({ status: 'active', cart_ids: ['cart-42', 'cart-51'] }),
    ],
    stops: [
      ...documents.stops,
      buildAssignedStop({ id: 'stop-2', cart_id: 'cart-51' }),
    ],
  });

  await rescheduleStop(context, buildInput('stop-2', '2027-07-12'));

  expect(await context.database.get('stops', 'stop-2')).toMatchObject({
    date: '2027-07-12',
    status: 'open',
  });
  expect(context.database.listDocuments('bookings')).toMatchObject([
    { start_date: '2027-07-10' },
  ]);
});

it('moves the pickup of a cart delivered after a cancellation', async () => {
  const context = createOwnerContext({
    ...buildActiveRental(),
    bookings: [buildBooking({ status: 'canceled' })],
  });

  await rescheduleStop(context, buildInput('pickup-1', '2027-07-11'));

  expect(await context.database.get('stops', 'pickup-1')).toMatchObject({
    date: '2027-07-11',
  });
  expect(context.database.listDocuments('bookings')).toMatchObject([
    { status: 'canceled' },
  ]);
});

it("moves a reopened pickup back to the booking's end date", async () => {
  const context = createOwnerContext({
    stops: [buildPickupStop({ date: '2027-07-10' })],
  });

  await rescheduleStop(context, buildInput('pickup-1', '2027-07-17'));

  expect(context.database.listDocuments('stops')).toMatchObject([
    { date: '2027-07-17' },
  ]);
});

it.each([
  ['schedule_invalid', buildBookedRental(), buildInput('stop-1', '2027-07-18')],
  ['stop_finished', buildActiveRental(), buildInput('stop-1', '2027-07-11')],
  [
    'not_found',
    { stops: [buildAssignedStop({ company_id: 'company-2' })] },
    buildInput('stop-1', '2027-07-11'),
  ],
])('returns %s and keeps the stops', async (code, documents, input) => {
  const context = createOwnerContext(documents);

  expect(await rescheduleStop(context, input)).toEqual({ ok: false, code });
  expect(context.database.listDocuments('stops')).toEqual(documents.stops);
});
