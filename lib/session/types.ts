import type { StoreApi } from 'zustand/vanilla';

import type { InspectionDrafts } from '@/lib/inspections/openInspectionDrafts';
import type { PushRegistration } from '@/lib/notifications/startPushRegistration';
import type { AppServices } from '@/lib/services/appServices';
import type { Backend } from '@/lib/services/backend';
import type { VersionedStorage } from '@/lib/storage/createVersionedStorage';
import type { DataState } from '@/lib/stores/createDataStore';
import type { TimeStore } from '@/lib/stores/createTimeStore';
import type { Outbox } from '@/lib/sync/openOutbox';
import type { ShiftTracker } from '@/lib/tracking/openShiftTracker';
import type { UploadQueue } from '@/lib/uploads/openUploadQueue';

/** The app's services for one user. The demo replaces some with local ones. */
export interface SessionServices extends Omit<AppServices, 'server'> {
  backend: Backend;
  isDemo: boolean;
}

/** The part of a session that its features are built on. */
export interface SessionCore {
  userId: string;
  companyId: string;
  services: SessionServices;
  /** Private to this user, and kept after sign-out. */
  storage: VersionedStorage;
  data: StoreApi<DataState>;
  time: TimeStore;
  outbox: Outbox;
}

/** Everything that runs for a signed-in user, with or without a React tree. */
export interface Session extends SessionCore {
  drafts: InspectionDrafts;
  uploads: UploadQueue;
  tracker: ShiftTracker;
  push: PushRegistration;
  /** Stops all timers and listeners. */
  close(): void;
  /** Removes the cached company data. Call it after `close`. */
  removeCache(): Promise<void>;
}

export type SignOutReason = 'deactivated' | 'expired';

export type SessionState =
  | { status: 'launching' }
  | { status: 'storage_error' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'active'; session: Session };
