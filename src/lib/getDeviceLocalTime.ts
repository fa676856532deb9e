import type { LocalTime } from '../domain/units/localTime';
import type { Clock } from '../services/Clock';

/** `epochMs`, by default the current time, in the device's time zone. */
export function getDeviceLocalTime(
  clock: Clock,
  epochMs: number = clock.getEpochMs(),
): LocalTime {
  return {
    timestamp: new Date(epochMs).toISOString(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs),
  };
}
