import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { StopStatusBadge } from '@/components/route/StopStatusBadge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Caption } from '@/components/ui/Caption';
import type { Inspection } from '@/domain/inspections/types';
import type { Stop, StopType } from '@/domain/stops/types';
import { formatWindow } from '@/domain/time/formatTimes';
import { useData } from '@/hooks/useData';
import type { LoadStatus } from '@/hooks/useLoadState';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

import { EvidenceTile } from './EvidenceTile';
import { InspectionTile } from './InspectionTile';
import { useEventFormatters } from './useEventFormatters';

interface StopEvidenceTileProps {
  type: StopType;
  stop: Stop | undefined;
  /** The rental's inspections. */
  inspections: Inspection[];
  status: LoadStatus;
}

export function StopEvidenceTile({
  type,
  stop,
  inspections,
  status,
}: StopEvidenceTileProps): ReactElement {
  const navigation = useNavigation();
  const today = useData((state) => state.today);
  const { formatUser } = useEventFormatters();
  const inspection = inspections.find(({ id }) => id === stop?.inspection_id);

  if (stop && inspection) {
    return (
      <InspectionTile
        stop={stop}
        inspection={inspection}
      />
    );
  }
  if (!stop || stop.inspection_id !== null) {
    return (
      <EvidenceTile
        type={type}
        state={
          (
            {
              ready: 'none',
              loading: 'loading',
              offline: 'unknown',
              error: 'unknown',
            } as const
          )[status]
        }
      />
    );
  }

  const scheduleText = `${formatDayLabel(stop.date, today)}, ${formatWindow(stop.window_start, stop.window_end, 'compact')}`;
  const driverText = stop.driver_id
    ? formatUser(stop.driver_id, 'driver')
    : t('evidence.unassigned');
  return (
    <EvidenceTile
      type={type}
      state={stop.status === 'done' ? 'none' : 'scheduled'}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
    >
      {stop.status === 'done' ? (
        <Caption numberOfLines={3}>{stop.close_reason}</Caption>
      ) : (
        <>
          <Caption>{`${scheduleText}\n${driverText}`}</Caption>
          <BadgeRow>
            <StopStatusBadge stop={stop} />
          </BadgeRow>
        </>
      )}
    </EvidenceTile>
  );
}
