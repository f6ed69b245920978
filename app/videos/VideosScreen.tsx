import { type ReactElement, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useTranslation } from 'react-i18next';

import { RefusedRecordList } from '@/components/outbox/RefusedRecordList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ItemList } from '@/components/ui/ItemList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TabScreen } from '@/components/ui/TabScreen';
import { UploadCard } from '@/components/videos/UploadCard';
import { UploadNotice } from '@/components/videos/UploadNotice';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { useUploadCounts } from '@/hooks/useUploadCounts';
import { useUploadItems } from '@/hooks/useUploadItems';
import { needsAttention, summarizeUploads } from '@/lib/uploads/uploadPhases';

type VideoFilter = 'attention' | 'all';

export function VideosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useUploadItems();
  const { attentionCount } = useUploadCounts();
  const { refusedCount } = useUnsentCounts();
  const { status, retryLoad } = useDataLoadState();
  const [filter, setFilter] = useState<VideoFilter>('all');

  function renderEmptyList(): ReactElement | null {
    if (refusedCount > 0) return null;
    if (status === 'loading') return <SkeletonList />;
    if (status !== 'ready')
      return (
        <ErrorState
          variant={status}
          onRetry={retryLoad}
        />
      );
    return filter === 'attention' ? (
      <EmptyState
        icon={IconCircleCheck}
        title={t('videos.emptyAttention.title')}
        message={t('videos.emptyAttention.message')}
        action={{
          label: t('videos.emptyAttention.action'),
          onPress: () => setFilter('all'),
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

  return (
    <TabScreen
      title={t('videos.title')}
      subtitle={
        items.length > 0 ? summarizeUploads(items) : t('videos.subtitle')
      }
      layout="fill"
      toolbar={
        <>
          <SegmentedControl<VideoFilter>
            aria-label={t('videos.filter.label')}
            value={filter}
            onChange={setFilter}
            options={[
              {
                value: 'attention',
                label: t('videos.filter.attention', { count: attentionCount }),
              },
              { value: 'all', label: t('videos.filter.all') },
            ]}
          />
          <UploadNotice items={items} />
        </>
      }
    >
      <ItemList
        data={filter === 'all' ? items : items.filter(needsAttention)}
        keyExtractor={(item) => item.video.id}
        renderItem={({ item }) => <UploadCard item={item} />}
        ListHeaderComponent={refusedCount > 0 ? <RefusedRecordList /> : null}
        ListEmptyComponent={renderEmptyList()}
      />
    </TabScreen>
  );
}
