import type { ReactElement } from 'react';

import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconSignature from '@tabler/icons-react-native/IconSignature';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

interface WaiverBadgeProps {
  isSigned: boolean;
  variant?: 'default' | 'onDark';
}

export function WaiverBadge({
  isSigned,
  variant = 'default',
}: WaiverBadgeProps): ReactElement {
  const { t } = useTranslation();

  return isSigned ? (
    <Badge
      label={t('common.waiverSigned')}
      tone={variant === 'onDark' ? 'onDark' : 'muted'}
      icon={IconCheck}
    />
  ) : (
    <Badge
      label={t('common.waiverNotSigned')}
      tone="warning"
      icon={IconSignature}
    />
  );
}
