import type { ReactElement } from 'react';

import IconHourglass from '@tabler/icons-react-native/IconHourglass';

import { Badge } from '@/components/ui/Badge';
import type { Stop } from '@/domain/stops/types';
import { useCartWarning } from '@/hooks/useCartWarning';
import { t } from '@/translation';

interface CartWarningBadgeProps {
  stop: Stop;
}

export function CartWarningBadge({
  stop,
}: CartWarningBadgeProps): ReactElement | null {
  const warning = useCartWarning(stop);
  if (!warning) return null;

  return (
    <Badge
      label={t(`route.${warning}`)}
      icon={IconHourglass}
      tone="warning"
    />
  );
}
