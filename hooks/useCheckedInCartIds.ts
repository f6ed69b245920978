import { isCartCheckedIn } from '@/domain/bookings/bookingProgress';
import type { Booking } from '@/domain/bookings/types';
import { queryBookingStops } from '@/domain/queries/syncQueries';

import { useDocuments } from './useDocuments';

export function useCheckedInCartIds(booking: Booking | null): string[] {
  const hasStarted = booking !== null && booking.status !== 'booked';
  const { documents: stops, status } = useDocuments(
    hasStarted ? queryBookingStops(booking.company_id, booking.id) : null
  );
  if (!hasStarted) return [];

  // Until the stops load, assume the usual case: all carts arrived together.
  return status === 'ready'
    ? booking.cart_ids.filter((cartId) => isCartCheckedIn(stops, cartId))
    : booking.cart_ids;
}
