import { type StoreApi, createStore } from 'zustand/vanilla';

import { sortPoints } from '@/domain/shifts/mileage';
import {
  type Recording,
  addFix,
  createRecording,
  isBatchDue,
  isFuturePoint,
  isRecordingCurrent,
  sampleLastFix,
} from '@/domain/shifts/recording';
import { filterShiftPoints, isShiftOpen } from '@/domain/shifts/shiftTimes';
import { filterTakeoverPoints } from '@/domain/shifts/takeovers';
import type { LocationPoint, Shift } from '@/domain/shifts/types';
import { MAX_POINTS_PER_BATCH } from '@/domain/validation/limits';
import type { SessionCore } from '@/lib/session/types';

import { recordArrivals } from './recordArrivals';

const KEY_PREFIX = 'recordings/';

/** By shift id. A closed shift keeps its recording, to show its miles offline. */
export type Recordings = Record<string, Recording>;

/** Turns fixes into arrivals and point batches. Calls that change a recording must not overlap. */
export interface ShiftRecorder {
  store: StoreApi<Recordings>;
  startRecording(shift: Shift): Promise<void>;
  /** Moves the recording of `shift` to this phone, unless it is here already. */
  takeOverRecording(shift: Shift): Promise<void>;
  recordFixes(shift: Shift, fixes: LocationPoint[]): Promise<void>;
  /** Enqueues the remaining points of `shift`, including its last fix. */
  finishRecording(shift: Shift): Promise<void>;
  /** Enqueues the batches that are due, and removes old and taken-over recordings. */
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
    const recording = store.getState()[shift.id] ?? createRecording(shift);
    const { lastFix, takeoverAt, pendingPoints } = recording;
    // After the clock is set back, `lastFix` would make every new fix look stale.
    return lastFix && isFuturePoint(lastFix, services.clock.getNow())
      ? { ...createRecording(shift, takeoverAt), pendingPoints }
      : recording;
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

  function enqueueBatch(
    { shiftId, takeoverAt }: Recording,
    points: LocationPoint[]
  ): Promise<void> {
    return outbox.enqueueRecord({
      kind: 'points',
      batch: {
        id: services.createId(),
        company_id: core.companyId,
        user_id: core.userId,
        shift_id: shiftId,
        points,
        ...(takeoverAt && { takeover_at: takeoverAt }),
      },
    });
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
      await enqueueBatch(
        recording,
        points.slice(index, index + MAX_POINTS_PER_BATCH)
      );
    }
    await saveRecording({ ...recording, pendingPoints: [] });
  }

  function selectNewFixes(
    shift: Shift,
    fixes: LocationPoint[]
  ): LocationPoint[] {
    const { lastFix, takeoverAt } = getRecording(shift);
    const lastFixAt = lastFix?.recorded_at ?? '';
    const now = services.clock.getNow();
    const ownFixes = filterTakeoverPoints(shift, fixes, takeoverAt);
    return sortPoints(filterShiftPoints(shift, ownFixes)).filter(
      (fix) => fix.recorded_at > lastFixAt && !isFuturePoint(fix, now)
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
    const isObsolete = shift
      ? !isRecordingCurrent(shift, recording)
      : syncedDate !== null;
    if (shift && isShiftOpen(shift) && !isObsolete) {
      if (isBatchDue(recording, services.clock.getNow())) {
        await enqueuePoints(recording);
      }
      return;
    }
    await enqueuePoints(sampleLastFix(recording));
    if (isObsolete) await removeRecording(recording.shiftId);
  }

  async function takeOverRecording(shift: Shift): Promise<void> {
    const previousRecording = store.getState()[shift.id];
    if (isRecordingCurrent(shift, previousRecording)) return;
    if (previousRecording) await flushRecording(previousRecording);

    const takeoverAt = services.clock.getNow().toISOString();
    // The server drops the points that the other phone's clock dated after `takeoverAt`.
    const hasLaterPoints = (shift.odometer?.last_point_at ?? '') >= takeoverAt;
    const recording = createRecording(
      hasLaterPoints ? { ...shift, odometer: undefined } : shift,
      takeoverAt
    );
    // The empty batch stops the other phone, so it is stored before this one starts.
    await enqueueBatch(recording, []);
    await saveRecording(recording);
  }

  return {
    store,
    recordFixes,
    takeOverRecording,
    startRecording: (shift) => saveRecording(createRecording(shift)),
    finishRecording: (shift) =>
      enqueuePoints(sampleLastFix(getRecording(shift))),
    async flushRecordings() {
      for (const recording of Object.values(store.getState())) {
        await flushRecording(recording);
      }
    },
  };
}
