import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { DispatchDay } from '@/domain/dispatch/buildDispatchDay';
import type { Stop } from '@/domain/stops/types';

import { StopBadges } from './StopBadges';
import { formatStopAddress } from './formatDispatchText';
import { useStopCaption } from './useStopCaption';

interface StopLinkCardProps {
  stop: Stop;
  day: DispatchDay;
  detail?: string;
}

export function StopLinkCard({
  stop,
  day,
  detail,
}: StopLinkCardProps): ReactElement {
  const navigation = useNavigation();
  const caption = useStopCaption(stop, day.date);

  return (
    <Card
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
    >
      <ListRow
        title={formatStopAddress(stop, day)}
        subtitle={detail ? `${caption}\n${detail}` : caption}
        trailing={<StopBadges stop={stop} />}
      />
    </Card>
  );
}
