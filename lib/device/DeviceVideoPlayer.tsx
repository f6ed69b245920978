import {
  type ReactElement,
  useContext,
  useEffect,
  useImperativeHandle,
} from 'react';

import { useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';

import { NavigationContext } from '@react-navigation/native';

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
  const navigation = useContext(NavigationContext);
  const player = useVideoPlayer(uri, (createdPlayer) => {
    if (autoPlay) createdPlayer.play();
  });

  useEventListener(player, 'sourceLoad', () => onReady?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  // A screen stays mounted, and audible, under the next one in the stack.
  useEffect(
    () => navigation?.addListener('blur', () => player.pause()),
    [navigation, player]
  );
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
