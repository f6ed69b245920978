import type { ScheduledJob } from '@/domain/server/trigger';

export const jobs: Record<string, ScheduledJob> = {};
