import { type ReactElement, useState } from 'react';

import { RescheduleStopSheet } from '@/components/bookings/RescheduleStopSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Booking } from '@/domain/bookings/types';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

import { AssignSheet } from './AssignSheet';
import { PublishDialog } from './PublishDialog';

interface OfficeStopActionsProps {
  /** One or more unfinished stops. */
  stops: readonly Stop[];
  /** The booking of a single stop, which can then be rescheduled. */
  booking?: Booking;
  onViewStop?: () => void;
  onSaved?: () => void;
}

/** A screen footer that assigns, publishes and reschedules `stops`. */
export function OfficeStopActions({
  stops,
  booking,
  onViewStop,
  onSaved,
}: OfficeStopActionsProps): ReactElement {
  const [activeAction, setActiveAction] = useState<
    'assign' | 'publish' | 'reschedule' | null
  >(null);
  const [firstStop] = stops;
  const assignedStops = stops.filter((stop) => stop.status !== 'open');
  if (activeAction === 'publish' && assignedStops.length === 0) {
    setActiveAction(null);
  }

  const verb = assignedStops.length > 0 ? 'reassign' : 'assign';
  const sheetProps = { onSaved, onClose: () => setActiveAction(null) };

  return (
    <>
      <ButtonRow>
        {onViewStop && (
          <Button
            label={t('dispatch.actions.viewStop')}
            variant="secondary"
            onPress={onViewStop}
          />
        )}
        <Button
          label={
            stops.length === 1 && !onViewStop
              ? t(`dispatch.actions.${verb}Stop`)
              : t(`dispatch.actions.${verb}Count`, { count: stops.length })
          }
          onPress={() => setActiveAction('assign')}
        />
      </ButtonRow>
      {(assignedStops.length > 0 || booking) && (
        <ButtonRow>
          {assignedStops.length > 0 && (
            <Button
              label={t('dispatch.actions.publish')}
              variant="secondary"
              size="compact"
              onPress={() => setActiveAction('publish')}
            />
          )}
          {booking && (
            <Button
              label={t('dispatch.actions.reschedule')}
              variant="secondary"
              size="compact"
              onPress={() => setActiveAction('reschedule')}
            />
          )}
        </ButtonRow>
      )}
      {activeAction === 'assign' && (
        <AssignSheet
          stops={stops}
          {...sheetProps}
        />
      )}
      {activeAction === 'publish' && (
        <PublishDialog
          stops={assignedStops}
          {...sheetProps}
        />
      )}
      {activeAction === 'reschedule' && firstStop && booking && (
        <RescheduleStopSheet
          stop={firstStop}
          booking={booking}
          {...sheetProps}
        />
      )}
    </>
  );
}
