import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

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
  trailing: ReactElement;
} {
  const { t } = useTranslation();
  const caption = useStopCaption(stop, day.date);
  // In a narrow window, the type badge leaves too little width for the address.
  const hasTypeBadge = !useIsNarrowWindow();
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
