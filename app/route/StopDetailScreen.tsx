import type { ReactElement } from 'react';

import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';

import type { StackScreenProps } from '@/app/navigation/routes';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StopDetailView } from '@/components/stopDetail/StopDetailView';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useStopDetail } from '@/hooks/useStopDetail';
import { t } from '@/translation';

export function StopDetailScreen({
  route,
}: StackScreenProps<'StopDetail'>): ReactElement {
  const { stop, booking, ...loadState } = useStopDetail(route.params.stopId);

  // A notification can change `stopId` while a sheet for the previous stop is open.
  if (stop && booking) {
    return (
      <StopDetailView
        key={stop.id}
        stop={stop}
        booking={booking}
      />
    );
  }

  return (
    <StackScreen title={t('stopDetail.title')}>
      <LoadGuard {...loadState}>
        <NotFoundState
          icon={IconMapPinOff}
          title={t('stopDetail.missing.title')}
          message={t('stopDetail.missing.message')}
        />
      </LoadGuard>
    </StackScreen>
  );
}
