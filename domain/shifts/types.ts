import type { CompanyDocument } from '@/domain/database/types';
import type { Coordinates } from '@/domain/geo/types';
import type { Instant } from '@/domain/time/types';

export interface LocationPoint extends Coordinates {
  accuracy_m: number;
  recorded_at: Instant;
}

/** The mileage rule's state after a run of points. A later point extends it. */
export interface Odometer {
  distance_m: number;
  point_count: number;
  rejected_count: number;
  first_point_at: Instant | null;
  last_point_at: Instant | null;
  longest_gap_ms: number;
  /** The last point that passed the filter, or the candidate for the first. */
  last_accepted: LocationPoint | null;
  /** The point at which `distance_m` ends. Null until two points agree. */
  last_counted: LocationPoint | null;
}

/** The server ended the shift without a clock-out. */
export interface ShiftClosure {
  reason: 'second_clock_in' | 'deactivated';
  closed_at: Instant;
}

/** Why the office should review a shift's hours. */
export type ShiftFlag = ShiftClosure['reason'] | 'too_long';

export interface ShiftCorrection {
  clock_in: Instant;
  clock_out: Instant;
  reason: string;
  corrected_by: string;
  /** Stored because a driver cannot read another user's profile. */
  corrected_by_name: string;
  corrected_at: Instant;
}

export interface Shift extends CompanyDocument {
  user_id: string;
  /** The phone's times, which never change. `shiftTimes.ts` has the paid ones. */
  clock_in: Instant;
  clock_out: Instant | null;
  /** Server-only, as are the fields below. False once anyone closed it. */
  open?: boolean;
  /** 0 while the shift is open. */
  minutes?: number;
  miles?: number;
  odometer?: Odometer;
  /** A correction clears it, so it is newer than any of `corrections`. */
  closure?: ShiftClosure | null;
  flag?: ShiftFlag | null;
  /** Sorted by `effective_at`. */
  takeovers?: ShiftTakeover[];
  /** Oldest first. The last one applies. */
  corrections?: ShiftCorrection[];
  applied_at?: Instant;
}

/** A move of the recording to another phone. */
export interface ShiftTakeover {
  /** By that phone's clock. It identifies the phone's batches. */
  takeover_at: Instant;
  /** `takeover_at`, capped at the time when the server received it. */
  effective_at: Instant;
}

export interface PointBatch extends CompanyDocument {
  user_id: string;
  shift_id: string;
  points: LocationPoint[];
  /** When the sending phone took the shift over. Absent if it clocked in. */
  takeover_at?: Instant;
  /** Server-only. */
  applied_at?: Instant;
}
