import { AppRegistry } from 'react-native';

import { isTaskDefined } from 'expo-task-manager';

import { LOCATION_TASK_NAME } from '@/lib/device/createLocationService';

// The preset reports Expo Go, where the background modules do nothing.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

// These packages throw on import without their native half.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPresentedNotificationsAsync: async () => [],
}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({ getInstances: () => [] }),
}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-maps', () => ({}));

describe('the production entry, before anything renders', () => {
  beforeAll(() => {
    require('@/index');
  });

  it('defines the location task', () => {
    expect(isTaskDefined(LOCATION_TASK_NAME)).toBe(true);
  });

  it('defines the periodic task', () => {
    expect(isTaskDefined('cartside-send-pending')).toBe(true);
  });

  it('registers the root component', () => {
    expect(AppRegistry.getAppKeys()).toContain('main');
  });
});
