import { AppState, type AppStateStatus } from 'react-native';

import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type {
  DeviceStatus,
  DeviceStatusStore,
} from '@/lib/services/deviceStatus';

/** iOS reports `inactive` under a system prompt, while the app still runs. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createDeviceStatus(): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isConnected: true,
    isForeground: isForegroundState(AppState.currentState),
  }));

  // The default reachability check polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isConnected: isConnected !== false })
  );
  AppState.addEventListener('change', (state) =>
    store.setState({ isForeground: isForegroundState(state) })
  );
  return store;
}
