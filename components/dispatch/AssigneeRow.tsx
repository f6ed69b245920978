import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import type {
  DispatchDay,
  DriverWorkload,
} from '@/domain/dispatch/buildDispatchDay';
import { t } from '@/translation';

import { formatClockStatus } from './formatDispatchText';

interface AssigneeRowProps {
  workload: DriverWorkload;
  /** Null until the day has loaded, when the workload is unknown. */
  day: DispatchDay | null;
  isAssigned: boolean;
  isPending: boolean;
  onPress: () => void;
}

export function AssigneeRow({
  workload,
  day,
  isAssigned,
  isPending,
  onPress,
}: AssigneeRowProps): ReactElement {
  const { driver, unfinishedStops } = workload;
  const towns = new Set(
    unfinishedStops.flatMap(
      (stop) => day?.bookings[stop.booking_id]?.town ?? []
    )
  );

  function getSubtitle(): string | undefined {
    if (isAssigned) return t('dispatch.assign.alreadyAssigned');
    if (!day) return undefined;
    return [
      t('dispatch.driver.stopsLeft', { count: unfinishedStops.length }),
      formatClockStatus(workload, day),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <ListRow
      hasDivider
      leading={
        <Avatar
          name={driver.full_name}
          tone={isAssigned ? 'muted' : 'selected'}
        />
      }
      title={driver.full_name}
      subtitle={getSubtitle()}
      trailing={isPending ? <Spinner /> : undefined}
      onPress={isAssigned ? undefined : onPress}
    >
      {towns.size > 0 && (
        <AppText
          variant="captionMedium"
          numberOfLines={1}
        >
          {[...towns].join(', ')}
        </AppText>
      )}
    </ListRow>
  );
}
