import { createStore } from 'zustand/vanilla';

import {
  METERS_PER_MILE,
  getDistanceM,
  moveToward,
  offsetCoordinates,
} from '@/domain/geo/distance';
import type { Coordinates } from '@/domain/geo/types';
import { getArrivalTargets } from '@/domain/shifts/arrival';
import { findOpenShift } from '@/domain/shifts/shiftTimes';
import type { LocationPoint } from '@/domain/shifts/types';
import { compareStopsBySequence } from '@/domain/stops/routeOrder';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { SAMPLE_COMPANY } from '@/lib/demo/sample/sampleTeam';
import type { Session } from '@/lib/session/types';

import { standInLocation } from './createStandInLocationService';

/** The mileage rule rejects speeds over 80 mph. */
const SPEED_M_PER_MS = (70 * METERS_PER_MILE) / HOUR_MS;
const FIX_INTERVAL_MS = 2 * SECOND_MS;
const REPLAY_INTERVAL_MS = 30;
const PARKED_FIX_INTERVAL_MS = 5 * MINUTE_MS;
const FIRST_DRIVE_M = METERS_PER_MILE / 2;
const YARD = { lat: SAMPLE_COMPANY.yard_lat, lng: SAMPLE_COMPANY.yard_lng };

export const simulatedTruck = createStore(() => ({ isDriving: false }));

function createFix({ lat, lng }: Coordinates, timeMs: number): LocationPoint {
  return {
    lat,
    lng,
    accuracy_m: 5,
    recorded_at: new Date(timeMs).toISOString(),
  };
}

export function findNextStop({ data, userId }: Session): Coordinates | null {
  const [target] = getArrivalTargets(data.getState(), userId)
    .filter(({ stop }) => !stop.blocked_reason)
    .sort((left, right) => compareStopsBySequence(left.stop, right.stop));
  return target ?? null;
}

/** Returns the last fix. A new shift starts at clock-in, near the next stop. */
function getStartFix(session: Session): LocationPoint {
  const shift = findOpenShift(session.data.getState().shifts, session.userId);
  if (!shift) throw new Error(`user ${session.userId} has no open shift`);
  return (
    session.tracker.recordings.getState()[shift.id]?.lastFix ??
    shift.odometer?.last_accepted ??
    createFix(
      offsetCoordinates(findNextStop(session) ?? YARD, FIRST_DRIVE_M, 0),
      Date.parse(shift.clock_in)
    )
  );
}

/**
 * Returns the fixes from `startFix` to `destination`. The drive is dated back
 * into the time since `startFix`, so only the remainder runs in real time.
 */
function planDrive(
  startFix: LocationPoint,
  destination: Coordinates
): LocationPoint[] {
  const startMs = Date.parse(startFix.recorded_at);
  const durationMs = getDistanceM(startFix, destination) / SPEED_M_PER_MS;
  const departureMs = Math.max(startMs, Date.now() - durationMs);
  const fixes: LocationPoint[] = [];
  for (
    let timeMs = startMs;
    timeMs < departureMs;
    timeMs += PARKED_FIX_INTERVAL_MS
  ) {
    fixes.push(createFix(startFix, timeMs));
  }
  for (
    let elapsedMs = 0;
    elapsedMs <= durationMs + FIX_INTERVAL_MS;
    elapsedMs += FIX_INTERVAL_MS
  ) {
    fixes.push(
      createFix(
        moveToward(startFix, destination, elapsedMs * SPEED_M_PER_MS),
        departureMs + elapsedMs
      )
    );
  }
  return fixes;
}

/** Resolves on arrival, or when the app stops location updates. */
export async function driveTruck(
  session: Session,
  getDestination: (start: Coordinates) => Coordinates
): Promise<void> {
  const recordedFix = getStartFix(session);
  // Fixes carry the phone's time, from which the demo's clock can be offset.
  const ageMs =
    session.services.clock.getNow().getTime() -
    Date.parse(recordedFix.recorded_at);
  const startFix = createFix(recordedFix, Date.now() - ageMs);
  simulatedTruck.setState({ isDriving: true });
  try {
    for (const fix of planDrive(startFix, getDestination(startFix))) {
      const delayMs = Math.max(
        Date.parse(fix.recorded_at) - Date.now(),
        REPLAY_INTERVAL_MS
      );
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      const { isRunning, fixHandler } = standInLocation.getState();
      if (!isRunning) return;
      await fixHandler?.([fix]);
    }
  } finally {
    simulatedTruck.setState({ isDriving: false });
  }
}
