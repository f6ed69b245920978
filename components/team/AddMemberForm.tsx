import { type ReactElement, useState } from 'react';

import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackScreen } from '@/components/ui/StackScreen';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputPresets';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import {
  type MemberDetails,
  memberDetailsSchema,
} from '@/domain/users/memberSchemas';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { ProfileFields } from './ProfileFields';
import { RoleSelector } from './RoleSelector';
import { SubmitFooter } from './SubmitFooter';
import { formatFieldError, formatMemberFailure } from './formatTeamErrors';
import { usePasswordEmail } from './usePasswordEmail';

const EMPTY_DETAILS: MemberDetails = {
  full_name: '',
  phone: '',
  email: '',
  role: 'driver',
};

export function AddMemberForm(): ReactElement {
  const navigation = useNavigation();
  const { execute } = useCommand('addMember');
  const { sendPasswordEmail } = usePasswordEmail();
  const form = useForm({
    resolver: createFormResolver(memberDetailsSchema),
    defaultValues: EMPTY_DETAILS,
  });
  const { control, formState, handleSubmit, setError, setFocus } = form;
  const { dialogProps, allowLeaving, closeForm } = useFormExit(
    formState.isDirty
  );
  const emailText = useWatch({ control, name: 'email' });
  const [conflict, setConflict] = useState<{
    emailText: string;
    userId: string;
  } | null>(null);
  const existingMember = useData((state) =>
    conflict?.emailText === emailText ? state.users[conflict.userId] : undefined
  );

  function openMemberDetail(userId: string): void {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('MemberDetail', { userId }));
    }
  }

  async function inviteMember(
    userId: string,
    { full_name: name, email }: MemberDetails
  ): Promise<void> {
    const { ok, message } = await sendPasswordEmail(email);
    const title = t('team.form.added', { name });
    if (ok) {
      presentToast({ title, message });
      closeForm();
    } else {
      presentToast({
        tone: 'warning',
        title,
        message: t('team.passwordEmail.retryHint'),
      });
      openMemberDetail(userId);
    }
  }

  async function addMember(details: MemberDetails): Promise<void> {
    const response = await execute(details);
    if (response.ok) {
      await inviteMember(response.user_id, details);
    } else if (response.code === 'already_member') {
      setConflict({ emailText, userId: response.user_id });
      setFocus('email');
    } else if (response.code === 'email_in_use') {
      setError('email', { message: response.code }, { shouldFocus: true });
    } else {
      setError('root', { message: formatMemberFailure(response) });
    }
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('team.addMember')}
        footer={
          <SubmitFooter
            label={t('team.form.submit')}
            onPress={handleSubmit(addMember)}
          />
        }
      >
        <ProfileFields onFocusNext={() => setFocus('email')} />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('team.form.email')}
          placeholder={t('team.form.emailPlaceholder')}
          hint={t('team.form.emailHint')}
          error={
            existingMember &&
            t(
              existingMember.active
                ? 'team.errors.alreadyMember'
                : 'team.errors.alreadyDeactivated',
              { name: existingMember.full_name }
            )
          }
          formatError={formatFieldError}
          autoComplete="off"
          returnKeyType="done"
        />
        {existingMember && (
          <Button
            variant="secondary"
            size="compact"
            label={t('team.form.viewMember')}
            onPress={() => openMemberDetail(existingMember.id)}
          />
        )}
        <RoleSelector />
        <DiscardDialog {...dialogProps} />
      </StackScreen>
    </FormProvider>
  );
}
