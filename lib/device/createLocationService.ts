import { AppState } from 'react-native';

import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationPoint } from '@/domain/shifts/types';
import type {
  LocationPermission,
  LocationService,
} from '@/lib/services/locationService';

export const LOCATION_TASK_NAME = 'cartside-shift-location';
const UPDATE_INTERVAL_MS = 5000;

/** iOS marks an invalid fix with a negative accuracy, and Android a missing one with 0. */
function convertLocation({
  coords,
  timestamp,
}: Location.LocationObject): LocationPoint[] {
  if (coords.accuracy === null || coords.accuracy <= 0) return [];
  return [
    {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracy_m: coords.accuracy,
      recorded_at: new Date(timestamp).toISOString(),
    },
  ];
}

async function getPermission(): Promise<LocationPermission> {
  // With location services off, iOS reports every app's permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';

  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  if (
    foreground.ios?.accuracy === 'reduced' ||
    foreground.android?.accuracy === 'coarse'
  ) {
    return 'approximate';
  }
  return (await Location.getBackgroundPermissionsAsync()).status;
}

/** Resolves when the app is no longer `inactive`, as it is under an iOS prompt. */
function waitForPromptDismissal(): Promise<void> {
  if (AppState.currentState !== 'inactive') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

export function createLocationService(): LocationService {
  return {
    getPermission,

    setFixHandler(handler) {
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
        LOCATION_TASK_NAME,
        ({ data }) => handler(data?.locations?.flatMap(convertLocation) ?? [])
      );
    },

    async requestPermission() {
      // Both platforms offer "always" only after "while using the app".
      const foreground = await Location.requestForegroundPermissionsAsync();
      if (!foreground.granted) return;
      // expo-location detects the second prompt by the app becoming inactive.
      // If it already is, the request resolves as denied after 1.5 s.
      await waitForPromptDismissal();
      await Location.requestBackgroundPermissionsAsync();
    },

    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        accuracy: Location.Accuracy.High,
        // Android requires both intervals to pass and iOS ignores the first, so
        // the app does its own sampling.
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: 0,
        // iOS produces a fix every second. This groups them in the background.
        deferredUpdatesInterval: UPDATE_INTERVAL_MS,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),

    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
