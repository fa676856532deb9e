import type { LatLng } from '../../src/domain/geometry/types';
import type { TestWatch } from '../createTestWatch';
import { simulateMovement } from './routeSimulator';

/** Reports `position` with an accuracy of 5 m, at the watch's current time. */
export function emitFix({ sensors, clock }: TestWatch, { lat, lng }: LatLng) {
  sensors.location.emitSample({
    lat,
    lng,
    elevationM: 20,
    accuracyM: 5,
    monotonicMs: clock.getMonotonicMs(),
  });
}

export function emitHeartRate(
  { sensors, clock }: TestWatch,
  bpm: number | null,
) {
  sensors.heartRate.emitSample({ bpm, monotonicMs: clock.getMonotonicMs() });
}

export interface WatchMovement {
  speedMps?: number;
  /** Reported with each fix. */
  bpm?: number;
}

/** Carries the watch along `line` with one fix a second. Pending writes finish after each fix. */
export async function moveWatch(
  watch: TestWatch,
  line: readonly LatLng[],
  { speedMps = 5, bpm }: WatchMovement = {},
) {
  for (const fix of simulateMovement(line, { speedMps })) {
    watch.clock.advanceTime(fix.elapsedTimeS === 0 ? 0 : 1000);
    emitFix(watch, fix);
    if (bpm !== undefined) {
      emitHeartRate(watch, bpm);
    }
    await new Promise(resolve => setImmediate(() => resolve(undefined)));
  }
}
