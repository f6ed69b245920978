import type { PushSender } from '@/domain/services/pushSender';
import type { PushPlatform } from '@/domain/users/types';

/**
 * Sends each push through its platform's sender, which is null when it is not
 * configured. An error is logged and returned as `failed`.
 */
export function createPushSender(
  senders: Record<PushPlatform, PushSender | null>
): PushSender {
  return {
    async sendPush(message) {
      try {
        return (await senders[message.platform]?.sendPush(message)) ?? 'failed';
      } catch (error) {
        console.error(`${message.platform} push failed: ${String(error)}`);
        return 'failed';
      }
    },
  };
}
