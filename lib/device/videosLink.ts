import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Unsubscribe } from '@/lib/services/types';

/** What the Live Activity and the foreground service's notification open. */
export const VIDEOS_URL = 'cartside://videos';

export function subscribeToVideosLink(listener: () => void): Unsubscribe {
  function handleUrl(url: string | null): void {
    if (url !== VIDEOS_URL) return;
    // Otherwise the next subscriber receives the same link again.
    clearInitialURL();
    listener();
  }

  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  handleUrl(getLinkingURL());
  return () => subscription.remove();
}
