import { type ReactElement, useState } from 'react';

import { DayPicker } from '@/components/dispatch/DayPicker';
import { DayStepper } from '@/components/dispatch/DayStepper';
import { DispatchOverview } from '@/components/dispatch/DispatchOverview';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatDateFromToday } from '@/domain/time/formatDateFromToday';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { useDispatchDay } from '@/hooks/useDispatchDay';
import { useIsConnected } from '@/hooks/useIsConnected';
import { t } from '@/translation';

export function DispatchScreen(): ReactElement {
  const today = useData((data) => data.today);
  const isConnected = useIsConnected();
  // Null follows `today` across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  if (chosenDate === today) setChosenDate(null);
  const { day, loadState } = useDispatchDay(chosenDate ?? today);
  const isReady = loadState.status === 'ready';
  const isStale = isReady && !isConnected;

  function getSubtitle(): string {
    const date = formatDateFromToday(day.date, today);
    if (!isReady || day.stops.length === 0) return date;
    return t('dispatch.progress', {
      date,
      doneCount: day.stops.filter((stop) => stop.status === 'done').length,
      stopCount: day.stops.length,
    });
  }

  return (
    <TabScreen
      title={t('dispatch.title')}
      subtitle={getSubtitle()}
      actions={
        <DayPicker
          date={day.date}
          onChange={setChosenDate}
        />
      }
      layout={isReady ? 'fill' : 'scroll'}
      toolbar={
        (isStale || !day.isToday) && (
          <>
            {!day.isToday && (
              <DayStepper
                date={day.date}
                onChange={setChosenDate}
              />
            )}
            {isStale && <StaleDataBanner />}
          </>
        )
      }
    >
      <LoadGuard {...loadState}>
        <DispatchOverview
          key={day.date}
          day={day}
        />
      </LoadGuard>
    </TabScreen>
  );
}
