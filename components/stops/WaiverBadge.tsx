import type { ReactElement } from 'react';

import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconSignature from '@tabler/icons-react-native/IconSignature';

import { Badge } from '@/components/ui/Badge';
import { t } from '@/translation';

interface WaiverBadgeProps {
  isSigned: boolean;
  variant?: 'default' | 'onDark';
}

export function WaiverBadge({
  isSigned,
  variant = 'default',
}: WaiverBadgeProps): ReactElement {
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
