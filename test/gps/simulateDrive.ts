import { METERS_PER_MILE } from '@/domain/geo/distance';
import type { LocationPoint } from '@/domain/shifts/types';
import { createRandom } from '@/test/utils/createRandom';

import { buildFix } from './tracks';

const ACCELERATION_M_PER_S2 = 1.5;
const TURN_SPEED_M_PER_S = 5;
const TURN_DURATION_S = 4;
const RED_LIGHT_DURATION_S = 40;
/** GPS error drifts; it does not jump independently at each fix. */
const ERROR_CORRELATION = 0.95;

/** Each road has bends of `bendRadiusM`, and ends in a right-angle turn. */
export const ROAD_PROFILES = {
  suburb: { speedMph: 25, meanLengthM: 600, bendRadiusM: 400 },
  town: { speedMph: 30, meanLengthM: 1500, bendRadiusM: 400 },
  country: { speedMph: 50, meanLengthM: 5000, bendRadiusM: 350 },
  highway: { speedMph: 75, meanLengthM: 20_000, bendRadiusM: 1200 },
};

interface DriveOptions {
  profile: (typeof ROAD_PROFILES)['town'];
  intervalS: number;
  seed?: number;
}

/** Simulates at least 50 miles, and returns the noisy fixes with the true distance. */
export function simulateDrive({ profile, intervalS, seed = 1 }: DriveOptions): {
  fixes: LocationPoint[];
  trueMiles: number;
} {
  const getRandom = createRandom(seed);
  const cruiseSpeed = (profile.speedMph * METERS_PER_MILE) / 3600;
  const truck = { northM: 0, eastM: 0, headingRad: 0, speed: 0, distanceM: 0 };
  const error = { northM: 0, eastM: 0 };
  const fixes: LocationPoint[] = [];

  function advanceOneSecond(targetSpeed: number, turnRad: number): void {
    truck.speed += Math.max(
      -ACCELERATION_M_PER_S2,
      Math.min(ACCELERATION_M_PER_S2, targetSpeed - truck.speed)
    );
    truck.headingRad += turnRad;
    truck.northM += truck.speed * Math.cos(truck.headingRad);
    truck.eastM += truck.speed * Math.sin(truck.headingRad);
    truck.distanceM += truck.speed;
    error.northM = error.northM * ERROR_CORRELATION + 4 * (getRandom() - 0.5);
    error.eastM = error.eastM * ERROR_CORRELATION + 4 * (getRandom() - 0.5);

    const isWeakFix = getRandom() < 0.02;
    const spikeM = getRandom() < 0.002 ? 3000 : 0;
    fixes.push(
      buildFix({
        elapsedS: fixes.length,
        northM: truck.northM + error.northM + spikeM,
        eastM: truck.eastM + error.eastM + (isWeakFix ? 80 : 0),
        accuracyM: isWeakFix ? 100 : 8,
      })
    );
  }

  while (truck.distanceM < 50 * METERS_PER_MILE) {
    const roadEndM = truck.distanceM + 2 * profile.meanLengthM * getRandom();
    while (truck.distanceM < roadEndM) {
      const curvature =
        Math.sin(truck.distanceM / profile.bendRadiusM) / profile.bendRadiusM;
      advanceOneSecond(cruiseSpeed, truck.speed * curvature);
    }
    while (truck.speed > TURN_SPEED_M_PER_S) advanceOneSecond(0, 0);
    const waitS = getRandom() < 0.3 ? RED_LIGHT_DURATION_S : 0;
    for (let second = 0; second < waitS; second++) advanceOneSecond(0, 0);
    const turnRad = (getRandom() < 0.5 ? Math.PI : -Math.PI) / 2;
    for (let second = 0; second < TURN_DURATION_S; second++) {
      advanceOneSecond(TURN_SPEED_M_PER_S, turnRad / TURN_DURATION_S);
    }
  }

  return {
    fixes: fixes.filter((_, index) => index % intervalS === 0),
    trueMiles: truck.distanceM / METERS_PER_MILE,
  };
}
