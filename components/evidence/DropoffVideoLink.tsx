import type { ReactElement } from 'react';

import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { Banner } from '@/components/ui/Banner';
import { findPrecedingDropoff } from '@/domain/stops/findPrecedingDropoff';
import type { Stop } from '@/domain/stops/types';
import { useRentalEvidence } from '@/hooks/useRentalEvidence';
import { t } from '@/translation';

import { InspectionCard } from './InspectionCard';

interface DropoffVideoLinkProps {
  pickup: Stop;
}

/** Opens the video of the same cart's drop-off. Renders nothing before that drop-off is done. */
export function DropoffVideoLink({
  pickup,
}: DropoffVideoLinkProps): ReactElement | null {
  const { stops, inspections, status } = useRentalEvidence(pickup.booking_id);
  const dropoff = findPrecedingDropoff(stops, pickup);
  // A Check In that arrived after the office closed its stop is not linked from it.
  const inspection =
    inspections.find(({ id }) => id === dropoff?.inspection_id) ??
    inspections.find(({ stop_id }) => stop_id === dropoff?.id);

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
