import type { CommandContext } from '@/domain/server/defineCommand';
import type { Transaction } from '@/domain/services/database';

import {
  type CartRefusal,
  checkCartAvailability,
} from './checkCartAvailability';
import { deriveBookingState } from './deriveBookingState';
import type { Rental } from './loadRental';
import { planBookingStops } from './planBookingStops';
import type { Booking } from './types';
import { writeRental } from './writeRental';

interface BookingEdit {
  /** Null for a new booking. */
  previous: Rental | null;
  booking: Booking;
  acceptedTurnoverIds?: string[];
}

/** Writes `booking` and its stops, unless one of its carts is unavailable. */
export async function commitBookingEdit(
  context: CommandContext,
  transaction: Transaction,
  { previous, booking, acceptedTurnoverIds }: BookingEdit
): Promise<{ ok: true } | CartRefusal> {
  const stops = planBookingStops(context, previous, booking);
  const heldCartIds = deriveBookingState(booking, stops).held_cart_ids;
  const availability = await checkCartAvailability(transaction, {
    booking,
    cartIds: booking.cart_ids.filter((cartId) => heldCartIds.includes(cartId)),
    previousCartIds: previous?.booking.cart_ids ?? [],
    acceptedTurnoverIds,
  });
  if (!availability.ok) return availability;

  await writeRental(
    context,
    transaction,
    {
      booking: { ...booking, turnover_booking_ids: availability.turnoverIds },
      stops,
    },
    previous?.stops ?? []
  );
  return { ok: true };
}
