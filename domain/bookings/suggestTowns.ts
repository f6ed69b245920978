import { normalizeSearchText } from '@/domain/search/normalizeSearchText';

import { chooseTownSpelling } from './groupByTown';
import type { Booking } from './types';

const MAX_SUGGESTION_COUNT = 6;

/** Returns the towns of `bookings` that complete `text`, most recently booked first. */
export function suggestTowns(
  bookings: readonly Booking[],
  text: string
): string[] {
  const wordStart = ` ${normalizeSearchText(text)}`;
  const recentTowns = new Set(
    [...bookings]
      .sort((left, right) => (left.created_at < right.created_at ? 1 : -1))
      .map((booking) => booking.town)
  );
  const townsByKey = new Map<string, string>();
  for (const town of recentTowns) {
    const key = ` ${normalizeSearchText(town)}`;
    if (key.includes(wordStart)) {
      townsByKey.set(
        key,
        chooseTownSpelling(townsByKey.get(key) ?? town, town)
      );
    }
  }
  return [...townsByKey.values()]
    .filter((town) => town !== text.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
