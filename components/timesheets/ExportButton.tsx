import { type ReactElement, useState } from 'react';

import IconShare2 from '@tabler/icons-react-native/IconShare2';

import { Button } from '@/components/ui/Button';
import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import type { Timesheet } from '@/domain/shifts/timesheets';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

import { buildTimesheetCsv } from './buildTimesheetCsv';

interface ExportButtonProps {
  timesheets: Timesheet[];
  weekStart: CalendarDate;
}

export function ExportButton({
  timesheets,
  weekStart,
}: ExportButtonProps): ReactElement {
  const { fileSharing } = useSession().services;
  const timeZone = useData((state) => state.company.timezone);
  const [isSharing, setIsSharing] = useState(false);

  async function shareTimesheets(): Promise<void> {
    setIsSharing(true);
    try {
      await fileSharing.shareCsv(
        `timesheet-${weekStart}.csv`,
        buildTimesheetCsv(timesheets, timeZone)
      );
    } catch (error) {
      logError(error);
      presentToast({ title: t('timesheets.exportFailed'), tone: 'danger' });
    }
    setIsSharing(false);
  }

  return (
    <Button
      label={t('timesheets.export')}
      icon={IconShare2}
      loading={isSharing}
      onPress={() => void shareTimesheets()}
    />
  );
}
