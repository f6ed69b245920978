import type { ReactElement } from 'react';

import IconVideo from '@tabler/icons-react-native/IconVideo';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

interface PendingVideosBadgeProps {
  count: number;
}

export function PendingVideosBadge({
  count,
}: PendingVideosBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;

  return (
    <Badge
      icon={IconVideo}
      label={t('team.status.pendingVideos', { count })}
    />
  );
}
