export function createFakeShiftReminder() {
  const shiftReminder = {
    scheduledReminder: null,
    async scheduleReminder(reminder) {
      shiftReminder.scheduledReminder = reminder;
    },
    async cancelReminder() {
      shiftReminder.scheduledReminder = null;
    },
  };
  return shiftReminder;
}
