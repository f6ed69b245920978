import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconRoute from '@tabler/icons-react-native/IconRoute';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { useData } from '@/hooks/useData';
import { useMemberActivity } from '@/hooks/useMemberActivity';
import { t } from '@/translation';

interface DriverDayCardProps {
  userId: string;
}

export function DriverDayCard({ userId }: DriverDayCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useData((state) => state.today);
  const stops = useData((state) => state.stops);
  const { openShift } = useMemberActivity(userId);
  const remainingStops = Object.values(stops).filter(
    (stop) =>
      stop.driver_id === userId && stop.date <= today && isStopUnfinished(stop)
  );

  return (
    <Card>
      <DetailRow
        icon={IconClock}
        label={t('team.detail.timeClock')}
        value={
          openShift
            ? t('clock.clockedInSince', { time: openShift.startTimeText })
            : t('team.detail.clockedOut')
        }
        onPress={
          openShift
            ? () =>
                navigation.navigate('ShiftDetail', { shiftId: openShift.id })
            : undefined
        }
      />
      <DetailRow
        icon={IconRoute}
        label={t('team.detail.route')}
        value={t('team.detail.stopsLeft', { count: remainingStops.length })}
        onPress={() =>
          navigation.navigate('DriverRoute', { userId, date: today })
        }
      />
    </Card>
  );
}
