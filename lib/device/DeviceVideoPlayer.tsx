import { type ReactElement, useImperativeHandle } from 'react';

import { useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';

import type { VideoPlayerProps } from '@/lib/services/videoPlayer';

export function DeviceVideoPlayer({
  uri,
  'aria-label': accessibleName,
  autoPlay = false,
  onReady,
  onError,
  ref,
  style,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => {
    if (autoPlay) createdPlayer.play();
  });

  useEventListener(player, 'sourceLoad', () => onReady?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  useImperativeHandle(ref, () => ({
    seekTo: (positionS) => player.seekBy(positionS - player.currentTime),
    getPositionS: () => player.currentTime,
  }));

  return (
    <VideoView
      accessibilityLabel={accessibleName}
      player={player}
      nativeControls
      contentFit="contain"
      // Android's default SurfaceView ignores clipping and a sheet's transform.
      surfaceType="textureView"
      style={style}
    />
  );
}
