import { type ReactElement, useState } from 'react';

import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CartInspectionForm } from '@/components/inspections/CartInspectionForm';
import { UnavailableInspection } from '@/components/inspections/UnavailableInspection';
import { StackScreen } from '@/components/ui/StackScreen';
import {
  type InspectionSubject,
  getStopSubject,
} from '@/domain/inspections/drafts';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { useStopDetail } from '@/hooks/useStopDetail';
import { t } from '@/translation';

/** Check In at a drop-off, and Check Out at a pickup. */
export function CartInspectionScreen({
  route,
}: StackScreenProps<'CartInspection'>): ReactElement {
  const { stopId } = route.params;
  const { stop, booking, ...loadState } = useStopDetail(stopId);
  const draft = useInspectionDrafts().drafts.find(
    ({ stop_id }) => stop_id === stopId
  );

  // Once open, the form stays open, whatever happens to the stop or the draft.
  const [openedSubject, setOpenedSubject] = useState<InspectionSubject>();
  const isFormOpen = openedSubject?.stop_id === stopId;
  const availableSubject =
    stop && isStopUnfinished(stop) ? getStopSubject(stop) : draft;
  if (!isFormOpen && availableSubject) setOpenedSubject(availableSubject);

  if (isFormOpen) {
    return (
      <CartInspectionForm
        key={stopId}
        subject={stop ? getStopSubject(stop) : openedSubject}
        stop={stop}
        booking={booking}
      />
    );
  }

  const reason =
    stop?.status === 'done' || stop?.status === 'canceled'
      ? stop.status
      : 'missing';
  return (
    <StackScreen
      title={
        stop
          ? t(`inspections.title.${getStopSubject(stop).kind}`)
          : t('inspections.unavailable.screenTitle')
      }
    >
      <UnavailableInspection
        loadState={loadState}
        icon={reason === 'done' ? IconCircleCheck : IconMapPinOff}
        title={t(`inspections.unavailable.${reason}`)}
        message={t('inspections.unavailable.message')}
      />
    </StackScreen>
  );
}
