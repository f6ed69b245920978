import { Notification, type Provider } from '@parse/node-apn';

import type { PushSender } from '@/domain/services/pushSender';

// `BadDeviceToken` is left out: APNs also returns it for a valid token when the
// server is set to the wrong environment.
const UNREGISTERED_REASONS = ['Unregistered', 'ExpiredToken'];
const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;

/** Rejects when APNs refuses a push for any reason other than its token. */
export function createApnsSender(
  provider: Provider,
  bundleId: string
): PushSender {
  return {
    async sendPush({ token, title, body, data }) {
      // Users write their own token, and it becomes part of the request path.
      if (!DEVICE_TOKEN_PATTERN.test(token)) return 'unregistered';

      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads `content.data` from the top-level `body` key.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      const reason =
        failure.response?.reason ??
        failure.error?.message ??
        `status ${failure.status}`;
      if (UNREGISTERED_REASONS.includes(reason)) return 'unregistered';
      throw new Error(`APNs request failed: ${reason}`);
    },
  };
}
