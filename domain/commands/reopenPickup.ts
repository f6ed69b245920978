import { object } from 'yup';

import { writeAlertResolution } from '@/domain/alerts/writeAlertResolution';
import { createImmediateSchedule } from '@/domain/bookings/createImmediateSchedule';
import { loadRental } from '@/domain/bookings/loadRental';
import { createBookingStop } from '@/domain/bookings/planBookingStops';
import { writeRental } from '@/domain/bookings/writeRental';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { findUnfinishedPickup } from '@/domain/stops/findUnfinishedPickup';
import { OFFICE_ROLES } from '@/domain/users/types';

type ReopenPickupResult =
  { ok: true } | { ok: false; code: 'cart_already_collected' } | NotFound;

/**
 * Resolves a `cart_left_behind` alert by adding an open pickup for today. The
 * done pickup stays, because its inspection is evidence about another cart.
 */
export function reopenPickup(
  context: CommandContext,
  input: { alert_id: string }
): Promise<ReopenPickupResult> {
  const { clock, company, createId, database } = context;
  return database.runTransaction<ReopenPickupResult>(async (transaction) => {
    const alert = await getCompanyDocument(
      transaction,
      company.id,
      'alerts',
      input.alert_id
    );
    if (alert?.details.kind !== 'cart_left_behind') return NOT_FOUND;
    const { booking_id: bookingId, planned_cart_id: cartId } = alert.details;
    const rental = await loadRental(transaction, company.id, bookingId);
    if (!rental) return NOT_FOUND;

    const { booking, stops } = rental;
    const hasPickup = findUnfinishedPickup(stops, cartId) !== undefined;
    const isUncollected = booking.uncollected_cart_ids.includes(cartId);
    if (!hasPickup && !isUncollected) {
      return { ok: false, code: 'cart_already_collected' };
    }

    if (isUncollected) {
      const pickup = createBookingStop(booking, {
        ...createImmediateSchedule(clock.getNow(), company.timezone),
        id: createId(),
        type: 'pickup',
        cart_id: cartId,
      });
      await writeRental(
        context,
        transaction,
        {
          booking: {
            ...booking,
            uncollected_cart_ids: booking.uncollected_cart_ids.filter(
              (id) => id !== cartId
            ),
          },
          stops: hasPickup ? stops : [...stops, pickup],
        },
        stops
      );
    }
    writeAlertResolution(context, transaction, alert);
    return { ok: true };
  });
}

export const reopenPickupCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema: object({ alert_id: idSchema }),
  handler: reopenPickup,
});
