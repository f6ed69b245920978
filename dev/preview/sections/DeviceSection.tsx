import type { ReactNode } from 'react';

import { useStore } from 'zustand';

import {
  type StandInPermissions,
  standInDeviceStatus,
  standInPermissions,
} from '@/dev/standIns/deviceControls';

const STATUS_SWITCHES = [
  { key: 'isConnected', label: 'Signal' },
  { key: 'isForeground', label: 'App in the foreground' },
] as const;

const BINARY_STATES = ['granted', 'denied'];
const LOCATION_STATES: StandInPermissions['location'][] = [
  'granted',
  'denied',
  'undetermined',
  'approximate',
  'services_off',
];
const PERMISSION_SELECTS = [
  { key: 'camera', label: 'Camera', states: BINARY_STATES },
  { key: 'library', label: 'Photo library', states: BINARY_STATES },
  { key: 'notifications', label: 'Notifications', states: BINARY_STATES },
  { key: 'location', label: 'Location', states: LOCATION_STATES },
] as const;

export function DeviceSection(): ReactNode {
  const deviceStatus = useStore(standInDeviceStatus);
  const permissions = useStore(standInPermissions);
  return (
    <>
      {STATUS_SWITCHES.map(({ key, label }) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={deviceStatus[key]}
            onChange={({ target }) =>
              standInDeviceStatus.setState({ [key]: target.checked })
            }
          />
        </label>
      ))}
      {PERMISSION_SELECTS.map(({ key, label, states }) => (
        <label key={key}>
          {label}
          <select
            value={permissions[key]}
            onChange={({ target }) =>
              standInPermissions.setState({ [key]: target.value })
            }
          >
            {states.map((state) => (
              <option key={state}>{state}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}
