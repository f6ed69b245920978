import { type InferType, object } from 'yup';

import { definesBookingDate } from '@/domain/bookings/bookingProgress';
import {
  applyStopSchedule,
  getStopSchedule,
  isSameStopSchedule,
} from '@/domain/bookings/bookingSchedule';
import {
  bookingSchema,
  calendarDateSchema,
  createWindowEndSchema,
  timeOfDaySchema,
  turnoverIdsSchema,
} from '@/domain/bookings/bookingSchema';
import {
  type CartRefusal,
  checkCartAvailability,
} from '@/domain/bookings/checkCartAvailability';
import { commitBookingEdit } from '@/domain/bookings/commitBookingEdit';
import { loadRental } from '@/domain/bookings/loadRental';
import { moveStop } from '@/domain/bookings/planBookingStops';
import { writeRental } from '@/domain/bookings/writeRental';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  NOT_FOUND,
  defineCommand,
} from '@/domain/server/defineCommand';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({
  stop_id: idSchema,
  date: calendarDateSchema,
  window_start: timeOfDaySchema,
  window_end: createWindowEndSchema('window_start'),
  turnover_booking_ids: turnoverIdsSchema,
});

type RescheduleResult =
  | { ok: true }
  | { ok: false; code: 'stop_finished' }
  | { ok: false; code: 'schedule_invalid' }
  | CartRefusal;

/**
 * Moves a stop. When its date is the booking's start or end date, the booking
 * and the same stop of its other carts move with it.
 */
export function rescheduleStop(
  context: CommandContext,
  {
    stop_id: stopId,
    turnover_booking_ids: acceptedTurnoverIds,
    ...schedule
  }: InferType<typeof schema>
): Promise<RescheduleResult> {
  const { clock, company, database } = context;

  return database.runTransaction<RescheduleResult>(async (transaction) => {
    const stop = await getCompanyDocument(
      transaction,
      company.id,
      'stops',
      stopId
    );
    const rental =
      stop && (await loadRental(transaction, company.id, stop.booking_id));
    if (!stop || !rental) return NOT_FOUND;
    if (!isStopUnfinished(stop)) return { ok: false, code: 'stop_finished' };
    if (isSameStopSchedule(stop, schedule)) return { ok: true };

    const movedBooking = applyStopSchedule(rental.booking, stop.type, schedule);
    if (!bookingSchema.isValidSync(movedBooking)) {
      return { ok: false, code: 'schedule_invalid' };
    }
    // A reopened pickup can differ from the booking's schedule, and move back to it.
    const changesBooking =
      definesBookingDate(rental.booking, stop) &&
      !isSameStopSchedule(getStopSchedule(rental.booking, stop.type), schedule);
    if (changesBooking) {
      return commitBookingEdit(context, transaction, {
        previous: rental,
        booking: movedBooking,
        acceptedTurnoverIds,
      });
    }

    const availability = await checkCartAvailability(transaction, {
      booking: movedBooking,
      // A canceled booking holds no dates, so its pickup cannot conflict.
      cartIds: movedBooking.status === 'canceled' ? [] : [stop.cart_id],
      previousCartIds: [stop.cart_id],
      acceptedTurnoverIds,
    });
    if (!availability.ok) return availability;

    const movedStop = moveStop(stop, schedule, clock.getNow().toISOString());
    await writeRental(
      context,
      transaction,
      {
        booking: {
          ...rental.booking,
          turnover_booking_ids: availability.turnoverIds,
        },
        stops: rental.stops.map((other) =>
          other.id === stop.id ? movedStop : other
        ),
      },
      rental.stops
    );
    return { ok: true };
  });
}

export const rescheduleStopCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: rescheduleStop,
});
