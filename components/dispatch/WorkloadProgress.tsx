import type { ReactElement } from 'react';

import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isActiveDriver } from '@/domain/dispatch/assignment';
import type { DriverWorkload } from '@/domain/dispatch/buildDispatchDay';
import { t } from '@/translation';

interface WorkloadProgressProps {
  workload: DriverWorkload;
}

/** A driver's progress bar, and the exceptions that need the office. */
export function WorkloadProgress({
  workload,
}: WorkloadProgressProps): ReactElement | null {
  const { driver, doneStops, stopCount, lateCount } = workload;
  if (stopCount === 0) return null;

  return (
    <>
      <ProgressBar
        // A recycled list cell would otherwise animate from another driver's value.
        key={driver.id}
        progress={doneStops.length / stopCount}
        label={t('dispatch.driver.progress', {
          doneCount: doneStops.length,
          stopCount,
        })}
      />
      {(lateCount > 0 || !isActiveDriver(driver)) && (
        <BadgeRow>
          {lateCount > 0 && (
            <Badge
              tone="danger"
              icon={IconClockExclamation}
              label={t('dispatch.driver.late', { count: lateCount })}
            />
          )}
          {!isActiveDriver(driver) && (
            <Badge
              tone="warning"
              icon={IconUserOff}
              label={t('dispatch.driver.inactive')}
            />
          )}
        </BadgeRow>
      )}
    </>
  );
}
