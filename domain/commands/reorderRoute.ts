import { type InferType, object } from 'yup';

import { calendarDateSchema } from '@/domain/bookings/bookingSchema';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { applyStopOrder } from '@/domain/dispatch/applyStopOrder';
import { loadStops, stopIdsSchema } from '@/domain/dispatch/loadStops';
import { queryDriverStops } from '@/domain/queries/routeQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { compareStopsBySequence } from '@/domain/stops/routeOrder';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({
  driver_id: idSchema,
  date: calendarDateSchema,
  stop_ids: stopIdsSchema,
});

/** Renumbers one driver's day, so that the stops in `stop_ids` are in that order. */
export function reorderRoute(
  { company, database }: CommandContext,
  input: InferType<typeof schema>
): Promise<{ ok: true } | NotFound> {
  return database.runTransaction(async (transaction) => {
    const [driver, listedStops, dayStops] = await Promise.all([
      getCompanyDocument(transaction, company.id, 'users', input.driver_id),
      loadStops(transaction, company.id, input.stop_ids),
      transaction.query(
        queryDriverStops(company.id, input.driver_id, input.date)
      ),
    ]);
    if (!driver || !listedStops) return NOT_FOUND;

    const route = dayStops
      .filter((stop) => stop.status !== 'canceled')
      .sort(compareStopsBySequence);
    applyStopOrder(route, input.stop_ids).forEach((stop, index) => {
      if (stop.sequence !== index + 1) {
        transaction.update('stops', stop.id, { sequence: index + 1 });
      }
    });
    return { ok: true };
  });
}

export const reorderRouteCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: reorderRoute,
});
