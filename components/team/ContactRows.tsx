import type { ReactElement } from 'react';

import IconMail from '@tabler/icons-react-native/IconMail';
import IconPhone from '@tabler/icons-react-native/IconPhone';

import { DetailRow } from '@/components/ui/DetailRow';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import type { User } from '@/domain/users/types';
import { t } from '@/translation';

interface ContactRowsProps {
  user: User;
}

export function ContactRows({ user }: ContactRowsProps): ReactElement {
  return (
    <>
      <DetailRow
        icon={IconMail}
        label={t('settings.email')}
        value={user.email}
      />
      <DetailRow
        icon={IconPhone}
        label={t('settings.phone')}
        value={user.phone ? formatE164(user.phone) : t('settings.noPhone')}
      />
    </>
  );
}
