import { type InferType, object } from 'yup';

import { isCartCheckedIn } from '@/domain/bookings/bookingProgress';
import { turnoverIdsSchema } from '@/domain/bookings/bookingSchema';
import {
  type CartRefusal,
  checkCartAvailability,
} from '@/domain/bookings/checkCartAvailability';
import { createImmediateSchedule } from '@/domain/bookings/createImmediateSchedule';
import { loadRental } from '@/domain/bookings/loadRental';
import { createBookingStop } from '@/domain/bookings/planBookingStops';
import { writeRental } from '@/domain/bookings/writeRental';
import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  NOT_FOUND,
  defineCommand,
} from '@/domain/server/defineCommand';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({
  booking_id: idSchema,
  cart_id: idSchema,
  new_cart_id: idSchema,
  turnover_booking_ids: turnoverIdsSchema,
});

type ReplaceResult =
  | { ok: true }
  | { ok: false; code: 'cart_not_replaceable' }
  | { ok: false; code: 'rental_overdue' }
  | CartRefusal;

/**
 * Gives a cart's unfinished stops to another cart. After Check In it also adds
 * two stops today: a drop-off of the new cart and a pickup of the old one.
 */
export function replaceCart(
  context: CommandContext,
  input: InferType<typeof schema>
): Promise<ReplaceResult> {
  const { clock, company, createId, database } = context;
  const { cart_id: oldCartId, new_cart_id: newCartId } = input;
  const exchangeSchedule = createImmediateSchedule(
    clock.getNow(),
    company.timezone
  );

  return database.runTransaction<ReplaceResult>(async (transaction) => {
    const rental = await loadRental(transaction, company.id, input.booking_id);
    if (!rental) return NOT_FOUND;

    const { booking } = rental;
    const hasOldCart = booking.cart_ids.includes(oldCartId);
    const hasNewCart = booking.cart_ids.includes(newCartId);
    if (hasNewCart && !hasOldCart) return { ok: true };

    const oldStops = rental.stops.filter(
      (stop) => stop.cart_id === oldCartId && isStopUnfinished(stop)
    );
    if (
      booking.status === 'canceled' ||
      !hasOldCart ||
      oldStops.length === 0 ||
      hasNewCart ||
      booking.held_cart_ids.includes(newCartId)
    ) {
      return { ok: false, code: 'cart_not_replaceable' };
    }
    const needsExchange = isCartCheckedIn(rental.stops, oldCartId);
    if (needsExchange && booking.end_date < exchangeSchedule.date) {
      return { ok: false, code: 'rental_overdue' };
    }

    const availability = await checkCartAvailability(transaction, {
      booking,
      cartIds: [newCartId],
      previousCartIds: booking.cart_ids,
      acceptedTurnoverIds: input.turnover_booking_ids,
    });
    if (!availability.ok) return availability;

    const stops = rental.stops.map((stop) =>
      oldStops.includes(stop)
        ? { ...stop, cart_id: newCartId, blocked_reason: null }
        : stop
    );
    if (needsExchange) {
      stops.push(
        createBookingStop(booking, {
          ...exchangeSchedule,
          id: createId(),
          type: 'dropoff',
          cart_id: newCartId,
        }),
        createBookingStop(booking, {
          ...exchangeSchedule,
          id: createId(),
          type: 'pickup',
          cart_id: oldCartId,
        })
      );
    }
    const nextBooking = {
      ...booking,
      cart_ids: booking.cart_ids.map((id) =>
        id === oldCartId ? newCartId : id
      ),
      turnover_booking_ids: availability.turnoverIds,
    };
    await writeRental(
      context,
      transaction,
      { booking: nextBooking, stops },
      rental.stops
    );
    return { ok: true };
  });
}

export const replaceCartCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: replaceCart,
});
