import type { CompanyDocument } from '@/domain/database/types';
import type { Coordinates } from '@/domain/geo/types';
import type { Instant } from '@/domain/time/types';

export interface Shift extends CompanyDocument {
  user_id: string;
  clock_in: Instant;
  clock_out: Instant | null;
  /** Server-only, as are the fields below. False once anyone closed it. */
  open?: boolean;
  miles?: number;
  minutes?: number;
  applied_at?: Instant;
}

export interface LocationPoint extends Coordinates {
  accuracy_m: number;
  recorded_at: Instant;
}

export interface PointBatch extends CompanyDocument {
  user_id: string;
  shift_id: string;
  points: LocationPoint[];
  /** Server-only. */
  applied_at?: Instant;
}
