import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';

import { Banner } from '@/components/ui/Banner';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

interface SectionLoadStateProps {
  section: 'history' | 'path' | 'stops';
  loadState: LoadState;
}

/** The loading, offline or error state of one section. Renders nothing when it is ready. */
export function SectionLoadState({
  section,
  loadState,
}: SectionLoadStateProps): ReactElement | null {
  switch (loadState.status) {
    case 'ready':
      return null;
    case 'loading':
      return <SkeletonList rowCount={1} />;
    case 'offline':
      return (
        <Banner
          tone="muted"
          icon={IconCloudOff}
          message={t(`clock.${section}.offline`)}
        />
      );
    case 'error':
      return (
        <Banner
          tone="warning"
          icon={IconAlertTriangle}
          message={t(`clock.${section}.error`)}
          action={{
            label: t('common.retry'),
            variant: 'onFill',
            onPress: loadState.retryLoad,
          }}
        />
      );
  }
}
