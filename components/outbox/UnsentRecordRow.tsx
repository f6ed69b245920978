import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconClipboardCheck from '@tabler/icons-react-native/IconClipboardCheck';
import IconClockPlay from '@tabler/icons-react-native/IconClockPlay';
import IconClockStop from '@tabler/icons-react-native/IconClockStop';
import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import IconTruck from '@tabler/icons-react-native/IconTruck';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import type { IconSource } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useData } from '@/hooks/useData';
import type { UnsentGroup, UnsentKind } from '@/lib/sync/groupUnsentEntries';
import { formatRelativeInstant } from '@/translation/formatDayLabel';

import { useUnsentTitle } from './useUnsentTitle';

const KIND_ICONS: Record<UnsentKind, IconSource> = {
  checkin: IconClipboardCheck,
  checkout: IconClipboardCheck,
  truck_morning: IconTruck,
  truck_eod: IconTruck,
  video_replaced: IconVideo,
  blocked: IconAlertTriangle,
  arrival_undone: IconMapPinOff,
  clock_in: IconClockPlay,
  clock_out: IconClockStop,
  background: IconRoute,
};

interface UnsentRecordRowProps {
  group: UnsentGroup;
  hasDivider?: boolean;
}

export function UnsentRecordRow({
  group,
  hasDivider,
}: UnsentRecordRowProps): ReactElement {
  const { created_at, status } = group.firstEntry;
  const title = useUnsentTitle(group);
  const today = useData((data) => data.today);
  const timeZone = useData((data) => data.company.timezone);

  return (
    <ListRow
      title={title}
      subtitle={formatRelativeInstant(created_at, today, timeZone)}
      hasDivider={hasDivider}
      leading={
        <IconTile
          icon={KIND_ICONS[group.kind]}
          shape="square"
          tone={status === 'refused' ? 'danger' : 'neutral'}
        />
      }
    />
  );
}
