import type { ReactElement } from 'react';

import IconVideo from '@tabler/icons-react-native/IconVideo';

import { Badge } from '@/components/ui/Badge';
import { t } from '@/translation';

interface PendingVideosBadgeProps {
  count: number;
}

export function PendingVideosBadge({
  count,
}: PendingVideosBadgeProps): ReactElement | null {
  if (count === 0) return null;

  return (
    <Badge
      icon={IconVideo}
      label={t('team.status.pendingVideos', { count })}
    />
  );
}
