import { type StopPush, createStopPush } from '@/domain/notifications/stopPush';
import type { StopNotification } from '@/domain/notifications/types';
import type {
  PushHandler,
  PushService,
  PushToken,
} from '@/lib/services/pushService';

import { standInPermissions } from './deviceControls';

export const STAND_IN_PUSH_TOKEN: PushToken = {
  token: 'stand-in-push-token',
  platform: 'ios',
};

interface StandInPushService extends PushService {
  /** Delivers the push for `notification` in the foreground. */
  emitPush(notification: StopNotification): void;
  /** Taps the push for `notification`. With no subscriber it is held, as on a cold start. */
  emitTap(notification: StopNotification): void;
}

export function isStandInPushService(
  service: PushService
): service is StandInPushService {
  return 'emitTap' in service;
}

async function hasPermission(): Promise<boolean> {
  return standInPermissions.getState().notifications === 'granted';
}

/** Without `pushToken`, it stands in for a platform that issues no token. */
export function createStandInPushService(
  pushToken: PushToken | null = null
): StandInPushService {
  const receiveHandlers = new Set<PushHandler>();
  const tapHandlers = new Set<PushHandler>();
  let launchTap: StopPush | null = null;

  return {
    hasPermission,
    requestPermission: hasPermission,
    register: async () => pushToken,
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => void receiveHandlers.delete(handler);
    },
    onTap(handler) {
      tapHandlers.add(handler);
      if (launchTap) handler(launchTap);
      launchTap = null;
      return () => void tapHandlers.delete(handler);
    },
    emitPush(notification) {
      receiveHandlers.forEach((handler) =>
        handler(createStopPush(notification))
      );
    },
    emitTap(notification) {
      const push = createStopPush(notification);
      if (tapHandlers.size === 0) launchTap = push;
      tapHandlers.forEach((handler) => handler(push));
    },
  };
}
