import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui/StatTile';
import { spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import { useUnresolvedAlerts } from '@/hooks/useUnresolvedAlerts';

interface DispatchTilesProps {
  day: DispatchDay;
}

export function DispatchTiles({ day }: DispatchTilesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = useUnresolvedAlerts();
  const tiles = [
    { name: 'open', count: day.openStops.length, tone: 'warning' },
    { name: 'late', count: day.lateStops.length, tone: 'danger' },
    { name: 'problems', count: alerts.length, tone: 'danger' },
    { name: 'video_pending', count: day.pendingVideos.length, tone: 'neutral' },
  ] as const;

  return (
    <View style={styles.row}>
      {tiles.map(({ name, count, tone }) => (
        <StatTile
          key={name}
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
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + spacing.xxs,
  },
});
