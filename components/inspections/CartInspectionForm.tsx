import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';

import { WaiverBadge } from '@/components/stops/WaiverBadge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/contexts/sessionContext';
import type { Booking } from '@/domain/bookings/types';
import type { InspectionSubject } from '@/domain/inspections/drafts';
import { getStopNotice } from '@/domain/inspections/getStopNotice';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CartSection } from './CartSection';
import { InspectionForm } from './InspectionForm';
import { useDraftEditor } from './useDraftEditor';

interface CartInspectionFormProps {
  subject: InspectionSubject;
  /** Undefined, like `booking`, when the stop has left the synced range. */
  stop: Stop | undefined;
  booking: Booking | undefined;
}

export function CartInspectionForm({
  subject,
  stop,
  booking,
}: CartInspectionFormProps): ReactElement {
  const { userId } = useSession();
  const editor = useDraftEditor(subject);
  const carts = useData((state) => state.carts);
  const stops = useData((state) => state.stops);
  const cart = carts[editor.draft.cart_id ?? ''];
  const plannedCart = carts[subject.cart_id ?? ''];
  const notice =
    stop &&
    getStopNotice({ userId, stop, booking, stops: Object.values(stops) });

  const summary = booking && (
    <>
      <ListRow
        icon={IconMapPin}
        title={booking.address}
        subtitle={`${booking.guest_name} · ${booking.town}`}
      >
        {subject.kind === 'checkin' && !booking.waiver_signed && (
          <BadgeRow>
            <WaiverBadge isSigned={false} />
          </BadgeRow>
        )}
      </ListRow>
      <Divider />
    </>
  );

  return (
    <InspectionForm
      editor={editor}
      summary={summary}
    >
      {notice && !editor.isSubmitting && (
        <Banner
          tone="warning"
          icon={IconAlertTriangle}
          title={t(`inspections.notices.${notice}.title`)}
          message={t(`inspections.notices.${notice}.message`)}
        />
      )}
      {cart && plannedCart && (
        <CartSection
          editor={editor}
          cart={cart}
          plannedCart={plannedCart}
          guestName={booking?.guest_name}
        />
      )}
    </InspectionForm>
  );
}
