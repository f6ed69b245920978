import type { StoreApi } from 'zustand/vanilla';

import type { navigationRef } from '@/app/navigation/navigationRef';
import type { NetworkFault } from '@/dev/standIns/addNetworkFaults';
import type { MemoryConnection } from '@/dev/standIns/createMemoryConnection';
import type { StandInPermissions } from '@/dev/standIns/deviceControls';
import type { DocumentLists } from '@/domain/database/collections';
import type { Instant } from '@/domain/time/types';
import type { DemoServer } from '@/lib/demo/createDemoServer';
import type { AppServices } from '@/lib/services/appServices';
import type { DeviceStatusStore } from '@/lib/services/deviceStatus';
import type { SessionManager } from '@/lib/session/createSessionManager';

/** A state that the preview starts in, over an in-memory server. */
export interface Scenario {
  now: Instant;
  documents: DocumentLists;
  /** The signed-in user, or null for the sign-in screen. */
  userId: string | null;
  isConnected: boolean;
  fault: NetworkFault | null;
  permissions: Partial<StandInPermissions>;
  /** Values of `createVersionedStorage`, by namespace and key. */
  storedValues: Record<string, Record<string, unknown>>;
}

interface ScenarioBackend {
  server: DemoServer;
  connection: MemoryConnection;
}

/** `window.cartside`. A panel section adds to it by declaration merging. */
export interface PreviewControls {
  services: AppServices;
  deviceStatus: DeviceStatusStore;
  permissions: StoreApi<StandInPermissions>;
  /** Null when the preview uses the emulators. */
  scenario: ScenarioBackend | null;
  navigationRef: typeof navigationRef;
  sessionManager: SessionManager;
}

export type LaunchHook = (
  controls: Omit<PreviewControls, 'sessionManager'>
) => unknown;

declare global {
  interface Window {
    cartside: PreviewControls;
    /** Playwright sets these two before the page loads. */
    cartsideScenario?: Scenario;
    cartsideBeforeLaunch?: LaunchHook;
  }
}
