import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/OptionRow';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';

import { StopBadges } from './StopBadges';
import { formatStopAddress } from './formatDispatchText';
import { useStopCaption } from './useStopCaption';
import type { StopSelection } from './useStopSelection';

interface StopOptionRowProps {
  stop: Stop;
  day: DispatchDay;
  /** A second line under the cart and window. */
  detail?: string;
  selection: StopSelection;
}

export function StopOptionRow({
  stop,
  day,
  detail,
  selection,
}: StopOptionRowProps): ReactElement {
  const caption = useStopCaption(stop, day.date);

  return (
    <OptionRow
      label={formatStopAddress(stop, day)}
      hint={detail ? `${caption}\n${detail}` : caption}
      markPosition="leading"
      trailing={<StopBadges stop={stop} />}
      checked={selection.areSelected([stop])}
      onPress={() => selection.toggleStops([stop])}
    />
  );
}
