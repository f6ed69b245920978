import type { ReactElement } from 'react';

import IconClockStop from '@tabler/icons-react-native/IconClockStop';

import { ClockOutButton } from '@/components/clock/ClockOutButton';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { TruckInspectionKind } from '@/domain/inspections/types';
import type { NextAction } from '@/domain/stops/getNextAction';
import { t } from '@/translation';

import { NextActionHeading } from './NextActionHeading';
import { NextStopCard } from './NextStopCard';
import { StopSwipeRow } from './StopSwipeRow';
import { TruckCheckCard } from './TruckCheckCard';
import type { StopOwnership } from './useStopOwnership';

interface NextActionCardProps {
  action: NextAction;
  ownership: StopOwnership;
  onSkipTruckCheck: (kind: TruckInspectionKind) => void;
}

export function NextActionCard({
  action,
  ownership,
  onSkipTruckCheck,
}: NextActionCardProps): ReactElement {
  switch (action.kind) {
    case 'stop':
      return (
        <StopSwipeRow
          stop={action.stop}
          ownership={ownership}
        >
          {(stopProps) => <NextStopCard {...stopProps} />}
        </StopSwipeRow>
      );
    case 'clock_out':
      return (
        <Card variant="emphasis">
          <NextActionHeading
            caption={t('route.next.clock_out.caption')}
            title={t('route.next.clock_out.title')}
            subtitle={t('route.next.clock_out.message')}
            trailing={
              <IconTile
                icon={IconClockStop}
                tone="onDark"
                shape="square"
                size={52}
              />
            }
          />
          <ClockOutButton />
        </Card>
      );
    default:
      return (
        <TruckCheckCard
          kind={action.kind}
          onSkip={() => onSkipTruckCheck(action.kind)}
        />
      );
  }
}
