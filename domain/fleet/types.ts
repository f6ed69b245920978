import type { CompanyDocument } from '@/domain/database/types';
import type { Instant } from '@/domain/time/types';

export const CART_STATUSES = ['rented', 'available', 'maintenance'] as const;
export type CartStatus = (typeof CART_STATUSES)[number];

export interface Cart extends CompanyDocument {
  number: string;
  seats: number;
  status: CartStatus;
  /** An inspection completed before this instant does not change the cart. */
  status_changed_at: Instant;
  last_lat: number | null;
  last_lng: number | null;
  last_seen_at: Instant | null;
  retired: boolean;
}

export interface Truck extends CompanyDocument {
  name: string;
  retired: boolean;
}
