import { METERS_PER_MILE, getDistanceM } from '@/domain/geo/distance';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';

import type { LocationPoint, Odometer } from './types';

const SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const SAMPLE_DISTANCE_M = 100;
const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPH = 80;
const MIN_STEP_M = 30;
const MIN_TURN_DETOUR_M = 5;

export const EMPTY_ODOMETER: Odometer = {
  distance_m: 0,
  point_count: 0,
  rejected_count: 0,
  first_point_at: null,
  last_point_at: null,
  longest_gap_ms: 0,
  last_accepted: null,
  last_counted: null,
};

function getElapsedMs(from: LocationPoint, to: LocationPoint): number {
  return Date.parse(to.recorded_at) - Date.parse(from.recorded_at);
}

/**
 * Returns `points` in time order with one point per instant, the most accurate.
 * The result does not depend on the input order.
 */
export function sortPoints(points: readonly LocationPoint[]): LocationPoint[] {
  return points
    .map((point) => ({ point, timeMs: Date.parse(point.recorded_at) }))
    .sort(
      (left, right) =>
        left.timeMs - right.timeMs ||
        left.point.accuracy_m - right.point.accuracy_m ||
        left.point.lat - right.point.lat ||
        left.point.lng - right.point.lng
    )
    .filter(
      ({ timeMs }, index, entries) => timeMs !== entries[index - 1]?.timeMs
    )
    .map(({ point }) => point);
}

/** Returns whether `fix` is at least 30 s or 100 m from `lastSample`. */
export function isSampleDue(
  lastSample: LocationPoint | null,
  fix: LocationPoint
): boolean {
  return (
    lastSample === null ||
    getElapsedMs(lastSample, fix) >= SAMPLE_INTERVAL_MS ||
    getDistanceM(lastSample, fix) >= SAMPLE_DISTANCE_M
  );
}

/**
 * Returns the one of `fixes` that adds the most to the straight line between
 * `from` and `to`, or null when none adds more than `MIN_TURN_DETOUR_M`.
 */
function findTurn(
  from: LocationPoint,
  to: LocationPoint,
  fixes: readonly LocationPoint[]
): LocationPoint | null {
  const straightM = getDistanceM(from, to);
  let turn: LocationPoint | null = null;
  let longestPathM = straightM + MIN_TURN_DETOUR_M;
  for (const fix of fixes) {
    const stepM = getDistanceM(from, fix);
    const pathM = stepM + getDistanceM(fix, to);
    const isCountable = fix.accuracy_m <= MAX_ACCURACY_M && stepM >= MIN_STEP_M;
    // While the phone is parked, the longest path runs through the worst outlier.
    const isMoving = straightM >= MIN_STEP_M + fix.accuracy_m;
    if (isCountable && isMoving && pathM > longestPathM) {
      turn = fix;
      longestPathM = pathM;
    }
  }
  return turn;
}

/** Returns the last of `unsampledFixes`, preceded by their turn if they have one. */
export function selectSamples(
  lastSample: LocationPoint | null,
  unsampledFixes: readonly LocationPoint[]
): LocationPoint[] {
  const lastFix = unsampledFixes.at(-1);
  if (!lastFix) return [];
  const turn = lastSample && findTurn(lastSample, lastFix, unsampledFixes);
  return turn ? [turn, lastFix] : [lastFix];
}

/**
 * Keeps a point every 30 s or 100 m, whichever comes first, and the last point.
 * A turn between two of those is kept too, so that the sum does not cut corners.
 */
export function samplePoints(
  points: readonly LocationPoint[]
): LocationPoint[] {
  const samples: LocationPoint[] = [];
  const sortedPoints = sortPoints(points);
  let unsampledFixes: LocationPoint[] = [];
  for (const point of sortedPoints) {
    const lastSample = samples.at(-1) ?? null;
    unsampledFixes.push(point);
    if (isSampleDue(lastSample, point) || point === sortedPoints.at(-1)) {
      samples.push(...selectSamples(lastSample, unsampledFixes));
      unsampledFixes = [];
    }
  }
  return samples;
}

function isReachable(from: LocationPoint, to: LocationPoint): boolean {
  const maxMiles = (MAX_SPEED_MPH * getElapsedMs(from, to)) / HOUR_MS;
  return getDistanceM(from, to) <= maxMiles * METERS_PER_MILE;
}

function countPoint(
  odometer: Odometer,
  { recorded_at }: LocationPoint
): Odometer {
  const gapMs =
    Date.parse(recorded_at) - Date.parse(odometer.last_point_at ?? recorded_at);
  return {
    ...odometer,
    point_count: odometer.point_count + 1,
    first_point_at: odometer.first_point_at ?? recorded_at,
    last_point_at: recorded_at,
    longest_gap_ms: Math.max(odometer.longest_gap_ms, gapMs),
  };
}

/**
 * The first pass. Speed is measured from `last_accepted`: `last_counted` ages
 * while the truck is parked, which would make a distant spike look reachable.
 */
function filterPoint(odometer: Odometer, point: LocationPoint): Odometer {
  const { last_accepted, last_counted } = odometer;
  const rejected_count = odometer.rejected_count + 1;
  if (point.accuracy_m > MAX_ACCURACY_M) return { ...odometer, rejected_count };
  if (!last_accepted) return { ...odometer, last_accepted: point };
  if (isReachable(last_accepted, point)) {
    return {
      ...odometer,
      last_accepted: point,
      last_counted: last_counted ?? last_accepted,
    };
  }
  // Until two points agree, the earlier one can be the spike.
  return {
    ...odometer,
    rejected_count,
    last_accepted: last_counted ? last_accepted : point,
  };
}

/** The second pass. Skipping short steps keeps a parked phone's scatter out of the sum. */
function addDistance(odometer: Odometer): Odometer {
  const { last_accepted, last_counted, distance_m } = odometer;
  if (!last_accepted || !last_counted) return odometer;
  const stepM = getDistanceM(last_counted, last_accepted);
  return stepM < MIN_STEP_M
    ? odometer
    : {
        ...odometer,
        distance_m: distance_m + stepM,
        last_counted: last_accepted,
      };
}

/** Extends `odometer` in constant time. `point` must be later than its last point. */
export function advanceOdometer(
  odometer: Odometer,
  point: LocationPoint
): Odometer {
  return addDistance(filterPoint(countPoint(odometer, point), point));
}

export function calculateOdometer(points: readonly LocationPoint[]): Odometer {
  return sortPoints(points).reduce(advanceOdometer, EMPTY_ODOMETER);
}

/** Returns the unrounded miles driven through `points`, which can be in any order. */
export function calculateMiles(points: readonly LocationPoint[]): number {
  return calculateOdometer(points).distance_m / METERS_PER_MILE;
}

/** Rounds to the tenth of a mile that screens show, so shifts add up to their total. */
export function getOdometerMiles(odometer: Odometer): number {
  return Math.round((odometer.distance_m / METERS_PER_MILE) * 10) / 10;
}

/** Returns the points between which `calculateMiles` measures, in time order. */
export function getDrivenPath(
  points: readonly LocationPoint[]
): LocationPoint[] {
  const path = new Set<LocationPoint>();
  let odometer = EMPTY_ODOMETER;
  for (const point of sortPoints(points)) {
    const filteredOdometer = filterPoint(odometer, point);
    odometer = addDistance(filteredOdometer);
    if (filteredOdometer.last_counted) path.add(filteredOdometer.last_counted);
  }
  if (odometer.last_counted) path.add(odometer.last_counted);
  return [...path];
}
