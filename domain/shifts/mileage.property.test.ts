import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  integer,
  property,
  record,
  shuffledSubarray,
  tuple,
} from 'fast-check';

import { applyPointBatch } from '@/domain/triggers/applyPointBatch';
import { buildPointBatch, buildShift } from '@/test/builders';
import { buildFix } from '@/test/gps/tracks';
import { createTestServer } from '@/test/harness/createTestServer';

import {
  calculateMiles,
  calculateOdometer,
  samplePoints,
  sortPoints,
} from './mileage';
import { addFix, createRecording, sampleLastFix } from './recording';

const PARAMETERS = { seed: 20_270_710, numRuns: 200 };

// A step of 0 s repeats a timestamp at another position.
const stepArbitrary = record({
  durationS: integer({ min: 0, max: 40 }),
  distanceM: integer({ min: -50, max: 300 }),
  eastM: constantFrom(0, 0, 8, 40, 5000),
  accuracyM: constantFrom(5, 5, 20, 50, 120),
});

const trackArbitrary = array(stepArbitrary, {
  minLength: 1,
  maxLength: 80,
  size: 'max',
}).map((steps) => {
  let elapsedS = 0;
  let northM = 0;
  return steps.map(({ durationS, distanceM, ...fields }) => {
    elapsedS += durationS;
    northM += distanceM;
    return buildFix({ ...fields, elapsedS, northM });
  });
});

function shuffleItems(items) {
  return shuffledSubarray(items, { minLength: items.length });
}

function splitIntoBatches(points, batchSize) {
  return Array.from(
    { length: Math.ceil(points.length / batchSize) },
    (_, index) =>
      buildPointBatch({
        id: `batch-${index}`,
        points: points.slice(index * batchSize, (index + 1) * batchSize),
      })
  );
}

it('gives the same miles for any order and repetition of the points', () => {
  const inputArbitrary = trackArbitrary.chain((points) =>
    tuple(constant(points), shuffleItems([...points, ...points]))
  );

  assert(
    property(inputArbitrary, ([points, shuffledPoints]) => {
      expect(calculateMiles(shuffledPoints)).toBe(calculateMiles(points));
    }),
    PARAMETERS
  );
});

it('stores the same odometer for any batch size and arrival order', async () => {
  const batchesArbitrary = tuple(
    trackArbitrary,
    integer({ min: 1, max: 40 })
  ).chain(([points, batchSize]) =>
    shuffleItems(splitIntoBatches(points, batchSize))
  );

  await assert(
    asyncProperty(batchesArbitrary, async (batches) => {
      const server = createTestServer({ shifts: [buildShift()] });

      for (const batch of batches) {
        await server.database.runTransaction(async (transaction) =>
          transaction.set('points', batch)
        );
        await applyPointBatch(server, batch.id);
      }

      const { odometer } = await server.database.get('shifts', 'shift-1');
      expect(odometer).toEqual(
        calculateOdometer(batches.flatMap((batch) => batch.points))
      );
    }),
    PARAMETERS
  );
});

it('records fix by fix what samplePoints and calculateOdometer give at once', () => {
  assert(
    property(trackArbitrary, (fixes) => {
      const recording = sampleLastFix(
        sortPoints(fixes).reduce(addFix, createRecording(buildShift()))
      );

      expect(recording.pendingPoints).toEqual(samplePoints(fixes));
      expect(recording.odometer).toEqual(
        calculateOdometer(samplePoints(fixes))
      );
    }),
    PARAMETERS
  );
});
