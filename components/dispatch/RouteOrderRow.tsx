import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

import { formatStopAddress } from './formatDispatchText';
import { useStopCaption } from './useStopCaption';

interface RouteOrderRowProps {
  stop: Stop;
  day: DispatchDay;
  index: number;
  stopCount: number;
  onMove: (toIndex: number) => void;
  onPress: () => void;
}

export function RouteOrderRow({
  stop,
  day,
  index,
  stopCount,
  onMove,
  onPress,
}: RouteOrderRowProps): ReactElement {
  const caption = useStopCaption(stop, day.date);
  const address = formatStopAddress(stop, day);
  const detail = [
    t(`common.stopType.${stop.type}`),
    day.bookings[stop.booking_id]?.town,
  ]
    .filter(Boolean)
    .join(' · ');
  const labelValues = { stop: `${address}, ${caption}` };

  return (
    <Animated.View layout={LinearTransition}>
      <Card style={styles.card}>
        <Touchable
          style={styles.summary}
          onPress={onPress}
        >
          <ListRow
            leading={
              <SelectionMark
                checked={false}
                stepNumber={index + 1}
              />
            }
            title={address}
            subtitle={`${caption}\n${detail}`}
          />
        </Touchable>
        <IconButton
          icon={IconArrowUp}
          label={t('dispatch.reorder.moveUp', labelValues)}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={IconArrowDown}
          label={t('dispatch.reorder.moveDown', labelValues)}
          disabled={index === stopCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1 },
});
