import type { VersionedStorage } from '@/lib/storage/createVersionedStorage';
import { logError } from '@/lib/utils/logError';

/** Well above the number of notifications that the phone syncs. */
const MAX_ID_COUNT = 200;

/** The most recently handled ids, kept across launches. */
export interface IdLog {
  /** False until the first `addIds` call on this phone. */
  isInitialized(): boolean;
  /** Returns the elements of `ids` that were not in the log. */
  addIds(ids: string[]): string[];
}

export async function openIdLog(
  storage: VersionedStorage,
  key: string
): Promise<IdLog> {
  let loggedIds = await storage.readValue<string[]>(key);

  return {
    isInitialized: () => loggedIds !== null,
    addIds(ids) {
      const newIds = ids.filter((id) => !loggedIds?.includes(id));
      if (loggedIds === null || newIds.length > 0) {
        loggedIds = [...(loggedIds ?? []), ...newIds].slice(-MAX_ID_COUNT);
        storage.writeValue(key, loggedIds).catch(logError);
      }
      return newIds;
    },
  };
}
