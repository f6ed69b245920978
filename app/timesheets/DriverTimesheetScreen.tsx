import { type ReactElement, useState } from 'react';

import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ShiftRow } from '@/components/clock/ShiftRow';
import { TotalsFigures } from '@/components/clock/TotalsFigures';
import { DayBars } from '@/components/timesheets/DayBars';
import { EmptyWeekState } from '@/components/timesheets/EmptyWeekState';
import { WeekSelector } from '@/components/timesheets/WeekSelector';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { buildTimesheet } from '@/domain/shifts/timesheets';
import { getWeekStart } from '@/domain/time/calendarDates';
import { useData } from '@/hooks/useData';
import { useShiftWeek } from '@/hooks/useShiftWeek';
import { t } from '@/translation';

const BAR_HEIGHT = 96;

export function DriverTimesheetScreen({
  route: { params },
}: StackScreenProps<'DriverTimesheet'>): ReactElement {
  const user = useData((state) => state.users[params.userId]);
  const today = useData((state) => state.today);
  const [weekStart, setWeekStart] = useState(
    getWeekStart(params.weekStart ?? today)
  );
  const { summaries, ...loadState } = useShiftWeek(weekStart);
  const timesheet =
    user && loadState.status === 'ready'
      ? buildTimesheet(user, summaries, weekStart)
      : null;

  return (
    <StackScreen
      title={user?.full_name ?? t('timesheets.title')}
      toolbar={
        <WeekSelector
          weekStart={weekStart}
          onChange={setWeekStart}
        />
      }
    >
      {timesheet && timesheet.summaries.length > 0 ? (
        <>
          <Card variant="emphasis">
            <TotalsFigures
              totals={timesheet}
              period="total"
            />
          </Card>
          <Card>
            <DayBars
              days={timesheet.days}
              height={BAR_HEIGHT}
            />
          </Card>
          <View>
            <SectionHeader title={t('timesheets.shifts')} />
            {timesheet.summaries.map((summary) => (
              <ShiftRow
                key={summary.shift.id}
                summary={summary}
              />
            ))}
          </View>
        </>
      ) : (
        <EmptyWeekState {...loadState} />
      )}
    </StackScreen>
  );
}
