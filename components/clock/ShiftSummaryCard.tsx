import type { ReactElement } from 'react';

import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ShiftSummary } from '@/domain/shifts/shiftSummary';
import { useData } from '@/hooks/useData';

import { TotalsFigures } from './TotalsFigures';
import { formatShiftRange } from './formatShiftText';

interface ShiftSummaryCardProps {
  summary: ShiftSummary;
}

export function ShiftSummaryCard({
  summary,
}: ShiftSummaryCardProps): ReactElement {
  const timeZone = useData((state) => state.company.timezone);
  const driverName = useData(({ user, users }) =>
    user.id === summary.shift.user_id
      ? undefined
      : users[summary.shift.user_id]?.full_name
  );

  return (
    <Card variant="emphasis">
      <View>
        <AppText
          variant="captionStrong"
          color="accent"
        >
          {formatShiftRange(summary, timeZone)}
        </AppText>
        {driverName ? (
          <AppText
            variant="cardTitle"
            color="onEmphasis"
            numberOfLines={2}
          >
            {driverName}
          </AppText>
        ) : null}
      </View>
      <TotalsFigures
        totals={summary}
        period="total"
      />
    </Card>
  );
}
