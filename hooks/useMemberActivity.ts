import { formatShiftTime } from '@/domain/shifts/formatShifts';
import { findOpenShift, getShiftStart } from '@/domain/shifts/shiftTimes';

import { useData } from './useData';

export interface MemberActivity {
  openShift: { id: string; startTimeText: string } | null;
  pendingVideoCount: number;
}

/** Returns the open shift and unsent videos that the server has recorded for `userId`. */
export function useMemberActivity(userId: string): MemberActivity {
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.company.timezone);
  const shift = useData((state) => findOpenShift(state.shifts, userId));
  const videos = useData((state) => state.videos);

  return {
    openShift: shift && {
      id: shift.id,
      startTimeText: formatShiftTime(getShiftStart(shift), today, timeZone),
    },
    pendingVideoCount: Object.values(videos).filter(
      (video) => video.user_id === userId && video.state === 'queued'
    ).length,
  };
}
