import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatMegabytes } from '@/domain/inspections/formatVideo';
import { BYTES_PER_MEGABYTE } from '@/domain/validation/limits';
import { useData } from '@/hooks/useData';
import type { UploadItem } from '@/lib/uploads/types';
import { needsAttention } from '@/lib/uploads/uploadPhases';
import { t } from '@/translation';
import { formatRelativeInstant } from '@/translation/formatDayLabel';

import { RetryCountdown } from './RetryCountdown';

interface UploadStatusLineProps {
  item: UploadItem;
  sentBytes: number;
}

export function UploadStatusLine({
  item,
  sentBytes,
}: UploadStatusLineProps): ReactElement {
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.company.timezone);

  function renderStatus({ status, retryAt, video }: UploadItem): ReactNode {
    switch (status) {
      case 'sent':
      case 'discarded':
        return formatRelativeInstant(video.created_at, today, timeZone);
      case 'retrying':
        return (
          retryAt && (
            <RetryCountdown
              key={retryAt}
              retryAt={retryAt}
            />
          )
        );
      case 'sending':
        return t('videos.status.sending', {
          sent: Math.floor(sentBytes / BYTES_PER_MEGABYTE),
          total: formatMegabytes(video.bytes),
        });
      default:
        return t(`videos.status.${status}`);
    }
  }

  return (
    <AppText
      variant="caption"
      color={needsAttention(item) ? 'danger' : 'textSecondary'}
    >
      {renderStatus(item)}
    </AppText>
  );
}
