import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { StopStatusBadge } from '@/components/route/StopStatusBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { Badge } from '@/components/ui/Badge';
import type { Stop } from '@/domain/stops/types';

interface StopBadgesProps {
  stop: Stop;
}

export function StopBadges({ stop }: StopBadgesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <StopTypeBadge type={stop.type} />
      {stop.blocked_reason ? (
        <Badge
          label={t('route.blocked')}
          tone="warning"
        />
      ) : (
        <StopStatusBadge stop={stop} />
      )}
    </>
  );
}
