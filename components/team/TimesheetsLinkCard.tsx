import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { NextActionHeading } from '@/components/route/NextActionHeading';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { formatTotals } from '@/domain/shifts/formatShifts';
import { sumTotals } from '@/domain/shifts/shiftSummary';
import { getWeekStart } from '@/domain/time/calendarDates';
import { useData } from '@/hooks/useData';
import { useShiftWeek } from '@/hooks/useShiftWeek';
import { t } from '@/translation';

export function TimesheetsLinkCard(): ReactElement {
  const navigation = useNavigation();
  const today = useData((state) => state.today);
  const { summaries, status } = useShiftWeek(getWeekStart(today));
  const hasTotals = status === 'ready' && summaries.length > 0;

  return (
    <Card
      variant="emphasis"
      onPress={() => navigation.navigate('Timesheets')}
    >
      <NextActionHeading
        caption={t('team.timesheets.period')}
        title={t('timesheets.title')}
        subtitle={
          hasTotals
            ? formatTotals(sumTotals(summaries))
            : t('team.timesheets.hint')
        }
        trailing={
          <IconTile
            icon={IconChevronRight}
            tone="onDark"
          />
        }
      />
    </Card>
  );
}
