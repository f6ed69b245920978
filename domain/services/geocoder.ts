import type { Coordinates } from '@/domain/geo/types';

export interface Geocoder {
  /** Returns null when there is no match or the service fails. */
  geocodeAddress(address: string): Promise<Coordinates | null>;
}
