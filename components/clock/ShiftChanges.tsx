import type { ReactElement } from 'react';

import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconPencil from '@tabler/icons-react-native/IconPencil';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { hasServerTimes } from '@/domain/shifts/shiftTimes';
import type { Shift } from '@/domain/shifts/types';
import { getCompanyDate } from '@/domain/time/companyTime';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { formatShiftRange } from './formatShiftText';

interface ShiftChangesProps {
  shift: Shift;
}

/** Lists the phone's times and each correction, when the paid times are not the phone's. */
export function ShiftChanges({
  shift,
}: ShiftChangesProps): ReactElement | null {
  const timeZone = useData((state) => state.company.timezone);
  const { clock_in, clock_out, corrections = [] } = shift;
  if (!hasServerTimes(shift)) return null;

  return (
    <Card>
      <DetailRow
        icon={IconDeviceMobile}
        label={t('clock.detail.phoneTimes')}
        value={formatShiftRange(
          { start: clock_in, end: clock_out },
          timeZone,
          t('clock.detail.noClockOut')
        )}
      />
      {corrections.map((correction, index) => (
        <DetailRow
          key={index}
          icon={IconPencil}
          label={t('clock.detail.correctedBy', {
            name: correction.corrected_by_name,
            date: formatCalendarDate(
              getCompanyDate(correction.corrected_at, timeZone),
              'short'
            ),
          })}
          value={`${formatShiftRange({ start: correction.clock_in, end: correction.clock_out }, timeZone)}\n“${correction.reason}”`}
        />
      ))}
    </Card>
  );
}
