import type { ReactElement } from 'react';

import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ProfileFields } from '@/components/team/ProfileFields';
import { SignInEmailCard } from '@/components/team/SignInEmailCard';
import { SubmitFooter } from '@/components/team/SubmitFooter';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { StackScreen } from '@/components/ui/StackScreen';
import { showToast } from '@/components/ui/showToast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import {
  type ProfileDetails,
  profileDetailsSchema,
} from '@/domain/users/memberSchemas';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const user = useData((state) => state.user);
  const { execute } = useCommand('saveOwnProfile');
  const form = useForm({
    resolver: yupResolver(profileDetailsSchema),
    defaultValues: { full_name: user.full_name, phone: formatE164(user.phone) },
  });
  const { formState, handleSubmit, setError } = form;
  const { dialogProps, allowLeaving } = useDiscardGuard(formState.isDirty);

  async function saveProfile(profile: ProfileDetails): Promise<void> {
    const response = await execute(profile);
    if (!response.ok)
      return setError('root', { message: t(`failures.${response.code}`) });

    showToast({ title: t('team.form.saved') });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('settings.editProfile')}
        footer={
          <SubmitFooter
            label={t('common.save')}
            onPress={handleSubmit(saveProfile)}
          />
        }
      >
        <ProfileFields isOwnProfile />
        <SignInEmailCard email={user.email} />
        <DiscardDialog {...dialogProps} />
      </StackScreen>
    </FormProvider>
  );
}
