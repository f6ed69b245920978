import type { ReactElement } from 'react';

import IconArrowDownRight from '@tabler/icons-react-native/IconArrowDownRight';
import IconArrowUpLeft from '@tabler/icons-react-native/IconArrowUpLeft';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

interface StopTypeBadgeProps {
  type: 'dropoff' | 'pickup';
}

export function StopTypeBadge({ type }: StopTypeBadgeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`common.stopType.${type}`)}
      tone={type === 'dropoff' ? 'success' : 'info'}
      icon={type === 'dropoff' ? IconArrowDownRight : IconArrowUpLeft}
    />
  );
}
