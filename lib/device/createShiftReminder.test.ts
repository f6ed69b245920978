import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import { NOW } from '@/test/builders';

import { createShiftReminder } from './createShiftReminder';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const REMINDER = {
  title: 'Title',
  body: 'Body',
  channelName: 'Reminders',
  dueAt: new Date(NOW),
};

async function scheduleReminder() {
  await createShiftReminder().scheduleReminder(REMINDER);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('schedules a notification for dueAt with the source shift', async () => {
  expect(await scheduleReminder()).toMatchObject({
    content: { title: 'Title', body: 'Body', data: { source: 'shift' } },
    trigger: { type: 'date', date: REMINDER.dueAt },
  });
});

it('creates the channel on Android only', async () => {
  const { trigger } = await scheduleReminder();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
    ([channelId]) => channelId
  );
  expect(channelIds).toEqual(
    Platform.OS === 'android' ? [trigger.channelId] : []
  );
});

it('cancels and dismisses the notification that it scheduled', async () => {
  const { identifier } = await scheduleReminder();

  await createShiftReminder().cancelReminder();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    identifier
  );
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
    identifier
  );
});
