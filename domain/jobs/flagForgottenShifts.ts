import type { ScheduledJob } from '@/domain/server/trigger';
import type { ServerServices } from '@/domain/services/serverServices';
import { isShiftOutdated } from '@/domain/shifts/writeShift';
import { applyShift } from '@/domain/triggers/applyShift';

/** Flags every company's shifts that have been open for 16 hours. They stay open. */
export async function flagForgottenShifts(
  services: ServerServices
): Promise<void> {
  const now = services.clock.getNow();
  const openShifts = await services.database.query({
    collection: 'shifts',
    filters: [['open', '==', true]],
  });
  for (const shift of openShifts) {
    if (isShiftOutdated(shift, now)) await applyShift(services, shift.id);
  }
}

export const flagForgottenShiftsJob: ScheduledJob = {
  intervalMinutes: 30,
  handler: flagForgottenShifts,
};
