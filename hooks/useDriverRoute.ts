import {
  type DriverRoute,
  buildDriverRoute,
} from '@/domain/stops/buildDriverRoute';

import { useData } from './useData';

export function useDriverRoute(): DriverRoute {
  const { stops, driverId, today, timeZone } = useData((data) => ({
    stops: data.stops,
    driverId: data.user.id,
    today: data.today,
    timeZone: data.company.timezone,
  }));
  return buildDriverRoute(Object.values(stops), driverId, today, timeZone);
}
