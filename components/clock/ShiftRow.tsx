import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { formatDuration, formatMiles } from '@/domain/shifts/formatShifts';
import { type ShiftSummary, getShiftNotes } from '@/domain/shifts/shiftSummary';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';

import { ShiftNoteBadges } from './ShiftNoteBadges';
import { formatShiftRange } from './formatShiftText';

interface ShiftRowProps {
  summary: ShiftSummary;
}

export function ShiftRow({ summary }: ShiftRowProps): ReactElement {
  const navigation = useNavigation();
  const timeZone = useData((state) => state.company.timezone);
  const notes = getShiftNotes(summary);

  return (
    <ListRow
      hasDivider
      title={formatCalendarDate(summary.date, 'long')}
      subtitle={formatShiftRange(summary, timeZone)}
      value={formatDuration(summary.minutes)}
      valueCaption={
        summary.miles === null ? undefined : formatMiles(summary.miles)
      }
      onPress={() =>
        navigation.navigate('ShiftDetail', { shiftId: summary.shift.id })
      }
    >
      {notes.length > 0 && <ShiftNoteBadges notes={notes} />}
    </ListRow>
  );
}
