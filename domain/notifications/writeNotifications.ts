import { createCompanyQuery } from '@/domain/database/query';
import type { Transaction } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';
import type { Stop } from '@/domain/stops/types';

import type { NotificationKind, StopNotification } from './types';

interface NotificationRequest {
  kind: NotificationKind;
  userIds: string[];
  stops: Stop[];
  /** Required when the same transaction creates or changes the booking. */
  town?: string;
}

/** Returns the fields that a notification copies from `stop`. */
export function getStopFields(
  stop: Stop
): Pick<
  StopNotification,
  | 'company_id'
  | 'stop_id'
  | 'stop_type'
  | 'date'
  | 'window_start'
  | 'window_end'
> {
  const { id, company_id, type, date, window_start, window_end } = stop;
  return {
    company_id,
    stop_id: id,
    stop_type: type,
    date,
    window_start,
    window_end,
  };
}

/** Writes one notification about `stops` per user. A trigger sends each push. */
export async function writeNotifications(
  services: ServerServices,
  transaction: Transaction,
  { kind, userIds, stops, town }: NotificationRequest
): Promise<void> {
  const [stop] = stops;
  if (!stop || userIds.length === 0) return;

  const [cart, booking] = await Promise.all([
    transaction.get('carts', stop.cart_id),
    town === undefined
      ? transaction.get('bookings', stop.booking_id)
      : { town },
  ]);
  for (const userId of userIds) {
    transaction.set('notifications', {
      ...getStopFields(stop),
      id: services.createId(),
      user_id: userId,
      kind,
      stop_count: stops.length,
      cart_number: cart?.number ?? '',
      town: booking?.town ?? '',
      sent_at: services.clock.getNow().toISOString(),
      pushed_at: null,
      read_at: null,
    });
  }
}

/** Writes one notification to each driver named by the `driver_id` of `stops`. */
export async function notifyStopDrivers(
  services: ServerServices,
  transaction: Transaction,
  request: Omit<NotificationRequest, 'userIds'>
): Promise<void> {
  const driverIds = new Set(
    request.stops.flatMap((stop) => stop.driver_id ?? [])
  );
  await Promise.all(
    [...driverIds].map((driverId) =>
      writeNotifications(services, transaction, {
        ...request,
        userIds: [driverId],
        stops: request.stops.filter((stop) => stop.driver_id === driverId),
      })
    )
  );
}

/** Announces open `stops` to drivers, and to other users who opted in. */
export async function notifyOpenStops(
  services: ServerServices,
  transaction: Transaction,
  request: Pick<NotificationRequest, 'stops' | 'town'> & {
    /** The user whose action opened the stops. */
    excludedUserId: string;
    /** The drivers who lost the stops, who are not notified either. */
    previousDriverIds?: string[];
  }
): Promise<void> {
  const [stop] = request.stops;
  if (!stop) return;

  const activeUsers = await transaction.query(
    createCompanyQuery('users', stop.company_id, [['active', '==', true]])
  );
  const userIds = activeUsers
    .filter((user) => user.role === 'driver' || user.notifications_enabled)
    .map((user) => user.id)
    .filter(
      (userId) =>
        userId !== request.excludedUserId &&
        !request.previousDriverIds?.includes(userId)
    );
  await writeNotifications(services, transaction, {
    ...request,
    kind: 'open_stop',
    userIds,
  });
}
