import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { type StopRowProps, useStopRowContent } from './useStopRowContent';

export function StopLinkCard(props: StopRowProps): ReactElement {
  const navigation = useNavigation();
  const content = useStopRowContent(props);

  return (
    <Card
      onPress={() =>
        navigation.navigate('StopDetail', { stopId: props.stop.id })
      }
    >
      <ListRow {...content} />
    </Card>
  );
}
