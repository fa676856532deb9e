import type { Session, TrackPoint } from '../sessions/types';

/** A reading applies to the display and to track points for this long after it was measured. */
const HEART_RATE_TIMEOUT_MS = 15_000;
const MIN_BPM = 1;
const MAX_BPM = 255;

export interface HeartRateReading {
  /** Measurement time, in session time. */
  timeMs: number;
  bpm: number;
}

export interface HeartRateTotals {
  readingCount: number;
  bpmSum: number;
  minBpm: number | null;
  maxBpm: number | null;
}

export const INITIAL_HEART_RATE_TOTALS: HeartRateTotals = {
  readingCount: 0,
  bpmSum: 0,
  minBpm: null,
  maxBpm: null,
};

/** Returns null when the sensor had no reading. */
export function createHeartRateReading(
  bpm: number | null,
  timeMs: number,
): HeartRateReading | null {
  return bpm !== null && bpm >= MIN_BPM && bpm <= MAX_BPM
    ? { timeMs, bpm: Math.round(bpm) }
    : null;
}

export function addToHeartRateTotals(
  totals: HeartRateTotals,
  bpm: number,
): HeartRateTotals {
  return {
    readingCount: totals.readingCount + 1,
    bpmSum: totals.bpmSum + bpm,
    minBpm: Math.min(totals.minBpm ?? bpm, bpm),
    maxBpm: Math.max(totals.maxBpm ?? bpm, bpm),
  };
}

export function summarizeHeartRate({
  readingCount,
  bpmSum,
  minBpm,
  maxBpm,
}: HeartRateTotals): Pick<Session, 'avgHr' | 'minHr' | 'maxHr'> {
  return {
    avgHr: readingCount === 0 ? null : Math.round(bpmSum / readingCount),
    minHr: minBpm,
    maxHr: maxBpm,
  };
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
