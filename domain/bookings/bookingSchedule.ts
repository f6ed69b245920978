import type { Stop, StopType } from '@/domain/stops/types';

import type { Booking } from './types';

export type BookingSchedule = Pick<
  Booking,
  'start_date' | 'end_date' | `${StopType}_window_${'start' | 'end'}`
>;

export type StopSchedule = Pick<Stop, 'date' | 'window_start' | 'window_end'>;

export const DATE_FIELDS = {
  dropoff: 'start_date',
  pickup: 'end_date',
} as const;

export function getStopSchedule(
  booking: BookingSchedule,
  type: StopType
): StopSchedule {
  return {
    date: booking[DATE_FIELDS[type]],
    window_start: booking[`${type}_window_start`],
    window_end: booking[`${type}_window_end`],
  };
}

/** Returns `booking` with the date and window of its `type` stops replaced. */
export function applyStopSchedule<T extends BookingSchedule>(
  booking: T,
  type: StopType,
  schedule: StopSchedule
): T {
  return {
    ...booking,
    [DATE_FIELDS[type]]: schedule.date,
    [`${type}_window_start`]: schedule.window_start,
    [`${type}_window_end`]: schedule.window_end,
  };
}

export function isSameStopSchedule(
  left: StopSchedule,
  right: StopSchedule
): boolean {
  return (
    left.date === right.date &&
    left.window_start === right.window_start &&
    left.window_end === right.window_end
  );
}
