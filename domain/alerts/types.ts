import type { CompanyDocument } from '@/domain/database/types';
import type { CartProblem, ChecklistItem } from '@/domain/inspections/types';
import type { BlockedReason } from '@/domain/stops/types';
import type { Instant } from '@/domain/time/types';

interface CartInspectionReferences {
  booking_id: string;
  cart_id: string;
  /** Null when the office closed the stop. */
  inspection_id: string | null;
}

export type AlertDetails =
  | {
      kind: 'stop_blocked';
      stop_id: string;
      booking_id: string;
      cart_id: string;
      reason: BlockedReason;
      note: string;
    }
  | (CartInspectionReferences & {
      kind: 'cart_problem';
      problems: CartProblem[];
      note: string;
    })
  // `booking_id` holds `cart_id`, which was dropped off for `other_booking_id`.
  | (CartInspectionReferences & {
      kind: 'cart_delivered_elsewhere';
      other_booking_id: string;
    })
  // `cart_id` was picked up from `booking_id` in place of `planned_cart_id`.
  | (CartInspectionReferences & {
      kind: 'cart_left_behind';
      planned_cart_id: string;
    })
  // `booking_id` rents `cart_id`, which was picked up for `other_booking_id`.
  | (CartInspectionReferences & {
      kind: 'cart_collected_elsewhere';
      other_booking_id: string;
    })
  | (CartInspectionReferences & {
      kind: 'delivered_after_cancel' | 'delivered_early';
    })
  | {
      kind: 'truck_problem';
      truck_id: string;
      inspection_id: string;
      failed_items: ChecklistItem[];
      note: string;
    }
  | {
      kind: 'shift_flagged';
      shift_id: string;
      reason: 'second_clock_in' | 'too_long' | 'deactivated';
    };

export interface Alert extends CompanyDocument {
  /** The driver whose record raised the alert. */
  user_id: string;
  details: AlertDetails;
  created_at: Instant;
  resolved_at: Instant | null;
  resolved_by: string | null;
}
