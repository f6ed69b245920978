import type { ReactElement } from 'react';

import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { UploadStatus } from '@/lib/uploads/types';
import { t } from '@/translation';

interface UploadAccessoryProps {
  status: UploadStatus;
  percent: number;
  onRetry: () => void;
}

/** The trailing element of an upload's row. */
export function UploadAccessory({
  status,
  percent,
  onRetry,
}: UploadAccessoryProps): ReactElement | null {
  switch (status) {
    case 'sending':
      return (
        <AppText
          variant="bodyStrong"
          tabular
        >
          {t('videos.percent', { percent })}
        </AppText>
      );
    case 'retrying':
    case 'not_configured':
      return (
        <Button
          label={t('common.retry')}
          variant="secondary"
          size="compact"
          onPress={onRetry}
        />
      );
    case 'waiting_for_signal':
      return (
        <Icon
          source={IconCloudOff}
          color="textSecondary"
        />
      );
    case 'sent':
      return (
        <Badge
          label={t('videos.status.sent')}
          tone="success"
          icon={IconCheck}
        />
      );
    case 'discarded':
      return <Badge label={t('videos.status.discarded')} />;
    default:
      return null;
  }
}
