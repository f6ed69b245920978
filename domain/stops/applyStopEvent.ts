import type { Stop, StopEvent } from './types';

/** Returns whether `event` is from the stop's driver and not superseded. */
export function isStopEventCurrent(stop: Stop, event: StopEvent): boolean {
  return (
    stop.driver_id === event.user_id &&
    stop.status !== 'canceled' &&
    (stop.last_event_at === null || event.occurred_at >= stop.last_event_at) &&
    (stop.completed_at === null || event.occurred_at <= stop.completed_at)
  );
}

/** Returns `stop` after `event`, or the same object when the event is ignored. */
export function applyStopEvent(stop: Stop, event: StopEvent): Stop {
  if (!isStopEventCurrent(stop, event)) return stop;

  const hasArrived = event.kind === 'arrived';
  const stopWithArrival = {
    ...stop,
    arrived_at: hasArrived ? event.occurred_at : null,
    last_event_at: event.occurred_at,
  };
  // The inspection's trigger can run before the trigger of an earlier arrival.
  if (stop.status === 'done') return stopWithArrival;

  return {
    ...stopWithArrival,
    status: hasArrived ? 'arrived' : 'assigned',
    blocked_reason: event.reason ?? stop.blocked_reason,
  };
}
