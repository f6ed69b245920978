import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import IconClockEdit from '@tabler/icons-react-native/IconClockEdit';
import IconMapPinPlus from '@tabler/icons-react-native/IconMapPinPlus';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import IconRouteOff from '@tabler/icons-react-native/IconRouteOff';

import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import type { IconSource } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { describeNotification } from '@/domain/notifications/describeNotification';
import type {
  NotificationKind,
  StopNotification,
} from '@/domain/notifications/types';
import { getCompanyDate } from '@/domain/time/companyTime';
import { formatDateFromToday } from '@/domain/time/formatDateFromToday';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

const UNREAD_DOT_SIZE = 10;

const KIND_STYLES: Record<NotificationKind, { icon: IconSource; tone: Tone }> =
  {
    assigned: { icon: IconRoute, tone: 'success' },
    unassigned: { icon: IconRouteOff, tone: 'warning' },
    open_stop: { icon: IconMapPinPlus, tone: 'info' },
    moved: { icon: IconClockEdit, tone: 'warning' },
    canceled: { icon: IconCircleX, tone: 'danger' },
  };

interface NotificationRowProps {
  notification: StopNotification;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { colors } = useAppTheme();
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.company.timezone);

  // Under an earlier day's header, "Today" could mean that day.
  const dateText =
    getCompanyDate(notification.sent_at, timeZone) === today
      ? formatDayLabel(notification.date, today)
      : formatDateFromToday(notification.date, today);
  const { title, body } = describeNotification(notification, dateText);
  const timeText = formatInstantTime(notification.sent_at, timeZone);
  const { icon, tone } = KIND_STYLES[notification.kind];
  const isUnread = notification.read_at === null;
  const statusLabels = isUnread ? [t('notifications.unread')] : [];

  return (
    <Touchable
      aria-label={[...statusLabels, title, body, timeText].join('. ')}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <IconTile
        icon={icon}
        tone={isUnread ? tone : 'muted'}
      />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <AppText
            variant={isUnread ? 'bodyStrong' : 'bodyMedium'}
            style={styles.fill}
          >
            {title}
          </AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
            tabular
          >
            {timeText}
          </AppText>
        </View>
        <View style={styles.bodyLine}>
          <Caption style={styles.fill}>{body}</Caption>
          {isUnread && (
            <View
              style={[styles.unreadDot, { backgroundColor: colors.link }]}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  bodyLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.full,
  },
});
