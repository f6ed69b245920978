// Mocks the native modules behind uploads. Import it before any lib/device file.
import { AppState } from 'react-native';

function createSystemState() {
  return {
    areActivitiesEnabled: true,
    areNotificationsGranted: true,
    /** The latest Live Activity: `{ props, url, staleDate, isEnded }`. */
    activity: null,
    notificationsById: new Map(),
    presentationCount: 0,
    channelsById: new Map(),
    /** The options of the running background service. */
    service: null,
    serviceStartCount: 0,
    registeredTasks: [],
    launchResponse: null,
    launchUrl: null,
    listeners: { appState: new Set(), response: new Set(), url: new Set() },
  };
}

const mockSystem = createSystemState();

function mockAddListener(eventName, listener) {
  mockSystem.listeners[eventName].add(listener);
  return { remove: () => mockSystem.listeners[eventName].delete(listener) };
}

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('@/test/fakes/nodeFileSystem'));

jest.mock('expo-task-manager', () => ({
  getRegisteredTasksAsync: async () => mockSystem.registeredTasks,
}));

jest.mock('expo-linking', () => ({
  addEventListener: mockAddListener,
  getLinkingURL: () => mockSystem.launchUrl,
  clearInitialURL() {
    mockSystem.launchUrl = null;
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default' },
  AndroidNotificationVisibility: { PUBLIC: 'public' },
  getPermissionsAsync: async () => ({
    granted: mockSystem.areNotificationsGranted,
  }),
  setNotificationChannelAsync: async (id, channel) =>
    mockSystem.channelsById.set(id, channel),
  async scheduleNotificationAsync(request) {
    mockSystem.notificationsById.set(request.identifier, request);
    mockSystem.presentationCount += 1;
  },
  dismissNotificationAsync: async (id) =>
    mockSystem.notificationsById.delete(id),
  getPresentedNotificationsAsync: async () =>
    [...mockSystem.notificationsById.values()].map((request) => ({ request })),
  addNotificationResponseReceivedListener: (listener) =>
    mockAddListener('response', listener),
  getLastNotificationResponse: () => mockSystem.launchResponse,
  clearLastNotificationResponse() {
    mockSystem.launchResponse = null;
  },
}));

jest.mock('expo-widgets', () => {
  const instance = {
    update: async (props, staleDate) =>
      Object.assign(mockSystem.activity, { props, staleDate }),
    end: async (dismissal, props) =>
      Object.assign(mockSystem.activity, { dismissal, props, isEnded: true }),
  };
  return {
    after: (date) => ({ after: date }),
    createLiveActivity: () => ({
      getInstances: () =>
        mockSystem.activity?.isEnded === false ? [instance] : [],
      start(props, url, staleDate) {
        const { currentState } = require('react-native').AppState;
        if (!mockSystem.areActivitiesEnabled || currentState !== 'active') {
          throw new Error('Live Activity request was refused');
        }
        mockSystem.activity = { props, url, staleDate, isEnded: false };
      },
    }),
  };
});

jest.mock('react-native-background-actions', () => ({
  isRunning: () => mockSystem.service !== null,
  async start(task, options) {
    mockSystem.service = options;
    mockSystem.serviceStartCount += 1;
    void task();
  },
  async updateNotification(options) {
    mockSystem.service = options;
  },
  async stop() {
    mockSystem.service = null;
  },
}));

beforeEach(() => {
  Object.assign(mockSystem, createSystemState());
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) =>
    mockAddListener('appState', listener);
});

/** The state of the operating system, as the mocks read and write it. */
export { mockSystem as nativeSystem };

export function emitNativeEvent(eventName, payload) {
  mockSystem.listeners[eventName].forEach((listener) => listener(payload));
}

export function setAppState(state) {
  AppState.currentState = state;
  emitNativeEvent('appState', state);
}

export function getNotificationTexts() {
  return [...mockSystem.notificationsById.values()].map(
    ({ content }) => `${content.title}: ${content.body}`
  );
}

export function getActivityTexts() {
  return (mockSystem.activity?.props?.uploads ?? []).map(
    ({ title, statusText }) => `${title}: ${statusText}`
  );
}
