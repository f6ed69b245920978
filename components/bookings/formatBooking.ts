import type { StopSchedule } from '@/domain/bookings/bookingSchedule';
import { BOOKING_ERROR_CODES } from '@/domain/bookings/bookingSchema';
import type { Booking } from '@/domain/bookings/types';
import { compareCartNumbers } from '@/domain/fleet/compareCartNumbers';
import type { Cart } from '@/domain/fleet/types';
import {
  formatDateFromToday,
  formatDateRangeFromToday,
} from '@/domain/time/formatDateFromToday';
import { formatWindow } from '@/domain/time/formatTimes';
import type { CalendarDate } from '@/domain/time/types';
import { t } from '@/translation';

/** Returns "Cart 42" or "Carts 2, 10", with "+3" for those beyond `maxCount`. */
export function formatCartList(
  cartIds: readonly string[],
  cartsById: Record<string, Cart>,
  maxCount = cartIds.length
): string {
  const numbers = cartIds
    .flatMap((id) => cartsById[id]?.number ?? [])
    .sort(compareCartNumbers);
  const carts = t('bookings.carts', {
    count: numbers.length,
    numbers: numbers.slice(0, maxCount).join(', '),
  });
  return numbers.length > maxCount
    ? t('bookings.moreCarts', {
        carts,
        count: numbers.length - maxCount,
      })
    : carts;
}

export function formatBookingDates(
  booking: Booking,
  today: CalendarDate
): string {
  return formatDateRangeFromToday(booking.start_date, booking.end_date, today);
}

/** Returns the text for an error `message` of the booking schema. */
export function formatBookingError(message: string): string {
  const code = BOOKING_ERROR_CODES.find((knownCode) => knownCode === message);
  return t(code ? `bookings.errors.${code}` : 'failures.invalid_input');
}

/** Returns "Sat, Jul 17 · 2–4 PM". */
export function formatDateAndWindow(
  schedule: StopSchedule,
  today: CalendarDate
): string {
  const windowText = formatWindow(
    schedule.window_start,
    schedule.window_end,
    'compact'
  );
  return `${formatDateFromToday(schedule.date, today)} · ${windowText}`;
}
