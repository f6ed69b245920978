import type { ReactElement } from 'react';

import IconLock from '@tabler/icons-react-native/IconLock';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { t } from '@/translation';

interface SignInEmailCardProps {
  email: string;
}

/** Shows an account's email in a form, where it is read-only. */
export function SignInEmailCard({ email }: SignInEmailCardProps): ReactElement {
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
