import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { useForm } from 'react-hook-form';

import { useDemo } from '@/components/shell/useDemo';
import { formatFieldError } from '@/components/team/formatTeamErrors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { FooterLayout } from '@/components/ui/FooterLayout';
import { FormTextField } from '@/components/ui/FormTextField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputPresets';
import { useTopPadding } from '@/components/ui/insets';
import { spacing } from '@/constants/theme';
import { useAppRuntime } from '@/contexts/appContext';
import type { SignInFailure } from '@/lib/session/authenticateUser';
import type { SignOutReason } from '@/lib/session/types';
import { t } from '@/translation';

import { PasswordResetSheet } from './PasswordResetSheet';
import { SignInHero } from './SignInHero';
import { credentialsSchema } from './signInSchemas';

type FailureCode = SignInFailure['code'] | SignOutReason;

interface SignInScreenProps {
  /** Why the previous session ended, unless the user ended it. */
  signOutReason: SignOutReason | null;
}

export function SignInScreen({
  signOutReason,
}: SignInScreenProps): ReactElement {
  const { services, sessionManager } = useAppRuntime();
  const { isOpening, openDemo } = useDemo();
  const paddingTop = useTopPadding();
  const [failureCode, setFailureCode] = useState<FailureCode | null>(
    services.server ? signOutReason : 'not_configured'
  );
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const {
    control,
    getValues,
    handleSubmit,
    setFocus,
    formState: { isSubmitting },
  } = useForm({
    resolver: createFormResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitCredentials = handleSubmit(async ({ email, password }) => {
    setFailureCode(null);
    const result = await sessionManager.signIn(email, password);
    if (!result.ok) setFailureCode(result.code);
  });

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <FooterLayout>
        <SignInHero />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('signIn.emailLabel')}
          placeholder={t('signIn.emailPlaceholder')}
          formatError={formatFieldError}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('signIn.passwordLabel')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitCredentials()}
        />
        <Button
          variant="link"
          label={t('signIn.reset.open')}
          onPress={() => setResetEmail(getValues('email'))}
          style={styles.resetLink}
        />
        {failureCode && (
          <Banner
            tone={
              failureCode === 'not_configured' || failureCode === 'expired'
                ? 'warning'
                : 'danger'
            }
            icon={IconAlertCircle}
            message={t(`signIn.failures.${failureCode}`)}
          />
        )}
        <Button
          label={t('signIn.submit')}
          loading={isSubmitting}
          onPress={submitCredentials}
        />
        <Button
          variant="secondary"
          label={t('signIn.tryDemo')}
          loading={isOpening}
          disabled={isSubmitting}
          onPress={() => openDemo('driver')}
        />
        <Caption align="center">{t('signIn.accountNote')}</Caption>
      </FooterLayout>
      {resetEmail !== null && (
        <PasswordResetSheet
          initialEmail={resetEmail}
          onClose={() => setResetEmail(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
