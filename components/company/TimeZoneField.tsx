import { type ReactElement, useState } from 'react';

import IconWorld from '@tabler/icons-react-native/IconWorld';
import { useController } from 'react-hook-form';

import { formatFieldError } from '@/components/team/formatTeamErrors';
import { Banner } from '@/components/ui/Banner';
import { PickerField } from '@/components/ui/PickerField';
import type { CompanySettings } from '@/domain/company/companySettingsSchema';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { useNow } from '@/hooks/useNow';
import { t } from '@/translation';

import { TimeZoneSheet } from './TimeZoneSheet';
import { getTimeZoneOption } from './timeZoneOptions';

/** The `timezone` field of the surrounding `FormProvider`. */
export function TimeZoneField(): ReactElement {
  const now = useNow().toISOString();
  const [isPicking, setIsPicking] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error, isDirty },
  } = useController<CompanySettings>({ name: 'timezone' });

  return (
    <>
      <PickerField
        label={t('company.timeZone')}
        value={getTimeZoneOption(value).label}
        hint={t('company.timeZoneHint', {
          time: formatInstantTime(now, value),
        })}
        error={error?.message && formatFieldError(error.message)}
        onPress={() => setIsPicking(true)}
      />
      {isDirty && (
        <Banner
          icon={IconWorld}
          message={t('company.timeZoneChange')}
        />
      )}
      {isPicking && (
        <TimeZoneSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
