import { Platform } from 'react-native';

import type { LockScreen } from '@/lib/services/lockScreen';
import { createMutex } from '@/lib/utils/createMutex';

import { createUploadActivity } from './createUploadActivity';
import { createUploadNotifications } from './createUploadNotifications';
import { subscribeToVideosLink } from './videosLink';

/** Uses a Live Activity where iOS allows one, and notifications otherwise. */
export function createLockScreen(): LockScreen {
  const activity = Platform.OS === 'ios' ? createUploadActivity() : null;
  const notifications = createUploadNotifications();
  const runExclusive = createMutex();

  return {
    setContent: (content) =>
      runExclusive(async () => {
        const isShown = await activity?.setContent(content);
        await notifications.showUploads(
          content && !isShown ? content.uploads : []
        );
      }),
    subscribeToTaps(listener) {
      const unsubscribes = [
        subscribeToVideosLink(listener),
        notifications.subscribeToTaps(listener),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
