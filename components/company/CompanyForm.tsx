import type { ReactElement } from 'react';

import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { SubmitFooter } from '@/components/team/SubmitFooter';
import { formatFieldError } from '@/components/team/formatTeamErrors';
import { Banner } from '@/components/ui/Banner';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackScreen } from '@/components/ui/StackScreen';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import {
  type CompanySettings,
  companySettingsSchema,
} from '@/domain/company/companySettingsSchema';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { TimeZoneField } from './TimeZoneField';

export function CompanyForm(): ReactElement {
  const { name, timezone, yard_address, yard_lat } = useData(
    (state) => state.company
  );
  const { execute } = useCommand('saveCompanySettings');
  const form = useForm({
    resolver: createFormResolver(companySettingsSchema),
    defaultValues: { name, timezone, yard_address },
  });
  const { control, formState, handleSubmit, setError, setFocus } = form;
  const { dialogProps, closeForm } = useFormExit(formState.isDirty);
  const yardText = useWatch({ control, name: 'yard_address' });
  const isYardUnlocated =
    yardText !== '' && yardText === yard_address && yard_lat === null;

  async function saveSettings(settings: CompanySettings): Promise<void> {
    const response = await execute(settings);
    if (!response.ok) {
      return setError('root', { message: t(`failures.${response.code}`) });
    }

    const title = t('company.saved');
    presentToast(
      settings.yard_address && !response.has_coordinates
        ? { title, tone: 'warning', message: t('company.yardNotFound') }
        : { title }
    );
    closeForm();
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={t('settings.companySettings')}
        footer={
          <SubmitFooter
            label={t('common.save')}
            onPress={handleSubmit(saveSettings)}
          />
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t('company.name')}
          formatError={formatFieldError}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('yard_address')}
        />
        <FormTextField
          control={control}
          name="yard_address"
          label={t('company.yard')}
          placeholder={t('company.yardPlaceholder')}
          hint={t('company.yardHint')}
          formatError={formatFieldError}
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          returnKeyType="done"
        />
        {isYardUnlocated && (
          <Banner
            tone="warning"
            icon={IconMapPinOff}
            message={t('company.yardNotFound')}
          />
        )}
        <TimeZoneField />
        <DiscardDialog {...dialogProps} />
      </StackScreen>
    </FormProvider>
  );
}
