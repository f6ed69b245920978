import { offsetCoordinates } from '@/domain/geo/distance';
import { SECOND_MS } from '@/domain/time/durations';
import { buildBooking } from '@/test/builders';

import { listOwnStops } from './routeActions';

const FIX_COUNT = 5;
const FIX_INTERVAL_MS = 20 * SECOND_MS;
const FIX_SPACING_M = 300;
const MAX_FIX_SKEW_MS = 30 * SECOND_MS;

export function clockIn({ session }) {
  return session.tracker.clockIn();
}

export function clockOut({ session }) {
  return session.tracker.clockOut();
}

export function takeOverShift({ session }) {
  return session.tracker.recordOnThisPhone();
}

/** Delivers the fixes of a drive. They can predate the shift or lie in the future. */
export function driveToStop(phone, chooser) {
  const { clock, location } = phone.services;
  const stop = chooser.chooseItem(listOwnStops(phone));
  const booking = phone.getData().bookings[stop?.booking_id];
  const destination = booking?.lat ? booking : buildBooking();
  const arrivalMs =
    clock.getNow().getTime() +
    chooser.chooseInteger(-MAX_FIX_SKEW_MS, MAX_FIX_SKEW_MS);

  const fixes = Array.from({ length: FIX_COUNT }, (_, index) => ({
    ...offsetCoordinates(destination, 0, index * FIX_SPACING_M),
    accuracy_m: 5,
    recorded_at: new Date(arrivalMs - index * FIX_INTERVAL_MS).toISOString(),
  }));
  // The driver does not wait for the location task.
  location.deliverFixes(fixes).catch(phone.simulation.reportError);
}
