import type { Booking } from '@/domain/bookings/types';
import { getDistanceM } from '@/domain/geo/distance';
import type { Coordinates } from '@/domain/geo/types';
import type { Stop } from '@/domain/stops/types';
import type { CalendarDate, Instant } from '@/domain/time/types';

import type { LocationPoint } from './types';

const ARRIVAL_RADIUS_M = 150;
/** A less accurate fix does not identify an address. */
export const MAX_POSITION_ACCURACY_M = 150;

export interface ArrivalTarget extends Coordinates {
  stop: Stop;
}

/** By stop id, when the driver first left the radius after the stop's last event. */
export type Departures = Record<string, Instant>;

interface RouteData {
  stops: Record<string, Stop>;
  bookings: Record<string, Booking>;
  today: CalendarDate;
}

/** Returns the assigned stops of `userId` that are due and have coordinates. */
export function getArrivalTargets(
  { stops, bookings, today }: RouteData,
  userId: string
): ArrivalTarget[] {
  return Object.values(stops)
    .filter(
      (stop) =>
        stop.driver_id === userId &&
        stop.status === 'assigned' &&
        stop.date <= today
    )
    .flatMap((stop) => {
      const { lat = null, lng = null } = bookings[stop.booking_id] ?? {};
      return lat === null || lng === null ? [] : [{ stop, lat, lng }];
    });
}

/** An `arrival_undone` or `blocked` event suspends arrival until the driver has left. */
function isArrivalEnabled(
  { id, last_event_at }: Stop,
  departures: Departures
): boolean {
  return last_event_at === null || (departures[id] ?? '') >= last_event_at;
}

/** Returns the stops that `fix` reaches. `departures` keeps its identity when unchanged. */
export function detectArrivals(
  targets: readonly ArrivalTarget[],
  departures: Departures,
  fix: LocationPoint
): { arrivedStops: Stop[]; departures: Departures } {
  const arrivedStops: Stop[] = [];
  if (fix.accuracy_m > MAX_POSITION_ACCURACY_M) {
    return { arrivedStops, departures };
  }

  let nextDepartures = departures;
  for (const target of targets) {
    const distanceM = getDistanceM(fix, target);
    if (isArrivalEnabled(target.stop, departures)) {
      if (distanceM <= ARRIVAL_RADIUS_M) arrivedStops.push(target.stop);
    } else if (distanceM > ARRIVAL_RADIUS_M + fix.accuracy_m) {
      // The margin keeps scatter at the edge of the radius from counting as leaving.
      nextDepartures = { ...nextDepartures, [target.stop.id]: fix.recorded_at };
    }
  }
  return { arrivedStops, departures: nextDepartures };
}
