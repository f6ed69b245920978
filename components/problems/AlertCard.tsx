import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';
import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import IconMapPinExclamation from '@tabler/icons-react-native/IconMapPinExclamation';
import IconTool from '@tabler/icons-react-native/IconTool';
import IconTruck from '@tabler/icons-react-native/IconTruck';
import IconUser from '@tabler/icons-react-native/IconUser';

import { formatDateAndWindow } from '@/components/bookings/formatBooking';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { IconSource } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import { type AlertFix, listAlertFixes } from '@/domain/alerts/listAlertFixes';
import type { Alert, AlertDetails } from '@/domain/alerts/types';
import { formatFullAddress } from '@/domain/bookings/formatFullAddress';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatRelativeInstant } from '@/translation/formatDayLabel';

import { AlertProgressBadge } from './AlertProgressBadge';
import { describeAlert } from './describeAlert';
import { useAlertSubjects } from './useAlertSubjects';

const ALERT_ICONS: Record<AlertDetails['kind'], IconSource> = {
  stop_blocked: IconBarrierBlock,
  cart_problem: IconTool,
  cart_delivered_elsewhere: IconArrowsExchange,
  cart_collected_elsewhere: IconArrowsExchange,
  cart_left_behind: IconMapPinExclamation,
  delivered_after_cancel: IconCalendarX,
  delivered_early: IconCalendar,
  truck_problem: IconTruck,
  shift_flagged: IconClockExclamation,
};

interface AlertCardProps {
  alert: Alert;
  pendingFixKind?: AlertFix['kind'];
  onFix: (fix: AlertFix) => void;
}

export function AlertCard({
  alert,
  pendingFixKind,
  onFix,
}: AlertCardProps): ReactElement {
  const navigation = useNavigation();
  const { today, timeZone, ...documents } = useData((data) => ({
    today: data.today,
    timeZone: data.company.timezone,
    bookings: data.bookings,
    carts: data.carts,
    trucks: data.trucks,
    users: data.users,
  }));
  const subjects = useAlertSubjects(alert);
  const { details } = alert;
  const { booking } = subjects;
  const { title, message } = describeAlert(alert, documents);
  const note = 'note' in details ? details.note.trim() : '';
  const fixes = listAlertFixes(details, subjects);
  const stop = fixes.find((fix) => 'stop' in fix)?.stop;

  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          icon={ALERT_ICONS[details.kind]}
          tone="warning"
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="bodyStrong"
          >
            {title}
          </AppText>
          <Caption>
            {formatRelativeInstant(alert.created_at, today, timeZone)}
          </Caption>
        </View>
      </View>
      <AppText variant="callout">{message}</AppText>
      {note !== '' && (
        <Card
          variant="filled"
          style={styles.note}
        >
          <AppText variant="callout">{t('problems.note', { note })}</AppText>
        </Card>
      )}
      {booking && (
        <DetailRow
          icon={IconUser}
          label={booking.guest_name}
          value={formatFullAddress(booking)}
          onPress={
            booking.deleted
              ? undefined
              : () =>
                  navigation.navigate('RentalDetail', { bookingId: booking.id })
          }
        />
      )}
      {stop && (
        <DetailRow
          icon={IconCalendar}
          label={t(`problems.planned.${stop.type}`)}
          value={formatDateAndWindow(stop, today)}
        />
      )}
      <AlertProgressBadge
        details={details}
        subjects={subjects}
      />
      <ButtonRow>
        {fixes.map((fix, index) => (
          <Button
            key={fix.kind}
            label={t(`problems.fixes.${fix.kind}`)}
            variant={index === 0 ? 'tinted' : 'secondary'}
            size="compact"
            loading={fix.kind === pendingFixKind}
            onPress={() => onFix(fix)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
