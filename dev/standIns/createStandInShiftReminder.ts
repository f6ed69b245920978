import { createStore } from 'zustand/vanilla';

import type { Reminder, ShiftReminder } from '@/lib/services/shiftReminder';

/** The preview's panel shows the scheduled reminder. */
export const standInReminder = createStore<{ reminder: Reminder | null }>(
  () => ({ reminder: null })
);

export function createStandInShiftReminder(): ShiftReminder {
  return {
    scheduleReminder: async (reminder) =>
      standInReminder.setState({ reminder }),
    cancelReminder: async () => standInReminder.setState({ reminder: null }),
  };
}
