import type { ReactElement } from 'react';

import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import type { StackScreenProps } from '@/app/navigation/routes';
import { DispatchList } from '@/components/dispatch/DispatchList';
import { PendingVideoCard } from '@/components/dispatch/PendingVideoCard';
import { SelectionActions } from '@/components/dispatch/SelectionActions';
import {
  buildLateRows,
  buildOpenRows,
} from '@/components/dispatch/buildDispatchRows';
import { useStopSelection } from '@/components/dispatch/useStopSelection';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { Caption } from '@/components/ui/Caption';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemList } from '@/components/ui/ItemList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useData } from '@/hooks/useData';
import { useDispatchDay } from '@/hooks/useDispatchDay';
import { useIsConnected } from '@/hooks/useIsConnected';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

export function DispatchStopsScreen({
  route,
}: StackScreenProps<'DispatchStops'>): ReactElement {
  const { date, filter } = route.params;
  const today = useData((data) => data.today);
  const isConnected = useIsConnected();
  const { day, loadState } = useDispatchDay(date);
  const selection = useStopSelection(
    { open: day.openStops, late: day.lateStops, video_pending: [] }[filter]
  );
  const isReady = loadState.status === 'ready';
  const buildRows = filter === 'open' ? buildOpenRows : buildLateRows;

  const emptyState = (
    <LoadGuard {...loadState}>
      <EmptyState
        icon={IconCircleCheck}
        title={t(`dispatch.lists.${filter}.emptyTitle`)}
        message={t(`dispatch.lists.${filter}.emptyMessage`)}
      />
    </LoadGuard>
  );

  return (
    <StackScreen
      title={t(`dispatch.lists.${filter}.title`)}
      caption={formatDayLabel(date, today)}
      layout="fill"
      toolbar={isReady && !isConnected && <StaleDataBanner />}
      footer={
        selection.selectedStops.length > 0 && (
          <SelectionActions
            selection={selection}
            day={day}
          />
        )
      }
    >
      {filter === 'video_pending' ? (
        <ItemList
          data={day.pendingVideos}
          keyExtractor={(video) => video.id}
          renderItem={({ item }) => <PendingVideoCard video={item} />}
          ListHeaderComponent={
            day.pendingVideos.length > 0 ? (
              <Caption>{t('dispatch.lists.video_pending.hint')}</Caption>
            ) : null
          }
          ListEmptyComponent={emptyState}
        />
      ) : (
        <DispatchList
          rows={isReady ? buildRows(day) : []}
          day={day}
          selection={selection}
          ListEmptyComponent={emptyState}
        />
      )}
    </StackScreen>
  );
}
