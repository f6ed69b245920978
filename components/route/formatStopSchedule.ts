import type { Stop } from '@/domain/stops/types';
import { formatWindow } from '@/domain/time/formatTimes';
import type { CalendarDate } from '@/domain/time/types';
import { formatDayLabel } from '@/translation/formatDayLabel';

/** Returns "1:00–3:00 PM" for a stop on `today`, and otherwise "Tomorrow, 1–3 PM". */
export function formatStopSchedule(
  { date, window_start, window_end }: Stop,
  today: CalendarDate
): string {
  return date === today
    ? formatWindow(window_start, window_end)
    : `${formatDayLabel(date, today)}, ${formatWindow(window_start, window_end, 'compact')}`;
}
