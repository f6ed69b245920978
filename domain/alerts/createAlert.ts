import type { CompanyDocument } from '@/domain/database/types';
import type { Instant } from '@/domain/time/types';

import type { Alert, AlertDetails } from './types';

/**
 * Returns an unresolved alert raised by the document `source`. The id is
 * derived from the arguments, so a repeated trigger creates no second alert.
 */
export function createAlert(
  source: CompanyDocument & { user_id: string },
  details: AlertDetails,
  createdAt: Instant
): Alert {
  const bookingSuffix = 'booking_id' in details ? `_${details.booking_id}` : '';
  return {
    id: `${source.id}_${details.kind}${bookingSuffix}`,
    company_id: source.company_id,
    user_id: source.user_id,
    details,
    created_at: createdAt,
    resolved_at: null,
    resolved_by: null,
  };
}
