import { isSameMinute } from 'date-fns/isSameMinute';
import type { StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo/types';
import {
  getRecentPosition,
  isRecordingCurrent,
} from '@/domain/shifts/recording';
import {
  MAX_RECORDING_MS,
  findOpenShift,
  getShiftDurationMs,
} from '@/domain/shifts/shiftTimes';
import type { LocationPoint, Shift } from '@/domain/shifts/types';
import type { SessionCore } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

import {
  type LocationState,
  createLocationController,
} from './createLocationController';
import { createReminderScheduler } from './createReminderScheduler';
import { type Recordings, openShiftRecorder } from './openShiftRecorder';

/** Clocks the user in and out, and records their location in between. */
export interface ShiftTracker {
  recordings: StoreApi<Recordings>;
  locationState: StoreApi<LocationState>;
  /** Does nothing while a shift is open. Rejects on a storage error. */
  clockIn(): Promise<void>;
  /** Does nothing without an open shift. Rejects on a storage error. */
  clockOut(): Promise<void>;
  /** Shows the system prompts, and starts recording when they allow it. */
  requestPermission(): Promise<void>;
  /** Retries a failed start, or takes over from another phone. Rejects on a storage error. */
  recordOnThisPhone(): Promise<void>;
  handleFixes(fixes: LocationPoint[]): Promise<void>;
  /** Returns the open shift's last fix when it is recent. Calls no location API. */
  getRecentPosition(): Coordinates | null;
  /** Stops location updates at sign-out. It is called after `close`. */
  stopRecording(): Promise<void>;
  close(): void;
}

export async function openShiftTracker(
  core: SessionCore
): Promise<ShiftTracker> {
  const { userId, services, data, outbox } = core;
  const { clock } = services;
  const recorder = await openShiftRecorder(core);
  const locationController = createLocationController(services, shouldRecord);
  const syncReminder = createReminderScheduler(services);
  const runExclusive = createMutex();
  let isClosed = false;

  function getOpenShift(): Shift | null {
    return findOpenShift(data.getState().shifts, userId);
  }

  /** Returns the open shift when this phone is the one that records it. */
  function getTrackedShift(): Shift | null {
    const shift = getOpenShift();
    if (!shift || isClosed || data.getState().user.role !== 'driver') {
      return null;
    }
    return isRecordingCurrent(shift, recorder.store.getState()[shift.id])
      ? shift
      : null;
  }

  function shouldRecord(): boolean {
    const shift = getTrackedShift();
    return (
      shift !== null &&
      getShiftDurationMs(shift, clock.getNow()) < MAX_RECORDING_MS
    );
  }

  function syncWithShift(): void {
    void locationController.syncUpdates();
    void syncReminder(getTrackedShift());
    runExclusive(async () => {
      if (!isClosed) await recorder.flushRecordings();
    }).catch(logError);
  }

  async function writeClockIn(): Promise<void> {
    if (getOpenShift()) return;
    const shift: Shift = {
      id: services.createId(),
      company_id: core.companyId,
      user_id: userId,
      clock_in: clock.getNow().toISOString(),
      clock_out: null,
    };
    await recorder.startRecording(shift);
    await outbox.enqueueRecord({ kind: 'clock_in', shift });
  }

  async function writeClockOut(): Promise<void> {
    const shift = getOpenShift();
    if (!shift) return;
    const now = clock.getNow().toISOString();
    await recorder.finishRecording(shift);
    await outbox.enqueueRecord({
      kind: 'clock_out',
      shift_id: shift.id,
      // The phone's clock can be set back during a shift.
      clock_out: now < shift.clock_in ? shift.clock_in : now,
    });
  }

  async function takeOverShift(): Promise<void> {
    const shift = getOpenShift();
    if (shift) await recorder.takeOverRecording(shift);
  }

  async function handleFixes(fixes: LocationPoint[]): Promise<void> {
    if (!shouldRecord()) {
      // The callback proves that the task is still registered.
      locationController.resetUpdateState();
      return locationController.syncUpdates();
    }
    if (fixes.length === 0) return locationController.syncUpdates();
    return runExclusive(async () => {
      const shift = getTrackedShift();
      const { problem } = locationController.store.getState();
      // A restart can fail while the earlier registration still delivers fixes.
      if (shift && (problem === null || problem === 'failed')) {
        await recorder.recordFixes(shift, fixes);
      }
    });
  }

  const subscriptions = [
    data.subscribe(({ shifts }, previousState) => {
      if (shifts === previousState.shifts) return;
      const shift = findOpenShift(shifts, userId);
      const previousShift = findOpenShift(previousState.shifts, userId);
      if (
        shift?.id !== previousShift?.id ||
        shift?.takeovers?.length !== previousShift?.takeovers?.length
      ) {
        syncWithShift();
      }
    }),
    // Detects a revoked permission, the recording limit and an overdue batch.
    core.time.subscribe(({ now }, previousState) => {
      if (!isSameMinute(now, previousState.now)) syncWithShift();
    }),
    services.deviceStatus.subscribe(({ isForeground }, previousStatus) => {
      if (isForeground && !previousStatus.isForeground) {
        locationController.resetUpdateState();
        syncWithShift();
      }
    }),
  ];
  syncWithShift();

  return {
    recordings: recorder.store,
    locationState: locationController.store,
    handleFixes,
    recordOnThisPhone: () => runExclusive(takeOverShift).finally(syncWithShift),
    async clockIn() {
      await runExclusive(writeClockIn);
      await locationController.syncUpdates();
    },
    clockOut: () => runExclusive(writeClockOut),
    async requestPermission() {
      await services.location.requestPermission();
      await locationController.syncUpdates();
    },
    getRecentPosition() {
      const shift = getTrackedShift();
      const recording = shift && recorder.store.getState()[shift.id];
      return recording ? getRecentPosition(recording, clock.getNow()) : null;
    },
    async stopRecording() {
      await Promise.all([locationController.syncUpdates(), syncReminder(null)]);
    },
    close() {
      isClosed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
