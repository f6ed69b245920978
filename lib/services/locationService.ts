import type { LocationPoint } from '@/domain/shifts/types';

/** Only `granted` allows recording: "always", precise, with location services on. */
export type LocationPermission =
  'undetermined' | 'granted' | 'denied' | 'approximate' | 'services_off';

/** `fixes` can be stale, duplicated or unordered. It is empty after a location error. */
export type FixHandler = (fixes: LocationPoint[]) => Promise<void>;

export interface LocationService {
  /** Call once, while the entry module loads. */
  setFixHandler(handler: FixHandler): void;
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompts, and resolves when the user has answered them. */
  requestPermission(): Promise<void>;
  /** Call only in the foreground. Android shows `notice` while updates run. */
  startUpdates(notice: { title: string; body: string }): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
}
