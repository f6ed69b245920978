import { createContext, use } from 'react';

import type { AppServices } from '@/lib/services/appServices';
import type { SessionManager } from '@/lib/session/createSessionManager';

export interface AppRuntime {
  services: AppServices;
  sessionManager: SessionManager;
}

export const AppContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppContext);
  if (!runtime) {
    throw new Error('useAppRuntime requires an AppContext provider');
  }
  return runtime;
}
