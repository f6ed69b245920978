import type { ReactNode } from 'react';

import { useStore } from 'zustand';

import { standInLocation } from '@/dev/standIns/createStandInLocationService';
import { standInReminder } from '@/dev/standIns/createStandInShiftReminder';
import {
  driveTruck,
  findNextStop,
  simulatedTruck,
} from '@/dev/standIns/simulatedTruck';
import { METERS_PER_MILE, offsetCoordinates } from '@/domain/geo/distance';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { SAMPLE_COMPANY } from '@/lib/demo/sample/sampleTeam';
import type { Session } from '@/lib/session/types';
import { logError } from '@/lib/utils/logError';

declare module '@/dev/preview/types' {
  interface PreviewControls {
    driveToNextStop(): Promise<void>;
    driveMiles(miles: number): Promise<void>;
  }
}

function requireSession(): Session {
  const state = window.cartside.sessionManager.store.getState();
  if (state.status !== 'active') {
    throw new Error(`session status is ${state.status}, expected active`);
  }
  return state.session;
}

async function driveToNextStop(): Promise<void> {
  const session = requireSession();
  const destination = findNextStop(session);
  if (!destination) {
    throw new Error(
      `user ${session.userId} has no assigned stop with coordinates`
    );
  }
  await driveTruck(session, () => destination);
}

async function driveMiles(miles: number): Promise<void> {
  await driveTruck(requireSession(), (start) =>
    offsetCoordinates(start, miles * METERS_PER_MILE, 0)
  );
}

export const controls = { driveToNextStop, driveMiles };

function DriveButtons({ session }: { session: Session }): ReactNode {
  const { isDriving } = useStore(simulatedTruck);
  const hasNextStop = useStore(
    session.data,
    () => findNextStop(session) !== null
  );

  return (
    <>
      <p>
        {isDriving ? 'Driving at 70 mph.' : 'Recording. The truck is parked.'}
      </p>
      <button
        disabled={isDriving || !hasNextStop}
        onClick={() => driveToNextStop().catch(logError)}
      >
        Drive to the next stop
      </button>
      <button
        disabled={isDriving}
        onClick={() => driveMiles(0.25).catch(logError)}
      >
        Drive a quarter mile away
      </button>
    </>
  );
}

export function LocationSection(): ReactNode {
  const sessionState = useStore(window.cartside.sessionManager.store);
  const { isRunning } = useStore(standInLocation);
  const { reminder } = useStore(standInReminder);

  return (
    <>
      {isRunning && sessionState.status === 'active' ? (
        <DriveButtons session={sessionState.session} />
      ) : (
        <p>Location is off. Clock in as a driver to drive.</p>
      )}
      {reminder && (
        <p>
          Clock-out reminder at{' '}
          {formatInstantTime(
            reminder.dueAt.toISOString(),
            SAMPLE_COMPANY.timezone
          )}
          .
        </p>
      )}
    </>
  );
}
