import type { ReactElement } from 'react';

import IconLock from '@tabler/icons-react-native/IconLock';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';

interface SignInEmailCardProps {
  email: string;
}

/** Shows an account's email in a form, where it is read-only. */
export function SignInEmailCard({ email }: SignInEmailCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="filled">
      <DetailRow
        icon={IconLock}
        label={t('team.form.signInEmail')}
        value={email}
      />
    </Card>
  );
}
