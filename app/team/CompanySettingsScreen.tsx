import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { CompanyForm } from '@/components/company/CompanyForm';
import { OwnerGuard } from '@/components/team/OwnerGuard';

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <OwnerGuard title={t('settings.companySettings')}>
      <CompanyForm />
    </OwnerGuard>
  );
}
