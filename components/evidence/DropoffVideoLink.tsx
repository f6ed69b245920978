import type { ReactElement } from 'react';

import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { listCartEvidence } from '@/domain/rentals/listCartEvidence';
import { useRentalEvidence } from '@/hooks/useRentalEvidence';
import { useStopDetail } from '@/hooks/useStopDetail';

import { InspectionCard } from './InspectionCard';

interface DropoffVideoLinkProps {
  /** A pickup. */
  stopId: string;
}

/** Opens the video of the same cart's drop-off. Renders nothing before that drop-off is done. */
export function DropoffVideoLink({
  stopId,
}: DropoffVideoLinkProps): ReactElement | null {
  const { t } = useTranslation();
  const { stop } = useStopDetail(stopId);
  const { stops, inspections, status } = useRentalEvidence(stop?.booking_id);
  const dropoff = listCartEvidence(stops).find(
    ({ pickup }) => pickup?.id === stopId
  )?.dropoff;
  const inspection = inspections.find(
    ({ id }) => id === dropoff?.inspection_id
  );

  if (inspection) {
    return (
      <InspectionCard
        inspection={inspection}
        title={t('evidence.dropoffLink.title')}
      />
    );
  }
  if (dropoff?.close_reason) {
    return (
      <Banner
        tone="muted"
        icon={IconVideoOff}
        title={t('evidence.dropoffLink.noVideo')}
        message={dropoff.close_reason}
      />
    );
  }
  if (status === 'ready' || status === 'loading') return null;
  return (
    <Banner
      tone="muted"
      icon={IconCloudOff}
      message={t('evidence.dropoffLink.offline')}
    />
  );
}
