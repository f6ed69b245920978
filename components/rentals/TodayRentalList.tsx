import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { BookingCard } from '@/components/bookings/BookingCard';
import { SetupGuide } from '@/components/setup/SetupGuide';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemList } from '@/components/ui/ItemList';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  TODAY_SECTIONS,
  type TodayRental,
  type TodaySection,
} from '@/domain/rentals/listTodayRentals';
import { listVisitCartIds } from '@/domain/rentals/rentalVisits';
import { createRentalMatcher } from '@/domain/search/createRentalMatcher';
import { useData } from '@/hooks/useData';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/translation';

import { VisitBadges } from './VisitBadges';

interface HeaderRow {
  key: TodaySection;
  rentalCount: number;
}

function buildRows(rentals: TodayRental[]): (HeaderRow | TodayRental)[] {
  return TODAY_SECTIONS.flatMap((key) => {
    const sectionRentals = rentals.filter(({ section }) => section === key);
    return sectionRentals.length > 0
      ? [{ key, rentalCount: sectionRentals.length }, ...sectionRentals]
      : [];
  });
}

interface TodayRentalListProps {
  rentals: TodayRental[];
  searchText: string;
  onClearSearch: () => void;
  onShowWeek: () => void;
}

export function TodayRentalList({
  rentals,
  searchText,
  onClearSearch,
  onShowWeek,
}: TodayRentalListProps): ReactElement {
  const navigation = useNavigation();
  const carts = useData((state) => state.carts);
  const loadState = useDataLoadState();
  const matchesSearch = createRentalMatcher(searchText, carts);
  const listRef = useScrollReset<HeaderRow | TodayRental>(searchText);

  return (
    <ItemList
      ref={listRef}
      data={buildRows(rentals.filter(({ booking }) => matchesSearch(booking)))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('booking' in row ? 'rental' : 'header')}
      renderItem={({ item }) =>
        'booking' in item ? (
          <BookingCard
            booking={item.booking}
            cartIds={item.visit ? listVisitCartIds(item.visit) : undefined}
            badges={item.visit && <VisitBadges visit={item.visit} />}
            onPress={() =>
              navigation.navigate('RentalDetail', {
                bookingId: item.booking.id,
              })
            }
          />
        ) : (
          <SectionHeader
            title={t(`rentals.sections.${item.key}`)}
            caption={t('rentals.rentalCount', { count: item.rentalCount })}
          />
        )
      }
      ListEmptyComponent={
        <LoadGuard {...loadState}>
          {rentals.length > 0 ? (
            <NoResultsState
              query={searchText.trim()}
              onClear={onClearSearch}
            />
          ) : (
            <SetupGuide>
              <EmptyState
                title={t('rentals.empty.title')}
                message={t('rentals.empty.message')}
                action={{
                  label: t('rentals.empty.action'),
                  onPress: onShowWeek,
                }}
              />
            </SetupGuide>
          )}
        </LoadGuard>
      }
    />
  );
}
