import {
  buildAssignedStop,
  buildBooking,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';
import {
  SERVER_TIME,
  createInspectionServer,
} from '@/test/harness/createInspectionServer';
import { switchCaller } from '@/test/harness/createTestContext';

import { closeReasonSchema, closeStop } from './closeStop';

const REASON = 'The guest came to the yard';

function createOfficeContext(documents) {
  return switchCaller(createInspectionServer(documents), 'office-1');
}

describe('closeStop', () => {
  it('gives a drop-off the effects of a Check In, without an inspection', async () => {
    const context = createOfficeContext();

    const result = await closeStop(context, {
      stop_id: 'stop-1',
      reason: REASON,
    });

    expect(result).toEqual({ ok: true });
    expect(context.getDocument('stops', 'stop-1')).toMatchObject({
      status: 'done',
      completed_by: 'office-1',
      completed_at: SERVER_TIME,
      close_reason: REASON,
      inspection_id: null,
    });
    expect(context.getDocument('carts', 'cart-42')).toMatchObject({
      status: 'rented',
      last_lat: 33.9166,
    });
    expect(context.getDocument('bookings', 'booking-1').status).toBe('active');
  });

  it('flags a booking that holds the cart before a drop-off that is closed early', async () => {
    const context = createOfficeContext({
      bookings: [
        buildBooking({ start_date: '2027-07-24', end_date: '2027-07-31' }),
        buildBooking({
          id: 'booking-2',
          start_date: '2027-07-19',
          end_date: '2027-07-22',
        }),
      ],
      stops: [
        buildAssignedStop({ date: '2027-07-24' }),
        buildPickupStop({ date: '2027-07-31' }),
      ],
    });

    await closeStop(context, { stop_id: 'stop-1', reason: REASON });

    expect(context.listAlertDetails()).toContainEqual({
      kind: 'cart_delivered_elsewhere',
      booking_id: 'booking-2',
      other_booking_id: 'booking-1',
      cart_id: 'cart-42',
      inspection_id: null,
    });
  });

  it('gives a pickup the effects of a Check Out', async () => {
    const context = createOfficeContext();
    await context.receiveInspections(buildInspection());

    await closeStop(context, { stop_id: 'pickup-1', reason: REASON });

    expect(context.getDocument('carts', 'cart-42').status).toBe('available');
    expect(context.getDocument('bookings', 'booking-1').status).toBe(
      'completed'
    );
  });

  it('keeps a cart rented that has since been dropped off for another booking', async () => {
    const context = createOfficeContext({
      bookings: [
        buildBooking(),
        buildBooking({ id: 'booking-2', status: 'active' }),
      ],
      stops: [
        buildAssignedStop(),
        buildPickupStop(),
        buildPickupStop({ id: 'pickup-2', booking_id: 'booking-2' }),
      ],
    });
    await context.receiveInspections(buildInspection());

    await closeStop(context, { stop_id: 'pickup-2', reason: REASON });

    expect(context.getDocument('stops', 'pickup-2').status).toBe('done');
    expect(context.getDocument('carts', 'cart-42').status).toBe('rented');
  });

  it("succeeds when repeated, and notifies the stop's driver once", async () => {
    const context = createOfficeContext();
    await closeStop(context, { stop_id: 'stop-1', reason: REASON });

    const result = await closeStop(context, {
      stop_id: 'stop-1',
      reason: REASON,
    });

    expect(result).toEqual({ ok: true });
    expect(context.database.listDocuments('notifications')).toMatchObject([
      { user_id: 'driver-1', kind: 'canceled' },
    ]);
  });

  it('covers a substitute cart whose Check In arrives after the pickup was closed', async () => {
    const context = createOfficeContext();
    await closeStop(context, { stop_id: 'pickup-1', reason: REASON });

    await context.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(context.getDocument('carts', 'cart-17').status).toBe('available');
    expect(context.getDocument('bookings', 'booking-1').status).toBe(
      'completed'
    );
  });

  it.each([
    ['stop_done', { status: 'done' }],
    ['stop_canceled', { status: 'canceled' }],
    ['not_found', { company_id: 'company-2' }],
  ])('returns %s for a stop with %j', async (code, fields) => {
    const context = createOfficeContext({ stops: [buildAssignedStop(fields)] });

    const result = await closeStop(context, {
      stop_id: 'stop-1',
      reason: REASON,
    });

    expect(result).toEqual({ ok: false, code });
  });

  it('rejects a blank reason', () => {
    expect(closeReasonSchema.isValidSync('  ')).toBe(false);
  });
});
