import type { Stop } from '@/domain/stops/types';
import { formatWindow } from '@/domain/time/formatTimes';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

/** Returns "Cart 12 · 1–3 PM", or "Cart 12 · Yesterday" for a stop not on `shownDate`. */
export function useStopCaption(stop: Stop, shownDate: CalendarDate): string {
  const cart = useData((data) => data.carts[stop.cart_id]);
  const today = useData((data) => data.today);

  return [
    cart && t('common.cartNumber', { number: cart.number }),
    stop.date === shownDate
      ? formatWindow(stop.window_start, stop.window_end, 'compact')
      : formatDayLabel(stop.date, today),
  ]
    .filter(Boolean)
    .join(' · ');
}
