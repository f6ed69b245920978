import type { ReactElement } from 'react';

import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';

import { Badge } from '@/components/ui/Badge';
import { t } from '@/translation';

interface GateBadgeProps {
  hasGatePass: boolean;
  /** Shown in place of "Gate pass" when it is not empty. */
  code?: string | null;
  variant?: 'default' | 'onDark';
}

export function GateBadge({
  hasGatePass,
  code,
  variant = 'default',
}: GateBadgeProps): ReactElement | null {
  if (!hasGatePass && !code) return null;

  return (
    <Badge
      label={code ? t('common.gateCode', { code }) : t('common.gatePass')}
      tone={variant === 'onDark' ? 'onDark' : 'muted'}
      icon={IconBarrierBlock}
    />
  );
}
