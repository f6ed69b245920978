import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconClipboardCheck from '@tabler/icons-react-native/IconClipboardCheck';
import IconClockPlay from '@tabler/icons-react-native/IconClockPlay';
import IconClockStop from '@tabler/icons-react-native/IconClockStop';
import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import IconTruck from '@tabler/icons-react-native/IconTruck';
import IconVideo from '@tabler/icons-react-native/IconVideo';
import { useTranslation } from 'react-i18next';

import type { IconSource } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useData } from '@/hooks/useData';
import type { DataState } from '@/lib/stores/createDataStore';
import type { UnsentGroup, UnsentKind } from '@/lib/sync/groupUnsentEntries';
import type { OutboxRecord } from '@/lib/sync/outboxTypes';
import { formatRelativeInstant } from '@/translation/formatRelativeDate';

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

function getCartId(
  record: OutboxRecord,
  data: DataState
): string | null | undefined {
  switch (record.kind) {
    case 'inspection':
      return record.inspection.cart_id;
    case 'video_replaced':
      return data.videos[record.video_id]?.cart_id;
    case 'stop_event':
      return data.stops[record.event.stop_id]?.cart_id;
    default:
      return null;
  }
}

/** Returns a title such as "Cart 42 · Check In". */
export function useUnsentTitle({ kind, firstEntry }: UnsentGroup): string {
  const { t } = useTranslation();
  const number = useData((data) => {
    const cartId = getCartId(firstEntry.record, data);
    return cartId && data.carts[cartId]?.number;
  });
  const kindLabel = t(`unsent.kind.${kind}`);

  return number && kind !== 'background'
    ? `${t('common.cartNumber', { number })} · ${kindLabel}`
    : kindLabel;
}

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
