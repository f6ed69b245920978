import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconNavigation from '@tabler/icons-react-native/IconNavigation';
import IconPhone from '@tabler/icons-react-native/IconPhone';

import { useLinks } from '@/components/links/useLinks';
import { RoundAction } from '@/components/ui/RoundAction';
import { spacing } from '@/constants/theme';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import type { Booking } from '@/domain/bookings/types';
import { t } from '@/translation';

interface GuestActionsProps {
  booking: Booking;
  /** The prefilled text message. */
  textBody?: string;
}

export function GuestActions({
  booking,
  textBody,
}: GuestActionsProps): ReactElement {
  const { openDirections, openCall, openText } = useLinks();

  return (
    <View style={styles.row}>
      <RoundAction
        icon={IconNavigation}
        label={t('route.directions')}
        onPress={() => openDirections(formatFullAddress(booking))}
      />
      <RoundAction
        icon={IconPhone}
        label={t('route.call')}
        onPress={() => openCall(booking.guest_phone)}
      />
      <RoundAction
        icon={IconMessage}
        label={t('route.text')}
        onPress={() => openText(booking.guest_phone, textBody)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
