import { type ReactElement, useState } from 'react';

import IconMailCheck from '@tabler/icons-react-native/IconMailCheck';
import { useForm } from 'react-hook-form';

import { formatFieldError } from '@/components/team/formatTeamErrors';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputPresets';
import { useAppRuntime } from '@/contexts/appContext';
import { t } from '@/translation';

import { resetRequestSchema } from './signInSchemas';

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({
  initialEmail,
  onClose,
}: PasswordResetSheetProps): ReactElement {
  const { sessionManager } = useAppRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: createFormResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const sendResetLink = handleSubmit(async ({ email }) => {
    const result = await sessionManager.sendPasswordReset(email);
    if (result.ok) setRecipient(email);
    else setError('root', { message: t(`signIn.failures.${result.code}`) });
  });

  return (
    <BottomSheet
      visible
      title={t('signIn.reset.title')}
      onClose={onClose}
      footer={
        recipient ? (
          <Button
            label={t('signIn.reset.backToSignIn')}
            onPress={onClose}
          />
        ) : (
          <Button
            label={t('signIn.reset.submit')}
            loading={isSubmitting}
            onPress={sendResetLink}
          />
        )
      }
    >
      {recipient ? (
        <EmptyState
          icon={IconMailCheck}
          title={t('signIn.reset.sentTitle')}
          message={t('signIn.reset.sentMessage', { email: recipient })}
        />
      ) : (
        <>
          <AppText color="textSecondary">
            {t('signIn.reset.instructions')}
          </AppText>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('signIn.emailLabel')}
            placeholder={t('signIn.emailPlaceholder')}
            formatError={formatFieldError}
            returnKeyType="send"
            onSubmitEditing={() => sendResetLink()}
          />
          <FailureBanner message={errors.root?.message} />
        </>
      )}
    </BottomSheet>
  );
}
