import {
  Notification,
  type Provider,
  type ResponseFailure,
} from '@parse/node-apn';

import type { PushSender } from '@/domain/services/pushSender';

// `BadDeviceToken` is left out: APNs also returns it for a valid token when the
// server is set to the wrong environment.
const UNREGISTERED_REASONS = ['Unregistered', 'ExpiredToken'];
const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;

/** Rejects when APNs refuses a push for any reason other than its token. */
export function createApnsSender(
  createProvider: () => Provider,
  bundleId: string
): PushSender {
  let currentProvider: Provider | null = null;

  /** Discards a connection that gave no response, because node-apn would reuse it. */
  async function sendRequest(
    notification: Notification,
    token: string
  ): Promise<ResponseFailure | undefined> {
    const provider = (currentProvider ??= createProvider());
    const [failure] = (await provider.send(notification, token)).failed;
    if (failure?.error && currentProvider === provider) {
      currentProvider = null;
      void provider.shutdown();
    }
    return failure;
  }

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
      let failure = await sendRequest(notification, token);
      // An idle instance gets no CPU, so its connection can end unnoticed.
      if (failure?.error) failure = await sendRequest(notification, token);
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
