import type { CompanyDocument } from '@/domain/database/types';

export interface Company extends CompanyDocument {
  name: string;
  /** IANA time zone name. */
  timezone: string;
  yard_address: string;
  yard_lat: number | null;
  yard_lng: number | null;
}
