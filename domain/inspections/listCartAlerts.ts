import type { AlertDetails } from '@/domain/alerts/types';
import type { Booking } from '@/domain/bookings/types';

import type { AppliedInspection } from './applyInspection';
import { listHolderAlerts } from './listHolderAlerts';
import { hasProblemReport } from './problemReports';

/** A late Check In can reveal that an earlier Check Out left its cart behind. */
function listLeftBehindAlerts({
  inspection,
  target,
  changes,
}: AppliedInspection): AlertDetails[] {
  const { booking, pickupInspections = [] } = target;
  const uncollectedCartIds = changes.bookings.flatMap(
    (changed) => changed.uncollected_cart_ids
  );

  return changes.stops
    .filter(
      (stop) =>
        stop.type === 'pickup' && uncollectedCartIds.includes(stop.cart_id)
    )
    .flatMap((pickup) => {
      const checkout = [inspection, ...pickupInspections].find(
        ({ id }) => id === pickup.inspection_id
      );
      if (!checkout?.cart_id) return [];
      return {
        kind: 'cart_left_behind',
        booking_id: booking.id,
        cart_id: checkout.cart_id,
        planned_cart_id: pickup.cart_id,
        inspection_id: checkout.id,
      };
    });
}

/**
 * Returns the alerts to create for a Check In or Check Out. `cartHolders` are
 * the bookings that held the inspected cart.
 */
export function listCartAlerts(
  applied: AppliedInspection,
  cartHolders: readonly Booking[]
): AlertDetails[] {
  const { id, completed_at, problems, note } = applied.inspection;
  const { booking, cart, stop } = applied.target;
  const references = {
    booking_id: booking.id,
    cart_id: cart.id,
    inspection_id: id,
  };
  const alerts = [
    ...listHolderAlerts(
      applied.target,
      { completed_at, inspection_id: id },
      cartHolders
    ),
    ...listLeftBehindAlerts(applied),
  ];

  // The booking holds the cart when the driver brought the one that an edit added.
  const isCanceledDropoff =
    stop.type === 'dropoff' && stop.status === 'canceled';
  if (isCanceledDropoff && !booking.held_cart_ids.includes(cart.id)) {
    alerts.push({ ...references, kind: 'delivered_after_cancel' });
  }
  // A report reaches the office even when the stop was already done.
  if (hasProblemReport(applied.inspection)) {
    alerts.push({ ...references, kind: 'cart_problem', problems, note });
  }
  return alerts;
}
