import type { CollectionName } from '@/domain/database/collections';
import type { ServerServices } from '@/domain/services/serverServices';

/**
 * Events are delivered at least once and in any order, so `handler` reads the
 * current document and is idempotent. A `written` handler also runs for its
 * own writes, and must then write nothing.
 */
export interface Trigger {
  collection: CollectionName;
  event: 'created' | 'written';
  handler: (services: ServerServices, documentId: string) => Promise<void>;
}

export interface ScheduledJob {
  intervalMinutes: number;
  handler: (services: ServerServices) => Promise<void>;
}
