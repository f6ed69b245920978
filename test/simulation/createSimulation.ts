import { NOW } from '@/test/builders';

import { DRIVER_IDS, OFFICE_USER_ID } from './buildInitialDocuments';
import { createChooser } from './createChooser';
import { createSimulatedPhone } from './createSimulatedPhone';
import { createSimulatedServer } from './createSimulatedServer';
import { createVirtualClock } from './createVirtualClock';

const EXPECTED_ERROR_PATTERNS = [
  /^(storage fault|ENOSPC)/,
  // The sign-in expired during a user's action, which then fails.
  /closed outbox$/,
  // The job and a phone completed one upload concurrently. The failed caller retries.
  /^upload \S+ does not exist$/,
];

/** Launches a server, the office's phone and the drivers' phones. One driver has two. */
export async function createSimulation(timingSeed, mutations) {
  const clock = createVirtualClock(NOW);
  const simulation = {
    clock,
    mutations,
    /** Chooses every latency and trigger delay. */
    chooser: createChooser(timingSeed),
    events: [],
    faultCount: 0,
    unexpectedErrors: [],
    /** Video files that a fault deleted, or that a driver agreed to discard. */
    removedFileUris: new Set(),
    logEvent: (...values) => simulation.events.push([clock.getNow(), values]),
    reportError(error) {
      if (
        !EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(error.message))
      ) {
        simulation.unexpectedErrors.push(error);
      }
    },
  };
  const server = createSimulatedServer(simulation);
  Object.assign(simulation, { server, database: server.database });

  const phones = await Promise.all([
    ...[OFFICE_USER_ID, ...DRIVER_IDS].map((userId) =>
      createSimulatedPhone(simulation, userId, userId)
    ),
    createSimulatedPhone(simulation, DRIVER_IDS[0], `${DRIVER_IDS[0]}-spare`),
  ]);
  const [officePhone, ...driverPhones] = phones;
  return Object.assign(simulation, { phones, officePhone, driverPhones });
}
