import type { StoreApi } from 'zustand/vanilla';

import { type Backend, BackendError } from '@/lib/services/backend';
import type { DeviceStatusStore } from '@/lib/services/deviceStatus';
import type { Unsubscribe } from '@/lib/services/types';

/**
 * `stalled`: requests never settle. `unreachable`: they fail at once.
 * `lost_response`: they take effect and then fail. `denied`: writes are refused.
 */
export type NetworkFault =
  'stalled' | 'unreachable' | 'lost_response' | 'denied';

export interface NetworkConditions {
  deviceStatus: DeviceStatusStore;
  faults: StoreApi<{ fault: NetworkFault | null }>;
}

function getFault({
  deviceStatus,
  faults,
}: NetworkConditions): NetworkFault | null {
  return deviceStatus.getState().isConnected
    ? faults.getState().fault
    : 'unreachable';
}

export async function sendWithFaults<T>(
  conditions: NetworkConditions,
  sendRequest: () => Promise<T>
): Promise<T> {
  const fault = getFault(conditions);
  if (fault === 'stalled') return new Promise(() => {});
  if (fault === 'unreachable') {
    throw new BackendError('network', 'server is unreachable');
  }

  const response = await sendRequest();
  if (fault === 'lost_response') {
    throw new BackendError('network', 'response was lost');
  }
  return response;
}

/** Holds a listener's latest value back until the server is reachable. */
function subscribeWithFaults<T>(
  conditions: NetworkConditions,
  onValue: (value: T) => void,
  subscribe: (onValue: (value: T) => void) => Unsubscribe
): Unsubscribe {
  let undelivered: { value: T } | null = null;

  function deliverValue(): void {
    const fault = getFault(conditions);
    if (!undelivered || fault === 'stalled' || fault === 'unreachable') return;
    const { value } = undelivered;
    undelivered = null;
    onValue(value);
  }

  const unsubscribes = [
    conditions.deviceStatus.subscribe(deliverValue),
    conditions.faults.subscribe(deliverValue),
    subscribe((value) => {
      undelivered = { value };
      deliverValue();
    }),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** Returns `backend` as it behaves over a network in `conditions`. */
export function addNetworkFaults(
  backend: Backend,
  conditions: NetworkConditions
): Backend {
  return {
    subscribeToQuery: (query, onDocuments, onError) =>
      subscribeWithFaults(conditions, onDocuments, (onValue) =>
        backend.subscribeToQuery(query, onValue, onError)
      ),
    subscribeToDocument: (collection, id, onDocument, onError) =>
      subscribeWithFaults(conditions, onDocument, (onValue) =>
        backend.subscribeToDocument(collection, id, onValue, onError)
      ),
    fetchDocument: (collection, id) =>
      sendWithFaults(conditions, () => backend.fetchDocument(collection, id)),
    writeDocuments: (writes) =>
      sendWithFaults(conditions, async () => {
        if (getFault(conditions) === 'denied') {
          throw new BackendError('permission_denied', 'write was denied');
        }
        await backend.writeDocuments(writes);
      }),
    executeCommand: (name, input) =>
      sendWithFaults(conditions, () => backend.executeCommand(name, input)),
    renewToken: () => sendWithFaults(conditions, backend.renewToken),
    resetConnection: backend.resetConnection,
  };
}
