import type { Booking } from './types';

/** Returns "214 Sandpiper Lane, Oak Island". */
export function formatFullAddress({
  address,
  town,
}: Pick<Booking, 'address' | 'town'>): string {
  return `${address}, ${town}`;
}
