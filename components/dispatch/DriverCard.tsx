import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/ui/Avatar';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type {
  DispatchDay,
  DriverWorkload,
} from '@/domain/dispatch/buildDispatchDay';

import { WorkloadProgress } from './WorkloadProgress';
import { formatClockStatus, formatDriverActivity } from './formatDispatchText';

interface DriverCardProps {
  workload: DriverWorkload;
  day: DispatchDay;
}

export function DriverCard({ workload, day }: DriverCardProps): ReactElement {
  const navigation = useNavigation();
  const { driver, doneStops, stopCount } = workload;
  const clockStatus = formatClockStatus(workload, day);

  return (
    <Card
      onPress={() =>
        navigation.navigate('DriverRoute', {
          userId: driver.id,
          date: day.date,
        })
      }
    >
      <ListRow
        leading={<Avatar name={driver.full_name} />}
        title={driver.full_name}
        subtitle={formatDriverActivity(workload, day)}
        {...(stopCount > 0
          ? {
              value: `${doneStops.length}/${stopCount}`,
              valueCaption: clockStatus,
            }
          : { trailing: <Caption>{clockStatus}</Caption> })}
      />
      <WorkloadProgress workload={workload} />
    </Card>
  );
}
