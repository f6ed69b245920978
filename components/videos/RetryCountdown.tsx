import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/sessionContext';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type { Instant } from '@/domain/time/types';
import { t } from '@/translation';

interface RetryCountdownProps {
  retryAt: Instant;
}

/** Renders the text "Trying again in 2 min", and counts the last minute in seconds. */
export function RetryCountdown({ retryAt }: RetryCountdownProps): string {
  const { clock } = useSession().services;
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(
    () => clock.setTimer(() => setNow(clock.getNow()), SECOND_MS),
    [clock, now]
  );

  const delayMs = Math.max(Date.parse(retryAt) - now.getTime(), SECOND_MS);
  return delayMs >= MINUTE_MS
    ? t('videos.status.retryingInMinutes', {
        count: Math.round(delayMs / MINUTE_MS),
      })
    : t('videos.status.retryingInSeconds', {
        count: Math.round(delayMs / SECOND_MS),
      });
}
