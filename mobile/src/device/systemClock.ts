import type { Clock } from './Device';

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMinutes: instant => -new Date(instant).getTimezoneOffset(),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
