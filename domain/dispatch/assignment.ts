import type { Stop } from '@/domain/stops/types';
import type { User } from '@/domain/users/types';

export function isActiveDriver(user: User): boolean {
  return user.active && user.role === 'driver';
}

/** Assigning a blocked stop to its own driver is a change: it requests another attempt. */
export function changesAssignment(stop: Stop, driverId: string): boolean {
  return stop.driver_id !== driverId || stop.blocked_reason !== null;
}
