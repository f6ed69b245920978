import fc from 'fast-check';

import { createDayArbitrary } from './createDayArbitrary';
import { simulateDay } from './simulateDay';

export const DEFAULT_MAX_ACTION_COUNT = 40;

/**
 * Simulates the `dayCount` days that `seed` determines. Rejects for the first
 * day that violates an invariant, shrunk unless `shouldShrink` is false.
 *
 * `mutations` breaks the system on purpose, to test the simulation itself:
 * `mutateBackend(backend, server)` and `mutateTriggerServices(server)`.
 */
export async function runSimulation({
  dayCount,
  seed,
  maxActionCount = DEFAULT_MAX_ACTION_COUNT,
  mutations = {},
  shouldShrink = true,
  onDayPassed,
}) {
  const property = fc.asyncProperty(
    createDayArbitrary(maxActionCount),
    async (day) => {
      const simulation = await simulateDay(day, mutations);
      onDayPassed?.(simulation);
    }
  );
  const { failed, numRuns, errorInstance } = await fc.check(property, {
    seed,
    numRuns: dayCount,
    endOnFailure: !shouldShrink,
  });
  if (failed) {
    throw new Error(
      `day ${numRuns} of seed ${seed} failed: ${errorInstance.message}`,
      { cause: errorInstance.cause }
    );
  }
}
