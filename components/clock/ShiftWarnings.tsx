import type { ReactElement } from 'react';

import IconAlarm from '@tabler/icons-react-native/IconAlarm';

import { Banner } from '@/components/ui/Banner';
import {
  MAX_RECORDING_MS,
  SHIFT_REMINDER_MS,
  getShiftDurationMs,
} from '@/domain/shifts/shiftTimes';
import { useNow } from '@/hooks/useNow';
import { useOpenShift } from '@/hooks/useOpenShift';
import { t } from '@/translation';

import { LocationWarning } from './LocationWarning';

/** The open shift's warnings: a possibly forgotten clock-out, and location problems. */
export function ShiftWarnings(): ReactElement | null {
  const shift = useOpenShift();
  const now = useNow();
  if (!shift) return null;

  const durationMs = getShiftDurationMs(shift, now);
  const textKey =
    durationMs < MAX_RECORDING_MS ? 'clock.reminder' : 'clock.recordingLimit';
  return (
    <>
      {durationMs >= SHIFT_REMINDER_MS && (
        <Banner
          tone="warning"
          icon={IconAlarm}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.body`)}
        />
      )}
      <LocationWarning />
    </>
  );
}
