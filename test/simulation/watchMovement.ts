import type { LatLng } from '../../src/domain/geometry/types';
import type { TestWatch } from '../createTestWatch';
import { simulateMovement } from './routeSimulator';

/** Reports `position` as measured `ageS` before the watch's current time. */
export function emitFix(
  { sensors, clock }: TestWatch,
  { lat, lng }: LatLng,
  { accuracyM = 5, ageS = 0 } = {},
) {
  sensors.location.emitSample({
    lat,
    lng,
    elevationM: 20,
    accuracyM,
    monotonicMs: clock.getMonotonicMs() - ageS * 1000,
  });
}

export function emitHeartRate(
  { sensors, clock }: TestWatch,
  bpm: number | null,
  ageS = 0,
) {
  sensors.heartRate.emitSample({
    bpm,
    monotonicMs: clock.getMonotonicMs() - ageS * 1000,
  });
}

/** sql.js settles in microtasks, so every started write has finished by the next task. */
export function waitForWrites() {
  return new Promise<void>(resolve => setImmediate(() => resolve()));
}

export interface WatchMovement {
  speedMps?: number;
  /** Reported with each fix. */
  bpm?: number;
}

/** Carries the watch along `line` with one fix a second, the first at the current time. */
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
    await waitForWrites();
  }
}
