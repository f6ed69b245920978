import {
  NOW,
  buildInspection,
  buildPointBatch,
  buildShift,
  buildStopEvent,
  buildVideo,
} from './index';

export const INSPECTION_RECORD = {
  kind: 'inspection',
  inspection: buildInspection(),
  video: buildVideo(),
};
export const ARRIVAL_RECORD = { kind: 'stop_event', event: buildStopEvent() };
export const CLOCK_IN_RECORD = { kind: 'clock_in', shift: buildShift() };
export const POINTS_RECORD = { kind: 'points', batch: buildPointBatch() };
export const CLOCK_OUT_RECORD = {
  kind: 'clock_out',
  shift_id: 'shift-1',
  clock_out: NOW,
};

export function buildSettingsRecord(isEnabled) {
  return {
    kind: 'user_settings',
    user_id: 'driver-1',
    fields: { notifications_enabled: isEnabled },
  };
}
