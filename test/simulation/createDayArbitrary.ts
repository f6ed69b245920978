import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { MAX_RANDOM_SEED } from '@/test/utils/createRandom';

import { DRIVER_ACTIONS, OFFICE_ACTIONS } from './actions';
import { FAULT_WEIGHTS } from './faults';

/** About one action in three has a fault. */
const NO_FAULT_WEIGHT = 50;

/** Takes `[value, weight]` pairs. fast-check shrinks toward the first value. */
function createWeightedArbitrary(entries) {
  return fc.constantFrom(
    ...entries.flatMap(([value, weight]) => Array(weight).fill(value))
  );
}

const seedArbitrary = fc.noShrink(fc.integer({ min: 1, max: MAX_RANDOM_SEED }));

/** One user action, an optional fault, and the time until the next turn. */
const turnArbitrary = fc.record({
  action: fc.noShrink(
    createWeightedArbitrary(
      Object.entries({ ...DRIVER_ACTIONS, ...OFFICE_ACTIONS }).map(
        ([name, { weight }]) => [name, weight]
      )
    )
  ),
  fault: createWeightedArbitrary([
    [null, NO_FAULT_WEIGHT],
    ...Object.entries(FAULT_WEIGHTS),
  ]),
  // With seeds of its own, a turn keeps its choices when shrinking removes others.
  actionSeed: seedArbitrary,
  faultSeed: seedArbitrary,
  runMs: fc.constantFrom(5 * SECOND_MS, 5 * SECOND_MS, SECOND_MS, 100, 5),
  skipMs: createWeightedArbitrary([
    [0, 140],
    [MINUTE_MS, 25],
    [10 * MINUTE_MS, 20],
    [HOUR_MS, 14],
    [13 * HOUR_MS, 1],
  ]),
});

export function createDayArbitrary(maxActionCount) {
  return fc.noBias(
    fc.record({
      timingSeed: seedArbitrary,
      turns: fc.array(turnArbitrary, {
        maxLength: maxActionCount,
        size: 'max',
      }),
    })
  );
}
