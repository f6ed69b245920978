import { useSession } from '@/contexts/sessionContext';
import { toSearchToken } from '@/domain/bookings/buildSearchTokens';
import { indexById } from '@/domain/database/mergeDocuments';
import {
  queryBookingsByCart,
  queryBookingsByToken,
} from '@/domain/queries/bookingQueries';
import { createRentalMatcher } from '@/domain/search/createRentalMatcher';
import { parseSearchText } from '@/domain/search/parseSearchText';

import { combineLoadStates } from './combineLoadStates';
import { useData } from './useData';
import { useDebouncedValue } from './useDebouncedValue';
import {
  type PagedDocumentsResult,
  usePagedDocuments,
} from './usePagedDocuments';

export const SEARCH_DEBOUNCE_MS = 250;

/**
 * Matches the phone's bookings on each keystroke, and adds the server's once
 * typing pauses. The documents are unordered.
 */
export function useBookingSearch(
  searchText: string
): PagedDocumentsResult<'bookings'> {
  const { companyId } = useSession();
  const carts = useData((state) => state.carts);
  const syncedBookings = useData((state) =>
    searchText.trim() ? state.bookings : null
  );
  const debouncedText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);

  // A query has one array filter, so it takes the longest term and the matcher the rest.
  const [term] = parseSearchText(debouncedText, Object.values(carts)).sort(
    (left, right) => (right.prefix?.length ?? 0) - (left.prefix?.length ?? 0)
  );
  const byToken = usePagedDocuments(
    term?.prefix
      ? queryBookingsByToken(companyId, toSearchToken(term.prefix))
      : null
  );
  const byCart = usePagedDocuments(
    term?.cartIds[0] ? queryBookingsByCart(companyId, term.cartIds[0]) : null
  );
  const results = [byToken, byCart];
  const candidates = Object.values({
    ...syncedBookings,
    ...indexById(results.flatMap((result) => result.documents)),
  });
  const matchesSearch = createRentalMatcher(searchText, carts);
  const { status, retryLoad } = combineLoadStates(...results);

  return {
    documents: candidates.filter(
      (booking) => !booking.deleted && matchesSearch(booking)
    ),
    status: debouncedText === searchText ? status : 'loading',
    hasNextPage: results.some((result) => result.hasNextPage),
    loadNextPage: () => results.forEach((result) => result.loadNextPage()),
    retryLoad,
  };
}
