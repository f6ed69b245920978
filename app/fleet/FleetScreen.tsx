import { type ReactElement, useState } from 'react';

import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';

import { EmptyFleetState } from '@/components/fleet/EmptyFleetState';
import { FleetListView } from '@/components/fleet/FleetListView';
import { FleetMapView } from '@/components/fleet/FleetMapView';
import { ManageFleetButton } from '@/components/fleet/ManageFleetButton';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/contexts/sessionContext';
import { getCartPosition } from '@/domain/fleet/cartPositions';
import {
  type FleetStatus,
  filterCarts,
  sortCarts,
} from '@/domain/fleet/fleetStatus';
import { useData } from '@/hooks/useData';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useIsDataStale } from '@/hooks/useIsDataStale';
import { t } from '@/translation';

const VIEWS = ['map', 'list'] as const;

export function FleetScreen(): ReactElement {
  const { FleetMap } = useSession().services.views;
  const hasOfficeRole = useHasOfficeRole();
  const carts = sortCarts(Object.values(useData((state) => state.carts)));
  const companyName = useData((state) => state.company.name);
  const isStale = useIsDataStale();
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    FleetMap ? 'map' : 'list'
  );
  const [status, setStatus] = useState<FleetStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const activeCarts = filterCarts(carts, null);
  const hasCarts = carts.length > 0;
  const hasPositions = activeCarts.some(getCartPosition);

  function renderContent(): ReactElement {
    const filterProps = { carts, status, onStatusChange: setStatus };
    if (!hasCarts) {
      return (
        <ScrollBody>
          <EmptyFleetState />
        </ScrollBody>
      );
    }
    if (view === 'list' || !FleetMap) {
      return (
        <FleetListView
          {...filterProps}
          searchText={searchText}
          onClearSearch={() => setSearchText('')}
        />
      );
    }
    if (hasPositions) {
      return (
        <FleetMapView
          {...filterProps}
          FleetMap={FleetMap}
        />
      );
    }
    return (
      <ScrollBody>
        <EmptyState
          icon={IconMapPinOff}
          title={t('fleet.map.emptyTitle')}
          message={t('fleet.map.emptyMessage')}
          action={{
            label: t('fleet.map.emptyAction'),
            onPress: () => setView('list'),
          }}
        />
      </ScrollBody>
    );
  }

  return (
    <TabScreen
      title={t('fleet.title')}
      subtitle={
        hasCarts
          ? t('fleet.cartCount', { count: activeCarts.length })
          : companyName
      }
      actions={hasOfficeRole && <ManageFleetButton />}
      layout="fill"
      isFullBleed={view === 'map' && hasPositions}
      toolbar={
        hasCarts && (
          <>
            {FleetMap && (
              <SegmentedControl
                aria-label={t('fleet.title')}
                options={VIEWS.map((value) => ({
                  value,
                  label: t(`fleet.views.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            )}
            {view === 'list' && (
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('fleet.searchPlaceholder')}
              />
            )}
            {isStale && <StaleDataBanner />}
          </>
        )
      }
    >
      {renderContent()}
    </TabScreen>
  );
}
