import type { InferType } from 'yup';

import {
  SCHEDULE_FIELDS,
  getChangedFields,
  pickBookingDetails,
} from '@/domain/bookings/bookingDetails';
import {
  hasRentalStarted,
  isCartCheckedIn,
} from '@/domain/bookings/bookingProgress';
import {
  type BookingDetails,
  type BookingInput,
  bookingInputSchema,
  turnoverIdsSchema,
} from '@/domain/bookings/bookingSchema';
import { buildSearchTokens } from '@/domain/bookings/buildSearchTokens';
import type { CartRefusal } from '@/domain/bookings/checkCartAvailability';
import { commitBookingEdit } from '@/domain/bookings/commitBookingEdit';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import { isSameAddress } from '@/domain/bookings/isSameAddress';
import { type Rental, loadRental } from '@/domain/bookings/loadRental';
import type { Booking } from '@/domain/bookings/types';
import {
  type CommandContext,
  NOT_FOUND,
  defineCommand,
} from '@/domain/server/defineCommand';
import { getCompanyDate } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = bookingInputSchema.shape({
  turnover_booking_ids: turnoverIdsSchema,
});

type EditRefusal =
  | { ok: false; code: 'booking_canceled' }
  | { ok: false; code: 'booking_completed' }
  | { ok: false; code: 'booking_changed'; booking: Booking }
  | { ok: false; code: 'start_date_locked' }
  | { ok: false; code: 'rental_overdue' }
  | { ok: false; code: 'cart_checked_in'; cart_id: string };

type SaveBookingResult =
  { ok: true; has_coordinates: boolean } | EditRefusal | CartRefusal;

type Position = Pick<Booking, 'lat' | 'lng'>;

async function locateBooking(
  context: CommandContext,
  details: BookingDetails,
  storedBooking: Booking | null
): Promise<Position> {
  const isLocated =
    storedBooking &&
    storedBooking.lat !== null &&
    isSameAddress(storedBooking, details);
  const position = isLocated
    ? storedBooking
    : await context.geocoder.geocodeAddress(formatFullAddress(details));
  return { lat: position?.lat ?? null, lng: position?.lng ?? null };
}

function findEditRefusal(
  { booking, stops }: Rental,
  input: BookingInput,
  today: CalendarDate
): EditRefusal | null {
  // A form that never saw the response to its first save still sends revision 0.
  if (booking.revision !== Math.max(input.revision, 1)) {
    return { ok: false, code: 'booking_changed', booking };
  }
  if (
    booking.status === 'completed' &&
    getChangedFields(booking, input, SCHEDULE_FIELDS).length > 0
  ) {
    return { ok: false, code: 'booking_completed' };
  }
  if (hasRentalStarted(stops) && input.start_date !== booking.start_date) {
    return { ok: false, code: 'start_date_locked' };
  }
  // A cart added on past dates would go out without a conflict check for today.
  const addsCart = input.cart_ids.some(
    (cartId) => !booking.cart_ids.includes(cartId)
  );
  if (addsCart && booking.status === 'active' && input.end_date < today) {
    return { ok: false, code: 'rental_overdue' };
  }
  const removedCartId = booking.cart_ids.find(
    (cartId) =>
      !input.cart_ids.includes(cartId) && isCartCheckedIn(stops, cartId)
  );
  return removedCartId
    ? { ok: false, code: 'cart_checked_in', cart_id: removedCartId }
    : null;
}

function getInitialFields(
  context: CommandContext,
  bookingId: string
): Omit<Booking, keyof BookingDetails | keyof Position | 'search_tokens'> {
  return {
    id: bookingId,
    company_id: context.company.id,
    held_cart_ids: [],
    uncollected_cart_ids: [],
    turnover_booking_ids: [],
    status: 'booked',
    deleted: false,
    revision: 0,
    created_by: context.caller.id,
    created_at: context.clock.getNow().toISOString(),
  };
}

/** Creates or edits a booking, with one drop-off and one pickup per cart. */
export async function saveBooking(
  context: CommandContext,
  input: InferType<typeof schema>
): Promise<SaveBookingResult> {
  const { clock, company, database } = context;
  const today = getCompanyDate(clock.getNow(), company.timezone);
  const storedBooking = await database.get('bookings', input.booking_id);
  const isAccessible = storedBooking
    ? storedBooking.company_id === company.id
    : input.revision === 0;
  if (!isAccessible) return NOT_FOUND;

  // Geocoding takes up to 5 s, so it runs before the transaction takes locks.
  const details = pickBookingDetails(input);
  const position = await locateBooking(context, details, storedBooking);

  return database.runTransaction<SaveBookingResult>(async (transaction) => {
    const previous = await loadRental(
      transaction,
      company.id,
      input.booking_id
    );
    if (previous) {
      if (previous.booking.status === 'canceled') {
        return { ok: false, code: 'booking_canceled' };
      }
      if (getChangedFields(previous.booking, details).length === 0) {
        return { ok: true, has_coordinates: previous.booking.lat !== null };
      }
      const refusal = findEditRefusal(previous, input, today);
      if (refusal) return refusal;
    }

    const result = await commitBookingEdit(context, transaction, {
      previous,
      booking: {
        ...(previous?.booking ?? getInitialFields(context, input.booking_id)),
        ...details,
        ...position,
        search_tokens: buildSearchTokens(details),
      },
      acceptedTurnoverIds: input.turnover_booking_ids,
    });
    return result.ok
      ? { ok: true, has_coordinates: position.lat !== null }
      : result;
  });
}

export const saveBookingCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: saveBooking,
});
