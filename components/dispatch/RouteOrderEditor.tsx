import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { usePreventRemove } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { StackScreen } from '@/components/ui/StackScreen';
import { presentToast } from '@/components/ui/presentToast';
import { spacing } from '@/constants/theme';
import { applyStopOrder } from '@/domain/dispatch/applyStopOrder';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import { compareWindows } from '@/domain/stops/routeOrder';
import type { Stop } from '@/domain/stops/types';
import type { User } from '@/domain/users/types';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import { MoveStopSheet } from './MoveStopSheet';
import { RouteOrderRow } from './RouteOrderRow';
import { describeDispatchFailure } from './describeDispatchFailure';

interface RouteOrderEditorProps {
  driver: User;
  /** The driver's unfinished stops on `day.date`, in their saved order. */
  stops: readonly Stop[];
  day: DispatchDay;
  onClose: () => void;
}

export function RouteOrderEditor({
  driver,
  stops,
  day,
  onClose,
}: RouteOrderEditorProps): ReactElement {
  const { execute, isPending } = useCommand('reorderRoute');
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [movingStopId, setMovingStopId] = useState<string | null>(null);
  const orderedStops = applyStopOrder(stops, orderedIds);
  const movingStop = orderedStops.find((stop) => stop.id === movingStopId);
  const isChanged = orderedStops.some((stop, index) => stop !== stops[index]);

  function requestClose(): void {
    if (isChanged) setIsConfirmingDiscard(true);
    else onClose();
  }

  // The system back action closes the editor, not the route under it.
  usePreventRemove(true, requestClose);

  function setOrder(nextStops: readonly Stop[]): void {
    setOrderedIds(nextStops.map((stop) => stop.id));
  }

  function moveStop(stop: Stop, toIndex: number): void {
    const nextStops = orderedStops.filter((other) => other !== stop);
    nextStops.splice(toIndex, 0, stop);
    setOrder(nextStops);
  }

  async function saveOrder(): Promise<void> {
    const response = await execute({
      driver_id: driver.id,
      date: day.date,
      stop_ids: orderedStops.map((stop) => stop.id),
    });
    if (!response.ok) {
      return presentToast({
        title: describeDispatchFailure(response),
        tone: 'danger',
      });
    }
    presentToast({ title: t('dispatch.reorder.done') });
    onClose();
  }

  return (
    <StackScreen
      title={t('dispatch.reorder.title')}
      onBack={requestClose}
      trailing={
        <Button
          label={t('dispatch.reorder.sortByWindow')}
          variant="link"
          onPress={() => setOrder([...orderedStops].sort(compareWindows))}
        />
      }
      footer={
        <Button
          label={t('dispatch.reorder.save')}
          disabled={!isChanged}
          loading={isPending}
          onPress={saveOrder}
        />
      }
    >
      <Caption>{t('dispatch.reorder.hint')}</Caption>
      <View style={styles.rows}>
        {orderedStops.map((stop, index) => (
          <RouteOrderRow
            key={stop.id}
            stop={stop}
            day={day}
            index={index}
            stopCount={orderedStops.length}
            onMove={(toIndex) => moveStop(stop, toIndex)}
            onPress={() => setMovingStopId(stop.id)}
          />
        ))}
      </View>
      {movingStop && (
        <MoveStopSheet
          stop={movingStop}
          route={orderedStops}
          day={day}
          onMove={(toIndex) => moveStop(movingStop, toIndex)}
          onClose={() => setMovingStopId(null)}
        />
      )}
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
