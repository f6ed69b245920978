import { createStore } from 'zustand/vanilla';

import type { LockScreen, LockScreenContent } from '@/lib/services/lockScreen';

/** The preview's panel shows `content`, and increments `tapCount` on a click. */
export const standInLockScreen = createStore<{
  content: LockScreenContent | null;
  tapCount: number;
}>(() => ({ content: null, tapCount: 0 }));

export function createStandInLockScreen(): LockScreen {
  return {
    setContent: async (content) => standInLockScreen.setState({ content }),
    subscribeToTaps: (listener) =>
      standInLockScreen.subscribe(({ tapCount }, previousState) => {
        if (tapCount !== previousState.tapCount) listener();
      }),
  };
}
