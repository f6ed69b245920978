import type { ScheduledJob } from '@/domain/server/trigger';

import { flagForgottenShiftsJob } from './flagForgottenShifts';
import { settleOpenUploadsJob } from './settleOpenUploads';

export const jobs: Record<string, ScheduledJob> = {
  flagForgottenShifts: flagForgottenShiftsJob,
  settleOpenUploads: settleOpenUploadsJob,
};
