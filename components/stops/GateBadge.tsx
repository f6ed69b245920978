import type { ReactElement } from 'react';

import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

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
  const { t } = useTranslation();
  if (!hasGatePass && !code) return null;

  return (
    <Badge
      label={code ? t('common.gateCode', { code }) : t('common.gatePass')}
      tone={variant === 'onDark' ? 'onDark' : 'muted'}
      icon={IconBarrierBlock}
    />
  );
}
