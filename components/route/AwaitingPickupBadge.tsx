import type { ReactElement } from 'react';

import IconHourglass from '@tabler/icons-react-native/IconHourglass';

import { Badge } from '@/components/ui/Badge';
import type { Stop } from '@/domain/stops/types';
import { useIsAwaitingPickup } from '@/hooks/useIsAwaitingPickup';
import { t } from '@/translation';

interface AwaitingPickupBadgeProps {
  stop: Stop;
}

export function AwaitingPickupBadge({
  stop,
}: AwaitingPickupBadgeProps): ReactElement | null {
  if (!useIsAwaitingPickup(stop)) return null;

  return (
    <Badge
      label={t('route.awaitingPickup')}
      icon={IconHourglass}
      tone="warning"
    />
  );
}
