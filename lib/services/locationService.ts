import type { LocationPoint } from '@/domain/shifts/types';

export interface LocationService {
  /** Call once, while the entry module loads. */
  setFixHandler(handler: (fixes: LocationPoint[]) => Promise<void>): void;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
}
