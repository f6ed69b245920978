import { type ReactElement, useState } from 'react';

import IconClock from '@tabler/icons-react-native/IconClock';
import IconClockPlay from '@tabler/icons-react-native/IconClockPlay';
import { useController, useForm } from 'react-hook-form';

import { formatShiftRange } from '@/components/clock/formatShiftText';
import { DateField } from '@/components/pickers/DateField';
import { FieldRow } from '@/components/pickers/FieldRow';
import { TimeField } from '@/components/pickers/TimeField';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import {
  type CorrectionFormValues,
  correctionFormSchema,
  createCorrectionFormValues,
  findShiftTimesError,
  getCorrectedTimes,
} from '@/domain/shifts/corrections';
import { formatDuration } from '@/domain/shifts/formatShifts';
import type { ShiftSummary } from '@/domain/shifts/shiftSummary';
import { getShiftMinutes } from '@/domain/shifts/shiftTimes';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { useNow } from '@/hooks/useNow';
import { t } from '@/translation';

interface CorrectionFormProps {
  summary: ShiftSummary;
}

export function CorrectionForm({ summary }: CorrectionFormProps): ReactElement {
  const now = useNow();
  const { shift } = summary;
  const { today, timeZone, driverName } = useData((state) => ({
    today: state.today,
    timeZone: state.company.timezone,
    driverName: state.users[shift.user_id]?.full_name ?? '',
  }));
  const { execute, isPending } = useCommand('correctShift');

  // A clock-out that arrives during editing must not change the form.
  const [initialTimes] = useState({
    clock_in: summary.start,
    clock_out: summary.end ?? now.toISOString(),
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: createFormResolver(correctionFormSchema),
    defaultValues: createCorrectionFormValues(initialTimes, timeZone),
  });
  const { field: startTime } = useController({ control, name: 'start_time' });
  const { field: endTime } = useController({ control, name: 'end_time' });
  const { field: endDate } = useController({ control, name: 'end_date' });
  const { dialogProps, closeForm } = useFormExit(isDirty);

  const times = getCorrectedTimes(
    {
      start_time: startTime.value,
      end_time: endTime.value,
      end_date: endDate.value,
    },
    initialTimes,
    timeZone
  );
  const timesError = findShiftTimesError(times, now);
  const correctedMinutes = getShiftMinutes(
    {
      id: shift.id,
      company_id: shift.company_id,
      user_id: shift.user_id,
      ...times,
    },
    now
  );

  async function saveCorrection({
    reason,
  }: CorrectionFormValues): Promise<void> {
    if (timesError) return;
    const result = await execute({ shift_id: shift.id, reason, ...times });
    if (!result.ok) {
      presentToast({
        title: t(`timesheets.errors.${result.code}`),
        tone: 'danger',
      });
      return;
    }
    presentToast({ title: t('timesheets.correction.saved') });
    closeForm();
  }

  return (
    <StackScreen
      title={t('timesheets.correction.title')}
      footer={
        <Button
          label={t('timesheets.correction.save')}
          loading={isPending}
          disabled={timesError !== null}
          onPress={handleSubmit(saveCorrection)}
        />
      }
    >
      <Card>
        <ListRow
          leading={<Avatar name={driverName} />}
          title={driverName}
          subtitle={`${formatCalendarDate(summary.date, 'medium')}\n${formatShiftRange(summary, timeZone)}`}
        />
      </Card>
      {summary.end === null && (
        <Banner
          tone="warning"
          icon={IconClockPlay}
          message={t('timesheets.correction.endsOpenShift')}
        />
      )}
      <FieldRow>
        <TimeField
          label={t('timesheets.correction.startTime')}
          value={startTime.value}
          onChange={startTime.onChange}
        />
        <TimeField
          label={t('timesheets.correction.endTime')}
          value={endTime.value}
          onChange={endTime.onChange}
        />
      </FieldRow>
      <DateField
        label={t('timesheets.correction.endDate')}
        value={endDate.value}
        onChange={endDate.onChange}
        minimumDate={summary.date}
        maximumDate={today < summary.date ? summary.date : today}
      />
      {timesError ? (
        <FailureBanner message={t(`timesheets.errors.${timesError}`)} />
      ) : (
        <Banner
          tone="selected"
          icon={IconClock}
          title={t('timesheets.correction.newTotal')}
          message={`· ${formatDuration(correctedMinutes)}`}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        multiline
        label={t('timesheets.correction.reason')}
        placeholder={t('timesheets.correction.reasonPlaceholder')}
        hint={t('timesheets.correction.reasonHint')}
        formatError={(code) =>
          t(
            code === 'reason_too_long'
              ? 'timesheets.errors.reason_too_long'
              : 'timesheets.errors.reason_required'
          )
        }
      />
      <DiscardDialog {...dialogProps} />
    </StackScreen>
  );
}
