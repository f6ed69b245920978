import type { Clock } from '@/domain/services/clock';

export const systemClock: Clock = {
  getNow: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
