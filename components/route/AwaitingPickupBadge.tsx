import type { ReactElement } from 'react';

import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Stop } from '@/domain/stops/types';
import { useIsAwaitingPickup } from '@/hooks/useIsAwaitingPickup';

interface AwaitingPickupBadgeProps {
  stop: Stop;
}

export function AwaitingPickupBadge({
  stop,
}: AwaitingPickupBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsAwaitingPickup(stop)) return null;

  return (
    <Badge
      label={t('route.awaitingPickup')}
      icon={IconHourglass}
      tone="warning"
    />
  );
}
