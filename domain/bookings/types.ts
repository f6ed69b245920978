import type { CompanyDocument } from '@/domain/database/types';
import type { CalendarDate, Instant, TimeOfDay } from '@/domain/time/types';

export type BookingStatus = 'booked' | 'active' | 'completed' | 'canceled';

export interface Booking extends CompanyDocument {
  guest_name: string;
  /** E.164. */
  guest_phone: string;
  address: string;
  town: string;
  lat: number | null;
  lng: number | null;
  /** `start_date` and `end_date` are inclusive. */
  start_date: CalendarDate;
  end_date: CalendarDate;
  dropoff_window_start: TimeOfDay;
  dropoff_window_end: TimeOfDay;
  pickup_window_start: TimeOfDay;
  pickup_window_end: TimeOfDay;
  cart_ids: string[];
  /** Carts not yet picked up. Only these conflict with other bookings. */
  held_cart_ids: string[];
  /** Carts still with the guest, because their pickup collected another cart. */
  uncollected_cart_ids: string[];
  /** By cart id, the date of a drop-off that was completed before `start_date`. */
  early_dropoff_dates?: Record<string, CalendarDate>;
  /** Bookings with which a same-day turnover was chosen. */
  turnover_booking_ids: string[];
  gate_pass: boolean;
  gate_code: string;
  waiver_signed: boolean;
  notes: string;
  status: BookingStatus;
  /** A deleted booking is canceled and hidden, and kept for late inspections. */
  deleted: boolean;
  search_tokens: string[];
  /** Incremented by every edit, to refuse a save over a newer one. */
  revision: number;
  created_by: string;
  created_at: Instant;
}

export type BookingAddress = Pick<Booking, 'address' | 'town'>;
