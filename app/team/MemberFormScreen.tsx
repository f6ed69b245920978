import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { AddMemberForm } from '@/components/team/AddMemberForm';
import { EditMemberForm } from '@/components/team/EditMemberForm';
import { MissingMember } from '@/components/team/MissingMember';
import { OwnerGuard } from '@/components/team/OwnerGuard';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

export function MemberFormScreen({
  route,
}: StackScreenProps<'MemberForm'>): ReactElement {
  const userId = route.params?.userId;
  const member = useData((state) => (userId ? state.users[userId] : undefined));
  if (userId && !member) return <MissingMember />;

  return (
    <OwnerGuard title={t('team.detail.title')}>
      {member ? (
        <EditMemberForm
          key={member.id}
          member={member}
        />
      ) : (
        <AddMemberForm />
      )}
    </OwnerGuard>
  );
}
