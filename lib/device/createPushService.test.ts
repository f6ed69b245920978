import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import { createStopPush } from '@/domain/notifications/stopPush';
import { buildNotification } from '@/test/builders';

import { createPushService } from './createPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const STOP_PUSH = createStopPush(buildNotification());
const UPLOAD_CONTENT = { data: { source: 'uploads' } };

function buildDeviceNotification(content) {
  return { request: { content } };
}

function setLaunchTap(content) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildDeviceNotification(content),
  });
}

beforeEach(() => jest.clearAllMocks());

it('creates the channel before the prompt, on Android only', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId
    );
    return { granted: true };
  });

  expect(await createPushService().requestPermission()).toBe(true);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['stops'] : []);
});

it('returns the device token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'abc123',
  });

  expect(await createPushService().register()).toEqual({
    token: 'abc123',
    platform: Platform.OS,
  });
});

it.each([
  ['a stop push', STOP_PUSH, ['shouldPlaySound']],
  ['an upload status', UPLOAD_CONTENT, ['shouldShowList']],
  [
    'the shift reminder',
    { data: { source: 'shift' } },
    ['shouldShowBanner', 'shouldShowList', 'shouldPlaySound'],
  ],
])('sets the foreground behavior of %s', async (_, content, expectedFlags) => {
  createPushService();
  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(buildDeviceNotification(content));

  expect(Object.keys(behavior).filter((flag) => behavior[flag])).toEqual(
    expectedFlags
  );
});

it('reports only stop pushes to onReceive', () => {
  const handler = jest.fn();
  createPushService().onReceive(handler);
  const [listener] =
    Notifications.addNotificationReceivedListener.mock.lastCall;

  for (const content of [UPLOAD_CONTENT, {}, { data: null }, STOP_PUSH]) {
    listener(buildDeviceNotification(content));
  }

  expect(handler.mock.calls).toEqual([[STOP_PUSH]]);
});

it('reports and clears the tap that launched the app', () => {
  const handler = jest.fn();
  setLaunchTap(STOP_PUSH);

  createPushService().onTap(handler);

  expect(handler).toHaveBeenCalledWith(STOP_PUSH);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('leaves a tap on an upload status to its own subscriber', () => {
  const handler = jest.fn();
  setLaunchTap(UPLOAD_CONTENT);

  createPushService().onTap(handler);

  expect(handler).not.toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
