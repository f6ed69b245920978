import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { StatTile } from '@/components/ui/StatTile';
import { spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useUnresolvedAlerts } from '@/hooks/useUnresolvedAlerts';
import { t } from '@/translation';

/** The screen width that fits all four labels at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 384;
const TILE_GAP = spacing.xs + spacing.xxs;

interface DispatchTilesProps {
  day: DispatchDay;
}

export function DispatchTiles({ day }: DispatchTilesProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow(MIN_SINGLE_ROW_WIDTH);
  const alerts = useUnresolvedAlerts();
  const tiles = [
    { name: 'open', count: day.openStops.length, tone: 'warning' },
    { name: 'late', count: day.lateStops.length, tone: 'danger' },
    { name: 'problems', count: alerts.length, tone: 'danger' },
    { name: 'video_pending', count: day.pendingVideos.length, tone: 'neutral' },
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles.map(({ name, count, tone }) => (
        <View
          key={name}
          style={[styles.cell, isNarrow && styles.halfWidth]}
        >
          <StatTile
            value={count}
            label={t(`dispatch.tiles.${name}`)}
            tone={count > 0 ? tone : 'neutral'}
            onPress={() =>
              name === 'problems'
                ? navigation.navigate('Problems')
                : navigation.navigate('DispatchStops', {
                    date: day.date,
                    filter: name,
                  })
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  cell: { flexGrow: 1 },
  halfWidth: { flexBasis: '45%' },
});
