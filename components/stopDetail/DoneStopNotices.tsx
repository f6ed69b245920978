import type { ReactElement } from 'react';

import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import { InspectionCard } from '@/components/evidence/InspectionCard';
import { Banner } from '@/components/ui/Banner';
import { listExtraInspections } from '@/domain/rentals/listCartEvidence';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { useRentalEvidence } from '@/hooks/useRentalEvidence';
import { t } from '@/translation';

interface DoneStopNoticesProps {
  stop: Stop;
}

/** Shows how a done stop differs from its plan, and any extra inspection of it. */
export function DoneStopNotices({ stop }: DoneStopNoticesProps): ReactElement {
  const { inspections } = useRentalEvidence(stop.booking_id);
  const extraInspections = listExtraInspections([stop], inspections);
  const inspection = inspections.find(({ id }) => id === stop.inspection_id);
  const cart = useData((data) => data.carts[inspection?.cart_id ?? '']);

  return (
    <>
      {stop.close_reason !== null && (
        <Banner
          icon={IconCircleCheck}
          title={t(
            `stopDetail.notice.${extraInspections.length > 0 ? 'closed' : 'closedWithoutVideo'}`
          )}
          message={stop.close_reason}
        />
      )}
      {cart && cart.id !== stop.cart_id && (
        <Banner
          tone="warning"
          icon={IconArrowsExchange}
          title={t(`stopDetail.notice.otherCart.${stop.type}`, {
            number: cart.number,
          })}
        />
      )}
      {extraInspections.map((extraInspection) => (
        <InspectionCard
          key={extraInspection.id}
          inspection={extraInspection}
        />
      ))}
    </>
  );
}
