import type { ReactElement } from 'react';

import IconArrowDownRight from '@tabler/icons-react-native/IconArrowDownRight';
import IconArrowUpLeft from '@tabler/icons-react-native/IconArrowUpLeft';
import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';
import IconHash from '@tabler/icons-react-native/IconHash';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconNotes from '@tabler/icons-react-native/IconNotes';
import IconUser from '@tabler/icons-react-native/IconUser';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { pickBookingDetails } from '@/domain/bookings/bookingDetails';
import { getStopSchedule } from '@/domain/bookings/bookingSchedule';
import type { BookingDetails } from '@/domain/bookings/bookingSchema';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { formatCartList, formatDateAndWindow } from './formatBooking';

interface BookingSummaryCardProps {
  values: BookingDetails;
  onEditGuest?: () => void;
  onEditSchedule?: () => void;
}

export function BookingSummaryCard({
  values,
  onEditGuest,
  onEditSchedule,
}: BookingSummaryCardProps): ReactElement {
  const carts = useData((state) => state.carts);
  const today = useData((state) => state.today);
  const details = pickBookingDetails(values);
  const seatCount = details.cart_ids.reduce(
    (total, id) => total + (carts[id]?.seats ?? 0),
    0
  );
  const gateLabels = [
    t(details.gate_pass ? 'common.gatePass' : 'bookings.form.noGatePass'),
    details.gate_code && t('common.gateCode', { code: details.gate_code }),
  ];
  const waiverLabel = t(
    details.waiver_signed
      ? 'bookings.fields.waiver_signed'
      : 'common.waiverNotSigned'
  );

  return (
    <Card>
      <DetailRow
        icon={IconUser}
        label={t('bookings.form.guest')}
        value={`${details.guest_name}\n${formatE164(details.guest_phone)}`}
        onPress={onEditGuest}
      />
      <DetailRow
        icon={IconMapPin}
        label={t('bookings.fields.address')}
        value={formatFullAddress(details)}
        onPress={onEditGuest}
      />
      <DetailRow
        icon={IconArrowDownRight}
        label={t('common.stopType.dropoff')}
        value={formatDateAndWindow(getStopSchedule(details, 'dropoff'), today)}
        onPress={onEditSchedule}
      />
      <DetailRow
        icon={IconArrowUpLeft}
        label={t('common.stopType.pickup')}
        value={formatDateAndWindow(getStopSchedule(details, 'pickup'), today)}
        onPress={onEditSchedule}
      />
      <DetailRow
        icon={IconHash}
        label={t('bookings.fields.cart_ids')}
        value={
          details.cart_ids.length > 0
            ? `${formatCartList(details.cart_ids, carts)} · ${t('common.seats', { count: seatCount })}`
            : t('bookings.form.none')
        }
        onPress={onEditSchedule}
      />
      <DetailRow
        icon={IconBarrierBlock}
        label={t('bookings.form.gateAndWaiver')}
        value={`${gateLabels.filter(Boolean).join(' · ')}\n${waiverLabel}`}
        onPress={onEditGuest}
      />
      <DetailRow
        icon={IconNotes}
        label={t('bookings.fields.notes')}
        value={details.notes || t('bookings.form.none')}
        onPress={onEditGuest}
      />
    </Card>
  );
}
