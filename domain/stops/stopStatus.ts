import type { Stop, StopStatus } from './types';

export const UNFINISHED_STOP_STATUSES: readonly StopStatus[] = [
  'open',
  'assigned',
  'arrived',
];

export function isStopUnfinished(stop: Stop): boolean {
  return UNFINISHED_STOP_STATUSES.includes(stop.status);
}

export type StopPlan = Pick<
  Stop,
  | 'id'
  | 'company_id'
  | 'booking_id'
  | 'cart_id'
  | 'type'
  | 'date'
  | 'window_start'
  | 'window_end'
>;

/** Returns `plan` as a stop with no driver or progress; it also reopens a stop. */
export function createOpenStop(plan: StopPlan): Stop {
  return {
    ...plan,
    status: 'open',
    driver_id: null,
    sequence: 0,
    arrived_at: null,
    blocked_reason: null,
    last_event_at: null,
    completed_at: null,
    completed_by: null,
    inspection_id: null,
    close_reason: null,
  };
}
