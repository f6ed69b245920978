import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconArrowDownRight from '@tabler/icons-react-native/IconArrowDownRight';
import IconArrowUpLeft from '@tabler/icons-react-native/IconArrowUpLeft';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconMapPinCheck from '@tabler/icons-react-native/IconMapPinCheck';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { formatCartList } from '@/components/bookings/formatBooking';
import { useEventFormatters } from '@/components/evidence/useEventFormatters';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import type { TimelineEvent } from '@/domain/rentals/buildTimeline';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

const EVENT_STYLES = {
  booked: { icon: IconCalendar, tone: 'neutral', role: 'office' },
  dropoff_arrived: { icon: IconMapPinCheck, tone: 'neutral', role: 'driver' },
  pickup_arrived: { icon: IconMapPinCheck, tone: 'neutral', role: 'driver' },
  dropoff_inspected: {
    icon: IconArrowDownRight,
    tone: 'success',
    role: 'driver',
  },
  pickup_inspected: { icon: IconArrowUpLeft, tone: 'info', role: 'driver' },
  dropoff_closed: { icon: IconVideoOff, tone: 'muted', role: 'office' },
  pickup_closed: { icon: IconVideoOff, tone: 'muted', role: 'office' },
} as const;

interface RentalTimelineProps {
  events: TimelineEvent[];
}

export function RentalTimeline({ events }: RentalTimelineProps): ReactElement {
  const { colors } = useAppTheme();
  const carts = useData((state) => state.carts);
  const { formatInstant, formatUser } = useEventFormatters();

  return (
    <View role="list">
      {events.map(
        ({ key, kind, occurredAt, userId, cartId, reason }, index) => {
          const { icon, tone, role } = EVENT_STYLES[kind];
          const title = t(`rentals.timeline.${kind}`);
          return (
            <View
              key={key}
              accessible
              role="listitem"
              style={styles.row}
            >
              <View style={styles.marker}>
                <IconTile
                  icon={icon}
                  tone={tone}
                  size={40}
                />
                {index < events.length - 1 && (
                  <View
                    style={[
                      styles.connector,
                      { backgroundColor: colors.border },
                    ]}
                  />
                )}
              </View>
              <View style={styles.text}>
                <AppText variant="bodyStrong">
                  {cartId
                    ? `${title} · ${formatCartList([cartId], carts)}`
                    : title}
                </AppText>
                <Caption>{`${formatInstant(occurredAt)} · ${formatUser(userId, role)}`}</Caption>
                <Caption color="textPrimary">{reason}</Caption>
              </View>
            </View>
          );
        }
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { position: 'absolute', top: 40, bottom: 0, width: 2 },
  text: { flex: 1, paddingBottom: spacing.lg },
});
