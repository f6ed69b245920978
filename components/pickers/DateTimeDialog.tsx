import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useAppTheme } from '@/contexts/appThemeContext';
import { useSession } from '@/contexts/sessionContext';
import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';
import { t } from '@/translation';

interface DateTimeDialogProps extends Omit<
  DateTimePickerProps,
  'colorScheme' | 'renderSheet'
> {
  title: string;
}

/** The platform's picker, open while it is mounted. */
export function DateTimeDialog({
  title,
  ...pickerProps
}: DateTimeDialogProps): ReactElement {
  const { scheme } = useAppTheme();
  const { DateTimePicker } = useSession().services.views;

  return (
    <DateTimePicker
      {...pickerProps}
      colorScheme={scheme}
      renderSheet={(control, onDone) => (
        <BottomSheet
          visible
          title={title}
          onClose={pickerProps.onDismiss}
          footer={
            <Button
              label={t('common.done')}
              onPress={onDone}
            />
          }
        >
          {control}
        </BottomSheet>
      )}
    />
  );
}
