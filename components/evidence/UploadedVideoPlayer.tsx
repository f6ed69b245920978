import { type ReactElement, useRef, useState } from 'react';

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconSettings from '@tabler/icons-react-native/IconSettings';

import { radii } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { useSession } from '@/contexts/sessionContext';
import type { VideoPlayerHandle } from '@/lib/services/videoPlayer';
import { t } from '@/translation';

import { PlayerNotice } from './PlayerNotice';
import { usePlaybackUrl } from './usePlaybackUrl';

const FAILURE_STYLES = {
  offline: { icon: IconCloudOff, tone: 'warning' },
  error: { icon: IconAlertTriangle, tone: 'danger' },
  not_configured: { icon: IconSettings, tone: 'warning' },
} as const;

interface UploadedVideoPlayerProps {
  videoId: string;
}

/** Streams a video, and resumes at the same position after its URL is replaced. */
export function UploadedVideoPlayer({
  videoId,
}: UploadedVideoPlayerProps): ReactElement {
  const { colors } = useAppTheme();
  const { VideoPlayer } = useSession().services.views;
  const { state, reloadUrl, reportPlayerError } = usePlaybackUrl(videoId);
  const [isPlayerReady, setIsPlayerReady] = useState(false);
  const playerRef = useRef<VideoPlayerHandle>(null);
  const resumePositionRef = useRef(0);

  function resumePlayback(): void {
    setIsPlayerReady(true);
    if (resumePositionRef.current > 0) {
      playerRef.current?.seekTo(resumePositionRef.current);
    }
  }

  function interruptPlayback(): void {
    if (isPlayerReady) {
      resumePositionRef.current = playerRef.current?.getPositionS() ?? 0;
    }
    setIsPlayerReady(false);
    reportPlayerError();
  }

  if (state.status !== 'loading' && state.status !== 'ready') {
    return (
      <PlayerNotice
        {...FAILURE_STYLES[state.status]}
        title={t(`evidence.player.${state.status}.title`)}
        message={t(`evidence.player.${state.status}.message`)}
        onRetry={state.status === 'error' ? reloadUrl : undefined}
      />
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.videoBackground }]}>
      {state.status === 'ready' && (
        <VideoPlayer
          ref={playerRef}
          uri={state.url}
          aria-label={t('evidence.player.label')}
          autoPlay
          onReady={resumePlayback}
          onError={interruptPlayback}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isPlayerReady && (
        <ActivityIndicator
          aria-label={t('evidence.player.loading')}
          size="large"
          color={colors.onEmphasis}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
