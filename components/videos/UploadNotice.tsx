import type { ReactElement } from 'react';

import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';

import { Banner } from '@/components/ui/Banner';
import type { UploadItem } from '@/lib/uploads/types';
import { t } from '@/translation';

interface UploadNoticeProps {
  items: readonly UploadItem[];
}

/** Explains a condition that holds back every upload. */
export function UploadNotice({
  items,
}: UploadNoticeProps): ReactElement | null {
  const offlineCount = items.filter(
    ({ status }) => status === 'waiting_for_signal'
  ).length;
  const isConfigured = items.every(({ status }) => status !== 'not_configured');
  if (isConfigured && offlineCount === 0) return null;

  const textKey = isConfigured ? 'videos.offline' : 'videos.notConfigured';
  return (
    <Banner
      tone="warning"
      icon={IconCloudOff}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { count: offlineCount })}
    />
  );
}
