import type { Trigger } from '@/domain/server/trigger';

import { applyPointBatchTrigger } from './applyPointBatch';
import { applyShiftTrigger } from './applyShift';
import { processInspectionTrigger } from './processInspection';
import { processStopEventTrigger } from './processStopEvent';
import { syncUserClaimsTrigger } from './syncUserClaims';

export const triggers: Record<string, Trigger> = {
  applyPointBatch: applyPointBatchTrigger,
  applyShift: applyShiftTrigger,
  processInspection: processInspectionTrigger,
  processStopEvent: processStopEventTrigger,
  syncUserClaims: syncUserClaimsTrigger,
};
