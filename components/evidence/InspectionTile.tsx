import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconCheck from '@tabler/icons-react-native/IconCheck';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Caption } from '@/components/ui/Caption';
import {
  getChecklistItems,
  getUncheckedItems,
} from '@/domain/inspections/checklists';
import type { Inspection } from '@/domain/inspections/types';
import type { Stop } from '@/domain/stops/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { EvidenceTile } from './EvidenceTile';
import { ProblemBadge } from './ProblemBadge';
import { useEventFormatters } from './useEventFormatters';
import { useVideoState } from './useVideoState';

interface InspectionTileProps {
  stop: Stop;
  inspection: Inspection;
}

export function InspectionTile({
  stop,
  inspection,
}: InspectionTileProps): ReactElement {
  const navigation = useNavigation();
  const { formatInstant } = useEventFormatters();
  const videoState = useVideoState(inspection);
  const inspectedCart = useData((state) =>
    inspection.cart_id ? state.carts[inspection.cart_id] : undefined
  );
  const total = getChecklistItems(inspection.kind).length;

  return (
    <EvidenceTile
      type={stop.type}
      {...videoState}
      onPress={() =>
        navigation.navigate('InspectionDetail', { inspectionId: inspection.id })
      }
    >
      <Caption>{formatInstant(inspection.completed_at)}</Caption>
      <BadgeRow>
        <Badge
          icon={IconCheck}
          label={t('evidence.checklistCount', {
            checked: total - getUncheckedItems(inspection).length,
            total,
          })}
        />
        <ProblemBadge inspection={inspection} />
        {inspectedCart && inspectedCart.id !== stop.cart_id && (
          <Badge
            tone="warning"
            icon={IconArrowsExchange}
            label={t('evidence.otherCart', { number: inspectedCart.number })}
          />
        )}
      </BadgeRow>
      <Caption numberOfLines={3}>{inspection.note}</Caption>
    </EvidenceTile>
  );
}
