import type { Booking } from './types';

export function buildSearchTokens(
  booking: Pick<Booking, 'guest_name' | 'guest_phone' | 'address' | 'town'>,
  cartNumbers: string[]
): string[] {
  return [booking.guest_name, ...cartNumbers];
}
