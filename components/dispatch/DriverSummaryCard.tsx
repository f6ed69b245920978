import type { ReactElement } from 'react';

import IconPhone from '@tabler/icons-react-native/IconPhone';

import { useLinks } from '@/components/links/useLinks';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type {
  DispatchDay,
  DriverWorkload,
} from '@/domain/dispatch/buildDispatchDay';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

import { WorkloadProgress } from './WorkloadProgress';
import { formatClockStatus, formatDriverActivity } from './formatDispatchText';

interface DriverSummaryCardProps {
  workload: DriverWorkload;
  day: DispatchDay;
}

export function DriverSummaryCard({
  workload,
  day,
}: DriverSummaryCardProps): ReactElement {
  const { openCall } = useLinks();
  const today = useData((data) => data.today);
  const { driver, doneStops, stopCount } = workload;
  const date = formatDayLabel(day.date, today);

  return (
    <Card variant="filled">
      <ListRow
        title={
          stopCount > 0
            ? t('route.progress', {
                date,
                doneCount: doneStops.length,
                stopCount,
              })
            : date
        }
        subtitle={[
          formatClockStatus(workload, day),
          formatDriverActivity(workload, day),
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          driver.phone !== '' && (
            <IconButton
              icon={IconPhone}
              variant="floating"
              label={t('dispatch.driver.call', { name: driver.full_name })}
              onPress={() => openCall(driver.phone)}
            />
          )
        }
      />
      <WorkloadProgress workload={workload} />
    </Card>
  );
}
