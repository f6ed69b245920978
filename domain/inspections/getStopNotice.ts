import type { Booking } from '@/domain/bookings/types';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';

export type StopNotice = 'canceled' | 'done' | 'reassigned' | 'dropoff_pending';

interface NoticeInput {
  userId: string;
  stop: Stop;
  booking: Booking | undefined;
  /** The stops that the phone holds. */
  stops: readonly Stop[];
}

/** Returns the warning to show while `stop` is inspected. None blocks Submit. */
export function getStopNotice({
  userId,
  stop,
  booking,
  stops,
}: NoticeInput): StopNotice | null {
  if (stop.status === 'canceled' || stop.status === 'done') return stop.status;
  if (stop.driver_id !== userId) return 'reassigned';
  if (stop.type === 'dropoff') return null;

  const hasUnfinishedDropoff = stops.some(
    (other) =>
      other.type === 'dropoff' &&
      other.booking_id === stop.booking_id &&
      other.cart_id === stop.cart_id &&
      isStopUnfinished(other)
  );
  return hasUnfinishedDropoff || booking?.status === 'booked'
    ? 'dropoff_pending'
    : null;
}
