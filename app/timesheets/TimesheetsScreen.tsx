import { type ReactElement, useState } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { EmptyWeekState } from '@/components/timesheets/EmptyWeekState';
import { ExportButton } from '@/components/timesheets/ExportButton';
import { TimesheetCard } from '@/components/timesheets/TimesheetCard';
import { WeekSelector } from '@/components/timesheets/WeekSelector';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { formatTotals } from '@/domain/shifts/formatShifts';
import { sumTotals } from '@/domain/shifts/shiftSummary';
import { buildTimesheets } from '@/domain/shifts/timesheets';
import { getWeekStart } from '@/domain/time/calendarDates';
import { useData } from '@/hooks/useData';
import { useIsDataStale } from '@/hooks/useIsDataStale';
import { useShiftWeek } from '@/hooks/useShiftWeek';
import { t } from '@/translation';

export function TimesheetsScreen({
  navigation,
}: StackScreenProps<'Timesheets'>): ReactElement {
  const users = useData((state) => state.users);
  const today = useData((state) => state.today);
  const isStale = useIsDataStale();
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const { summaries, ...loadState } = useShiftWeek(weekStart);

  // Until the server answers, the phone has only the open shifts, whose totals would mislead.
  const hasShifts = loadState.status === 'ready' && summaries.length > 0;
  const timesheets = hasShifts
    ? buildTimesheets(Object.values(users), summaries, weekStart)
    : [];

  return (
    <StackScreen
      title={t('timesheets.title')}
      layout="fill"
      toolbar={
        <>
          <WeekSelector
            weekStart={weekStart}
            onChange={setWeekStart}
          />
          {hasShifts && isStale && <StaleDataBanner />}
        </>
      }
      footer={
        hasShifts ? (
          <ExportButton
            timesheets={timesheets}
            weekStart={weekStart}
          />
        ) : undefined
      }
    >
      <ItemList
        data={timesheets}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <TimesheetCard
            timesheet={item}
            onPress={() =>
              navigation.navigate('DriverTimesheet', {
                userId: item.user.id,
                weekStart,
              })
            }
          />
        )}
        ListHeaderComponent={
          hasShifts ? (
            <SectionHeader
              title={t('timesheets.drivers')}
              caption={formatTotals(sumTotals(timesheets))}
            />
          ) : null
        }
        ListEmptyComponent={<EmptyWeekState {...loadState} />}
      />
    </StackScreen>
  );
}
