import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';
import { useStore } from 'zustand';

import {
  THUMBNAIL_SIZE,
  VideoThumbnail,
} from '@/components/inspections/VideoThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/sessionContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatUploadTitle } from '@/lib/uploads/formatUploadTitle';
import type { UploadItem } from '@/lib/uploads/types';
import {
  UPLOAD_PHASES,
  getSentPercent,
  needsAttention,
} from '@/lib/uploads/uploadPhases';
import { t } from '@/translation';

import { ReplaceVideoActions } from './ReplaceVideoActions';
import { UploadAccessory } from './UploadAccessory';
import { UploadStatusLine } from './UploadStatusLine';

/** Below this width at normal text size, the accessory moves under the text. */
const MIN_SINGLE_ROW_WIDTH = 350;

interface UploadCardProps {
  item: UploadItem;
}

export function UploadCard({ item }: UploadCardProps): ReactElement {
  const navigation = useNavigation();
  const { uploads } = useSession();
  const isNarrow = useIsNarrowWindow(MIN_SINGLE_ROW_WIDTH);
  const { uploadId, video, status } = item;
  const title = formatUploadTitle(item);
  const sentBytes = useStore(uploads.progress, (state) => state[uploadId] ?? 0);
  const percent = getSentPercent(item, sentBytes);
  const isFileMissing = status === 'missing_file';
  const hasProgressBar =
    status === 'sending' || UPLOAD_PHASES[status] === 'waiting';

  function retryUpload(): void {
    uploads.retryUpload(uploadId);
  }

  function openInspection(): void {
    navigation.navigate('InspectionDetail', {
      inspectionId: video.inspection_id,
    });
  }

  const accessory = (
    <UploadAccessory
      status={status}
      percent={percent}
      onRetry={retryUpload}
    />
  );

  return (
    <Card
      testID={`upload-${video.id}`}
      onPress={status === 'sent' ? openInspection : undefined}
    >
      <View style={styles.row}>
        {isFileMissing ? (
          <IconTile
            icon={IconVideoOff}
            tone="danger"
            shape="square"
            size={THUMBNAIL_SIZE}
          />
        ) : (
          <VideoThumbnail localUri={video.local_uri} />
        )}
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          <UploadStatusLine
            item={item}
            sentBytes={sentBytes}
          />
          {isNarrow && !hasProgressBar && (
            <View style={styles.badge}>{accessory}</View>
          )}
        </View>
        {!isNarrow && accessory}
      </View>
      {hasProgressBar && (
        <View style={styles.row}>
          <View style={styles.fill}>
            <ProgressBar
              // A recycled row must not animate from another video's progress.
              key={uploadId}
              progress={percent / 100}
              label={t('videos.progressLabel', { title })}
            />
          </View>
          {isNarrow && accessory}
        </View>
      )}
      {isFileMissing && <ReplaceVideoActions video={video} />}
      {needsAttention(item) && !isFileMissing && (
        <Button
          label={t('common.retry')}
          size="compact"
          onPress={retryUpload}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  badge: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
