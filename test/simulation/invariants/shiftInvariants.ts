import assert from 'node:assert/strict';

import { getBatchPoints } from '@/domain/shifts/getBatchPoints';
import { calculateOdometer } from '@/domain/shifts/mileage';
import { isShiftOpen } from '@/domain/shifts/shiftTimes';

import { DRIVER_IDS } from '../buildInitialDocuments';

function countOpenShifts(database, userId) {
  return database
    .listDocuments('shifts')
    .filter((shift) => shift.user_id === userId)
    .filter((shift) => shift.open || isShiftOpen(shift)).length;
}

function listBatches(database, shift) {
  return database
    .listDocuments('points')
    .filter(({ shift_id }) => shift_id === shift.id);
}

export function assertAtMostOneOpenShift({ database }) {
  for (const userId of DRIVER_IDS) {
    const openCount = countOpenShifts(database, userId);
    assert.ok(openCount <= 1, `${userId} has ${openCount} open shifts`);
  }
}

export function assertOneRecordingPhonePerShift({ database, phones }) {
  for (const userId of DRIVER_IDS) {
    const openCount = countOpenShifts(database, userId);
    const recordingCount = phones.filter(
      (phone) => phone.userId === userId && phone.services.location.isRunning
    ).length;
    assert.ok(
      recordingCount <= openCount,
      `${userId} has ${recordingCount} phones reading location and ${openCount} open shifts`
    );
  }
}

export function assertPointsWithinClockedTimes({ database }) {
  for (const shift of database.listDocuments('shifts')) {
    const { id, clock_in, clock_out } = shift;
    const points = listBatches(database, shift).flatMap(
      (batch) => batch.points
    );
    for (const { recorded_at } of points) {
      assert.ok(
        recorded_at >= clock_in && recorded_at <= (clock_out ?? recorded_at),
        `point at ${recorded_at} is outside shift ${id}, ${clock_in} to ${clock_out}`
      );
    }
  }
}

export function assertOdometersMatchPoints({ database }) {
  for (const shift of database.listDocuments('shifts')) {
    const points = getBatchPoints(shift, listBatches(database, shift));
    assert.deepEqual(shift.odometer, calculateOdometer(points));
  }
}
