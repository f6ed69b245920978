import type { ReactElement } from 'react';

import IconArrowDownRight from '@tabler/icons-react-native/IconArrowDownRight';
import IconArrowUpLeft from '@tabler/icons-react-native/IconArrowUpLeft';

import { Badge } from '@/components/ui/Badge';
import { t } from '@/translation';

interface StopTypeBadgeProps {
  type: 'dropoff' | 'pickup';
}

export function StopTypeBadge({ type }: StopTypeBadgeProps): ReactElement {
  return (
    <Badge
      label={t(`common.stopType.${type}`)}
      tone={type === 'dropoff' ? 'success' : 'info'}
      icon={type === 'dropoff' ? IconArrowDownRight : IconArrowUpLeft}
    />
  );
}
