import type { TrackPoint } from '../sessions/types';

/** A reading applies to display and track points for this long after it was measured. */
const HEART_RATE_TIMEOUT_MS = 15_000;

export interface HeartRateReading {
  timeMs: number;
  bpm: number;
}

/** The heart rate at `timeMs`, given the last reading before it. */
export function getCurrentBpm(
  lastReading: HeartRateReading | null,
  timeMs: number,
): number | null {
  return lastReading !== null &&
    timeMs - lastReading.timeMs <= HEART_RATE_TIMEOUT_MS
    ? lastReading.bpm
    : null;
}

/** Sets each point's `hr` by measurement time. Both arguments are in time order. */
export function joinHeartRates(
  track: readonly TrackPoint[],
  readings: readonly HeartRateReading[],
): TrackPoint[] {
  let lastReading: HeartRateReading | null = null;
  let nextIndex = 0;
  return track.map(point => {
    const timeMs = Date.parse(point.t);
    while (
      nextIndex < readings.length &&
      readings[nextIndex].timeMs <= timeMs
    ) {
      lastReading = readings[nextIndex];
      nextIndex += 1;
    }
    return { ...point, hr: getCurrentBpm(lastReading, timeMs) };
  });
}
