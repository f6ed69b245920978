import type { AlertDetails } from '@/domain/alerts/types';
import type { Booking } from '@/domain/bookings/types';
import { getCompanyDate } from '@/domain/time/companyTime';

import type { AppliedInspection } from './applyInspection';
import { hasProblemReport } from './problemReports';

/** Flags the bookings whose cart was handled early, or for another booking. */
function listHolderAlerts(
  { inspection, target }: AppliedInspection,
  cartHolders: readonly Booking[]
): AlertDetails[] {
  const { booking, cart, company, stop } = target;
  if (stop.status === 'done') return [];

  const isDropoff = stop.type === 'dropoff';
  const date = getCompanyDate(inspection.completed_at, company.timezone);
  const isEarlyDropoff = isDropoff && date < booking.start_date;

  function isAffected(holder: Booking): boolean {
    if (holder.uncollected_cart_ids.includes(cart.id)) return false;
    if (!booking.held_cart_ids.includes(cart.id)) {
      return holder.start_date <= (isDropoff ? booking.end_date : date);
    }
    // An active rental that ends on `date` can have an unsent Check Out.
    return (
      isEarlyDropoff &&
      holder.id !== booking.id &&
      holder.end_date <= booking.start_date &&
      (date < holder.end_date || holder.status === 'booked')
    );
  }

  const references = { cart_id: cart.id, inspection_id: inspection.id };
  const alerts = cartHolders.filter(isAffected).map((holder): AlertDetails => ({
    ...references,
    kind: isDropoff ? 'cart_delivered_elsewhere' : 'cart_collected_elsewhere',
    booking_id: holder.id,
    other_booking_id: booking.id,
  }));
  if (isEarlyDropoff && stop.status !== 'canceled') {
    alerts.push({
      ...references,
      kind: 'delivered_early',
      booking_id: booking.id,
    });
  }
  return alerts;
}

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
  const { id, problems, note } = applied.inspection;
  const { booking, cart, stop } = applied.target;
  const references = {
    booking_id: booking.id,
    cart_id: cart.id,
    inspection_id: id,
  };
  const alerts = [
    ...listHolderAlerts(applied, cartHolders),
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
