import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';

import { OfficeStopActions } from './OfficeStopActions';
import type { StopSelection } from './useStopSelection';

interface SelectionActionsProps {
  /** Has at least one stop. */
  selection: StopSelection;
  day: DispatchDay;
}

export function SelectionActions({
  selection: { selectedStops, clearSelection },
  day,
}: SelectionActionsProps): ReactElement {
  const navigation = useNavigation();
  const singleStop = selectedStops.length === 1 ? selectedStops[0] : undefined;

  return (
    <OfficeStopActions
      stops={selectedStops}
      booking={singleStop && day.bookings[singleStop.booking_id]}
      onViewStop={
        singleStop &&
        (() => navigation.navigate('StopDetail', { stopId: singleStop.id }))
      }
      onSaved={clearSelection}
    />
  );
}
