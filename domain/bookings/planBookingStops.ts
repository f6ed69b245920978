import type { CommandContext } from '@/domain/server/defineCommand';
import { createOpenStop, isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop, StopType } from '@/domain/stops/types';
import type { Instant } from '@/domain/time/types';

import {
  type StopSchedule,
  getStopSchedule,
  isSameStopSchedule,
} from './bookingSchedule';
import { createImmediateSchedule } from './createImmediateSchedule';
import { isSameAddress } from './isSameAddress';
import type { Rental } from './loadRental';
import type { Booking } from './types';

/** Clears the arrival and "Can't complete", which describe the previous plan. */
function resetStopProgress(stop: Stop, now: Instant): Stop {
  return {
    ...stop,
    status: stop.status === 'arrived' ? 'assigned' : stop.status,
    arrived_at: null,
    blocked_reason: null,
    last_event_at: now,
  };
}

/** A new date reopens `stop`; a new window on the same date keeps its driver. */
export function moveStop(
  stop: Stop,
  schedule: StopSchedule,
  now: Instant
): Stop {
  if (isSameStopSchedule(stop, schedule)) return stop;
  const movedStop = { ...stop, ...schedule, blocked_reason: null };
  return schedule.date === stop.date
    ? movedStop
    : resetStopProgress(createOpenStop(movedStop), now);
}

/** Keeps `driver_id`, so that the stop still names whose route it was on. */
export function cancelStop(stop: Stop): Stop {
  return isStopUnfinished(stop) ? { ...stop, status: 'canceled' } : stop;
}

export function createBookingStop(
  booking: Booking,
  fields: Pick<Stop, 'id' | 'cart_id' | 'type'> & StopSchedule
): Stop {
  return createOpenStop({
    ...fields,
    company_id: booking.company_id,
    booking_id: booking.id,
  });
}

/** A cart added during the rental is dropped off now, not in a past window. */
function getNewStopSchedule(
  booking: Booking,
  type: StopType,
  immediate: StopSchedule
): StopSchedule {
  const schedule = getStopSchedule(booking, type);
  const isDuringRental =
    type === 'dropoff' &&
    booking.status === 'active' &&
    `${schedule.date} ${schedule.window_end}` <=
      `${immediate.date} ${immediate.window_start}`;
  return isDuringRental ? immediate : schedule;
}

function getEditedStopSchedule(
  stop: Stop,
  before: Booking,
  after: Booking
): StopSchedule {
  const schedule = getStopSchedule(after, stop.type);
  const isEdited =
    !before.cart_ids.includes(stop.cart_id) ||
    !isSameStopSchedule(getStopSchedule(before, stop.type), schedule);
  const isDropoffDuringRental =
    stop.type === 'dropoff' && stop.date !== before.start_date;
  if (isEdited && !isDropoffDuringRental) return schedule;

  return {
    date:
      isDropoffDuringRental && stop.date > after.end_date
        ? after.end_date
        : stop.date,
    window_start: stop.window_start,
    window_end: stop.window_end,
  };
}

function applyEditToStop(
  stop: Stop,
  before: Booking,
  after: Booking,
  now: Instant
): Stop {
  if (!isStopUnfinished(stop)) return stop;
  const isCartBooked = after.cart_ids.includes(stop.cart_id);
  if (!isCartBooked && before.cart_ids.includes(stop.cart_id)) {
    return cancelStop(stop);
  }

  // The pickup of a replaced cart keeps its own date.
  const movedStop = isCartBooked
    ? moveStop(stop, getEditedStopSchedule(stop, before, after), now)
    : stop;
  return isSameAddress(before, after)
    ? movedStop
    : resetStopProgress(movedStop, now);
}

/**
 * Returns all stops of `booking` after an edit of `previous`, which is null for
 * a new booking. An unchanged stop keeps its object identity.
 */
export function planBookingStops(
  { clock, company, createId }: CommandContext,
  previous: Rental | null,
  booking: Booking
): Stop[] {
  const now = clock.getNow();
  const immediateSchedule = createImmediateSchedule(now, company.timezone);
  const existingStops =
    previous?.stops.map((stop) =>
      applyEditToStop(stop, previous.booking, booking, now.toISOString())
    ) ?? [];
  const knownCartIds = previous
    ? [...previous.booking.cart_ids, ...previous.booking.held_cart_ids]
    : [];

  function createCartStop(cartId: string, type: StopType): Stop {
    // Reusing a canceled stop's id lets a late inspection complete the new stop.
    const canceledStop = existingStops.find(
      (stop) =>
        stop.cart_id === cartId &&
        stop.type === type &&
        stop.status === 'canceled'
    );
    return createBookingStop(booking, {
      ...getNewStopSchedule(booking, type, immediateSchedule),
      id: canceledStop?.id ?? createId(),
      cart_id: cartId,
      type,
    });
  }

  const newStops = booking.cart_ids
    .filter((cartId) => !knownCartIds.includes(cartId))
    .flatMap((cartId) => [
      createCartStop(cartId, 'dropoff'),
      createCartStop(cartId, 'pickup'),
    ]);
  return [
    ...existingStops.filter(
      (stop) => !newStops.some(({ id }) => id === stop.id)
    ),
    ...newStops,
  ];
}
