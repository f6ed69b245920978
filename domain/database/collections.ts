import type { Alert } from '@/domain/alerts/types';
import type { Booking } from '@/domain/bookings/types';
import type { Company } from '@/domain/company/types';
import type { Cart, Truck } from '@/domain/fleet/types';
import type { Inspection } from '@/domain/inspections/types';
import type { StopNotification } from '@/domain/notifications/types';
import type { PointBatch, Shift } from '@/domain/shifts/types';
import type { Stop, StopEvent } from '@/domain/stops/types';
import type { User } from '@/domain/users/types';
import type { Video } from '@/domain/videos/types';

/** The document type of each top-level collection. */
export interface Documents {
  alerts: Alert;
  bookings: Booking;
  carts: Cart;
  companies: Company;
  inspections: Inspection;
  notifications: StopNotification;
  points: PointBatch;
  shifts: Shift;
  stop_events: StopEvent;
  stops: Stop;
  trucks: Truck;
  users: User;
  videos: Video;
}

export type CollectionName = keyof Documents;

export type DocumentLists = { [C in CollectionName]?: Documents[C][] };

/** Every collection's documents, keyed by id. */
export type DocumentMaps = {
  [C in CollectionName]: Record<string, Documents[C]>;
};

export function createDocumentMaps(): DocumentMaps {
  return {
    alerts: {},
    bookings: {},
    carts: {},
    companies: {},
    inspections: {},
    notifications: {},
    points: {},
    shifts: {},
    stop_events: {},
    stops: {},
    trucks: {},
    users: {},
    videos: {},
  };
}

export const COLLECTION_NAMES = Object.keys(
  createDocumentMaps()
) as CollectionName[];

export function getCollection<C extends CollectionName>(
  maps: DocumentMaps,
  collection: C
): Record<string, Documents[C]> {
  return maps[collection];
}
