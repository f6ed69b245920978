import { indexById } from '@/domain/database/mergeDocuments';
import { notifyStopDrivers } from '@/domain/notifications/writeNotifications';
import type { Transaction } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';
import { isStopUnfinished } from '@/domain/stops/stopStatus';

import type { AppliedInspection } from './applyInspection';

/** Notifies each other driver whose stop the inspection finished or gave another cart. */
export async function notifyOtherDrivers(
  services: ServerServices,
  transaction: Transaction,
  { inspection, target, changes }: AppliedInspection
): Promise<void> {
  const previousStops = indexById(target.bookingStops);
  for (const stop of changes.stops) {
    const previousStop = previousStops[stop.id];
    if (!previousStop || !isStopUnfinished(previousStop)) continue;
    if (previousStop.driver_id === inspection.user_id) continue;
    await notifyStopDrivers(
      services,
      transaction,
      isStopUnfinished(stop)
        ? { kind: 'moved', stops: [stop] }
        : { kind: 'unassigned', stops: [previousStop] }
    );
  }
}
