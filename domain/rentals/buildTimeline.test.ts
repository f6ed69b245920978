import {
  NOW,
  buildAssignedStop,
  buildBooking,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';

import { buildTimeline } from './buildTimeline';

describe('buildTimeline', () => {
  it('lists one arrival for two carts at one address', () => {
    const stops = ['stop-1', 'stop-2'].map((id) =>
      buildAssignedStop({ id, arrived_at: NOW })
    );

    expect(
      buildTimeline(buildBooking(), stops, []).map(({ kind }) => kind)
    ).toEqual(['booked', 'dropoff_arrived']);
  });

  it('names the cart that a pickup collected instead of the planned one', () => {
    const stop = buildPickupStop({
      completed_at: NOW,
      inspection_id: 'inspection-1',
    });

    const events = buildTimeline(
      buildBooking(),
      [stop],
      [buildInspection({ cart_id: 'cart-51' })]
    );

    expect(events[1]).toMatchObject({
      kind: 'pickup_inspected',
      cartId: 'cart-51',
    });
  });
});
