import type { AlertDetails } from '@/domain/alerts/types';
import type { Booking } from '@/domain/bookings/types';
import { getCompanyDate } from '@/domain/time/companyTime';

import type { CompletionChanges, CompletionTarget } from './completeStop';
import { hasProblemReport } from './problemReports';
import type { Inspection } from './types';

interface AppliedInspection {
  inspection: Inspection;
  /** The documents before the inspection. */
  target: CompletionTarget;
  changes: CompletionChanges;
  /** The bookings that held the inspected cart. */
  cartHolders: Booking[];
}

/** Flags the other bookings whose cart was handled in place of the planned one. */
function listOtherBookingAlerts({
  inspection,
  target,
  cartHolders,
}: AppliedInspection): AlertDetails[] {
  const { booking, cart, company, stop } = target;
  if (stop.status === 'done' || booking.held_cart_ids.includes(cart.id)) {
    return [];
  }

  const isDropoff = stop.type === 'dropoff';
  const lastAffectedDate = isDropoff
    ? booking.end_date
    : getCompanyDate(inspection.completed_at, company.timezone);
  return cartHolders
    .filter(
      (holder) =>
        holder.start_date <= lastAffectedDate &&
        !holder.uncollected_cart_ids.includes(cart.id)
    )
    .map((holder) => ({
      kind: isDropoff ? 'cart_delivered_elsewhere' : 'cart_collected_elsewhere',
      booking_id: holder.id,
      other_booking_id: booking.id,
      cart_id: cart.id,
      inspection_id: inspection.id,
    }));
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

/** Returns the alerts to create for a Check In or Check Out. */
export function listCartAlerts(applied: AppliedInspection): AlertDetails[] {
  const { id, problems, note } = applied.inspection;
  const { booking, cart, stop } = applied.target;
  const references = {
    booking_id: booking.id,
    cart_id: cart.id,
    inspection_id: id,
  };
  const alerts = [
    ...listOtherBookingAlerts(applied),
    ...listLeftBehindAlerts(applied),
  ];

  if (stop.type === 'dropoff' && stop.status === 'canceled') {
    alerts.push({ ...references, kind: 'delivered_after_cancel' });
  }
  // A report reaches the office even when the stop was already done.
  if (hasProblemReport(applied.inspection)) {
    alerts.push({ ...references, kind: 'cart_problem', problems, note });
  }
  return alerts;
}
