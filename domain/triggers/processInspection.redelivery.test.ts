import { closeStop } from '@/domain/commands/closeStop';
import { replaceCart } from '@/domain/commands/replaceCart';
import { saveBooking } from '@/domain/commands/saveBooking';
import { findUnfinishedPickup } from '@/domain/stops/findUnfinishedPickup';
import {
  buildBookingInput,
  createOwnerContext,
} from '@/test/builders/bookings';
import { buildMistakenPickup } from '@/test/harness/buildMistakenPickup';

function listOpenStops({ database }) {
  return database
    .listDocuments('stops')
    .filter((stop) => stop.status === 'open');
}

describe('after cart 42 was collected at the pickup of another booking', () => {
  it('schedules another cart through replaceCart and closeStop', async () => {
    const context = createOwnerContext(await buildMistakenPickup());

    await replaceCart(context, {
      booking_id: 'booking-1',
      cart_id: 'cart-42',
      new_cart_id: 'cart-9',
    });
    await closeStop(context, {
      stop_id: findUnfinishedPickup(listOpenStops(context), 'cart-42').id,
      reason: 'Picked up by mistake',
    });

    expect(listOpenStops(context)).toMatchObject([
      { type: 'pickup', cart_id: 'cart-9', date: '2027-07-17' },
      { type: 'dropoff', cart_id: 'cart-9', date: '2027-07-10' },
    ]);
  });

  it('schedules the same cart through closeStop and a new booking', async () => {
    const context = createOwnerContext(await buildMistakenPickup());

    await closeStop(context, {
      stop_id: 'pickup-1',
      reason: 'Picked up by mistake',
    });
    await saveBooking(context, buildBookingInput());

    expect(listOpenStops(context)).toMatchObject([
      { type: 'dropoff', cart_id: 'cart-42', date: '2027-07-10' },
      { type: 'pickup', cart_id: 'cart-42', date: '2027-07-17' },
    ]);
  });
});
