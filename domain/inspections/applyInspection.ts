import type { Booking } from '@/domain/bookings/types';
import type { Company } from '@/domain/company/types';
import type { Cart } from '@/domain/fleet/types';
import type { Stop } from '@/domain/stops/types';

import type { Inspection } from './types';

export interface InspectionTarget {
  company: Company;
  stop: Stop;
  booking: Booking;
  /** The booking's stops, `stop` included. The phone passes those it holds. */
  bookingStops: Stop[];
  /** The cart named by the inspection. */
  cart: Cart;
}

export interface InspectionChanges {
  stops: Stop[];
  carts: Cart[];
  bookings: Booking[];
}

export function applyInspection(
  target: InspectionTarget,
  inspection: Inspection
): InspectionChanges {
  if (target.stop.status === 'done')
    return { stops: [], carts: [], bookings: [] };
  return {
    stops: [
      {
        ...target.stop,
        status: 'done',
        completed_at: inspection.completed_at,
        completed_by: inspection.user_id,
        inspection_id: inspection.id,
      },
    ],
    carts: [],
    bookings: [],
  };
}
