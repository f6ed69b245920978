import { useState } from 'react';

import type { TruckInspectionKind } from '@/domain/inspections/types';
import type { DriverRoute } from '@/domain/stops/buildDriverRoute';
import {
  type NextAction,
  type TruckCheckState,
  getNextAction,
} from '@/domain/stops/getNextAction';
import type { CalendarDate } from '@/domain/time/types';

import { useData } from './useData';
import { useOpenShift } from './useOpenShift';
import { useTodayTruckCheck } from './useTodayTruckCheck';

interface NextActionHandle {
  nextAction: NextAction | null;
  /** Stops suggesting the check for the rest of today, or until the next launch. */
  skipTruckCheck: (kind: TruckInspectionKind) => void;
}

type SkipDates = Partial<Record<TruckInspectionKind, CalendarDate>>;

function useTruckCheckState(
  kind: TruckInspectionKind,
  skipDates: SkipDates
): TruckCheckState {
  const isDone = useTodayTruckCheck(kind) !== null;
  const isSkipped = useData(
    ({ today, trucks }) =>
      skipDates[kind] === today ||
      Object.values(trucks).every((truck) => truck.retired)
  );
  if (isDone) return 'done';
  return isSkipped ? 'skipped' : 'due';
}

export function useNextAction(route: DriverRoute): NextActionHandle {
  const today = useData((data) => data.today);
  const timeZone = useData((data) => data.company.timezone);
  const isClockedIn = useOpenShift() !== null;
  const [skipDates, setSkipDates] = useState<SkipDates>({});
  const truckChecks = {
    truck_morning: useTruckCheckState('truck_morning', skipDates),
    truck_eod: useTruckCheckState('truck_eod', skipDates),
  };

  return {
    nextAction: getNextAction({
      today,
      timeZone,
      route,
      truckChecks,
      isClockedIn,
    }),
    skipTruckCheck: (kind) => setSkipDates({ ...skipDates, [kind]: today }),
  };
}
