import type { Coordinates } from '@/domain/geo/types';
import { MINUTE_MS } from '@/domain/time/durations';
import type { Instant } from '@/domain/time/types';
import { MAX_POINTS_PER_BATCH } from '@/domain/validation/limits';

import { type Departures, MAX_POSITION_ACCURACY_M } from './arrival';
import {
  EMPTY_ODOMETER,
  advanceOdometer,
  isSampleDue,
  selectSamples,
} from './mileage';
import { getTakeoverInterval } from './takeovers';
import type { LocationPoint, Odometer, Shift } from './types';

const BATCH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** The phone's state for one shift. Its size does not grow with the shift's length. */
export interface Recording {
  shiftId: string;
  /** When this phone took the shift over. Absent if it clocked in. */
  takeoverAt?: Instant;
  odometer: Odometer;
  lastFix: LocationPoint | null;
  lastSample: LocationPoint | null;
  /** The fixes after `lastSample`, which span less than 30 s. */
  unsampledFixes: LocationPoint[];
  /** Samples that are not in the outbox yet. */
  pendingPoints: LocationPoint[];
  departures: Departures;
}

/** Continues from the server's odometer when `shift` started on another phone. */
export function createRecording(
  { id, odometer = EMPTY_ODOMETER }: Shift,
  takeoverAt?: Instant
): Recording {
  return {
    shiftId: id,
    takeoverAt,
    odometer,
    lastFix: null,
    lastSample: null,
    unsampledFixes: [],
    pendingPoints: [],
    departures: {},
  };
}

/** Returns false without `recording`, or once another phone has taken `shift` over. */
export function isRecordingCurrent(
  shift: Shift,
  recording: Recording | undefined
): boolean {
  return (
    recording !== undefined &&
    getTakeoverInterval(shift, recording.takeoverAt).end === null
  );
}

/** Returns undefined once another phone has taken `shift` over. */
export function getCurrentOdometer(
  shift: Shift,
  recording: Recording | undefined
): Odometer | undefined {
  return isRecordingCurrent(shift, recording) ? recording?.odometer : undefined;
}

/** Samples the last fix and any turn before it, unless it already is a sample. */
export function sampleLastFix(recording: Recording): Recording {
  const { lastFix, lastSample, unsampledFixes, odometer } = recording;
  const samples = selectSamples(lastSample, unsampledFixes);
  if (samples.length === 0) return recording;
  return {
    ...recording,
    odometer: samples.reduce(advanceOdometer, odometer),
    lastSample: lastFix,
    unsampledFixes: [],
    pendingPoints: [...recording.pendingPoints, ...samples],
  };
}

/** The incremental form of `samplePoints`. `fix` must be later than `recording.lastFix`. */
export function addFix(recording: Recording, fix: LocationPoint): Recording {
  const recordingWithFix = {
    ...recording,
    lastFix: fix,
    unsampledFixes: [...recording.unsampledFixes, fix],
  };
  return isSampleDue(recording.lastSample, fix)
    ? sampleLastFix(recordingWithFix)
    : recordingWithFix;
}

/** Returns whether `point` is further ahead of `now` than a fix's clock can be. */
export function isFuturePoint(point: LocationPoint, now: Date): boolean {
  return Date.parse(point.recorded_at) > now.getTime() + MAX_CLOCK_SKEW_MS;
}

export function isBatchDue({ pendingPoints }: Recording, now: Date): boolean {
  const [firstPoint] = pendingPoints;
  if (!firstPoint) return false;
  return (
    pendingPoints.length >= MAX_POINTS_PER_BATCH ||
    isFuturePoint(firstPoint, now) ||
    now.getTime() - Date.parse(firstPoint.recorded_at) >= BATCH_INTERVAL_MS
  );
}

/** Returns the last fix's position, or null when it is too old or inaccurate to place a cart. */
export function getRecentPosition(
  { lastFix }: Recording,
  now: Date
): Coordinates | null {
  if (!lastFix || lastFix.accuracy_m > MAX_POSITION_ACCURACY_M) return null;
  const ageMs = now.getTime() - Date.parse(lastFix.recorded_at);
  return Math.abs(ageMs) < MAX_POSITION_AGE_MS
    ? { lat: lastFix.lat, lng: lastFix.lng }
    : null;
}
