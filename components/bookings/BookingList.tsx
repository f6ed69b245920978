import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { Button } from '@/components/ui/Button';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useData } from '@/hooks/useData';
import type { DocumentsResult } from '@/hooks/useDocuments';
import { useIsDataStale } from '@/hooks/useIsDataStale';
import type { PagedDocumentsResult } from '@/hooks/usePagedDocuments';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/translation';

import { BookingCard } from './BookingCard';
import { type BookingRow, buildBookingRows } from './buildBookingRows';

interface BookingListProps {
  result: DocumentsResult<'bookings'> &
    Partial<PagedDocumentsResult<'bookings'>>;
  /** Set when `result` holds search results instead of one segment. */
  searchText?: string;
  emptyState: ReactElement;
}

export function BookingList({
  result,
  searchText = '',
  emptyState,
}: BookingListProps): ReactElement {
  const navigation = useNavigation();
  const today = useData((state) => state.today);
  const { documents, status, hasNextPage, loadNextPage, retryLoad } = result;
  const isStale = useIsDataStale();
  const hasBookings = documents.length > 0;
  const isSearch = searchText !== '';
  const listRef = useScrollReset<BookingRow>(searchText);

  function renderHeader(): ReactElement | null {
    if (status === 'ready') return isStale ? <StaleDataBanner /> : null;
    return status !== 'loading' && hasBookings ? (
      <PartialDataBanner
        loadState={result}
        message={t('bookings.partial.list')}
      />
    ) : null;
  }

  function renderFooter(): ReactElement | null {
    if (status === 'loading') {
      return hasBookings ? <SkeletonList rowCount={1} /> : null;
    }
    // A page of search results can hold too few matches to scroll.
    return isSearch && hasNextPage && loadNextPage ? (
      <Button
        label={t('bookings.searchOlder')}
        variant="secondary"
        onPress={loadNextPage}
      />
    ) : null;
  }

  return (
    <ItemList
      ref={listRef}
      data={buildBookingRows(documents, today, isSearch ? 'segment' : 'date')}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <SectionHeader title={item.title} />
        ) : (
          <BookingCard
            booking={item.booking}
            onPress={() =>
              navigation.navigate('BookingForm', { bookingId: item.booking.id })
            }
          />
        )
      }
      onEndReached={loadNextPage}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={
        <LoadGuard
          status={status}
          retryLoad={retryLoad}
        >
          {!hasNextPage && emptyState}
        </LoadGuard>
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
