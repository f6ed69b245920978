import { type ReactElement, useImperativeHandle, useRef } from 'react';

import { View } from 'react-native';

import type { VideoPlayerProps } from '@/lib/services/videoPlayer';

export function StandInVideoPlayer({
  uri,
  onReady,
  onError,
  ref,
  style,
  ...videoProps
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seekTo(positionS) {
      if (videoRef.current) videoRef.current.currentTime = positionS;
    },
    getPositionS: () => videoRef.current?.currentTime ?? 0,
  }));

  return (
    <View style={style}>
      <video
        {...videoProps}
        ref={videoRef}
        src={uri}
        controls
        playsInline
        onLoadedMetadata={() => onReady?.()}
        onError={() => onError?.()}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
