import type { Booking } from '@/domain/bookings/types';
import type { Inspection } from '@/domain/inspections/types';
import type { Stop, StopType } from '@/domain/stops/types';
import type { Instant } from '@/domain/time/types';

export interface TimelineEvent {
  key: string;
  kind: 'booked' | `${StopType}_${'arrived' | 'inspected' | 'closed'}`;
  occurredAt: Instant;
  userId: string | null;
  cartId: string | null;
  reason: string | null;
}

function listStopEvents(stop: Stop): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  if (stop.arrived_at) {
    events.push({
      // One location fix marks every stop at an address, and they share this key.
      key: `${stop.type}/${stop.driver_id}/${stop.arrived_at}`,
      kind: `${stop.type}_arrived`,
      occurredAt: stop.arrived_at,
      userId: stop.driver_id,
      cartId: null,
      reason: null,
    });
  }
  if (stop.completed_at) {
    events.push({
      key: stop.id,
      kind: `${stop.type}_${stop.close_reason === null ? 'inspected' : 'closed'}`,
      occurredAt: stop.completed_at,
      userId: stop.completed_by,
      cartId: stop.cart_id,
      reason: stop.close_reason,
    });
  }
  return events;
}

/** Returns what has happened to a rental, oldest first. */
export function buildTimeline(
  booking: Booking,
  stops: readonly Stop[],
  inspections: readonly Inspection[]
): TimelineEvent[] {
  const stopEvents = stops.flatMap((stop) => {
    // A pickup keeps its planned cart when the driver collected another.
    const inspection = inspections.find(({ id }) => id === stop.inspection_id);
    return listStopEvents({
      ...stop,
      cart_id: inspection?.cart_id ?? stop.cart_id,
    });
  });
  const distinctEvents = [
    ...new Map(stopEvents.map((event) => [event.key, event])).values(),
  ];
  return [
    {
      key: booking.id,
      kind: 'booked',
      occurredAt: booking.created_at,
      userId: booking.created_by,
      cartId: null,
      reason: null,
    },
    ...distinctEvents.sort(
      (left, right) =>
        Date.parse(left.occurredAt) - Date.parse(right.occurredAt)
    ),
  ];
}
