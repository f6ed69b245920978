import type { CompanyDocument } from '@/domain/database/types';
import type { Instant } from '@/domain/time/types';

export type CartInspectionKind = 'checkin' | 'checkout';
export type TruckInspectionKind = 'truck_morning' | 'truck_eod';
export type InspectionKind = CartInspectionKind | TruckInspectionKind;

export const CART_CHECKLIST_ITEMS = [
  'right_cart',
  'unloaded',
  'cleaned',
  'plugged_in',
] as const;
export const TRUCK_CHECKLIST_ITEMS = [
  'tires',
  'lights',
  'fuel',
  'straps',
  'ramp',
] as const;
export type ChecklistItem =
  | (typeof CART_CHECKLIST_ITEMS)[number]
  | (typeof TRUCK_CHECKLIST_ITEMS)[number];
export type Checklist = Partial<Record<ChecklistItem, boolean>>;

export const CART_PROBLEMS = [
  'damage',
  'low_charge',
  'missing_key',
  'missing_charger',
] as const;
export type CartProblem = (typeof CART_PROBLEMS)[number];

/** A truck check has `truck_id`; a cart inspection has the other three ids. */
export interface Inspection extends CompanyDocument {
  user_id: string;
  kind: InspectionKind;
  stop_id: string | null;
  booking_id: string | null;
  /** The cart that the driver handled, which can differ from the stop's. */
  cart_id: string | null;
  truck_id: string | null;
  checklist: Checklist;
  problems: CartProblem[];
  note: string;
  video_id: string;
  /** The phone's recent fix, when the driver was clocked in. */
  lat: number | null;
  lng: number | null;
  completed_at: Instant;
  /** Server-only. */
  applied_at?: Instant;
}
