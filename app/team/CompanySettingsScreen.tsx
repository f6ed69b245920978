import type { ReactElement } from 'react';

import { CompanyForm } from '@/components/company/CompanyForm';
import { OwnerGuard } from '@/components/team/OwnerGuard';
import { t } from '@/translation';

export function CompanySettingsScreen(): ReactElement {
  return (
    <OwnerGuard title={t('settings.companySettings')}>
      <CompanyForm />
    </OwnerGuard>
  );
}
