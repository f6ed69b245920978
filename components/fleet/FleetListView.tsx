import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconMapOff from '@tabler/icons-react-native/IconMapOff';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { useSession } from '@/contexts/sessionContext';
import { filterCarts } from '@/domain/fleet/fleetStatus';
import type { Cart } from '@/domain/fleet/types';
import { createCartMatcher } from '@/domain/search/createCartMatcher';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/translation';

import { CartList } from './CartList';
import { EmptyFleetState } from './EmptyFleetState';
import { type StatusFilterProps, StatusFilters } from './StatusFilters';

interface FleetListViewProps extends StatusFilterProps {
  searchText: string;
  onClearSearch: () => void;
}

export function FleetListView({
  searchText,
  onClearSearch,
  ...filterProps
}: FleetListViewProps): ReactElement {
  const navigation = useNavigation();
  const hasMap = useSession().services.views.FleetMap !== null;
  const { carts, status, onStatusChange } = filterProps;
  const query = searchText.trim();
  const listRef = useScrollReset<Cart>(query);
  // A search with no filter also finds retired carts.
  const candidates =
    query !== '' && status === null ? carts : filterCarts(carts, status);

  function renderEmptyState(): ReactElement {
    if (status !== null) {
      return (
        <EmptyState
          icon={IconFilterOff}
          title={t('fleet.noneWithStatus.title')}
          action={{
            label: t('fleet.noneWithStatus.action'),
            onPress: () => onStatusChange(null),
          }}
        />
      );
    }
    return query === '' ? (
      <EmptyFleetState />
    ) : (
      <NoResultsState
        query={query}
        onClear={onClearSearch}
      />
    );
  }

  return (
    <CartList
      ref={listRef}
      carts={candidates.filter(createCartMatcher(query))}
      onSelect={(cartId) => navigation.navigate('CartDetail', { cartId })}
      header={
        <>
          {!hasMap && (
            <Banner
              icon={IconMapOff}
              title={t('fleet.map.notConfigured')}
              message={t('fleet.map.notConfiguredMessage')}
            />
          )}
          <StatusFilters {...filterProps} />
        </>
      }
      emptyState={renderEmptyState()}
    />
  );
}
