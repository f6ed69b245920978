import { createContext, use } from 'react';

import type { Session } from '@/lib/session/types';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}
