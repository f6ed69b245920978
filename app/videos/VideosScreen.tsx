import { type ReactElement, useState } from 'react';

import { RefusedRecordList } from '@/components/outbox/RefusedRecordList';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { ItemList } from '@/components/ui/ItemList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { NoVideosState } from '@/components/videos/NoVideosState';
import { UploadCard } from '@/components/videos/UploadCard';
import { UploadNotice } from '@/components/videos/UploadNotice';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { useUploadCounts } from '@/hooks/useUploadCounts';
import { useUploadItems } from '@/hooks/useUploadItems';
import { needsAttention, summarizeUploads } from '@/lib/uploads/uploadPhases';
import { t } from '@/translation';

type VideoFilter = 'attention' | 'all';

export function VideosScreen(): ReactElement {
  const items = useUploadItems();
  const { attentionCount } = useUploadCounts();
  const { refusedCount } = useUnsentCounts();
  const loadState = useDataLoadState();
  const [filter, setFilter] = useState<VideoFilter>('all');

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
        ListEmptyComponent={
          refusedCount > 0 ? null : (
            <LoadGuard {...loadState}>
              <NoVideosState
                isFiltered={filter === 'attention'}
                onClearFilter={() => setFilter('all')}
              />
            </LoadGuard>
          )
        }
      />
    </TabScreen>
  );
}
