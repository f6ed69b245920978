import { object } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import {
  changesAssignment,
  isActiveDriver,
} from '@/domain/dispatch/assignment';
import { loadStops, stopIdsSchema } from '@/domain/dispatch/loadStops';
import {
  notifyStopDrivers,
  writeNotifications,
} from '@/domain/notifications/writeNotifications';
import { queryDriverStops } from '@/domain/queries/routeQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import type { Transaction } from '@/domain/services/database';
import {
  compareStopsByWindow,
  insertStopsByWindow,
} from '@/domain/stops/routeOrder';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import { OFFICE_ROLES, type User } from '@/domain/users/types';

type AssignStopsResult =
  | { ok: true; stop_count: number }
  | { ok: false; code: 'driver_unavailable' | 'stops_finished' }
  | NotFound;

async function insertIntoRoutes(
  transaction: Transaction,
  driver: User,
  stops: readonly Stop[]
): Promise<void> {
  const stopIds = new Set(stops.map((stop) => stop.id));
  for (const date of new Set(stops.map((stop) => stop.date))) {
    const dayStops = await transaction.query(
      queryDriverStops(driver.company_id, driver.id, date)
    );
    insertStopsByWindow(
      dayStops.filter((stop) => !stopIds.has(stop.id)),
      stops.filter((stop) => stop.date === date),
      driver.id
    ).forEach((stop) => transaction.set('stops', stop));
  }
}

/**
 * Assigns stops to a driver, who gets one notification. Done and canceled stops
 * are skipped; `stop_count` is the number of the others.
 */
export function assignStops(
  context: CommandContext,
  input: { stop_ids: string[]; driver_id: string }
): Promise<AssignStopsResult> {
  const { company, database } = context;
  return database.runTransaction<AssignStopsResult>(async (transaction) => {
    const [driver, stops] = await Promise.all([
      getCompanyDocument(transaction, company.id, 'users', input.driver_id),
      loadStops(transaction, company.id, input.stop_ids),
    ]);
    if (!driver || !stops) return NOT_FOUND;
    if (!isActiveDriver(driver)) {
      return { ok: false, code: 'driver_unavailable' };
    }
    const unfinishedStops = stops.filter(isStopUnfinished);
    if (unfinishedStops.length === 0) {
      return { ok: false, code: 'stops_finished' };
    }

    const changedStops = unfinishedStops
      .filter((stop) => changesAssignment(stop, driver.id))
      .sort(compareStopsByWindow);
    await Promise.all([
      insertIntoRoutes(transaction, driver, changedStops),
      writeNotifications(context, transaction, {
        kind: 'assigned',
        userIds: [driver.id],
        stops: changedStops,
      }),
      notifyStopDrivers(context, transaction, {
        kind: 'unassigned',
        stops: changedStops.filter((stop) => stop.driver_id !== driver.id),
      }),
    ]);
    return { ok: true, stop_count: unfinishedStops.length };
  });
}

export const assignStopsCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema: object({ stop_ids: stopIdsSchema, driver_id: idSchema }),
  handler: assignStops,
});
