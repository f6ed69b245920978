import { useState } from 'react';

import type { TruckInspectionKind } from '@/domain/inspections/types';
import type { DriverRoute } from '@/domain/stops/buildDriverRoute';
import {
  type NextAction,
  type TruckCheckState,
  getNextAction,
} from '@/domain/stops/getNextAction';
import { toInstant } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';

import { useData } from './useData';
import { useOpenShift } from './useOpenShift';

interface NextActionHandle {
  nextAction: NextAction | null;
  /** Stops suggesting the check for the rest of today, or until the next launch. */
  skipTruckCheck: (kind: TruckInspectionKind) => void;
}

export function useNextAction(route: DriverRoute): NextActionHandle {
  const { inspections, trucks, today, timeZone } = useData((data) => ({
    inspections: data.inspections,
    trucks: data.trucks,
    today: data.today,
    timeZone: data.company.timezone,
  }));
  const isClockedIn = useOpenShift() !== null;
  const [skipDates, setSkipDates] = useState<
    Partial<Record<TruckInspectionKind, CalendarDate>>
  >({});
  const todayStart = toInstant(today, '00:00', timeZone);
  const hasTruck = Object.values(trucks).some((truck) => !truck.retired);

  function getTruckCheckState(kind: TruckInspectionKind): TruckCheckState {
    const isDone = Object.values(inspections).some(
      (inspection) =>
        inspection.kind === kind && inspection.completed_at >= todayStart
    );
    if (isDone) return 'done';
    return hasTruck && skipDates[kind] !== today ? 'due' : 'skipped';
  }

  return {
    nextAction: getNextAction({
      today,
      route,
      isClockedIn,
      truckChecks: {
        truck_morning: getTruckCheckState('truck_morning'),
        truck_eod: getTruckCheckState('truck_eod'),
      },
    }),
    skipTruckCheck: (kind) => setSkipDates({ ...skipDates, [kind]: today }),
  };
}
