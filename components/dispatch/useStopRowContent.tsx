import type { ReactElement } from 'react';

import { useWindowDimensions } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';

import { StopBadges } from './StopBadges';
import { formatStopAddress } from './formatDispatchText';
import { useStopCaption } from './useStopCaption';

/** Below this width, at the default text size, the type badge would crowd the address. */
const MIN_TYPE_BADGE_WIDTH = 350;

export interface StopRowProps {
  stop: Stop;
  day: DispatchDay;
  /** A second line under the cart and window. */
  detail?: string;
}

export function useStopRowContent({ stop, day, detail }: StopRowProps): {
  title: string;
  subtitle: string;
  trailing: ReactElement;
} {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const caption = useStopCaption(stop, day.date);
  const hasTypeBadge = width / fontScale >= MIN_TYPE_BADGE_WIDTH;
  const secondLine = [
    !hasTypeBadge && t(`common.stopType.${stop.type}`),
    detail,
  ]
    .filter(Boolean)
    .join(' · ');

  return {
    title: formatStopAddress(stop, day),
    subtitle: secondLine ? `${caption}\n${secondLine}` : caption,
    trailing: (
      <StopBadges
        stop={stop}
        hasTypeBadge={hasTypeBadge}
      />
    ),
  };
}
