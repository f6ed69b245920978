import type { Trigger } from '@/domain/server/trigger';

import { applyPointBatchTrigger } from './applyPointBatch';
import { applyShiftTrigger } from './applyShift';
import { claimPushTokenTrigger } from './claimPushToken';
import { processInspectionTrigger } from './processInspection';
import { processStopEventTrigger } from './processStopEvent';
import { pushNotificationTrigger } from './pushNotification';
import { syncUserClaimsTrigger } from './syncUserClaims';

export const triggers: Record<string, Trigger> = {
  applyPointBatch: applyPointBatchTrigger,
  applyShift: applyShiftTrigger,
  claimPushToken: claimPushTokenTrigger,
  processInspection: processInspectionTrigger,
  processStopEvent: processStopEventTrigger,
  pushNotification: pushNotificationTrigger,
  syncUserClaims: syncUserClaimsTrigger,
};
