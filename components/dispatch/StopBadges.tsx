import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { StopStatusBadge } from '@/components/route/StopStatusBadge';
import { StopTypeBadge } from '@/components/stops/StopTypeBadge';
import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/theme';
import type { Stop } from '@/domain/stops/types';

interface StopBadgesProps {
  stop: Stop;
  hasTypeBadge: boolean;
}

export function StopBadges({
  stop,
  hasTypeBadge,
}: StopBadgesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.column}>
      {hasTypeBadge && <StopTypeBadge type={stop.type} />}
      {stop.blocked_reason ? (
        <Badge
          label={t('route.blocked')}
          tone="warning"
        />
      ) : (
        <StopStatusBadge stop={stop} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xs },
});
