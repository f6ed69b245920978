import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/translation';

interface NoVideosStateProps {
  /** True while the list shows only the videos that need attention. */
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoVideosState({
  isFiltered,
  onClearFilter,
}: NoVideosStateProps): ReactElement {
  const navigation = useNavigation();

  return isFiltered ? (
    <EmptyState
      icon={IconCircleCheck}
      title={t('videos.emptyAttention.title')}
      message={t('videos.emptyAttention.message')}
      action={{
        label: t('videos.emptyAttention.action'),
        onPress: onClearFilter,
      }}
    />
  ) : (
    <EmptyState
      title={t('videos.empty.title')}
      message={t('videos.empty.message')}
      action={{
        label: t('videos.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Route' }),
      }}
    />
  );
}
