import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/OptionRow';

import { type StopRowProps, useStopRowContent } from './useStopRowContent';
import type { StopSelection } from './useStopSelection';

interface StopOptionRowProps extends StopRowProps {
  selection: StopSelection;
}

export function StopOptionRow({
  selection,
  ...rowProps
}: StopOptionRowProps): ReactElement {
  const { title, subtitle, ...badgeProps } = useStopRowContent(rowProps);

  return (
    <OptionRow
      label={title}
      hint={subtitle}
      markPosition="leading"
      checked={selection.areSelected([rowProps.stop])}
      onPress={() => selection.toggleStops([rowProps.stop])}
      {...badgeProps}
    />
  );
}
