import { type ReactElement, useState } from 'react';

import { FormProvider, useForm } from 'react-hook-form';

import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { StackScreen } from '@/components/ui/StackScreen';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import { useSession } from '@/contexts/sessionContext';
import { isActiveDriver } from '@/domain/dispatch/assignment';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import { isLastOwner } from '@/domain/users/isLastOwner';
import {
  type MemberDetails,
  memberDetailsSchema,
} from '@/domain/users/memberSchemas';
import type { Role, User } from '@/domain/users/types';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { ProfileFields } from './ProfileFields';
import { RoleChangeDialog } from './RoleChangeDialog';
import { RoleSelector } from './RoleSelector';
import { SignInEmailCard } from './SignInEmailCard';
import { SubmitFooter } from './SubmitFooter';
import { formatMemberFailure } from './formatTeamErrors';

const formSchema = memberDetailsSchema.omit(['email']);
type MemberEdit = Omit<MemberDetails, 'email'>;

interface EditMemberFormProps {
  member: User;
}

export function EditMemberForm({ member }: EditMemberFormProps): ReactElement {
  const isOwnAccount = useSession().userId === member.id;
  const users = useData((state) => state.users);
  const { execute } = useCommand('updateMember');
  const [initialRole] = useState(member.role);
  const [unconfirmedRole, setUnconfirmedRole] = useState<Role | null>(null);
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: {
      full_name: member.full_name,
      phone: formatE164(member.phone),
      role: initialRole,
    },
  });
  const { formState, handleSubmit, setError } = form;
  const { dialogProps, allowLeaving, closeForm } = useFormExit(
    formState.isDirty
  );

  async function saveMember({ role, ...profile }: MemberEdit): Promise<void> {
    setUnconfirmedRole(null);
    const newRole = role === initialRole ? undefined : role;
    const response = await execute({
      ...profile,
      user_id: member.id,
      role: newRole,
    });
    if (!response.ok) {
      return setError('root', { message: formatMemberFailure(response) });
    }

    presentToast({ title: t('team.form.saved') });
    // A change of the signed-in user's role replaces the navigator.
    if (isOwnAccount && newRole) return allowLeaving();
    closeForm();
  }

  async function submitEdit(edit: MemberEdit): Promise<void> {
    const needsConfirmation =
      edit.role !== initialRole && (isOwnAccount || isActiveDriver(member));
    if (needsConfirmation) setUnconfirmedRole(edit.role);
    else await saveMember(edit);
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('team.detail.edit')}
        footer={
          <SubmitFooter
            label={t('common.save')}
            onPress={handleSubmit(submitEdit)}
          />
        }
      >
        <ProfileFields isOwnProfile={isOwnAccount} />
        <SignInEmailCard email={member.email} />
        <RoleSelector isLastOwner={isLastOwner(member, Object.values(users))} />
        {unconfirmedRole && (
          <RoleChangeDialog
            member={member}
            newRole={unconfirmedRole}
            onConfirm={handleSubmit(saveMember)}
            onCancel={() => setUnconfirmedRole(null)}
          />
        )}
        <DiscardDialog {...dialogProps} />
      </StackScreen>
    </FormProvider>
  );
}
