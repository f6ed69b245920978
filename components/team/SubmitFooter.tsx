import type { ReactElement } from 'react';

import { useFormState } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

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
      {errors.root && (
        <Banner
          tone="danger"
          message={errors.root.message}
        />
      )}
      <Button
        label={label}
        loading={isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
