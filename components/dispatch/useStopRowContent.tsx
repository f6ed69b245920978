import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { BadgeRow } from '@/components/ui/BadgeRow';
import { spacing } from '@/constants/theme';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { StopBadges } from './StopBadges';
import { formatStopAddress } from './formatDispatchText';
import { useStopCaption } from './useStopCaption';

export interface StopRowProps {
  stop: Stop;
  day: DispatchDay;
  /** A second line under the cart and window. */
  detail?: string;
}

export function useStopRowContent({ stop, day, detail }: StopRowProps): {
  title: string;
  subtitle: string;
  trailing?: ReactElement;
  children?: ReactElement;
} {
  const caption = useStopCaption(stop, day.date);
  const isNarrow = useIsNarrowWindow();
  const badges = <StopBadges stop={stop} />;

  return {
    title: formatStopAddress(stop, day),
    subtitle: detail ? `${caption}\n${detail}` : caption,
    // In a narrow window, trailing badges leave too little width for the address.
    ...(isNarrow
      ? { children: <BadgeRow>{badges}</BadgeRow> }
      : { trailing: <View style={styles.badgeColumn}>{badges}</View> }),
  };
}

const styles = StyleSheet.create({
  badgeColumn: { alignItems: 'flex-end', gap: spacing.xs },
});
