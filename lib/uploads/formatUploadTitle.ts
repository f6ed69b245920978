import { t } from '@/translation';

import type { UploadItem } from './types';

/** Names the cart or truck and never the guest, because the Lock Screen shows it. */
export function formatUploadTitle({ video, vehicleName }: UploadItem): string {
  const kind = t(`videos.kind.${video.kind}`);
  if (!vehicleName) return kind;
  const vehicle = video.cart_id
    ? t('common.cartNumber', { number: vehicleName })
    : vehicleName;
  return `${vehicle} · ${kind}`;
}
