import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconPhone from '@tabler/icons-react-native/IconPhone';

import { useLinks } from '@/components/links/useLinks';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { RoundAction } from '@/components/ui/RoundAction';
import { spacing } from '@/constants/theme';
import type { User } from '@/domain/users/types';
import { useMemberActivity } from '@/hooks/useMemberActivity';
import { t } from '@/translation';

import { PendingVideosBadge } from './PendingVideosBadge';

interface MemberSummaryProps {
  member: User;
}

/** A member's name and role, above the Call, Text and Timesheet actions. */
export function MemberSummary({ member }: MemberSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { openCall, openText } = useLinks();
  const { pendingVideoCount } = useMemberActivity(member.id);

  return (
    <>
      <View style={styles.row}>
        <Avatar
          name={member.full_name}
          size="large"
          tone={member.active ? 'selected' : 'muted'}
        />
        <View style={styles.identity}>
          <AppText
            role="heading"
            variant="section"
            color="textHeading"
          >
            {member.full_name}
          </AppText>
          <BadgeRow>
            <Badge
              tone="neutral"
              label={t(`common.roles.${member.role}`)}
            />
            <PendingVideosBadge count={pendingVideoCount} />
          </BadgeRow>
        </View>
      </View>
      <View style={styles.row}>
        <RoundAction
          icon={IconPhone}
          label={t('route.call')}
          disabled={!member.phone}
          onPress={() => openCall(member.phone)}
        />
        <RoundAction
          icon={IconMessage}
          label={t('route.text')}
          disabled={!member.phone}
          onPress={() => openText(member.phone)}
        />
        {member.role === 'driver' && (
          <RoundAction
            icon={IconCalendarTime}
            label={t('team.detail.timesheet')}
            onPress={() =>
              navigation.navigate('DriverTimesheet', { userId: member.id })
            }
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  identity: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
