import { METERS_PER_MILE, offsetCoordinates } from '@/domain/geo/distance';
import type { LocationPoint } from '@/domain/shifts/types';
import { SECOND_MS } from '@/domain/time/durations';
import { NOW, buildBooking } from '@/test/builders';

const FIX_INTERVAL_S = 5;
/** 30 mph. */
const SECONDS_PER_MILE = 120;
const GOLDEN_ANGLE_RAD = 2.39996;

/** Returns a fix `elapsedS` after `start`, offset from the address of `buildBooking()`. */
export function buildFix({
  start = NOW,
  elapsedS = 0,
  northM = 0,
  eastM = 0,
  accuracyM = 5,
} = {}): LocationPoint {
  const { lat, lng } = buildBooking();
  return {
    ...offsetCoordinates({ lat: Number(lat), lng: Number(lng) }, northM, eastM),
    accuracy_m: accuracyM,
    recorded_at: new Date(
      Date.parse(start) + elapsedS * SECOND_MS
    ).toISOString(),
  };
}

/** Returns a fix every 5 s of a drive due north, at two minutes a mile. */
export function buildDrive({
  miles = 2,
  start = NOW,
  elapsedS = 0,
  accuracyM = 5,
} = {}): LocationPoint[] {
  const stepCount = Math.round((miles * SECONDS_PER_MILE) / FIX_INTERVAL_S);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    buildFix({
      start,
      accuracyM,
      elapsedS: elapsedS + index * FIX_INTERVAL_S,
      northM: (miles * METERS_PER_MILE * index) / stepCount,
    })
  );
}

/** Returns a fix every 5 s, scattered 10 m around one position. */
export function buildParkedFixes(durationS: number): LocationPoint[] {
  return Array.from({ length: durationS / FIX_INTERVAL_S + 1 }, (_, index) =>
    buildFix({
      elapsedS: index * FIX_INTERVAL_S,
      northM: 10 * Math.cos(index * GOLDEN_ANGLE_RAD),
      eastM: 10 * Math.sin(index * GOLDEN_ANGLE_RAD),
    })
  );
}

interface DrivablePhone {
  clock: { setNow(instant: string): void };
  services: {
    location: { deliverFixes(fixes: LocationPoint[]): Promise<void> };
  };
}

/** Moves the phone's clock to each fix's time and delivers the fix. */
export async function driveTrack(
  phone: DrivablePhone,
  fixes: LocationPoint[]
): Promise<void> {
  for (const fix of fixes) {
    phone.clock.setNow(fix.recorded_at);
    await phone.services.location.deliverFixes([fix]);
  }
}
