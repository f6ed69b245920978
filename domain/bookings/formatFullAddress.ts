import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

import type { BookingAddress } from './types';

/** Returns "214 Sandpiper Lane, Oak Island". A pasted `address` can include `town`. */
export function formatFullAddress({ address, town }: BookingAddress): string {
  const townSuffix = ` ${normalizeSearchText(town)}`;
  const includesTown = address
    .split(',')
    .some((part) => ` ${normalizeSearchText(part)}`.endsWith(townSuffix));
  return includesTown ? address : `${address}, ${town}`;
}
