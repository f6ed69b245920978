import type { StopPush } from '@/domain/notifications/stopPush';
import type { PushPlatform } from '@/domain/users/types';

import type { Unsubscribe } from './types';

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export type PushHandler = (push: StopPush) => void;

export interface PushService {
  /** Shows the system prompt when the system allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /**
   * Resolves to the phone's token, or to null on a platform without push. It
   * needs no permission, and may never settle without a network.
   */
  register(): Promise<PushToken | null>;
  /** Reports the pushes that arrive in the foreground. */
  onReceive(handler: PushHandler): Unsubscribe;
  /** Reports taps, including the one that launched the app. Android can repeat a tap. */
  onTap(handler: PushHandler): Unsubscribe;
}
