import { createStore } from 'zustand/vanilla';

import type { DeviceStatus } from '@/lib/services/deviceStatus';

export interface StandInPermissions {
  camera: 'granted' | 'denied';
  library: 'granted' | 'denied';
  notifications: 'granted' | 'denied';
  /** A request while `undetermined` grants the permission. */
  location:
    'undetermined' | 'granted' | 'denied' | 'approximate' | 'services_off';
}

/** The stand-ins read these stores, and the preview's panel writes them. */
export const standInDeviceStatus = createStore<DeviceStatus>(() => ({
  isConnected: true,
  isForeground: true,
}));

export const standInPermissions = createStore<StandInPermissions>(() => ({
  camera: 'granted',
  library: 'granted',
  notifications: 'granted',
  location: 'granted',
}));
