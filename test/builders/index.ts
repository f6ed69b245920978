import type { Booking } from '@/domain/bookings/types';
import type { Company } from '@/domain/company/types';
import type { Cart, Truck } from '@/domain/fleet/types';
import type { Inspection } from '@/domain/inspections/types';
import type { StopNotification } from '@/domain/notifications/types';
import type { PointBatch, Shift } from '@/domain/shifts/types';
import { createOpenStop } from '@/domain/stops/stopStatus';
import type { Stop, StopEvent } from '@/domain/stops/types';
import type { User } from '@/domain/users/types';
import type { Video } from '@/domain/videos/types';

export const COMPANY_ID = 'company-1';
/** Saturday, July 10, at 9:41 AM in the company's time zone. */
export const NOW = '2027-07-10T13:41:00.000Z';
export const TODAY = '2027-07-10';

export function buildCompany(fields: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    company_id: fields.id ?? COMPANY_ID,
    name: 'Coastal Carts',
    timezone: 'America/New_York',
    yard_address: '',
    yard_lat: null,
    yard_lng: null,
    ...fields,
  };
}

export function buildUser(fields: Partial<User> = {}): User {
  const { id = 'driver-1', role = 'driver' } = fields;
  return {
    id,
    company_id: COMPANY_ID,
    role,
    active: true,
    full_name: 'Marcus Reed',
    email: `${id}@example.com`,
    phone: '',
    push_token: null,
    push_platform: null,
    notifications_enabled: role === 'driver',
    ...fields,
  };
}

export function buildCart(fields: Partial<Cart> = {}): Cart {
  const { number = '42' } = fields;
  return {
    id: `cart-${number}`,
    company_id: COMPANY_ID,
    number,
    seats: 6,
    status: 'available',
    status_changed_at: '2027-01-01T00:00:00.000Z',
    last_lat: null,
    last_lng: null,
    last_seen_at: null,
    retired: false,
    ...fields,
  };
}

export function buildTruck(fields: Partial<Truck> = {}): Truck {
  return {
    id: 'truck-1',
    company_id: COMPANY_ID,
    name: 'Truck 1',
    retired: false,
    ...fields,
  };
}

export function buildBooking(fields: Partial<Booking> = {}): Booking {
  const { cart_ids = ['cart-42'] } = fields;
  return {
    id: 'booking-1',
    company_id: COMPANY_ID,
    guest_name: 'Dana Whitfield',
    guest_phone: '+19105550142',
    address: '214 Sandpiper Lane',
    town: 'Oak Island',
    lat: 33.9166,
    lng: -78.1611,
    start_date: TODAY,
    end_date: '2027-07-17',
    dropoff_window_start: '10:00',
    dropoff_window_end: '11:00',
    pickup_window_start: '09:00',
    pickup_window_end: '11:00',
    cart_ids,
    held_cart_ids: cart_ids,
    uncollected_cart_ids: [],
    turnover_booking_ids: [],
    gate_pass: false,
    gate_code: '',
    waiver_signed: true,
    notes: '',
    status: 'booked',
    deleted: false,
    search_tokens: [],
    revision: 1,
    created_by: 'owner-1',
    created_at: '2027-06-01T15:00:00.000Z',
    ...fields,
  };
}

/** The open drop-off of `buildBooking()`. */
export function buildStop(fields: Partial<Stop> = {}): Stop {
  const stop = createOpenStop({
    id: 'stop-1',
    company_id: COMPANY_ID,
    booking_id: 'booking-1',
    cart_id: 'cart-42',
    type: 'dropoff',
    date: TODAY,
    window_start: '10:00',
    window_end: '11:00',
  });
  return { ...stop, ...fields };
}

export function buildAssignedStop(fields: Partial<Stop> = {}): Stop {
  return buildStop({
    status: 'assigned',
    driver_id: 'driver-1',
    sequence: 1,
    ...fields,
  });
}

/** The open pickup of `buildBooking()`. */
export function buildPickupStop(fields: Partial<Stop> = {}): Stop {
  return buildStop({
    id: 'pickup-1',
    type: 'pickup',
    date: '2027-07-17',
    window_start: '09:00',
    ...fields,
  });
}

export function buildStopEvent(fields: Partial<StopEvent> = {}): StopEvent {
  return {
    id: 'event-1',
    company_id: COMPANY_ID,
    user_id: 'driver-1',
    stop_id: 'stop-1',
    kind: 'arrived',
    reason: null,
    note: '',
    occurred_at: NOW,
    ...fields,
  };
}

export function buildInspection(fields: Partial<Inspection> = {}): Inspection {
  return {
    id: 'inspection-1',
    company_id: COMPANY_ID,
    user_id: 'driver-1',
    kind: 'checkin',
    stop_id: 'stop-1',
    booking_id: 'booking-1',
    cart_id: 'cart-42',
    truck_id: null,
    checklist: {
      right_cart: true,
      unloaded: true,
      cleaned: true,
      plugged_in: true,
    },
    problems: [],
    note: '',
    video_id: 'video-1',
    lat: null,
    lng: null,
    completed_at: NOW,
    ...fields,
  };
}

export function buildVideo(fields: Partial<Video> = {}): Video {
  return {
    id: 'video-1',
    company_id: COMPANY_ID,
    user_id: 'driver-1',
    inspection_id: 'inspection-1',
    kind: 'checkin',
    stop_id: 'stop-1',
    cart_id: 'cart-42',
    truck_id: null,
    file_id: 'file-1',
    local_uri: 'videos/driver-1/file-1.mp4',
    content_type: 'video/mp4',
    bytes: 1000,
    duration_s: 34,
    source: 'camera',
    captured_at: NOW,
    state: 'queued',
    created_at: NOW,
    ...fields,
  };
}

export function buildShift(fields: Partial<Shift> = {}): Shift {
  return {
    id: 'shift-1',
    company_id: COMPANY_ID,
    user_id: 'driver-1',
    clock_in: '2027-07-10T11:30:00.000Z',
    clock_out: null,
    ...fields,
  };
}

export function buildPointBatch(fields: Partial<PointBatch> = {}): PointBatch {
  return {
    id: 'batch-1',
    company_id: COMPANY_ID,
    user_id: 'driver-1',
    shift_id: 'shift-1',
    points: [{ lat: 33.93, lng: -78.07, accuracy_m: 5, recorded_at: NOW }],
    ...fields,
  };
}

export function buildNotification(
  fields: Partial<StopNotification> = {}
): StopNotification {
  return {
    id: 'notification-1',
    company_id: COMPANY_ID,
    user_id: 'driver-1',
    kind: 'assigned',
    stop_id: 'stop-1',
    stop_count: 1,
    stop_type: 'dropoff',
    cart_number: '42',
    town: 'Oak Island',
    date: TODAY,
    window_start: '10:00',
    window_end: '11:00',
    sent_at: NOW,
    pushed_at: null,
    read_at: null,
    ...fields,
  };
}
