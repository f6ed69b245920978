import { object } from 'yup';

import { loadStops, stopIdsSchema } from '@/domain/dispatch/loadStops';
import {
  notifyOpenStops,
  notifyStopDrivers,
} from '@/domain/notifications/writeNotifications';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { compareStopsByWindow } from '@/domain/stops/routeOrder';
import { createOpenStop, isStopUnfinished } from '@/domain/stops/stopStatus';
import { OFFICE_ROLES } from '@/domain/users/types';

type PublishStopsResult =
  | { ok: true; stop_count: number }
  | { ok: false; code: 'stops_finished' }
  | NotFound;

/**
 * Removes stops from their routes and announces them as open. Done and canceled
 * stops are skipped; `stop_count` is the number of the others.
 */
export function publishStops(
  context: CommandContext,
  input: { stop_ids: string[] }
): Promise<PublishStopsResult> {
  const { caller, company, database } = context;
  return database.runTransaction<PublishStopsResult>(async (transaction) => {
    const stops = await loadStops(transaction, company.id, input.stop_ids);
    if (!stops) return NOT_FOUND;
    const unfinishedStops = stops.filter(isStopUnfinished);
    if (unfinishedStops.length === 0) {
      return { ok: false, code: 'stops_finished' };
    }

    const assignedStops = unfinishedStops
      .filter((stop) => stop.status !== 'open')
      .sort(compareStopsByWindow);
    const openStops = assignedStops.map(createOpenStop);
    openStops.forEach((stop) => transaction.set('stops', stop));
    await Promise.all([
      notifyStopDrivers(context, transaction, {
        kind: 'unassigned',
        stops: assignedStops,
      }),
      notifyOpenStops(context, transaction, {
        stops: openStops,
        excludedUserId: caller.id,
        previousDriverIds: assignedStops.flatMap(
          (stop) => stop.driver_id ?? []
        ),
      }),
    ]);
    return { ok: true, stop_count: unfinishedStops.length };
  });
}

export const publishStopsCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema: object({ stop_ids: stopIdsSchema }),
  handler: publishStops,
});
