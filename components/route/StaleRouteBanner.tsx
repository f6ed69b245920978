import type { ReactElement } from 'react';

import IconHistory from '@tabler/icons-react-native/IconHistory';

import { Banner } from '@/components/ui/Banner';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import type { LoadStatus } from '@/hooks/useLoadState';
import { t } from '@/translation';

interface StaleRouteBannerProps {
  /** The load status of today's data. */
  status: LoadStatus;
}

export function StaleRouteBanner({
  status,
}: StaleRouteBannerProps): ReactElement | null {
  const syncedDate = useData((data) => data.syncedDate);
  if (!syncedDate || status === 'ready' || status === 'loading') return null;

  return (
    <Banner
      icon={IconHistory}
      tone="warning"
      title={t('route.stale.bannerTitle', {
        date: formatCalendarDate(syncedDate, 'medium'),
      })}
      message={t('route.stale.bannerMessage')}
    />
  );
}
