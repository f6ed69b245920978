import type { ReactElement } from 'react';

import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';

import { Banner } from '@/components/ui/Banner';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

interface PartialDataBannerProps {
  loadState: LoadState;
  message: string;
}

/** Says that a failed load left only the phone's data on screen. */
export function PartialDataBanner({
  loadState: { status, retryLoad },
  message,
}: PartialDataBannerProps): ReactElement | null {
  if (status === 'ready' || status === 'loading') return null;

  return (
    <Banner
      tone="warning"
      icon={IconCloudOff}
      title={t(`common.connection.${status}`)}
      message={message}
      action={
        status === 'error'
          ? { label: t('common.retry'), variant: 'onFill', onPress: retryLoad }
          : undefined
      }
    />
  );
}
