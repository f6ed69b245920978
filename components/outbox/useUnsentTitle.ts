import { useData } from '@/hooks/useData';
import type { DataState } from '@/lib/stores/createDataStore';
import type { UnsentGroup } from '@/lib/sync/groupUnsentEntries';
import type { OutboxRecord } from '@/lib/sync/outboxTypes';
import { t } from '@/translation';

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
  const number = useData((data) => {
    const cartId = getCartId(firstEntry.record, data);
    return cartId && data.carts[cartId]?.number;
  });
  const kindLabel = t(`unsent.kind.${kind}`);

  return number && kind !== 'background'
    ? `${t('common.cartNumber', { number })} · ${kindLabel}`
    : kindLabel;
}
