import { indexById } from '@/domain/database/mergeDocuments';
import {
  notifyOpenStops,
  notifyStopDrivers,
} from '@/domain/notifications/writeNotifications';
import type { CommandContext } from '@/domain/server/defineCommand';
import type { Transaction } from '@/domain/services/database';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import { addCalendarDays } from '@/domain/time/calendarDates';
import { getCompanyDate } from '@/domain/time/companyTime';

import { deriveBookingState } from './deriveBookingState';
import type { Rental } from './loadRental';

/**
 * Writes the next revision of the booking and each stop that is not an element
 * of `previousStops`, and notifies the drivers whom those stops concern.
 */
export async function writeRental(
  context: CommandContext,
  transaction: Transaction,
  { booking, stops }: Rental,
  previousStops: readonly Stop[]
): Promise<void> {
  const previousStopsById = indexById(previousStops);
  const changedStops = stops.filter(
    (stop) => stop !== previousStopsById[stop.id]
  );
  transaction.set('bookings', {
    ...deriveBookingState(booking, stops),
    revision: booking.revision + 1,
  });
  changedStops.forEach((stop) => transaction.set('stops', stop));

  const { town } = booking;
  const today = getCompanyDate(
    context.clock.getNow(),
    context.company.timezone
  );
  const announcedDates = [today, addCalendarDays(today, 1)];

  function isNewlyOpen(stop: Stop): boolean {
    const previousStop = previousStopsById[stop.id];
    return (
      stop.status === 'open' &&
      (previousStop?.status !== 'open' || previousStop.date !== stop.date)
    );
  }

  function getPreviousDriverId(stop: Stop): string | null {
    const previousStop = previousStopsById[stop.id];
    return previousStop && isStopUnfinished(previousStop)
      ? previousStop.driver_id
      : null;
  }

  await Promise.all([
    notifyStopDrivers(context, transaction, {
      kind: 'canceled',
      town,
      stops: changedStops.filter((stop) => stop.status === 'canceled'),
    }),
    notifyStopDrivers(context, transaction, {
      kind: 'moved',
      town,
      // A reopened stop has no driver, so the recipient is its previous one.
      stops: changedStops
        .filter((stop) => stop.status !== 'canceled')
        .map((stop) => ({ ...stop, driver_id: getPreviousDriverId(stop) })),
    }),
    notifyOpenStops(context, transaction, {
      town,
      stops: changedStops.filter(
        (stop) => isNewlyOpen(stop) && announcedDates.includes(stop.date)
      ),
      excludedUserId: context.caller.id,
    }),
  ]);
}
