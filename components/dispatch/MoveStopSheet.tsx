import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { OptionRow } from '@/components/ui/OptionRow';
import { spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

import { formatStopAddress } from './formatDispatchText';

interface MoveStopSheetProps {
  stop: Stop;
  /** Includes `stop`. */
  route: readonly Stop[];
  day: DispatchDay;
  onMove: (toIndex: number) => void;
  onClose: () => void;
}

/** Open while it is mounted. Moves a stop to any index with one tap. */
export function MoveStopSheet({
  stop,
  route,
  day,
  onMove,
  onClose,
}: MoveStopSheetProps): ReactElement {
  const precedingStops = [null, ...route.filter((other) => other !== stop)];

  return (
    <BottomSheet
      visible
      title={t('dispatch.reorder.moveTitle')}
      subtitle={formatStopAddress(stop, day)}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        style={styles.options}
      >
        {precedingStops.map((precedingStop, index) => (
          <OptionRow
            key={precedingStop?.id ?? stop.id}
            role="radio"
            label={
              precedingStop
                ? t('dispatch.reorder.after', {
                    address: formatStopAddress(precedingStop, day),
                  })
                : t('dispatch.reorder.first')
            }
            checked={route[index] === stop}
            onPress={() => {
              onMove(index);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
