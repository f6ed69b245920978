import type { ReactElement } from 'react';

import IconTruck from '@tabler/icons-react-native/IconTruck';

import type { StackScreenProps } from '@/app/navigation/routes';
import { InspectionCard } from '@/components/evidence/InspectionCard';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChip } from '@/components/ui/FilterChip';
import { ItemList } from '@/components/ui/ItemList';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSession } from '@/contexts/sessionContext';
import { sortTrucks } from '@/domain/fleet/sortTrucks';
import {
  queryChecksByTruck,
  queryTruckChecks,
} from '@/domain/queries/evidenceQueries';
import { useData } from '@/hooks/useData';
import { usePagedDocuments } from '@/hooks/usePagedDocuments';
import { t } from '@/translation';

const PAGE_SIZE = 30;

export function TruckChecksScreen({
  navigation,
  route,
}: StackScreenProps<'TruckChecks'>): ReactElement {
  const { companyId } = useSession();
  const trucks = sortTrucks(Object.values(useData((state) => state.trucks)));
  const truckId = route.params?.truckId;
  const result = usePagedDocuments(
    truckId
      ? queryChecksByTruck(companyId, truckId)
      : queryTruckChecks(companyId),
    PAGE_SIZE
  );
  const { documents: checks, status, retryLoad } = result;
  const hasChecks = checks.length > 0;

  return (
    <StackScreen
      title={t('evidence.truckChecks.title')}
      layout="fill"
      toolbar={
        trucks.length > 1 && (
          <ChipScroller>
            {[
              { id: undefined, name: t('evidence.truckChecks.allTrucks') },
              ...trucks,
            ].map(({ id, name }) => (
              <FilterChip
                key={id ?? name}
                label={name}
                selected={id === truckId}
                onPress={() => navigation.setParams({ truckId: id })}
              />
            ))}
          </ChipScroller>
        )
      }
    >
      <ItemList
        key={truckId}
        data={checks}
        keyExtractor={(inspection) => inspection.id}
        renderItem={({ item }) => <InspectionCard inspection={item} />}
        onEndReached={result.loadNextPage}
        ListHeaderComponent={
          hasChecks && (status === 'offline' || status === 'error') ? (
            <PartialDataBanner
              loadState={result}
              message={t('evidence.truckChecks.partial')}
            />
          ) : null
        }
        ListFooterComponent={
          hasChecks && status === 'loading' ? (
            <SkeletonList rowCount={1} />
          ) : null
        }
        ListEmptyComponent={
          <LoadGuard
            status={status}
            retryLoad={retryLoad}
          >
            <EmptyState
              icon={IconTruck}
              title={t('evidence.truckChecks.emptyTitle')}
              message={t('evidence.truckChecks.emptyMessage')}
            />
          </LoadGuard>
        }
      />
    </StackScreen>
  );
}
