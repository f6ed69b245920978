import { type StoreApi, createStore } from 'zustand/vanilla';

import { MAX_POINTS_PER_BATCH } from '@/domain/limits';
import { sortPoints } from '@/domain/shifts/mileage';
import {
  type Recording,
  addFix,
  createRecording,
  isBatchDue,
  sampleLastFix,
} from '@/domain/shifts/recording';
import { filterShiftPoints, isShiftOpen } from '@/domain/shifts/shiftTimes';
import type { LocationPoint, Shift } from '@/domain/shifts/types';
import { MINUTE_MS } from '@/domain/time/durations';
import type { SessionCore } from '@/lib/session/types';

import { recordArrivals } from './recordArrivals';

const KEY_PREFIX = 'recordings/';
/** A fix timed far in the future would make every following fix look stale. */
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** By shift id. A closed shift keeps its recording, to show its miles offline. */
export type Recordings = Record<string, Recording>;

/** Turns fixes into arrivals and point batches. Calls that change a recording must not overlap. */
export interface ShiftRecorder {
  store: StoreApi<Recordings>;
  /** Does nothing when `shift` has a recording. */
  startRecording(shift: Shift): Promise<void>;
  recordFixes(shift: Shift, fixes: LocationPoint[]): Promise<void>;
  /** Enqueues the remaining points of `shift`, including its last fix. */
  finishRecording(shift: Shift): Promise<void>;
  /** Enqueues the batches that are due, and removes the recordings of old shifts. */
  flushRecordings(): Promise<void>;
}

export async function openShiftRecorder(
  core: SessionCore
): Promise<ShiftRecorder> {
  const { services, storage, data, outbox } = core;
  const storedRecordings = await storage.readValues<Recording>(KEY_PREFIX);
  const store = createStore<Recordings>(() =>
    Object.fromEntries(
      storedRecordings.map((recording) => [recording.shiftId, recording])
    )
  );

  function getRecording(shift: Shift): Recording {
    return store.getState()[shift.id] ?? createRecording(shift);
  }

  function saveRecording(recording: Recording): Promise<void> {
    store.setState({ [recording.shiftId]: recording });
    return storage.writeValue(`${KEY_PREFIX}${recording.shiftId}`, recording);
  }

  async function removeRecording(shiftId: string): Promise<void> {
    await storage.removeValue(`${KEY_PREFIX}${shiftId}`);
    const recordings = { ...store.getState() };
    delete recordings[shiftId];
    store.setState(recordings, true);
  }

  /** A crash before the last write resends points, which the mileage rule deduplicates. */
  async function enqueuePoints(recording: Recording): Promise<void> {
    const { shiftId, pendingPoints } = recording;
    if (pendingPoints.length === 0) return;
    const shift = data.getState().shifts[shiftId];
    const points = shift
      ? filterShiftPoints(shift, pendingPoints)
      : pendingPoints;
    for (let index = 0; index < points.length; index += MAX_POINTS_PER_BATCH) {
      await outbox.enqueueRecord({
        kind: 'points',
        batch: {
          id: services.createId(),
          company_id: core.companyId,
          user_id: core.userId,
          shift_id: shiftId,
          points: points.slice(index, index + MAX_POINTS_PER_BATCH),
        },
      });
    }
    await saveRecording({ ...recording, pendingPoints: [] });
  }

  function selectNewFixes(
    shift: Shift,
    fixes: LocationPoint[]
  ): LocationPoint[] {
    const lastFixAt = getRecording(shift).lastFix?.recorded_at ?? '';
    const maxTimeMs = services.clock.getNow().getTime() + MAX_CLOCK_SKEW_MS;
    return sortPoints(filterShiftPoints(shift, fixes)).filter(
      ({ recorded_at }) =>
        recorded_at > lastFixAt && Date.parse(recorded_at) <= maxTimeMs
    );
  }

  async function recordFixes(
    shift: Shift,
    fixes: LocationPoint[]
  ): Promise<void> {
    const previousRecording = getRecording(shift);
    let recording = previousRecording;
    for (const fix of selectNewFixes(shift, fixes)) {
      const departures = await recordArrivals(core, recording.departures, fix);
      recording = { ...addFix(recording, fix), departures };
    }

    // Memory changes first, so a failed write loses no point.
    store.setState({ [shift.id]: recording });
    if (isBatchDue(recording, services.clock.getNow())) {
      await enqueuePoints(recording);
    } else if (
      recording.lastSample !== previousRecording.lastSample ||
      recording.departures !== previousRecording.departures
    ) {
      await saveRecording(recording);
    }
  }

  async function flushRecording(recording: Recording): Promise<void> {
    const { shifts, syncedDate } = data.getState();
    const shift = shifts[recording.shiftId];
    if (shift && isShiftOpen(shift)) {
      if (isBatchDue(recording, services.clock.getNow()))
        await enqueuePoints(recording);
      return;
    }
    await enqueuePoints(sampleLastFix(recording));
    if (!shift && syncedDate !== null) await removeRecording(recording.shiftId);
  }

  return {
    store,
    recordFixes,
    async startRecording(shift) {
      if (!(shift.id in store.getState()))
        await saveRecording(createRecording(shift));
    },
    finishRecording: (shift) =>
      enqueuePoints(sampleLastFix(getRecording(shift))),
    async flushRecordings() {
      for (const recording of Object.values(store.getState()))
        await flushRecording(recording);
    },
  };
}
