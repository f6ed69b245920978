import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildCompany,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';

import { applyInspection } from './applyInspection';

function buildPhoneTarget(stop, fields = {}) {
  return {
    company: buildCompany(),
    booking: buildBooking(),
    cart: buildCart(),
    stop,
    bookingStops: [stop],
    ...fields,
  };
}

describe('applyInspection with only the stops that the phone holds', () => {
  it('activates the booking at Check In and changes only the drop-off', () => {
    const changes = applyInspection(
      buildPhoneTarget(buildAssignedStop()),
      buildInspection()
    );

    expect(changes.stops).toMatchObject([{ id: 'stop-1', status: 'done' }]);
    expect(changes.bookings).toMatchObject([
      { status: 'active', held_cart_ids: ['cart-42'] },
    ]);
  });

  it('moves the hold to a different cart without inventing a pickup', () => {
    const target = buildPhoneTarget(buildAssignedStop(), {
      cart: buildCart({ number: '17' }),
    });

    const changes = applyInspection(
      target,
      buildInspection({ cart_id: 'cart-17' })
    );

    expect(changes.stops).toMatchObject([{ id: 'stop-1', cart_id: 'cart-17' }]);
    expect(changes.bookings).toMatchObject([
      { status: 'active', held_cart_ids: ['cart-17'] },
    ]);
  });

  it('keeps the booking active at Check Out while it holds another cart', () => {
    const target = buildPhoneTarget(buildPickupStop(), {
      booking: buildBooking({
        status: 'active',
        cart_ids: ['cart-42', 'cart-17'],
      }),
    });

    const changes = applyInspection(
      target,
      buildInspection({ kind: 'checkout', stop_id: 'pickup-1' })
    );

    expect(changes.bookings).toMatchObject([
      { status: 'active', held_cart_ids: ['cart-17'] },
    ]);
  });
});

it('keeps a cart in maintenance at its Check Out', () => {
  const target = buildPhoneTarget(buildPickupStop(), {
    cart: buildCart({ status: 'maintenance' }),
  });

  const changes = applyInspection(
    target,
    buildInspection({ kind: 'checkout', stop_id: 'pickup-1' })
  );

  expect(changes.carts).toMatchObject([{ status: 'maintenance' }]);
});
