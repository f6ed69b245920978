import { openInspectionDrafts } from '@/lib/inspections/openInspectionDrafts';
import { startPushRegistration } from '@/lib/notifications/startPushRegistration';
import {
  type DocumentCache,
  type ServerSnapshot,
  createDocumentCache,
  createEmptySnapshot,
} from '@/lib/storage/createDocumentCache';
import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';
import { createDataStore } from '@/lib/stores/createDataStore';
import { createTimeStore } from '@/lib/stores/createTimeStore';
import { openOutbox } from '@/lib/sync/openOutbox';
import { startServerSync } from '@/lib/sync/startServerSync';
import { startSnapshotPersistence } from '@/lib/sync/startSnapshotPersistence';
import { startSupersededEntryCheck } from '@/lib/sync/startSupersededEntryCheck';
import { openShiftTracker } from '@/lib/tracking/openShiftTracker';
import { openUploadQueue } from '@/lib/uploads/openUploadQueue';
import { logError } from '@/lib/utils/logError';

import type { Profile } from './profile';
import type { Session, SessionCore, SessionServices } from './types';

/** The server can replace a corrupt cache, so the app opens as not yet synced. */
async function loadCachedSnapshot(
  cache: DocumentCache
): Promise<ServerSnapshot> {
  try {
    return await cache.loadSnapshot();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    await cache.removeSnapshot();
    return createEmptySnapshot();
  }
}

/** Opens a session from the phone's storage alone. Rejects when a read fails. */
export async function openSession(
  services: SessionServices,
  profile: Profile
): Promise<Session> {
  const { backend, clock, deviceStatus } = services;
  const storage = createVersionedStorage(
    services.keyValueStorage,
    `users/${profile.user.id}`
  );
  const cache = createDocumentCache(storage);
  const cleanups: (() => void)[] = [];

  function addResource<T extends { close(): void }>(resource: T): T {
    cleanups.push(() => resource.close());
    return resource;
  }

  function closeResources(): void {
    while (cleanups.length > 0) cleanups.pop()?.();
  }

  async function openCore(): Promise<SessionCore> {
    const cachedSnapshot = await loadCachedSnapshot(cache);
    const outbox = addResource(await openOutbox({ ...services, storage }));
    const time = addResource(createTimeStore(clock, deviceStatus));
    const serverSync = addResource(
      startServerSync(services, profile, cachedSnapshot)
    );
    const data = createDataStore(profile, {
      server: serverSync.store,
      outbox: outbox.store,
      time,
    });

    serverSync.setRange(profile, data.getState().today);
    cleanups.push(
      startSnapshotPersistence({
        cache,
        clock,
        deviceStatus,
        outbox,
        serverSync,
      }),
      startSupersededEntryCheck({ services, outbox, time }),
      data.subscribe((state, previousState) => {
        if (
          state.today !== previousState.today ||
          state.company.timezone !== previousState.company.timezone
        ) {
          serverSync.setRange(state, state.today);
        }
      }),
      // Firestore has no connectivity monitor on React Native.
      deviceStatus.subscribe((status, previousStatus) => {
        if (status.isConnected && !previousStatus.isConnected) {
          backend.resetConnection().catch(logError);
        }
      })
    );
    return {
      userId: profile.user.id,
      companyId: profile.company.id,
      services,
      storage,
      data,
      time,
      outbox,
    };
  }

  try {
    const core = await openCore();
    return {
      ...core,
      drafts: addResource(await openInspectionDrafts(core)),
      uploads: addResource(await openUploadQueue(core)),
      tracker: addResource(await openShiftTracker(core)),
      push: addResource(startPushRegistration(core)),
      close: closeResources,
      removeCache: cache.removeSnapshot,
    };
  } catch (error) {
    closeResources();
    throw error;
  }
}
