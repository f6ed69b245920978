import type { Instant } from '@/domain/time/types';

/**
 * Makes `Date` continue from `now`. Playwright's clock would also replace the
 * timers and animation frames, which distorts benchmarks.
 */
export function setPageTime(now: Instant): void {
  const getSystemTimeMs = Date.now;
  const offsetMs = Date.parse(now) - getSystemTimeMs();
  Date.now = () => getSystemTimeMs() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (SystemDate, args) =>
      Reflect.construct(SystemDate, args.length > 0 ? args : [Date.now()]),
  });
}
