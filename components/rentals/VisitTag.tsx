import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { StopType } from '@/domain/stops/types';
import { t } from '@/translation';

interface VisitTagProps {
  type: StopType;
  count?: number;
}

/** "In" for a Check In and "Out" for a Check Out. */
export function VisitTag({ type, count }: VisitTagProps): ReactElement {
  const tag = t(`rentals.tag.${type}`);

  return (
    <Badge
      label={count === undefined ? tag : `${count} ${tag}`}
      tone={type === 'dropoff' ? 'success' : 'info'}
    />
  );
}
