import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/sessionContext';
import { logError } from '@/lib/utils/logError';

import { useIsConnected } from './useIsConnected';

export const LOAD_TIMEOUT_MS = 15_000;

export type LoadStatus = 'ready' | 'loading' | 'offline' | 'error';

export interface LoadState {
  status: LoadStatus;
  retryLoad: () => void;
}

/**
 * Returns what a screen shows while it waits for server data. A listener never
 * reports a stalled network, so waiting becomes an error after a timeout.
 */
export function useLoadState(isLoaded: boolean): LoadState {
  const { backend, clock } = useSession().services;
  const isConnected = useIsConnected();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = !isLoaded && isConnected;
  if (hasTimedOut && !isWaiting) setHasTimedOut(false);

  useEffect(() => {
    if (!isWaiting || hasTimedOut) return undefined;
    return clock.setTimer(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
  }, [clock, hasTimedOut, isWaiting]);

  function retryLoad(): void {
    setHasTimedOut(false);
    backend.resetConnection().catch(logError);
  }

  function getStatus(): LoadStatus {
    if (isLoaded) return 'ready';
    if (!isConnected) return 'offline';
    return hasTimedOut ? 'error' : 'loading';
  }

  return { status: getStatus(), retryLoad };
}
