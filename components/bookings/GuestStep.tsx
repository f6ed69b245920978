import type { ReactElement } from 'react';

import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';
import IconSignature from '@tabler/icons-react-native/IconSignature';
import type { UseFormReturn } from 'react-hook-form';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { FilterChip } from '@/components/ui/FilterChip';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { BookingInput } from '@/domain/bookings/bookingSchema';
import { suggestTowns } from '@/domain/bookings/suggestTowns';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { StepTitle } from './StepTitle';
import { formatBookingError } from './formatBooking';

// Autofill would offer the user's own name and address, not the guest's.
const SINGLE_LINE_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  autoCapitalize: 'words',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

interface GuestStepProps {
  form: UseFormReturn<BookingInput>;
  values: BookingInput;
}

export function GuestStep({
  form: { control, setFocus, setValue },
  values,
}: GuestStepProps): ReactElement {
  const bookings = useData((state) => state.bookings);
  const towns = suggestTowns(Object.values(bookings), values.town);
  const fieldProps = { control, formatError: formatBookingError };
  const lineProps = { ...fieldProps, ...SINGLE_LINE_PROPS };

  return (
    <ScrollBody>
      <StepTitle title={t('bookings.form.steps.guest')} />
      <FormTextField
        {...lineProps}
        name="guest_name"
        label={t('bookings.fields.guest_name')}
        placeholder={t('bookings.placeholders.guest_name')}
        onSubmitEditing={() => setFocus('guest_phone')}
      />
      <FormTextField
        {...lineProps}
        name="guest_phone"
        label={t('bookings.fields.guest_phone')}
        placeholder={t('bookings.placeholders.guest_phone')}
        inputMode="tel"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        {...lineProps}
        name="address"
        label={t('bookings.fields.address')}
        placeholder={t('bookings.placeholders.address')}
        onSubmitEditing={() => setFocus('town')}
      />
      <FormTextField
        {...lineProps}
        name="town"
        label={t('bookings.fields.town')}
        placeholder={t('bookings.placeholders.town')}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {towns.length > 0 && (
        <ChipScroller>
          {towns.map((town) => (
            <FilterChip
              key={town}
              label={town}
              onPress={() => setValue('town', town, { shouldValidate: true })}
            />
          ))}
        </ChipScroller>
      )}
      <SectionHeader title={t('bookings.form.arrival')} />
      <SwitchRow
        icon={IconSignature}
        label={t('bookings.fields.waiver_signed')}
        value={values.waiver_signed}
        onValueChange={(isSigned) => setValue('waiver_signed', isSigned)}
      />
      <SwitchRow
        icon={IconBarrierBlock}
        label={t('bookings.fields.gate_pass')}
        value={values.gate_pass}
        onValueChange={(hasPass) => setValue('gate_pass', hasPass)}
      />
      <FormTextField
        {...lineProps}
        name="gate_code"
        label={t('bookings.fields.gate_code')}
        placeholder={t('bookings.placeholders.gate_code')}
        autoCapitalize="none"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        {...fieldProps}
        name="notes"
        label={t('bookings.fields.notes')}
        placeholder={t('bookings.placeholders.notes')}
        multiline
      />
    </ScrollBody>
  );
}
