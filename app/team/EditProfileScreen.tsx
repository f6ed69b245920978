import type { ReactElement } from 'react';

import { FormProvider, useForm } from 'react-hook-form';

import { ProfileFields } from '@/components/team/ProfileFields';
import { SignInEmailCard } from '@/components/team/SignInEmailCard';
import { SubmitFooter } from '@/components/team/SubmitFooter';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { StackScreen } from '@/components/ui/StackScreen';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import {
  type ProfileDetails,
  profileDetailsSchema,
} from '@/domain/users/memberSchemas';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

export function EditProfileScreen(): ReactElement {
  const user = useData((state) => state.user);
  const { execute } = useCommand('saveOwnProfile');
  const form = useForm({
    resolver: createFormResolver(profileDetailsSchema),
    defaultValues: { full_name: user.full_name, phone: formatE164(user.phone) },
  });
  const { formState, handleSubmit, setError } = form;
  const { dialogProps, closeForm } = useFormExit(formState.isDirty);

  async function saveProfile(profile: ProfileDetails): Promise<void> {
    const response = await execute(profile);
    if (!response.ok) {
      return setError('root', { message: t(`failures.${response.code}`) });
    }

    presentToast({ title: t('team.form.saved') });
    closeForm();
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
