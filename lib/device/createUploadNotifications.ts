import { Platform } from 'react-native';

import {
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationRequest,
  type NotificationResponse,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import type { LockScreenUpload } from '@/lib/services/lockScreen';
import type { Unsubscribe } from '@/lib/services/types';
import { t } from '@/translation';

/** The value of `data.source`, and the id of the Android channel. */
export const UPLOAD_NOTIFICATION_SOURCE = 'uploads';
const PROGRESS_STEP_COUNT = 10;

interface UploadNotifications {
  /** Shows one silent notification for each upload, and dismisses the others. */
  showUploads(uploads: readonly LockScreenUpload[]): Promise<void>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}

function isUploadRequest({ content }: NotificationRequest): boolean {
  return content.data?.source === UPLOAD_NOTIFICATION_SOURCE;
}

function getIdentifier({ videoId }: LockScreenUpload): string {
  return `upload-${videoId}`;
}

/** A notification is replaced only when this value changes. */
function getRevision({
  phase,
  progress,
  statusText,
}: LockScreenUpload): string {
  return phase === 'sending'
    ? String(Math.floor(progress * PROGRESS_STEP_COUNT))
    : statusText;
}

async function presentUpload(upload: LockScreenUpload): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(UPLOAD_NOTIFICATION_SOURCE, {
      name: t('videos.lockScreen.channelName'),
      // Android hides channels of lower importance from the lock screen.
      importance: AndroidImportance.DEFAULT,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
  }
  await scheduleNotificationAsync({
    identifier: getIdentifier(upload),
    content: {
      title: upload.title,
      body: upload.statusText,
      data: { source: UPLOAD_NOTIFICATION_SOURCE },
      sound: false,
      interruptionLevel: 'passive',
      sticky: upload.phase !== 'sent',
      autoDismiss: upload.phase === 'sent',
    },
    trigger: { channelId: UPLOAD_NOTIFICATION_SOURCE },
  });
}

function subscribeToTaps(listener: () => void): Unsubscribe {
  function handleResponse(response: NotificationResponse | null): void {
    if (!response || !isUploadRequest(response.notification.request)) return;
    clearLastNotificationResponse();
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

/** Sticky notifications outlive the process that presented them. */
async function loadPresentedRevisions(): Promise<Map<string, string | null>> {
  const notifications = await getPresentedNotificationsAsync();
  return new Map(
    notifications
      .filter(({ request }) => isUploadRequest(request))
      .map(({ request }) => [request.identifier, null])
  );
}

export function createUploadNotifications(): UploadNotifications {
  let revisions: Map<string, string | null> | null = null;

  return {
    subscribeToTaps,
    async showUploads(uploads) {
      revisions ??= await loadPresentedRevisions();
      const identifiers = uploads.map(getIdentifier);
      for (const identifier of revisions.keys()) {
        if (identifiers.includes(identifier)) continue;
        await dismissNotificationAsync(identifier);
        revisions.delete(identifier);
      }

      for (const upload of uploads) {
        const revision = getRevision(upload);
        if (revisions.get(getIdentifier(upload)) === revision) continue;
        if (!(await getPermissionsAsync()).granted) return;
        await presentUpload(upload);
        revisions.set(getIdentifier(upload), revision);
      }
    },
  };
}
