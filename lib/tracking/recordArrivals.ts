import {
  type Departures,
  detectArrivals,
  getArrivalTargets,
} from '@/domain/shifts/arrival';
import type { LocationPoint } from '@/domain/shifts/types';
import type { SessionCore } from '@/lib/session/types';

/** Enqueues an arrival for each stop that `fix` reaches, and returns the next departures. */
export async function recordArrivals(
  { userId, companyId, services, data, outbox }: SessionCore,
  previousDepartures: Departures,
  fix: LocationPoint
): Promise<Departures> {
  const targets = getArrivalTargets(data.getState(), userId);
  const { arrivedStops, departures } = detectArrivals(
    targets,
    previousDepartures,
    fix
  );
  // A fix's clock can be ahead of the phone's, which dates the driver's next event.
  const now = services.clock.getNow().toISOString();
  const occurredAt = fix.recorded_at < now ? fix.recorded_at : now;
  for (const stop of arrivedStops) {
    await outbox.enqueueRecord({
      kind: 'stop_event',
      event: {
        id: services.createId(),
        company_id: companyId,
        user_id: userId,
        stop_id: stop.id,
        kind: 'arrived',
        reason: null,
        note: '',
        occurred_at: occurredAt,
      },
    });
  }
  return departures;
}
