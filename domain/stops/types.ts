import type { CompanyDocument } from '@/domain/database/types';
import type { CalendarDate, Instant, TimeOfDay } from '@/domain/time/types';

export type StopType = 'dropoff' | 'pickup';
export type StopStatus = 'open' | 'assigned' | 'arrived' | 'done' | 'canceled';

/** Why a driver could not complete a stop. */
export const BLOCKED_REASONS = [
  'guest_absent',
  'no_access',
  'wrong_address',
  'cart_problem',
  'other',
] as const;
export type BlockedReason = (typeof BLOCKED_REASONS)[number];

export interface Stop extends CompanyDocument {
  booking_id: string;
  cart_id: string;
  type: StopType;
  date: CalendarDate;
  window_start: TimeOfDay;
  window_end: TimeOfDay;
  driver_id: string | null;
  /** Order within one driver's day, from 1. An open stop has 0. */
  sequence: number;
  status: StopStatus;
  arrived_at: Instant | null;
  blocked_reason: BlockedReason | null;
  /** A stop event that occurred before this instant is ignored. */
  last_event_at: Instant | null;
  completed_at: Instant | null;
  /** The driver who inspected the cart, or the user who closed the stop. */
  completed_by: string | null;
  inspection_id: string | null;
  /** Set when the office closed the stop without an inspection. */
  close_reason: string | null;
  /** Set on a done pickup whose Check Out named an unplanned cart. */
  collected_cart_id?: string;
}

type StopEventKind = 'arrived' | 'arrival_undone' | 'blocked';

export interface StopEvent extends CompanyDocument {
  user_id: string;
  stop_id: string;
  kind: StopEventKind;
  /** Set only when `kind` is `blocked`. */
  reason: BlockedReason | null;
  note: string;
  occurred_at: Instant;
  /** Server-only. */
  applied_at?: Instant;
}
