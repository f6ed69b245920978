import type { Trigger } from '@/domain/server/trigger';

export const triggers: Record<string, Trigger> = {};
