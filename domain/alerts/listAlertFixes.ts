import type { Booking } from '@/domain/bookings/types';
import { isCartReplaceable } from '@/domain/fleet/cartRentals';
import type { Cart } from '@/domain/fleet/types';
import { findUnfinishedPickup } from '@/domain/stops/findUnfinishedPickup';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import type { User } from '@/domain/users/types';

import type { AlertDetails } from './types';

export type AlertFix =
  | { kind: 'watch_video'; inspectionId: string }
  | { kind: 'review_shift'; shiftId: string }
  | { kind: 'call_guest' | 'call_driver'; phone: string }
  | { kind: 'edit_address'; booking: Booking }
  | {
      kind: 'reschedule' | 'assign' | 'close_pickup';
      stop: Stop;
      booking: Booking;
    }
  | { kind: 'replace_cart'; booking: Booking; cartId: string }
  | { kind: 'set_maintenance' | 'recover_cart'; cartId: string }
  | { kind: 'reopen_pickup' | 'resolve' };

/** The current state of the documents that an alert refers to. */
export interface AlertSubjects {
  driver?: User;
  cart?: Cart;
  booking?: Booking;
  bookingStops: readonly Stop[];
}

function listMaintenanceFixes({ cart }: AlertSubjects): AlertFix[] {
  if (!cart || cart.retired || cart.status === 'maintenance') return [];
  return [{ kind: 'set_maintenance', cartId: cart.id }];
}

function listReplacementFixes({ booking, cart }: AlertSubjects): AlertFix[] {
  return booking && cart && isCartReplaceable(booking, cart.id)
    ? [{ kind: 'replace_cart', booking, cartId: cart.id }]
    : [];
}

function listBlockedStopFixes(
  details: Extract<AlertDetails, { kind: 'stop_blocked' }>,
  subjects: AlertSubjects
): AlertFix[] {
  const { booking, bookingStops } = subjects;
  const stop = bookingStops.find(({ id }) => id === details.stop_id);
  if (!booking || !stop || !isStopUnfinished(stop)) return [];

  const stopFixes: AlertFix[] = [
    { kind: 'reschedule', stop, booking },
    { kind: 'assign', stop, booking },
    { kind: 'call_guest', phone: booking.guest_phone },
  ];
  if (details.reason === 'wrong_address') {
    return [{ kind: 'edit_address', booking }, ...stopFixes];
  }
  if (details.reason !== 'cart_problem') return stopFixes;
  return [
    ...(stop.type === 'dropoff' ? listReplacementFixes(subjects) : []),
    ...listMaintenanceFixes(subjects),
    ...stopFixes,
  ];
}

function listSpecificFixes(
  details: AlertDetails,
  subjects: AlertSubjects
): AlertFix[] {
  const { booking, bookingStops, cart, driver } = subjects;

  function listPickupFixes(
    ...kinds: ('reschedule' | 'assign' | 'close_pickup')[]
  ): AlertFix[] {
    const stop = cart && findUnfinishedPickup(bookingStops, cart.id);
    return stop && booking
      ? kinds.map((kind) => ({ kind, stop, booking }))
      : [];
  }

  switch (details.kind) {
    case 'stop_blocked':
      return listBlockedStopFixes(details, subjects);
    case 'cart_problem':
      return [
        ...listMaintenanceFixes(subjects),
        ...listReplacementFixes(subjects),
      ];
    case 'cart_delivered_elsewhere':
      return listReplacementFixes(subjects);
    case 'cart_collected_elsewhere':
      return [
        ...listReplacementFixes(subjects),
        ...listPickupFixes('close_pickup'),
      ];
    case 'cart_left_behind':
      return booking?.uncollected_cart_ids.includes(details.planned_cart_id)
        ? [
            { kind: 'reopen_pickup' },
            { kind: 'recover_cart', cartId: details.planned_cart_id },
          ]
        : [];
    case 'delivered_after_cancel':
      return listPickupFixes('reschedule', 'assign');
    case 'delivered_early':
      return booking
        ? [{ kind: 'call_guest', phone: booking.guest_phone }]
        : [];
    case 'truck_problem':
      return driver?.phone
        ? [{ kind: 'call_driver', phone: driver.phone }]
        : [];
    case 'shift_flagged':
      return [{ kind: 'review_shift', shiftId: details.shift_id }];
  }
}

/** Returns the fixes that still apply to an alert, the most direct one first. */
export function listAlertFixes(
  details: AlertDetails,
  subjects: AlertSubjects
): AlertFix[] {
  const fixes = listSpecificFixes(details, subjects);
  if ('inspection_id' in details && details.inspection_id) {
    fixes.push({ kind: 'watch_video', inspectionId: details.inspection_id });
  }
  // `resolveAlert` refuses while a cart is left behind.
  if (!fixes.some(({ kind }) => kind === 'reopen_pickup')) {
    fixes.push({ kind: 'resolve' });
  }
  return fixes;
}

/** Returns whether saving `fix` leaves nothing else to do about the alert. */
export function isFinalFix(details: AlertDetails, fix: AlertFix): boolean {
  // A replaced cart can still need repair, or have a pickup to close.
  if (fix.kind === 'replace_cart') {
    return details.kind === 'cart_delivered_elsewhere';
  }
  return fix.kind !== 'set_maintenance';
}
