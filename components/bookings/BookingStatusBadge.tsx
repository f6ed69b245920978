import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import type { BookingStatus } from '@/domain/bookings/types';
import { t } from '@/translation';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  booked: 'info',
  active: 'success',
  completed: 'muted',
  canceled: 'danger',
};

interface BookingStatusBadgeProps {
  status: BookingStatus;
}

export function BookingStatusBadge({
  status,
}: BookingStatusBadgeProps): ReactElement {
  return (
    <Badge
      label={t(`bookings.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
