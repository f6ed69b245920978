import type { ReactElement } from 'react';

import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import IconMapPinCheck from '@tabler/icons-react-native/IconMapPinCheck';

import { Badge } from '@/components/ui/Badge';
import { isStopLate } from '@/domain/stops/isStopLate';
import type { Stop } from '@/domain/stops/types';
import { getCompanyDateTime } from '@/domain/time/companyTime';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { formatTimeOfDay } from '@/domain/time/formatTimes';
import type { Instant } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { useNow } from '@/hooks/useNow';
import { t } from '@/translation';

interface StopStatusBadgeProps {
  stop: Stop;
}

/** Shows that `stop` is done, arrived or late, and otherwise nothing. */
export function StopStatusBadge({
  stop,
}: StopStatusBadgeProps): ReactElement | null {
  const timeZone = useData((data) => data.company.timezone);
  const now = getCompanyDateTime(useNow(), timeZone);

  function formatInstant(instant: Instant): string {
    const { date, time } = getCompanyDateTime(instant, timeZone);
    return date === now.date
      ? formatTimeOfDay(time)
      : formatCalendarDate(date, 'short');
  }

  if (stop.status === 'done' && stop.completed_at) {
    return (
      <Badge
        label={t('route.doneAt', { time: formatInstant(stop.completed_at) })}
        icon={IconCheck}
        tone="success"
      />
    );
  }
  if (stop.status === 'arrived' && stop.arrived_at) {
    return (
      <Badge
        label={t('route.arrived', { time: formatInstant(stop.arrived_at) })}
        icon={IconMapPinCheck}
        tone="success"
      />
    );
  }
  if (!isStopLate(stop, now)) return null;
  return (
    <Badge
      label={t(stop.date < now.date ? 'route.overdue' : 'route.late')}
      icon={IconClockExclamation}
      tone="danger"
    />
  );
}
