import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useData } from '@/hooks/useData';
import type { DocumentsResult } from '@/hooks/useDocuments';
import type { PagedDocumentsResult } from '@/hooks/usePagedDocuments';

import { BookingCard } from './BookingCard';
import { PartialDataBanner } from './PartialDataBanner';
import { buildBookingRows } from './buildBookingRows';

interface BookingListProps {
  result: DocumentsResult<'bookings'> &
    Partial<PagedDocumentsResult<'bookings'>>;
  isSearch: boolean;
  emptyState: ReactElement;
}

export function BookingList({
  result,
  isSearch,
  emptyState,
}: BookingListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useData((state) => state.today);
  const { documents, status, hasNextPage, loadNextPage, retryLoad } = result;
  const hasFailed = status === 'offline' || status === 'error';
  const hasBookings = documents.length > 0;

  function renderEmptyState(): ReactElement | null {
    if (hasFailed)
      return (
        <ErrorState
          variant={status}
          onRetry={retryLoad}
        />
      );
    return status === 'ready' && !hasNextPage ? emptyState : null;
  }

  function renderFooter(): ReactElement | null {
    if (status === 'loading')
      return <SkeletonList rowCount={hasBookings ? 1 : undefined} />;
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
      ListHeaderComponent={
        hasFailed && hasBookings ? (
          <PartialDataBanner
            loadState={result}
            message={t('bookings.partial.list')}
          />
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
    />
  );
}
