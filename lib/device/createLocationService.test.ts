import { AppState } from 'react-native';

import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { NOW } from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';

import {
  LOCATION_TASK_NAME,
  createLocationService,
} from './createLocationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { granted: true, status: 'granted' };
const DENIED = { granted: false, status: 'denied' };
const UNDETERMINED = { granted: false, status: 'undetermined' };

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('permissions', () => {
  it.each([
    ['granted', true, GRANTED, GRANTED],
    ['undetermined', true, UNDETERMINED, UNDETERMINED],
    ['denied', true, DENIED, DENIED],
    ['denied', true, GRANTED, DENIED],
    [
      'approximate',
      true,
      { ...GRANTED, ios: { accuracy: 'reduced' } },
      GRANTED,
    ],
    [
      'approximate',
      true,
      { ...GRANTED, android: { accuracy: 'coarse' } },
      GRANTED,
    ],
    ['services_off', false, DENIED, DENIED],
  ])(
    'returns %s for services %s, foreground %j and background %j',
    async (expected, hasServices, foreground, background) => {
      Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
      Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
      Location.getBackgroundPermissionsAsync.mockResolvedValue(background);

      expect(await createLocationService().getPermission()).toBe(expected);
    }
  );

  it.each([
    [GRANTED, 1],
    [DENIED, 0],
  ])(
    'after the foreground answer %j asks for background %d times',
    async (answer, expectedCount) => {
      Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);

      await createLocationService().requestPermission();

      expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(
        expectedCount
      );
    }
  );

  it('requests background access only after the first prompt is dismissed', async () => {
    AppState.currentState = 'inactive';
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    const request = createLocationService().requestPermission();
    await flushTasks();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    emitChange('active');
    await request;

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('updates', () => {
  it('starts with high accuracy, no pausing and a foreground service', async () => {
    await createLocationService().startUpdates({
      title: 'Title',
      body: 'Body',
    });

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: {
          notificationTitle: 'Title',
          notificationBody: 'Body',
        },
      })
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with hasStarted %s stops the task %d times',
    async (hasStarted, expectedCount) => {
      Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

      await createLocationService().stopUpdates();

      expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
        expectedCount
      );
    }
  );
});

describe('the task', () => {
  async function runTask(body) {
    const handler = jest.fn();
    createLocationService().setFixHandler(handler);
    await TaskManager.defineTask.mock.lastCall[1](body);
    return handler.mock.lastCall[0];
  }

  function buildLocation(accuracy) {
    return {
      timestamp: Date.parse(NOW) + 0.4,
      coords: { latitude: 33.9, longitude: -78.1, accuracy },
    };
  }

  it('converts locations to points', async () => {
    expect(await runTask({ data: { locations: [buildLocation(8)] } })).toEqual([
      { lat: 33.9, lng: -78.1, accuracy_m: 8, recorded_at: NOW },
    ]);
  });

  it('drops locations without a valid accuracy', async () => {
    expect(
      await runTask({ data: { locations: [null, 0, -1].map(buildLocation) } })
    ).toEqual([]);
  });

  it('reports an error as an empty list', async () => {
    expect(
      await runTask({ data: null, error: { code: 1, message: 'denied' } })
    ).toEqual([]);
  });
});
