import type { Alert } from '@/domain/alerts/types';

import { useData } from './useData';

/** Returns the company's unresolved alerts, newest first. */
export function useUnresolvedAlerts(): Alert[] {
  return Object.values(useData((data) => data.alerts))
    .filter((alert) => alert.resolved_at === null)
    .sort(
      (left, right) =>
        Date.parse(right.created_at) - Date.parse(left.created_at)
    );
}
