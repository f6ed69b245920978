import { useImperativeHandle, useState } from 'react';

import { View } from 'react-native';

/** Exposes `uri` and `positionS` as props. Tests fire `ready`, `error` and `seek` on it. */
export function FakeVideoPlayer({ ref, ...playerProps }) {
  const [positionS, setPositionS] = useState(0);
  useImperativeHandle(ref, () => ({
    seekTo: setPositionS,
    getPositionS: () => positionS,
  }));

  return (
    <View
      testID="video-player"
      positionS={positionS}
      onSeek={setPositionS}
      {...playerProps}
    />
  );
}
