import type { StopType } from '@/domain/stops/types';
import {
  DAYS_PER_WEEK,
  addCalendarDays,
  countDaysBetween,
} from '@/domain/time/calendarDates';
import { createWindowFrom } from '@/domain/time/timeWindows';
import type { CalendarDate, TimeOfDay } from '@/domain/time/types';

import {
  type BookingSchedule,
  type StopSchedule,
  applyStopSchedule,
  getStopSchedule,
} from './bookingSchedule';
import type { BookingDetails } from './bookingSchema';

/** Morning pickups and afternoon drop-offs allow a same-day turnover. */
const DEFAULT_WINDOWS = {
  dropoff_window_start: '14:00',
  dropoff_window_end: '16:00',
  pickup_window_start: '09:00',
  pickup_window_end: '11:00',
};

/** Returns an empty one-week booking from the next default drop-off window. */
export function createBookingDefaults(now: {
  date: CalendarDate;
  time: TimeOfDay;
}): BookingDetails {
  const startDate =
    now.time < DEFAULT_WINDOWS.dropoff_window_end
      ? now.date
      : addCalendarDays(now.date, 1);
  return {
    ...DEFAULT_WINDOWS,
    guest_name: '',
    guest_phone: '',
    address: '',
    town: '',
    gate_pass: false,
    gate_code: '',
    waiver_signed: false,
    notes: '',
    start_date: startDate,
    end_date: addCalendarDays(startDate, DAYS_PER_WEEK),
    cart_ids: [],
  };
}

/** Like `applyStopSchedule`, but a new date also keeps the pickup after the drop-off. */
export function adjustSchedule<T extends BookingSchedule>(
  booking: T,
  type: StopType,
  schedule: StopSchedule
): T {
  const next = applyStopSchedule(booking, type, schedule);
  if (schedule.date === getStopSchedule(booking, type).date) return next;

  if (type === 'dropoff' && next.start_date >= next.end_date) {
    const dayCount = countDaysBetween(booking.start_date, booking.end_date);
    return { ...next, end_date: addCalendarDays(next.start_date, dayCount) };
  }
  if (
    next.start_date === next.end_date &&
    next.pickup_window_end <= next.dropoff_window_start
  ) {
    const { start, end } = createWindowFrom(next.dropoff_window_end);
    return { ...next, pickup_window_start: start, pickup_window_end: end };
  }
  return next;
}
