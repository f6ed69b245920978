import type { ReactElement } from 'react';

import { useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';

interface SubmitFooterProps {
  label: string;
  onPress: () => void;
}

/** The root error and submit button of the surrounding `FormProvider`. */
export function SubmitFooter({
  label,
  onPress,
}: SubmitFooterProps): ReactElement {
  const { errors, isSubmitting } = useFormState();

  return (
    <>
      <FailureBanner message={errors.root?.message} />
      <Button
        label={label}
        loading={isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
