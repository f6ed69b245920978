import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { hasProblemReport } from '@/domain/inspections/problemReports';
import type { Inspection } from '@/domain/inspections/types';
import { t } from '@/translation';

import { ProblemBadge } from './ProblemBadge';
import { useEventFormatters } from './useEventFormatters';
import { useInspectionSubject } from './useInspectionSubject';
import { useVideoState } from './useVideoState';

interface InspectionCardProps {
  inspection: Inspection;
  /** Replaces the subject and kind. */
  title?: string;
}

export function InspectionCard({
  inspection,
  title,
}: InspectionCardProps): ReactElement {
  const navigation = useNavigation();
  const subject = useInspectionSubject(inspection);
  const { formatInstant, formatUser } = useEventFormatters();
  const { state } = useVideoState(inspection);
  const isUnplayable = state === 'queued' || state === 'discarded';

  return (
    <Card
      onPress={() =>
        navigation.navigate('InspectionDetail', { inspectionId: inspection.id })
      }
    >
      <ListRow
        leading={
          <IconTile
            icon={isUnplayable ? IconVideoOff : IconPlayerPlayFilled}
            tone={isUnplayable ? 'muted' : 'selected'}
          />
        }
        title={
          title ?? `${t(`inspections.kind.${inspection.kind}`)} · ${subject}`
        }
        subtitle={`${formatInstant(inspection.completed_at)} · ${formatUser(inspection.user_id, 'driver')}`}
      >
        {(isUnplayable || hasProblemReport(inspection)) && (
          <BadgeRow>
            <ProblemBadge inspection={inspection} />
            {isUnplayable && <Badge label={t(`evidence.state.${state}`)} />}
          </BadgeRow>
        )}
      </ListRow>
    </Card>
  );
}
