import { getCompanyDate } from '@/domain/time/companyTime';
import { getCalendarYear } from '@/domain/time/formatDateFromToday';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { formatInstantTime } from '@/domain/time/formatTimes';
import type { Instant } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

interface EventFormatters {
  /** Returns "Jul 3, 2:14 PM", with the year when it is not the current one. */
  formatInstant: (instant: Instant) => string;
  /** Like `formatInstant`, without the time. */
  formatDate: (instant: Instant) => string;
  /** A driver cannot read other users, and gets a description of `role` instead. */
  formatUser: (userId: string | null, role: 'driver' | 'office') => string;
}

/** Keeps "Jul 3" or "2:14 PM" on one line in a narrow column. */
function joinWithNoBreakSpace(text: string): string {
  return text.replace(' ', '\u00a0');
}

export function useEventFormatters(): EventFormatters {
  const { user, users, today, timeZone } = useData((state) => ({
    user: state.user,
    users: state.users,
    today: state.today,
    timeZone: state.company.timezone,
  }));

  function formatDate(instant: Instant): string {
    const date = getCompanyDate(instant, timeZone);
    return joinWithNoBreakSpace(
      formatCalendarDate(
        date,
        getCalendarYear(date) === getCalendarYear(today) ? 'short' : 'withYear'
      )
    );
  }

  return {
    formatDate,
    formatInstant: (instant) =>
      `${formatDate(instant)}, ${joinWithNoBreakSpace(formatInstantTime(instant, timeZone))}`,
    formatUser(userId, role) {
      if (userId === user.id) return user.full_name;
      return (
        (userId && users[userId]?.full_name) ||
        t(`evidence.unknownUser.${role}`)
      );
    },
  };
}
