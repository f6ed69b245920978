import type {
  Inspection,
  TruckInspectionKind,
} from '@/domain/inspections/types';
import { toInstant } from '@/domain/time/companyTime';

import { useData } from './useData';

/** Returns the driver's latest truck check of `kind` today, or null. */
export function useTodayTruckCheck(
  kind: TruckInspectionKind
): Inspection | null {
  const inspections = useData((data) => data.inspections);
  const today = useData((data) => data.today);
  const timeZone = useData((data) => data.company.timezone);
  const todayStart = toInstant(today, '00:00', timeZone);

  const [latestCheck = null] = Object.values(inspections)
    .filter((check) => check.kind === kind && check.completed_at >= todayStart)
    .sort(
      (left, right) =>
        Date.parse(right.completed_at) - Date.parse(left.completed_at)
    );
  return latestCheck;
}
