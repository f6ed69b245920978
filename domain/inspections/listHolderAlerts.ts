import type { AlertDetails } from '@/domain/alerts/types';
import type { Booking } from '@/domain/bookings/types';
import { getCompanyDate } from '@/domain/time/companyTime';

import type { Completion, CompletionTarget } from './completeStop';

/** Flags the bookings whose cart was handled early, or for another booking. */
export function listHolderAlerts(
  { booking, cart, company, stop }: CompletionTarget,
  {
    completed_at,
    inspection_id,
  }: Pick<Completion, 'completed_at' | 'inspection_id'>,
  cartHolders: readonly Booking[]
): AlertDetails[] {
  if (stop.status === 'done') return [];

  const isDropoff = stop.type === 'dropoff';
  const date = getCompanyDate(completed_at, company.timezone);
  const isEarlyDropoff = isDropoff && date < booking.start_date;
  // Only the newest handover releases a cart that was left behind.
  const isNewest = completed_at >= cart.status_changed_at;

  function isAffected(holder: Booking): boolean {
    if (isNewest && holder.uncollected_cart_ids.includes(cart.id)) return false;
    if (!booking.held_cart_ids.includes(cart.id)) {
      return holder.start_date <= (isDropoff ? booking.end_date : date);
    }
    // An active rental that ends on `date` can have an unsent Check Out.
    return (
      isEarlyDropoff &&
      holder.id !== booking.id &&
      holder.end_date <= booking.start_date &&
      (date < holder.end_date || holder.status === 'booked')
    );
  }

  const references = { cart_id: cart.id, inspection_id };
  const alerts = cartHolders.filter(isAffected).map((holder): AlertDetails => ({
    ...references,
    kind: isDropoff ? 'cart_delivered_elsewhere' : 'cart_collected_elsewhere',
    booking_id: holder.id,
    other_booking_id: booking.id,
  }));
  if (isEarlyDropoff && stop.status !== 'canceled') {
    alerts.push({
      ...references,
      kind: 'delivered_early',
      booking_id: booking.id,
    });
  }
  return alerts;
}
