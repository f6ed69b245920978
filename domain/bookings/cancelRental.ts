import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
} from '@/domain/server/defineCommand';

import { hasRentalStarted } from './bookingProgress';
import { loadRental } from './loadRental';
import { cancelStop } from './planBookingStops';
import { writeRental } from './writeRental';

export type CancelResult =
  { ok: true } | { ok: false; code: 'rental_started' } | NotFound;

/** Cancels a booking and its stops. `deleted` also hides the booking. */
export function cancelRental(
  context: CommandContext,
  bookingId: string,
  { deleted }: { deleted: boolean }
): Promise<CancelResult> {
  return context.database.runTransaction<CancelResult>(async (transaction) => {
    const rental = await loadRental(transaction, context.company.id, bookingId);
    if (!rental) return NOT_FOUND;

    const { booking, stops } = rental;
    const isRepeat = deleted ? booking.deleted : booking.status === 'canceled';
    if (isRepeat) return { ok: true };
    if (hasRentalStarted(stops)) return { ok: false, code: 'rental_started' };

    await writeRental(
      context,
      transaction,
      {
        booking: { ...booking, status: 'canceled', deleted },
        stops: stops.map(cancelStop),
      },
      stops
    );
    return { ok: true };
  });
}
