import type { ReactElement } from 'react';

import { StopStatusBadge } from '@/components/route/StopStatusBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { Badge } from '@/components/ui/Badge';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

interface StopBadgesProps {
  stop: Stop;
}

export function StopBadges({ stop }: StopBadgesProps): ReactElement {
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
