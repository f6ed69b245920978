import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBan from '@tabler/icons-react-native/IconBan';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import IconSteeringWheel from '@tabler/icons-react-native/IconSteeringWheel';

import { Banner } from '@/components/ui/Banner';
import type { Stop } from '@/domain/stops/types';
import { useCartWarning } from '@/hooks/useCartWarning';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { DoneStopNotices } from './DoneStopNotices';

interface StopNoticesProps {
  stop: Stop;
}

/** Explains each state of `stop` that changes what the user can do. */
export function StopNotices({ stop }: StopNoticesProps): ReactElement {
  const user = useData((data) => data.user);
  const isSynced = useData((data) => stop.id in data.stops);
  const cartWarning = useCartWarning(stop);
  const isOwnStop = stop.driver_id === user.id;

  if (stop.status === 'canceled') {
    return (
      <Banner
        tone="danger"
        icon={IconBan}
        title={t('stopDetail.notice.canceledTitle')}
        message={t('stopDetail.notice.canceledMessage')}
      />
    );
  }
  if (stop.status === 'done') return <DoneStopNotices stop={stop} />;

  return (
    <>
      {user.role === 'driver' && stop.status !== 'open' && !isOwnStop && (
        <Banner
          tone="info"
          icon={IconSteeringWheel}
          title={t('stopDetail.notice.takenTitle')}
          message={t('stopDetail.notice.takenMessage')}
        />
      )}
      {isOwnStop && !isSynced && (
        <Banner
          tone="info"
          icon={IconCalendar}
          title={t('stopDetail.notice.upcomingTitle')}
          message={t('stopDetail.notice.upcomingMessage')}
        />
      )}
      {stop.blocked_reason && (
        <Banner
          tone="warning"
          icon={IconAlertTriangle}
          title={t('stopDetail.notice.blockedTitle')}
          message={t(`route.blockedReason.${stop.blocked_reason}`)}
        />
      )}
      {cartWarning && (
        <Banner
          tone="warning"
          icon={IconHourglass}
          title={t(`stopDetail.notice.${cartWarning}Title`)}
          message={t(`stopDetail.notice.${cartWarning}Message`)}
        />
      )}
    </>
  );
}
