import type { StoreApi } from 'zustand/vanilla';

export interface DeviceStatus {
  /** The phone has a network link. Requests can still fail. */
  isConnected: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

/** Returns whether the phone reconnected or the app entered the foreground. */
export function hasDeviceResumed(
  status: DeviceStatus,
  previousStatus: DeviceStatus
): boolean {
  return (
    (status.isConnected && !previousStatus.isConnected) ||
    (status.isForeground && !previousStatus.isForeground)
  );
}
