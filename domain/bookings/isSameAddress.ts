import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

import { formatFullAddress } from './formatFullAddress';
import type { BookingAddress } from './types';

/** Ignores case, accents and punctuation. */
export function isSameAddress(
  left: BookingAddress,
  right: BookingAddress
): boolean {
  return (
    normalizeSearchText(formatFullAddress(left)) ===
    normalizeSearchText(formatFullAddress(right))
  );
}
