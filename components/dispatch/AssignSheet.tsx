import { type ReactElement, useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconSteeringWheel from '@tabler/icons-react-native/IconSteeringWheel';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { presentToast } from '@/components/ui/presentToast';
import {
  changesAssignment,
  isActiveDriver,
} from '@/domain/dispatch/assignment';
import type { Stop } from '@/domain/stops/types';
import type { User } from '@/domain/users/types';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { useDispatchDay } from '@/hooks/useDispatchDay';
import { t } from '@/translation';

import { AssigneeRow } from './AssigneeRow';
import { describeDispatchFailure } from './describeDispatchFailure';
import { formatSkippedStops } from './formatDispatchText';

interface AssignSheetProps {
  stops: readonly Stop[];
  onClose: () => void;
  onSaved?: () => void;
}

/** Open while it is mounted. One tap on a driver assigns `stops`. */
export function AssignSheet({
  stops,
  onClose,
  onSaved,
}: AssignSheetProps): ReactElement {
  const navigation = useNavigation();
  const today = useData((data) => data.today);
  // An overdue stop adds to today's work.
  const { day, loadState } = useDispatchDay(
    stops.find((stop) => stop.date > today)?.date ?? today
  );
  const { execute } = useCommand('assignStops');
  const [pendingDriverId, setPendingDriverId] = useState<string | null>(null);
  const [failureText, setFailureText] = useState<string | null>(null);
  const workloads = day.workloads.filter(({ driver }) =>
    isActiveDriver(driver)
  );

  async function assignToDriver(driver: User): Promise<void> {
    if (pendingDriverId) return;
    setFailureText(null);
    setPendingDriverId(driver.id);
    const response = await execute({
      stop_ids: stops.map((stop) => stop.id),
      driver_id: driver.id,
    });
    setPendingDriverId(null);
    if (!response.ok) return setFailureText(describeDispatchFailure(response));

    presentToast({
      title: t('dispatch.assign.done', {
        count: response.stop_count,
        name: driver.full_name,
      }),
      message: formatSkippedStops(stops.length - response.stop_count),
    });
    onSaved?.();
    onClose();
  }

  function openTeam(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Team' }, { pop: true });
  }

  return (
    <BottomSheet
      visible
      title={t('dispatch.assign.title', { count: stops.length })}
      subtitle={
        workloads.length > 0 ? t('dispatch.assign.subtitle') : undefined
      }
      toolbar={failureText && <FailureBanner message={failureText} />}
      onClose={onClose}
    >
      <View>
        {[...workloads]
          // A fixed order keeps each driver in the same row from one assignment to the next.
          .sort((left, right) =>
            left.driver.full_name.localeCompare(right.driver.full_name)
          )
          .map((workload) => (
            <AssigneeRow
              key={workload.driver.id}
              workload={workload}
              day={loadState.status === 'ready' ? day : null}
              isAssigned={
                !stops.some((stop) =>
                  changesAssignment(stop, workload.driver.id)
                )
              }
              isPending={pendingDriverId === workload.driver.id}
              onPress={() => assignToDriver(workload.driver)}
            />
          ))}
      </View>
      {workloads.length === 0 && (
        <EmptyState
          icon={IconSteeringWheel}
          title={t('dispatch.noDrivers.title')}
          message={t('dispatch.noDrivers.message')}
          action={{ label: t('dispatch.noDrivers.action'), onPress: openTeam }}
        />
      )}
    </BottomSheet>
  );
}
