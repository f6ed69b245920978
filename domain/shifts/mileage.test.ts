import { ROAD_PROFILES, simulateDrive } from '@/test/gps/simulateDrive';
import { buildDrive, buildFix, buildParkedFixes } from '@/test/gps/tracks';

import { calculateMiles, getDrivenPath, samplePoints } from './mileage';

describe('samplePoints', () => {
  it('keeps a point every 30 s while parked', () => {
    const fixes = buildParkedFixes(60);

    expect(samplePoints(fixes)).toEqual([fixes[0], fixes[6], fixes[12]]);
  });

  it('keeps a point every 100 m while driving', () => {
    const fixes = [0, 1, 2, 3, 4].map((index) =>
      buildFix({ elapsedS: 5 * index, northM: 60 * index })
    );

    expect(samplePoints(fixes)).toEqual([fixes[0], fixes[2], fixes[4]]);
  });

  it('keeps the corner of a turn between two samples', () => {
    const fixes = [
      buildFix(),
      buildFix({ elapsedS: 5, northM: 40 }),
      buildFix({ elapsedS: 10, northM: 80 }),
      buildFix({ elapsedS: 15, northM: 80, eastM: 40 }),
      buildFix({ elapsedS: 20, northM: 80, eastM: 80 }),
    ];

    expect(samplePoints(fixes)).toEqual([fixes[0], fixes[2], fixes[4]]);
  });

  it('does not take an inaccurate fix for a turn', () => {
    const fixes = [
      buildFix(),
      buildFix({ elapsedS: 5, eastM: 80, accuracyM: 51 }),
      buildFix({ elapsedS: 10, northM: 120 }),
    ];

    expect(samplePoints(fixes)).toEqual([fixes[0], fixes[2]]);
  });

  it('does not take an outlier for a turn while parked', () => {
    const fixes = [
      buildFix(),
      buildFix({ elapsedS: 15, eastM: 80 }),
      buildFix({ elapsedS: 30 }),
    ];

    expect(samplePoints(fixes)).toEqual([fixes[0], fixes[2]]);
  });

  it('keeps the last fix', () => {
    const fixes = buildParkedFixes(10);

    expect(samplePoints(fixes)).toEqual([fixes[0], fixes[2]]);
  });
});

describe('calculateMiles', () => {
  it.each([[[]], [[buildFix()]]])(
    'returns 0 for fewer than two points',
    (points) => {
      expect(calculateMiles(points)).toBe(0);
    }
  );

  it('measures a 2-mile path', () => {
    expect(calculateMiles(buildDrive({ miles: 2 }))).toBeCloseTo(2, 3);
  });

  it('sorts unordered fixes and drops duplicates', () => {
    const fixes = buildDrive({ miles: 2 });

    expect(
      calculateMiles([...fixes.slice(20).reverse(), ...fixes])
    ).toBeCloseTo(2, 3);
  });

  it('prefers the more accurate of two fixes with one timestamp', () => {
    const lessAccurateFix = buildFix({
      elapsedS: 5,
      northM: 67,
      eastM: 90,
      accuracyM: 45,
    });

    expect(
      calculateMiles([lessAccurateFix, ...buildDrive({ miles: 2 })])
    ).toBeCloseTo(2, 3);
  });

  it.each([
    [50, 2],
    [51, 0],
  ])('with an accuracy of %d m counts %d miles', (accuracyM, expectedMiles) => {
    expect(calculateMiles(buildDrive({ miles: 2, accuracyM }))).toBeCloseTo(
      expectedMiles,
      3
    );
  });

  it.each([
    [46, 1],
    [44, 0],
  ])(
    'applies the 80 mph limit to a mile in %d s',
    (elapsedS, expectedMiles) => {
      expect(
        calculateMiles([buildFix(), buildFix({ elapsedS, northM: 1609.344 })])
      ).toBeCloseTo(expectedMiles, 3);
    }
  );

  it('ignores a 5 km spike as the first fix', () => {
    const fixes = [
      buildFix({ eastM: 5000 }),
      ...buildDrive({ miles: 2, elapsedS: 5 }),
    ];

    expect(calculateMiles(samplePoints(fixes))).toBeCloseTo(2, 3);
  });

  it('ignores a 5 km spike after ten minutes parked', () => {
    const fixes = [
      ...buildParkedFixes(600),
      buildFix({ elapsedS: 605, eastM: 5000 }),
      ...buildDrive({ miles: 2, elapsedS: 610 }),
    ];

    expect(calculateMiles(samplePoints(fixes))).toBeCloseTo(2, 1);
  });

  it('adds nothing for four hours parked with fixes scattered within 10 m', () => {
    expect(calculateMiles(samplePoints(buildParkedFixes(4 * 3600)))).toBe(0);
  });

  it('counts a crawl whose steps are each under 30 m', () => {
    const points = Array.from({ length: 81 }, (_, index) =>
      buildFix({ elapsedS: 30 * index, northM: 20 * index })
    );

    expect(calculateMiles(points)).toBeCloseTo(1600 / 1609.344, 3);
  });

  describe.each(Object.entries(ROAD_PROFILES))(
    'on simulated %s roads',
    (_name, profile) => {
      it.each([1, 5])('is within 2%% with a fix every %d s', (intervalS) => {
        const { fixes, trueMiles } = simulateDrive({ profile, intervalS });

        expect(
          Math.abs(calculateMiles(samplePoints(fixes)) / trueMiles - 1)
        ).toBeLessThan(0.02);
      });
    }
  );
});

describe('getDrivenPath', () => {
  it('returns the counted points without a spike', () => {
    const drive = buildDrive({ miles: 1 });

    expect(
      getDrivenPath([...drive, buildFix({ elapsedS: 32, eastM: 5000 })])
    ).toEqual(drive);
  });

  it('reduces a parked phone to one point', () => {
    expect(getDrivenPath(buildParkedFixes(600))).toHaveLength(1);
  });
});
