import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconClockPlay from '@tabler/icons-react-native/IconClockPlay';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/contexts/sessionContext';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import type { User } from '@/domain/users/types';
import { useMemberActivity } from '@/hooks/useMemberActivity';
import { t } from '@/translation';

import { PendingVideosBadge } from './PendingVideosBadge';

interface MemberCardProps {
  member: User;
}

export function MemberCard({ member }: MemberCardProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { openShift, pendingVideoCount } = useMemberActivity(member.id);
  const { full_name: name, phone } = member;
  const roleName = t(`common.roles.${member.role}`);

  return (
    <Card
      onPress={() => navigation.navigate('MemberDetail', { userId: member.id })}
    >
      <ListRow
        leading={
          <Avatar
            name={name}
            tone={member.active ? 'selected' : 'muted'}
          />
        }
        title={member.id === userId ? t('team.ownName', { name }) : name}
        subtitle={phone ? `${roleName} · ${formatE164(phone)}` : roleName}
        trailing={
          <Icon
            source={IconChevronRight}
            size={20}
            color="textPrimary"
          />
        }
      />
      {(openShift || pendingVideoCount > 0) && (
        <BadgeRow>
          {openShift && (
            <Badge
              tone="success"
              icon={IconClockPlay}
              label={t('team.status.clockedIn')}
            />
          )}
          <PendingVideosBadge count={pendingVideoCount} />
        </BadgeRow>
      )}
    </Card>
  );
}
