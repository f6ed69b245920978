import type { ReactElement } from 'react';

import { View } from 'react-native';

import IconRouteOff from '@tabler/icons-react-native/IconRouteOff';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { queryStopsCompletedByUser } from '@/domain/queries/shiftQueries';
import type { ShiftSummary } from '@/domain/shifts/shiftSummary';
import { useDocuments } from '@/hooks/useDocuments';
import { useShiftPath } from '@/hooks/useShiftPath';
import { t } from '@/translation';

import { PathDrawing } from './PathDrawing';
import { SectionLoadState } from './SectionLoadState';
import { ShiftStopRow } from './ShiftStopRow';

const MAX_INSTANT = '9999-12-31T23:59:59.999Z';

interface ShiftRouteProps {
  summary: ShiftSummary;
}

/** The path driven and the stops completed during a shift. */
export function ShiftRoute({
  summary: { shift, start, end },
}: ShiftRouteProps): ReactElement {
  const { path, ...pathState } = useShiftPath(shift);
  const { documents: stops, ...stopsState } = useDocuments(
    queryStopsCompletedByUser(
      shift.company_id,
      shift.user_id,
      start,
      end ?? MAX_INSTANT
    )
  );
  const hasPath = path.length > 1;

  return (
    <>
      <SectionHeader title={t('clock.path.title')} />
      {hasPath && pathState.status !== 'loading' && (
        <PathDrawing
          path={path}
          stopTimes={stops.flatMap((stop) => stop.completed_at ?? [])}
          isShiftOpen={end === null}
        />
      )}
      {!hasPath && pathState.status === 'ready' && (
        <Banner
          tone="muted"
          icon={IconRouteOff}
          message={t('clock.path.empty')}
        />
      )}
      <SectionLoadState
        section="path"
        loadState={pathState}
      />

      <View>
        <SectionHeader
          title={t('clock.stops.title')}
          caption={
            stops.length > 0
              ? t('clock.stops.doneCount', { count: stops.length })
              : undefined
          }
        />
        {stops.map((stop, index) => (
          <ShiftStopRow
            key={stop.id}
            stop={stop}
            markerNumber={index + 1}
          />
        ))}
      </View>
      {stops.length === 0 && stopsState.status === 'ready' && (
        <AppText
          variant="callout"
          color="textSecondary"
        >
          {t('clock.stops.empty')}
        </AppText>
      )}
      <SectionLoadState
        section="stops"
        loadState={stopsState}
      />
    </>
  );
}
