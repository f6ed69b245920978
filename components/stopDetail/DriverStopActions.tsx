import { type ReactElement, useState } from 'react';

import { StartInspectionButton } from '@/components/route/StartInspectionButton';
import { useStopOwnership } from '@/components/route/useStopOwnership';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { presentToast } from '@/components/ui/presentToast';
import { reportStorageError } from '@/components/ui/reportStorageError';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { useRecordStopEvent } from '@/hooks/useRecordStopEvent';
import { t } from '@/translation';

import { BlockedStopSheet } from './BlockedStopSheet';
import { ReleaseStopButton } from './ReleaseStopButton';

interface DriverStopActionsProps {
  /** An open stop, or an unfinished stop of the signed-in driver. */
  stop: Stop;
}

export function DriverStopActions({
  stop,
}: DriverStopActionsProps): ReactElement {
  const isSynced = useData((data) => stop.id in data.stops);
  const isDue = useData((data) => stop.date <= data.today);
  const { pendingStopIds, takeStop, giveBackStop } = useStopOwnership();
  const recordStopEvent = useRecordStopEvent(stop.id);
  const [isReporting, setIsReporting] = useState(false);
  const isPending = pendingStopIds.includes(stop.id);

  function undoArrival(): void {
    recordStopEvent({ kind: 'arrival_undone', reason: null, note: '' }).then(
      () => presentToast({ title: t('stopDetail.arrivalUndone') }),
      reportStorageError
    );
  }

  if (stop.status === 'open') {
    return (
      <Button
        label={t('stopDetail.takeStop')}
        loading={isPending}
        onPress={() => takeStop(stop.id)}
      />
    );
  }
  return (
    <>
      {isSynced && <StartInspectionButton stop={stop} />}
      <ButtonRow>
        {stop.status === 'arrived' ? (
          <Button
            label={t('stopDetail.notHereYet')}
            variant="secondary"
            size="compact"
            onPress={undoArrival}
          />
        ) : (
          <ReleaseStopButton
            loading={isPending}
            onConfirm={() => giveBackStop(stop.id)}
          />
        )}
        {isDue && (
          <Button
            label={t('route.blocked')}
            variant="secondary"
            size="compact"
            onPress={() => setIsReporting(true)}
          />
        )}
      </ButtonRow>
      {isReporting && (
        <BlockedStopSheet
          stopId={stop.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
