import { compareText } from '@/domain/utils/compareText';

import { createOpenStop, isStopUnfinished } from './stopStatus';
import type { Stop } from './types';

/** Orders by date and window, and keeps the stops of one booking adjacent. */
export function compareStopsByWindow(left: Stop, right: Stop): number {
  return (
    compareWindows(left, right) ||
    compareText(left.booking_id, right.booking_id) ||
    compareText(left.id, right.id)
  );
}

/** Orders one driver's stops by date and `sequence`. */
export function compareStopsBySequence(left: Stop, right: Stop): number {
  return (
    compareText(left.date, right.date) ||
    left.sequence - right.sequence ||
    compareStopsByWindow(left, right)
  );
}

/** Returns 0 for stops with the same date and window. */
export function compareWindows(left: Stop, right: Stop): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.window_start, right.window_start) ||
    compareText(left.window_end, right.window_end)
  );
}

function getInsertionIndex(route: readonly Stop[], newStop: Stop): number {
  const siblingIndex = route.findLastIndex(
    (stop) =>
      isStopUnfinished(stop) &&
      stop.booking_id === newStop.booking_id &&
      compareWindows(stop, newStop) === 0
  );
  if (siblingIndex >= 0) return siblingIndex + 1;
  return route.findLastIndex((stop) => compareWindows(stop, newStop) <= 0) + 1;
}

/**
 * Assigns `newStops` to `driverId` and inserts each by its window into
 * `dayStops`, that driver's stops on the same date, whose order is kept.
 * Returns the stops to write: the new ones, and those whose `sequence` changed.
 */
export function insertStopsByWindow(
  dayStops: readonly Stop[],
  newStops: readonly Stop[],
  driverId: string
): Stop[] {
  const route = dayStops
    .filter((stop) => stop.status !== 'canceled')
    .sort(compareStopsBySequence);

  for (const newStop of [...newStops].sort(compareStopsByWindow)) {
    if (route.some((stop) => stop.id === newStop.id)) continue;
    route.splice(getInsertionIndex(route, newStop), 0, {
      ...createOpenStop(newStop),
      status: 'assigned',
      driver_id: driverId,
    });
  }
  return route.flatMap((stop, index) =>
    stop.sequence === index + 1 ? [] : { ...stop, sequence: index + 1 }
  );
}
