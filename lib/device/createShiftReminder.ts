import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import type { ShiftReminder } from '@/lib/services/shiftReminder';

const REMINDER_ID = 'shift-reminder';
const CHANNEL_ID = 'shift-reminders';

export function createShiftReminder(): ShiftReminder {
  return {
    async scheduleReminder({ title, body, channelName, dueAt }) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true, data: { source: 'shift' } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: dueAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancelReminder() {
      await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
      await Notifications.dismissNotificationAsync(REMINDER_ID);
    },
  };
}
