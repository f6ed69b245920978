import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { t } from '@/translation';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({
  rowCount = 4,
}: SkeletonListProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card
          key={index}
          style={styles.card}
        >
          <Skeleton
            width={52}
            height={52}
            radius={radii.row}
          />
          <View style={styles.lines}>
            <Skeleton
              width="65%"
              height={16}
            />
            <Skeleton width="90%" />
            <Skeleton width="40%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
