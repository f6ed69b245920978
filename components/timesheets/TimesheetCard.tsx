import type { ReactElement } from 'react';

import { ShiftNoteBadges } from '@/components/clock/ShiftNoteBadges';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatDuration, formatMiles } from '@/domain/shifts/formatShifts';
import type { Timesheet } from '@/domain/shifts/timesheets';
import { t } from '@/translation';

import { DayBars } from './DayBars';

const BAR_HEIGHT = 44;

interface TimesheetCardProps {
  timesheet: Timesheet;
  onPress: () => void;
}

export function TimesheetCard({
  timesheet,
  onPress,
}: TimesheetCardProps): ReactElement {
  const { user, summaries, minutes, miles, days, notes } = timesheet;
  const hasShifts = summaries.length > 0;

  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar name={user.full_name} />}
        title={user.full_name}
        subtitle={t('timesheets.shiftCount', { count: summaries.length })}
        value={hasShifts ? formatDuration(minutes) : undefined}
        valueCaption={miles === null ? undefined : formatMiles(miles)}
      />
      {hasShifts && (
        <DayBars
          days={days}
          height={BAR_HEIGHT}
        />
      )}
      {notes.length > 0 && <ShiftNoteBadges notes={notes} />}
    </Card>
  );
}
