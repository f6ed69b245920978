import type { ReactElement } from 'react';

import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { ProfileDetails } from '@/domain/users/memberSchemas';
import { t } from '@/translation';

import { formatFieldError } from './formatTeamErrors';

interface ProfileFieldsProps {
  /** Enables autofill, which suggests the phone owner's details. */
  isOwnProfile?: boolean;
  /** Focuses the field that follows these, if there is one. */
  onFocusNext?: () => void;
}

/** The name and phone fields of the surrounding `FormProvider`. */
export function ProfileFields({
  isOwnProfile = false,
  onFocusNext,
}: ProfileFieldsProps): ReactElement {
  const { control, setFocus } = useFormContext<ProfileDetails>();

  return (
    <>
      <FormTextField
        control={control}
        name="full_name"
        label={t('team.form.name')}
        placeholder={t('team.form.namePlaceholder')}
        formatError={formatFieldError}
        autoCapitalize="words"
        autoComplete={isOwnProfile ? 'name' : 'off'}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('team.form.phone')}
        placeholder={t('team.form.phonePlaceholder')}
        formatError={formatFieldError}
        inputMode="tel"
        autoComplete={isOwnProfile ? 'tel' : 'off'}
        returnKeyType={onFocusNext ? 'next' : 'done'}
        submitBehavior={onFocusNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onFocusNext}
      />
    </>
  );
}
