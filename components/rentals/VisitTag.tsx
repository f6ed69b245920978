import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { StopType } from '@/domain/stops/types';

interface VisitTagProps {
  type: StopType;
  count?: number;
}

/** "In" for a Check In and "Out" for a Check Out. */
export function VisitTag({ type, count }: VisitTagProps): ReactElement {
  const { t } = useTranslation();
  const tag = t(`rentals.tag.${type}`);

  return (
    <Badge
      label={count === undefined ? tag : `${count} ${tag}`}
      tone={type === 'dropoff' ? 'success' : 'info'}
    />
  );
}
