import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

import type { StopSelection } from './useStopSelection';

interface StopGroupHeaderProps {
  title: string;
  stops: readonly Stop[];
  selection: StopSelection;
}

export function StopGroupHeader({
  title,
  stops,
  selection,
}: StopGroupHeaderProps): ReactElement {
  const action = selection.areSelected(stops) ? 'clear' : 'selectAll';

  return (
    <SectionHeader
      size="small"
      title={t('dispatch.group', { title, count: stops.length })}
      trailing={
        <Button
          variant="link"
          label={t(`dispatch.${action}`)}
          aria-label={t(`dispatch.${action}In`, { title })}
          onPress={() => selection.toggleStops(stops)}
        />
      }
    />
  );
}
