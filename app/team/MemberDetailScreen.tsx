import type { ReactElement } from 'react';

import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';

import type { StackScreenProps } from '@/app/navigation/routes';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { ContactRows } from '@/components/team/ContactRows';
import { DriverDayCard } from '@/components/team/DriverDayCard';
import { MemberAccountActions } from '@/components/team/MemberAccountActions';
import { MemberSummary } from '@/components/team/MemberSummary';
import { MissingMember } from '@/components/team/MissingMember';
import { ReactivateButton } from '@/components/team/ReactivateButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { isActiveDriver } from '@/domain/dispatch/assignment';
import { useData } from '@/hooks/useData';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsOwner } from '@/hooks/useIsOwner';
import { t } from '@/translation';

export function MemberDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MemberDetail'>): ReactElement {
  const { userId } = route.params;
  const member = useData((state) => state.users[userId]);
  const isOwner = useIsOwner();
  const isConnected = useIsConnected();
  if (!member) return <MissingMember />;

  return (
    <StackScreen
      title={t('team.detail.title')}
      trailing={
        isOwner && (
          <IconButton
            icon={IconPencil}
            label={t('team.detail.edit')}
            onPress={() => navigation.navigate('MemberForm', { userId })}
          />
        )
      }
      footer={
        isOwner && !member.active ? (
          <ReactivateButton member={member} />
        ) : undefined
      }
    >
      {!isConnected && <StaleDataBanner />}
      <MemberSummary member={member} />
      {!member.active && (
        <Banner
          icon={IconUserOff}
          title={t('team.status.deactivated')}
          message={t('team.detail.deactivatedNotice')}
        />
      )}
      {isActiveDriver(member) && <DriverDayCard userId={userId} />}
      <Card>
        <ContactRows user={member} />
      </Card>
      {isOwner && member.active && <MemberAccountActions member={member} />}
    </StackScreen>
  );
}
