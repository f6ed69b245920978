import type { Ref } from 'react';

import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerHandle {
  seekTo(positionS: number): void;
  getPositionS(): number;
}

/** A player with the platform's own controls. `style` must give it a size. */
export interface VideoPlayerProps {
  uri: string;
  'aria-label': string;
  autoPlay?: boolean;
  /** Called once per `uri`, when its metadata has loaded and seeking works. */
  onReady?: () => void;
  onError?: () => void;
  ref?: Ref<VideoPlayerHandle>;
  style?: StyleProp<ViewStyle>;
}
