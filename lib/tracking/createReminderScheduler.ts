import { SHIFT_REMINDER_MS } from '@/domain/shifts/shiftTimes';
import type { Shift } from '@/domain/shifts/types';
import type { SessionServices } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

/** Schedules the reminder for `shift`, or cancels it for null. Never rejects. */
export type SyncReminder = (shift: Shift | null) => Promise<void>;

export function createReminderScheduler({
  shiftReminder,
  clock,
}: SessionServices): SyncReminder {
  const runExclusive = createMutex();
  // Undefined at launch, when an earlier process can have left a reminder.
  let syncedShiftId: string | null | undefined;

  async function scheduleReminder(shift: Shift): Promise<void> {
    const dueAt = new Date(Date.parse(shift.clock_in) + SHIFT_REMINDER_MS);
    if (dueAt <= clock.getNow()) return;
    await shiftReminder.scheduleReminder({
      title: t('clock.reminder.title'),
      body: t('clock.reminder.body'),
      channelName: t('clock.reminder.channelName'),
      dueAt,
    });
  }

  return (shift) =>
    runExclusive(async () => {
      const shiftId = shift?.id ?? null;
      if (shiftId === syncedShiftId) return;
      await (shift ? scheduleReminder(shift) : shiftReminder.cancelReminder());
      syncedShiftId = shiftId;
    }).catch(logError);
}
