import { type ReactElement, type ReactNode, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import {
  formatVideoDuration,
  formatVideoSize,
} from '@/domain/inspections/formatVideo';
import { MINUTE_MS } from '@/domain/time/durations';
import type { VideoFile } from '@/domain/videos/types';
import { useData } from '@/hooks/useData';
import { useNow } from '@/hooks/useNow';
import { t } from '@/translation';
import { formatRelativeInstant } from '@/translation/formatDayLabel';

import { VideoPreview } from './VideoPreview';
import { VideoThumbnail } from './VideoThumbnail';

const RECENT_CAPTURE_MS = 2 * MINUTE_MS;

interface AttachedVideoRowProps {
  video: VideoFile;
  trailing: ReactNode;
}

/** A draft's video. Its thumbnail opens the player. */
export function AttachedVideoRow({
  video,
  trailing,
}: AttachedVideoRowProps): ReactElement {
  const { colors } = useAppTheme();
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.company.timezone);
  const ageMs = useNow().getTime() - Date.parse(video.captured_at);
  const [isPlaying, setIsPlaying] = useState(false);

  const thumbnail = (
    <Touchable
      aria-label={t('inspections.video.play')}
      onPress={() => setIsPlaying(true)}
    >
      <VideoThumbnail localUri={video.local_uri} />
      <View
        style={[
          styles.playBadge,
          {
            backgroundColor: colors.surfaceEmphasis,
            borderColor: colors.background,
          },
        ]}
      >
        <Icon
          source={IconPlayerPlayFilled}
          size={12}
          color="onEmphasis"
        />
      </View>
    </Touchable>
  );

  return (
    <>
      <ListRow
        leading={thumbnail}
        title={t('inspections.video.summary', {
          duration: formatVideoDuration(video.duration_s),
          size: formatVideoSize(video.bytes),
        })}
        subtitle={
          ageMs < RECENT_CAPTURE_MS
            ? t(`inspections.video.capturedNow.${video.source}`)
            : t(`inspections.video.capturedAt.${video.source}`, {
                time: formatRelativeInstant(video.captured_at, today, timeZone),
              })
        }
        trailing={trailing}
      />
      <BottomSheet
        visible={isPlaying}
        title={t('inspections.steps.video')}
        onClose={() => setIsPlaying(false)}
      >
        <VideoPreview localUri={video.local_uri} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  playBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
