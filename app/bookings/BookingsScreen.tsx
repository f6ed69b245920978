import { type ReactElement, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconPlus from '@tabler/icons-react-native/IconPlus';

import { BookingList } from '@/components/bookings/BookingList';
import {
  BOOKING_SEGMENTS,
  type BookingSegment,
} from '@/components/bookings/buildBookingRows';
import { SetupGuide } from '@/components/setup/SetupGuide';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchToolbar } from '@/components/ui/SearchToolbar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/contexts/sessionContext';
import {
  queryPastBookings,
  queryUpcomingBookings,
} from '@/domain/queries/bookingQueries';
import { queryActiveBookings } from '@/domain/queries/syncQueries';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useBookingSearch } from '@/hooks/useBookingSearch';
import { useData } from '@/hooks/useData';
import { useDocuments } from '@/hooks/useDocuments';
import { usePagedDocuments } from '@/hooks/usePagedDocuments';
import { t } from '@/translation';

export function BookingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { companyId } = useSession();
  const today = useData((state) => state.today);
  const [segment, setSegment] = useState<BookingSegment>('upcoming');
  const [searchText, setSearchText] = useState('');
  const isSearch = searchText.trim() !== '';

  const upcoming = usePagedDocuments(queryUpcomingBookings(companyId));
  const active = useDocuments(queryActiveBookings(companyId));
  const past = usePagedDocuments(
    segment === 'past' ? queryPastBookings(companyId) : null
  );
  const searchResult = useBookingSearch(searchText);
  const hasCounts =
    upcoming.status === 'ready' ||
    upcoming.documents.length + active.documents.length > 0;

  function openNewBooking(): void {
    navigation.navigate('BookingForm');
  }

  return (
    <TabScreen
      title={t('bookings.title')}
      subtitle={
        hasCounts
          ? t('bookings.counts', {
              active: active.documents.length,
              upcoming: `${upcoming.documents.length}${upcoming.hasNextPage ? '+' : ''}`,
            })
          : formatCalendarDate(today, 'long')
      }
      layout="fill"
      toolbar={
        <>
          <SearchToolbar
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('bookings.searchPlaceholder')}
            addAction={{
              label: t('bookings.new'),
              'aria-label': t('bookings.newBooking'),
              onPress: openNewBooking,
            }}
          />
          {!isSearch && (
            <SegmentedControl
              aria-label={t('bookings.title')}
              options={BOOKING_SEGMENTS.map((value) => ({
                value,
                label: t(`bookings.segments.${value}`),
              }))}
              value={segment}
              onChange={setSegment}
            />
          )}
        </>
      }
    >
      {isSearch ? (
        <BookingList
          searchText={searchText}
          result={searchResult}
          emptyState={
            <NoResultsState
              query={searchText.trim()}
              onClear={() => setSearchText('')}
            />
          }
        />
      ) : (
        <BookingList
          key={segment}
          result={{ upcoming, active, past }[segment]}
          emptyState={
            <SetupGuide>
              <EmptyState
                title={t(`bookings.empty.${segment}.title`)}
                message={t(`bookings.empty.${segment}.message`)}
                action={
                  segment === 'upcoming'
                    ? {
                        label: t('bookings.addBooking'),
                        icon: IconPlus,
                        onPress: openNewBooking,
                      }
                    : undefined
                }
              />
            </SetupGuide>
          }
        />
      )}
    </TabScreen>
  );
}
