import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconNavigation from '@tabler/icons-react-native/IconNavigation';

import { useLinks } from '@/components/links/useLinks';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import type { Booking } from '@/domain/bookings/types';
import type { Stop } from '@/domain/stops/types';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { t } from '@/translation';

import { StartInspectionButton } from './StartInspectionButton';

interface NextStopActionsProps {
  stop: Stop;
  booking: Booking | undefined;
  isPending?: boolean;
}

export function NextStopActions({
  stop,
  booking,
  isPending,
}: NextStopActionsProps): ReactElement {
  const { openDirections } = useLinks();
  const isNarrow = useIsNarrowWindow();
  const startButton = (
    <StartInspectionButton
      stop={stop}
      size="compact"
      loading={isPending}
    />
  );
  if (!booking) return startButton;

  const directionsProps = {
    label: t('route.directions'),
    icon: IconNavigation,
    variant: 'onDark',
    onPress: () => openDirections(formatFullAddress(booking)),
  } as const;

  // Two labeled buttons would stack, and push the main action behind the tab bar.
  return isNarrow ? (
    <View style={styles.row}>
      <IconButton {...directionsProps} />
      <View style={styles.fill}>{startButton}</View>
    </View>
  ) : (
    <ButtonRow>
      <Button
        size="compact"
        {...directionsProps}
      />
      {startButton}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
