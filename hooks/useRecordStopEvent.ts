import { useSession } from '@/contexts/sessionContext';
import type { StopEvent } from '@/domain/stops/types';

type StopEventFields = Pick<StopEvent, 'kind' | 'reason' | 'note'>;

/** Returns a function that saves an event for `stopId`, and rejects on a storage error. */
export function useRecordStopEvent(
  stopId: string
): (fields: StopEventFields) => Promise<void> {
  const { companyId, userId, services, outbox } = useSession();

  return (fields) =>
    outbox.enqueueRecord({
      kind: 'stop_event',
      event: {
        id: services.createId(),
        company_id: companyId,
        user_id: userId,
        stop_id: stopId,
        occurred_at: services.clock.getNow().toISOString(),
        ...fields,
      },
    });
}
