import { type ReactElement, useEffect, useRef } from 'react';

import { type ScrollView, StyleSheet, View } from 'react-native';

import IconBarrierBlock from '@tabler/icons-react-native/IconBarrierBlock';
import IconDots from '@tabler/icons-react-native/IconDots';
import IconMapPinQuestion from '@tabler/icons-react-native/IconMapPinQuestion';
import IconTool from '@tabler/icons-react-native/IconTool';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useController, useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormTextField } from '@/components/ui/FormTextField';
import type { IconSource } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { spacing } from '@/constants/theme';
import {
  type BlockedReport,
  blockedReportSchema,
} from '@/domain/stops/blockedReportSchema';
import { BLOCKED_REASONS, type BlockedReason } from '@/domain/stops/types';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useRecordStopEvent } from '@/hooks/useRecordStopEvent';
import { t } from '@/translation';

const REASON_ICONS: Record<BlockedReason, IconSource> = {
  guest_absent: IconUserOff,
  no_access: IconBarrierBlock,
  wrong_address: IconMapPinQuestion,
  cart_problem: IconTool,
  other: IconDots,
};

interface BlockedStopSheetProps {
  stopId: string;
  onClose: () => void;
}

/** Asks why a stop cannot be completed. Mount it only while it is open. */
export function BlockedStopSheet({
  stopId,
  onClose,
}: BlockedStopSheetProps): ReactElement {
  const isConnected = useIsConnected();
  const recordStopEvent = useRecordStopEvent(stopId);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(blockedReportSchema),
    defaultValues: { note: '' },
  });
  const { errors, dirtyFields, isSubmitting, submitCount } = formState;
  const { field: reasonField } = useController({
    control,
    name: 'reason',
    rules: { deps: 'note' },
  });
  const noteError =
    errors.note?.type === 'max'
      ? t('inspections.review.noteTooLong')
      : t('stopDetail.blocked.noteRequired');

  const scrollRef = useRef<ScrollView>(null);

  // On a short screen both errors are below the visible part of the sheet.
  useEffect(() => {
    if (submitCount > 0) scrollRef.current?.scrollToEnd();
  }, [submitCount]);

  function confirmReport(): void {
    presentToast({
      title: t('stopDetail.blocked.saved'),
      message: t(
        `stopDetail.blocked.${isConnected ? 'sending' : 'sendingLater'}`
      ),
    });
    onClose();
  }

  function submitReport(report: BlockedReport): Promise<void> {
    return recordStopEvent({ kind: 'blocked', ...report }).then(
      confirmReport,
      reportStorageError
    );
  }

  return (
    <BottomSheet
      visible
      title={t('stopDetail.blocked.title')}
      subtitle={t('stopDetail.blocked.subtitle')}
      scrollRef={scrollRef}
      hasUnsavedInput={dirtyFields.note}
      onClose={onClose}
      footer={
        <Button
          label={t('stopDetail.blocked.submit')}
          loading={isSubmitting}
          onPress={handleSubmit(submitReport)}
        />
      }
    >
      <View
        role="radiogroup"
        style={styles.options}
      >
        {BLOCKED_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            role="radio"
            icon={REASON_ICONS[reason]}
            label={t(`route.blockedReason.${reason}`)}
            checked={reasonField.value === reason}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
        <FieldMessage
          error={errors.reason && t('stopDetail.blocked.reasonRequired')}
        />
      </View>
      <FormTextField
        control={control}
        name="note"
        label={t(
          `stopDetail.blocked.${reasonField.value === 'other' ? 'note' : 'optionalNote'}`
        )}
        formatError={() => noteError}
        placeholder={t('stopDetail.blocked.notePlaceholder')}
        multiline
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
