import type { Clock } from '../services/Clock';

export function createClock(getMonotonicMs: () => number): Clock {
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs,
    // `getTimezoneOffset` is UTC minus local time. Negating it would give -0 in UTC.
    getUtcOffsetMinutes: epochMs => 0 - new Date(epochMs).getTimezoneOffset(),
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
