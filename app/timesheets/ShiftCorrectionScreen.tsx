import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { MissingShiftState } from '@/components/clock/MissingShiftState';
import { CorrectionForm } from '@/components/timesheets/CorrectionForm';
import { StackScreen } from '@/components/ui/StackScreen';
import { useShift } from '@/hooks/useShift';
import { t } from '@/translation';

export function ShiftCorrectionScreen({
  route,
}: StackScreenProps<'ShiftCorrection'>): ReactElement {
  const { summary, ...loadState } = useShift(route.params.shiftId);

  if (summary) return <CorrectionForm summary={summary} />;
  return (
    <StackScreen title={t('timesheets.correction.title')}>
      <MissingShiftState {...loadState} />
    </StackScreen>
  );
}
